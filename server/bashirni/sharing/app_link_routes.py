"""The iOS and Android association files, which authorize the app to open share links."""

from flask import Response, jsonify

from bashirni.ads.schemas import SHARE_PAGE_PATH
from bashirni.core.access import public
from bashirni.core.api import Blueprint
from bashirni.core.settings import get_settings

blueprint = Blueprint("app_links", __name__, url_prefix="/.well-known")


@blueprint.get("/apple-app-site-association")
@public
@blueprint.response(200, {"type": "object"})
def get_apple_app_links() -> Response:
    """Get the iOS universal links. Without `APPLE_TEAM_ID` it names no app."""
    settings = get_settings()
    detail = {
        "appIDs": [f"{settings.apple_team_id}.{settings.app_identifier}"],
        "components": [{"/": f"{SHARE_PAGE_PATH}/*"}],
    }
    return jsonify(applinks={"details": [detail] if settings.apple_team_id else []})


@blueprint.get("/assetlinks.json")
@public
@blueprint.response(200, {"type": "array", "items": {"type": "object"}})
def get_android_app_links() -> Response:
    """Get the Android app links. Without `ANDROID_CERTIFICATE_FINGERPRINTS` it names no app."""
    settings = get_settings()
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.app_identifier,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        },
    }
    return jsonify([statement] if settings.android_certificate_fingerprints else [])
