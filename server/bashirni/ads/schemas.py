"""Response schemas. An ad has one shape in lists and in detail, and no phone number in either."""

from typing import Any

from marshmallow import fields

from bashirni.accounts.models import UserKind
from bashirni.ads.media_schemas import MediaSchema
from bashirni.ads.models import AdState, Category, PropertyType
from bashirni.core.fields import Choice, Id
from bashirni.core.schemas import PageSchema, ResponseSchema
from bashirni.core.urls import build_public_url

SHARE_PAGE_PATH = "/a"


class ShareUrl(fields.String):
    """An ad id, rendered as the absolute URL of the ad's share page."""

    def _serialize(self, value: object, *args: Any, **kwargs: Any) -> str:
        return build_public_url(f"{SHARE_PAGE_PATH}/{value}")


class AdvertiserSchema(ResponseSchema):
    id = Id()
    display_name = fields.String(allow_none=True)
    kind = Choice(UserKind, allow_none=True)


class AdSchema(ResponseSchema):
    id = Id()
    reference_number = fields.String()
    category = Choice(Category)
    state = Choice(AdState)
    price = fields.Integer(allow_none=True)
    area_id = fields.String(allow_none=True)
    description = fields.String()
    property_type = Choice(PropertyType, allow_none=True)
    rooms = fields.Integer(allow_none=True)
    make_id = fields.String(allow_none=True)
    model_id = fields.String(allow_none=True)
    year = fields.Integer(allow_none=True)
    mileage_km = fields.Integer(allow_none=True)
    created_at = fields.DateTime()
    published_at = fields.DateTime(allow_none=True)
    media = fields.List(fields.Nested(MediaSchema))
    advertiser = fields.Nested(AdvertiserSchema, attribute="owner")
    share_url = ShareUrl(attribute="id", dump_only=True)


class AdPageSchema(PageSchema):
    items = fields.List(fields.Nested(AdSchema))


class WhatsappLinkSchema(ResponseSchema):
    url = fields.String()
