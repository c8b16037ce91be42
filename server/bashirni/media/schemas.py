from marshmallow import fields

from bashirni.ads.media_models import MediaKind
from bashirni.core.fields import BoundedInteger, Choice, Id
from bashirni.core.schemas import RequestSchema, ResponseSchema

# The limit of each kind is checked later, so that an oversized file gets a 413 with its size.
MAX_JSON_INTEGER = 2**53 - 1


class MediaUploadRequestSchema(RequestSchema):
    ad_id = Id(required=True)
    kind = Choice(MediaKind, required=True)
    size_bytes = BoundedInteger(1, MAX_JSON_INTEGER, required=True)


class MediaUploadSchema(ResponseSchema):
    id = Id()
    upload_url = fields.String()
