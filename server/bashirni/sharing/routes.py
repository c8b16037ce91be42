from http import HTTPStatus

from flask import Response

from bashirni.ads.queries import get_visible_ad
from bashirni.ads.schemas import SHARE_PAGE_PATH
from bashirni.core.access import public
from bashirni.core.api import Blueprint, ErrorSchema
from bashirni.core.errors import NotFoundError
from bashirni.sharing.page import render_ad_page, render_unavailable_page
from bashirni.sharing.preview_image import render_preview_image

blueprint = Blueprint("sharing", __name__, template_folder="templates")

# The page shows text that users wrote, and needs no script.
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; img-src 'self'; media-src 'self';"
    " style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'",
    "Cache-Control": "no-cache",
}
# Short, because the cover can change and the ad can be removed.
PREVIEW_HEADERS = {"Cache-Control": "public, max-age=300"}


@blueprint.get(f"{SHARE_PAGE_PATH}/<id:ad_id>")
@public
@blueprint.response(200, {"type": "string"}, content_type="text/html")
@blueprint.alt_response(404, schema={"type": "string"}, content_type="text/html")
@blueprint.alt_response(404, schema=ErrorSchema)
def get_share_page(ad_id: int) -> Response:
    """Get the HTML page at an ad's `shareUrl`, with Open Graph tags."""
    try:
        ad = get_visible_ad(ad_id, viewer_id=None)
    except NotFoundError:
        return Response(render_unavailable_page(), HTTPStatus.NOT_FOUND, PAGE_HEADERS)
    return Response(render_ad_page(ad), headers=PAGE_HEADERS)


@blueprint.get(f"{SHARE_PAGE_PATH}/<id:ad_id>/preview.jpg")
@public
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def get_share_preview(ad_id: int) -> Response:
    """Get the Open Graph image of an active ad."""
    image = render_preview_image(get_visible_ad(ad_id, viewer_id=None))
    return Response(image, headers=PREVIEW_HEADERS, mimetype="image/jpeg")
