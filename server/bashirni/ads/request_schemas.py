from typing import Any

from marshmallow import fields, validate

from bashirni.ads.fields import MileageKm, ModelYear, Price, RoomCount
from bashirni.ads.models import MAX_IDEMPOTENCY_KEY_LENGTH, Category, PropertyType
from bashirni.catalog.fields import AreaId, GovernorateId, MakeId, ModelId
from bashirni.core import limits
from bashirni.core.errors import CommonFieldErrorCode
from bashirni.core.fields import BoundedInteger, Choice, Id, Text
from bashirni.core.schemas import PageQuerySchema, RequestSchema

MAX_MEDIA_PER_AD = limits.MAX_PHOTOS_PER_AD + limits.MAX_VIDEOS_PER_AD


class Description(Text):
    """Null is the empty description."""

    def __init__(self) -> None:
        super().__init__(limits.MAX_DESCRIPTION_LENGTH, allow_none=True)

    def deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        return super().deserialize("" if value is None else value, *args, **kwargs)


class AdUpdateSchema(RequestSchema):
    """Null clears a field. Only a draft may change its category."""

    category = Choice(Category)
    price = Price(allow_none=True)
    area_id = AreaId(allow_none=True)
    description = Description()
    property_type = Choice(PropertyType, allow_none=True)
    rooms = RoomCount(allow_none=True)
    make_id = MakeId(allow_none=True)
    model_id = ModelId(allow_none=True)
    year = ModelYear(allow_none=True)
    mileage_km = MileageKm(allow_none=True)


class AdCreationSchema(AdUpdateSchema):
    category = Choice(Category, required=True)
    idempotency_key = Text(MAX_IDEMPOTENCY_KEY_LENGTH, allow_none=True)


class MediaOrderSchema(RequestSchema):
    media_ids = fields.List(
        Id(),
        required=True,
        validate=validate.Length(max=MAX_MEDIA_PER_AD, error=CommonFieldErrorCode.TOO_LONG),
    )


class AdListQuerySchema(PageQuerySchema):
    category = Choice(Category)
    advertiser_id = Id()
    area_id = AreaId()
    governorate_id = GovernorateId()
    min = BoundedInteger(0, limits.MAX_PRICE, strict=False)
    max = BoundedInteger(0, limits.MAX_PRICE, strict=False)
    property_type = Choice(PropertyType)
    rooms = RoomCount(strict=False)
    make_id = MakeId()
    model_id = ModelId()
    year_min = ModelYear(strict=False)
    year_max = ModelYear(strict=False)


class DeviceHeaderSchema(RequestSchema):
    device_id = Text(limits.MAX_DEVICE_ID_LENGTH, data_key="X-Device-Id")
