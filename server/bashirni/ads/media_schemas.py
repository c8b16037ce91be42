from typing import Any

from marshmallow import fields

from bashirni.ads.media_models import MediaKind, MediaStatus
from bashirni.core.fields import Choice, Id
from bashirni.core.schemas import ResponseSchema
from bashirni.core.urls import build_public_url

MEDIA_FILES_PATH = "/media/files"


class MediaUrl(fields.String):
    """A storage key, rendered as the absolute URL of its file."""

    def _serialize(self, value: str | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else build_public_url(f"{MEDIA_FILES_PATH}/{value}")


class MediaSchema(ResponseSchema):
    id = Id()
    kind = Choice(MediaKind)
    status = Choice(MediaStatus)
    url = MediaUrl(attribute="storage_key", allow_none=True)
    thumbnail_url = MediaUrl(attribute="thumbnail_key", allow_none=True)
    blurhash = fields.String(allow_none=True)
    width = fields.Integer(allow_none=True)
    height = fields.Integer(allow_none=True)
    duration_sec = fields.Integer(allow_none=True)
