from bashirni.core.access import public
from bashirni.core.api import Blueprint
from bashirni.core.settings import get_settings
from bashirni.core.urls import build_public_url
from bashirni.pages.schemas import AppInfoSchema

blueprint = Blueprint("app_info", __name__)


@blueprint.get("/app-info")
@public
@blueprint.response(200, AppInfoSchema)
def get_app_info() -> dict[str, str]:
    """Return the addresses of the legal pages and of support."""
    return {
        "terms_url": build_public_url("/terms"),
        "privacy_url": build_public_url("/privacy"),
        "support_email": get_settings().support_email,
    }
