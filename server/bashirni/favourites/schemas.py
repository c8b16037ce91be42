from typing import Any

from marshmallow import fields, post_dump

from bashirni.ads.schemas import AdSchema
from bashirni.core.fields import Id
from bashirni.core.schemas import PageSchema, ResponseSchema


class FavouriteSchema(ResponseSchema):
    ad = fields.Nested(AdSchema)
    is_available = fields.Boolean()
    saved_price = fields.Integer()
    saved_at = fields.DateTime()

    @post_dump
    def hide_unavailable_content(self, favourite: dict[str, Any], **_: Any) -> dict[str, Any]:
        """The owner or a moderator has withdrawn the text and media of an unavailable ad."""
        if not favourite["isAvailable"]:
            favourite["ad"].update(description="", media=[])
        return favourite


class FavouritePageSchema(PageSchema):
    items = fields.List(fields.Nested(FavouriteSchema))


class FavouriteIdsSchema(ResponseSchema):
    ad_ids = fields.List(Id())
