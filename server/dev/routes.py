"""Inspection routes that show what the fake gateways recorded."""

from http import HTTPStatus
from ipaddress import ip_address
from typing import cast

from flask import Blueprint, request

from bashirni.core.errors import ApiError, CommonErrorCode
from bashirni.gateways.container import get_gateways
from dev.fake_push import FakePushGateway
from dev.fake_sms import FakeSmsGateway

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


@blueprint.get("/sms")
def get_last_code() -> dict[str, str]:
    # An unescaped "+" in a query string arrives as a space.
    phone = request.args.get("phone", "").replace(" ", "+")
    code = cast(FakeSmsGateway, get_gateways().sms).codes_by_phone.get(phone)
    if code is None or not ip_address(str(request.remote_addr)).is_loopback:
        raise ApiError(
            HTTPStatus.NOT_FOUND,
            CommonErrorCode.NOT_FOUND,
            "No code was sent to this phone, or the client is not on the loopback interface.",
        )
    return {"code": code}


@blueprint.get("/pushes")
def list_pushes() -> dict[str, object]:
    token = request.args.get("token")
    pushes = cast(FakePushGateway, get_gateways().push).pushes
    return {
        "items": [
            {
                "token": push.message.token,
                "adId": str(push.message.ad_id),
                "title": push.message.title,
                "body": push.message.body,
                "sentAt": push.sent_at.isoformat(),
            }
            for push in pushes
            if not token or push.message.token == token
        ]
    }
