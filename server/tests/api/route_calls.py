"""Lists every route of the production application, and makes a valid request to any of them."""

import re

from bashirni.factory import create_app
from dev.gateways import create_fake_gateways
from dev.settings import DevelopmentSettings
from tests.accounts.sign_in_steps import get_sent_code, request_code
from tests.ads.builders import CAR_BODY
from tests.media.builders import encode_photo
from tests.searches.builders import SALMIYA_SEARCH_BODY

# Request options for the routes that need a body or a query. `client` is the requester, and
# `owner` is the participant whose resources the request names.
OPTION_BUILDERS = {
    "GET /ads": lambda client, owner, ad_id: {"query_string": {"category": "property"}},
    "GET /price-guidance": lambda client, owner, ad_id: {
        "query_string": "category=property&propertyType=apartment&rooms=2&areaId=salmiya"
    },
    "PATCH /ads/<id:ad_id>": lambda client, owner, ad_id: {"json": {"price": 1}},
    "PATCH /me": lambda client, owner, ad_id: {"json": {"displayName": "نورة"}},
    "PATCH /searches/<id:search_id>": lambda client, owner, ad_id: {"json": {"rooms": 3}},
    "POST /ads": lambda client, owner, ad_id: {"json": CAR_BODY},
    "POST /alerts/read": lambda client, owner, ad_id: {"json": {"upToAlertId": "9" * 18}},
    "POST /auth/code": lambda client, owner, ad_id: {"json": {"phone": "55123456"}},
    "POST /auth/verify": lambda client, owner, ad_id: {"json": request_credentials(client)},
    "POST /delete-account": lambda client, owner, ad_id: {"data": {"phone": "55123456"}},
    "POST /delete-account/confirm": lambda client, owner, ad_id: {
        "data": request_credentials(client) | {"confirmation": "حذف"}
    },
    "POST /media": lambda client, owner, ad_id: {
        "json": {"adId": ad_id, "kind": "photo", "sizeBytes": 1000}
    },
    "POST /reports": lambda client, owner, ad_id: {"json": {"adId": ad_id, "reason": "fraud"}},
    "POST /searches": lambda client, owner, ad_id: {"json": SALMIYA_SEARCH_BODY | {"rooms": 5}},
    "POST /searches/parse": lambda client, owner, ad_id: {"json": {"text": "شقة في السالمية"}},
    "POST /searches/preview": lambda client, owner, ad_id: {"json": SALMIYA_SEARCH_BODY},
    "PUT /ads/<id:ad_id>/media-order": lambda client, owner, ad_id: {
        "json": {"mediaIds": list_media_ids(owner, ad_id)[::-1]}
    },
    "PUT /me/push-token": lambda client, owner, ad_id: {"json": {"token": "t", "platform": "ios"}},
    "PUT /media/uploads/<token>": lambda client, owner, ad_id: {"data": encode_photo()},
}


def collect_views_by_route():
    settings = DevelopmentSettings()
    app = create_app(settings, create_fake_gateways(settings.media_directory))
    return {
        f"{method} {rule.rule}": app.view_functions[rule.endpoint]
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


VIEWS_BY_ROUTE = collect_views_by_route()
ALL_ROUTES = sorted(VIEWS_BY_ROUTE)


def request_credentials(client):
    phone = client.user.phone
    request_code(client, phone)
    return {"phone": phone, "code": get_sent_code(phone)}


def list_media_ids(owner, ad_id):
    return [item["id"] for item in owner.client.get(f"/ads/{ad_id}").json["media"]]


def substitute_path_parameters(rule, get_value):
    return re.sub(r"<(?:\w+:)?(\w+)>", lambda match: str(get_value(match[1])), rule)


def get_path_values(owner, ad_id):
    return {
        "ad_id": ad_id,
        "key": owner.media["url"].partition("/media/files/")[2],
        "media_id": owner.media["id"],
        "search_id": owner.search_id,
        "token": owner.upload["uploadUrl"].rpartition("/")[2],
        "user_id": owner.client.user_id,
    }


def call_route(route, client, owner, ad_id):
    """Call `route` as `client`, naming `ad_id` and the other resources of `owner`."""
    method, rule = route.split()
    path = substitute_path_parameters(rule, get_path_values(owner, ad_id).__getitem__)
    options = OPTION_BUILDERS[route](client, owner, ad_id) if route in OPTION_BUILDERS else {}
    return client.open(path, method=method, buffered=True, **options)
