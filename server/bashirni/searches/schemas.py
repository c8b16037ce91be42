from typing import Any

from marshmallow import fields, post_load, validate

from bashirni.ads.fields import MileageKm, ModelYear, Price, RoomCount
from bashirni.ads.models import Category, PropertyType
from bashirni.catalog.fields import AreaId, GovernorateId, MakeId, ModelId
from bashirni.core import limits
from bashirni.core.fields import Choice, StrictBoolean
from bashirni.core.schemas import RequestSchema, ResponseSchema
from bashirni.searches.errors import SearchFieldErrorCode

validate_location_count = validate.Length(
    max=limits.MAX_LOCATIONS_PER_SEARCH, error=SearchFieldErrorCode.TOO_MANY_LOCATIONS
)


class SearchCriteriaSchema(ResponseSchema):
    category = Choice(Category)
    property_type = Choice(PropertyType, allow_none=True)
    area_ids = fields.List(fields.String())
    governorate_ids = fields.List(fields.String())
    rooms = fields.Integer(allow_none=True)
    max_price = fields.Integer(allow_none=True)
    make_id = fields.String(allow_none=True)
    model_id = fields.String(allow_none=True)
    year_min = fields.Integer(allow_none=True)
    year_max = fields.Integer(allow_none=True)
    max_mileage_km = fields.Integer(allow_none=True)


class SearchUpdateSchema(RequestSchema):
    """An absent field keeps its value, and null clears it."""

    category = Choice(Category)
    property_type = Choice(PropertyType, allow_none=True)
    area_ids = fields.List(AreaId(), allow_none=True, validate=validate_location_count)
    governorate_ids = fields.List(
        GovernorateId(), allow_none=True, validate=validate_location_count
    )
    rooms = RoomCount(allow_none=True)
    max_price = Price(allow_none=True)
    make_id = MakeId(allow_none=True)
    model_id = ModelId(allow_none=True)
    year_min = ModelYear(allow_none=True)
    year_max = ModelYear(allow_none=True)
    max_mileage_km = MileageKm(allow_none=True)
    alerts_on = StrictBoolean()

    @post_load
    def convert_locations_to_tuples(self, data: dict[str, Any], **_: Any) -> dict[str, Any]:
        names = data.keys() & {"area_ids", "governorate_ids"}
        return data | {name: tuple(data[name] or ()) for name in names}


class SearchInputSchema(SearchUpdateSchema):
    """An absent or null criterion is unset."""

    category = Choice(Category, required=True)
