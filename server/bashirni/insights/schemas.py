from typing import Any

from marshmallow import fields

from bashirni.ads.fields import ModelYear, RoomCount
from bashirni.ads.models import AdState, Category, PropertyType
from bashirni.ads.schemas import AdSchema
from bashirni.catalog.fields import AreaId, ModelId
from bashirni.core.fields import Choice, Id
from bashirni.core.schemas import PageQuerySchema, PageSchema, RequestSchema, ResponseSchema
from bashirni.core.text import normalize_digits, remove_format_characters
from bashirni.insights.my_ads import OwnAd


class ReferenceNumber(Id):
    """A reference number as people type it or paste it from a WhatsApp message."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> int:
        digits = normalize_digits(remove_format_characters(value)).strip().removeprefix("#")
        return super()._deserialize(digits, *args, **kwargs)


class OwnAdQuerySchema(PageQuerySchema):
    state = Choice(AdState)
    reference_number = ReferenceNumber()


class OwnAdSchema(AdSchema):
    view_count = fields.Integer()
    matching_search_count = fields.Integer()
    needs_availability_confirmation = fields.Boolean()
    removal_reason = fields.String(allow_none=True)

    def get_attribute(self, obj: OwnAd, attr: str, default: Any) -> Any:
        """Flatten an `OwnAd`: a field that it lacks is read from its ad."""
        return getattr(obj if hasattr(obj, attr) else obj.ad, attr)


class OwnAdPageSchema(PageSchema):
    items = fields.List(fields.Nested(OwnAdSchema))


class DailyViewsSchema(ResponseSchema):
    day = fields.Date()
    view_count = fields.Integer()


class PriceDemandSchema(ResponseSchema):
    price = fields.Integer()
    additional_search_count = fields.Integer()


class AdStatsSchema(ResponseSchema):
    view_count = fields.Integer()
    view_count_last_7_days = fields.Integer()
    daily_views = fields.List(fields.Nested(DailyViewsSchema))
    contact_count = fields.Integer()
    matching_search_count = fields.Integer()
    demand_by_price = fields.List(fields.Nested(PriceDemandSchema))


class PriceGuidanceQuerySchema(RequestSchema):
    category = Choice(Category, required=True)
    property_type = Choice(PropertyType)
    rooms = RoomCount(strict=False)
    area_id = AreaId()
    model_id = ModelId()
    year = ModelYear(strict=False)
    excluded_advertiser_id = Id()


class PriceGuidanceSchema(ResponseSchema):
    comparable_count = fields.Integer()
    low_price = fields.Integer()
    median_price = fields.Integer()
    high_price = fields.Integer()
    min_plausible_price = fields.Integer()
    max_plausible_price = fields.Integer()


class PriceGuidanceResultSchema(ResponseSchema):
    guidance = fields.Nested(PriceGuidanceSchema, allow_none=True)
