"""Arabic web pages that the app and both stores link to."""

from http import HTTPStatus

from flask import Blueprint, Response, render_template, request
from flask.typing import ResponseReturnValue
from marshmallow import ValidationError

from bashirni.accounts.errors import AccountErrorCode
from bashirni.accounts.fields import OneTimeCode
from bashirni.accounts.phones import normalize_phone
from bashirni.accounts.sign_in_codes import request_code
from bashirni.core.access import public
from bashirni.core.errors import ApiError
from bashirni.core.settings import get_settings
from bashirni.deletion.service import delete_account_by_code
from bashirni.pages.messages import (
    CONFIRMATION_WORD,
    MESSAGES_BY_CODE,
    MISSING_CONFIRMATION_MESSAGE,
)

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)
PHONE_TEMPLATE = "pages/deletion_phone.html"
CODE_TEMPLATE = "pages/deletion_code.html"

blueprint = Blueprint("pages", __name__, template_folder="templates")


@blueprint.context_processor
def get_template_values() -> dict[str, str]:
    return {"support_email": get_settings().support_email, "confirmation_word": CONFIRMATION_WORD}


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


@blueprint.get("/terms")
@public
def show_terms() -> str:
    return render_template("pages/terms.html")


@blueprint.get("/privacy")
@public
def show_privacy_policy() -> str:
    return render_template("pages/privacy.html")


@blueprint.get("/delete-account")
@public
def show_deletion_form() -> str:
    return render_template(PHONE_TEMPLATE)


@blueprint.post("/delete-account")
@public
def request_deletion_code() -> ResponseReturnValue:
    try:
        phone = normalize_phone(request.form.get("phone", ""))
        request_code(phone, str(request.remote_addr))
    except (ValidationError, ApiError) as error:
        is_code_outstanding = get_error_code(error) == AccountErrorCode.CODE_RECENTLY_SENT
        return render_error(CODE_TEMPLATE if is_code_outstanding else PHONE_TEMPLATE, error)
    return render_template(CODE_TEMPLATE)


@blueprint.post("/delete-account/confirm")
@public
def confirm_deletion() -> ResponseReturnValue:
    if request.form.get("confirmation", "").strip() != CONFIRMATION_WORD:
        page = render_template(CODE_TEMPLATE, confirmation_error=MISSING_CONFIRMATION_MESSAGE)
        return page, HTTPStatus.UNPROCESSABLE_ENTITY
    try:
        phone = normalize_phone(request.form.get("phone", ""))
        code = OneTimeCode().deserialize(request.form.get("code", ""))
        had_account = delete_account_by_code(phone, str(code))
    except (ValidationError, ApiError) as error:
        return render_error(CODE_TEMPLATE, error)
    return render_template("pages/deletion_done.html", had_account=had_account)


def get_error_code(error: ValidationError | ApiError) -> str:
    return error.code if isinstance(error, ApiError) else str(error.args[0])


def render_error(template_name: str, error: ValidationError | ApiError) -> tuple[str, int]:
    status = error.status if isinstance(error, ApiError) else HTTPStatus.UNPROCESSABLE_ENTITY
    return render_template(template_name, error=MESSAGES_BY_CODE[get_error_code(error)]), status
