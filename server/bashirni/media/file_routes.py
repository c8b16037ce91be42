import os
import re
from contextlib import suppress
from datetime import timedelta
from typing import IO

from flask import Response, request, send_file
from werkzeug.exceptions import RequestedRangeNotSatisfiable

from bashirni.ads.media_schemas import MEDIA_FILES_PATH
from bashirni.core.access import public
from bashirni.core.api import Blueprint
from bashirni.core.errors import NotFoundError
from bashirni.gateways.container import get_gateways
from bashirni.media.keys import MEDIA_TYPES_BY_EXTENSION, RENDITION_KEY_PATTERN

blueprint = Blueprint("media_files", __name__)

CACHE_LIFETIME_SEC = int(timedelta(days=365).total_seconds())


@blueprint.get(f"{MEDIA_FILES_PATH}/<path:key>")
@public
@blueprint.alt_response(200, description="The image or video.", success=True)
@blueprint.alt_response(206, description="The bytes that `Range` names.", success=True)
def get_media_file(key: str) -> Response:
    """Serve a processed image or video. The content of a URL never changes."""
    file = open_rendition(key)
    size_bytes = file.seek(0, os.SEEK_END)
    file.seek(0)
    media_type = MEDIA_TYPES_BY_EXTENSION[key.rpartition(".")[2]]
    response = send_file(file, media_type, conditional=False, etag=key, max_age=CACHE_LIFETIME_SEC)
    response.content_length = size_bytes
    response.cache_control.immutable = True
    response.headers["X-Content-Type-Options"] = "nosniff"
    try:
        response.make_conditional(request, accept_ranges=True, complete_length=size_bytes)
    except RequestedRangeNotSatisfiable:
        file.close()
        raise
    return response


def open_rendition(key: str) -> IO[bytes]:
    if re.fullmatch(RENDITION_KEY_PATTERN, key):
        with suppress(FileNotFoundError):
            return get_gateways().storage.open_file(key)
    raise NotFoundError("media file", key)
