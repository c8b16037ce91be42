"""Request fields for the numbers that describe an ad. A query parameter needs `strict=False`."""

from typing import Any

from marshmallow import ValidationError, fields, validate

from bashirni.core import limits
from bashirni.core.clock import get_max_model_year
from bashirni.core.errors import CommonFieldErrorCode
from bashirni.core.fields import BoundedInteger


class Price(BoundedInteger):
    def __init__(self, **options: Any) -> None:
        super().__init__(limits.MIN_PRICE, limits.MAX_PRICE, **options)


class RoomCount(BoundedInteger):
    def __init__(self, **options: Any) -> None:
        super().__init__(limits.MIN_ROOMS, limits.MAX_ROOMS, **options)


class MileageKm(BoundedInteger):
    def __init__(self, **options: Any) -> None:
        super().__init__(limits.MIN_MILEAGE_KM, limits.MAX_MILEAGE_KM, **options)


class ModelYear(fields.Integer):
    """The upper bound is next year, so it is computed per request and absent from openapi.json."""

    def __init__(self, *, strict: bool = True, **options: Any) -> None:
        super().__init__(strict=strict, **options)
        self.validators += [
            validate.Range(min=limits.MIN_YEAR, error=CommonFieldErrorCode.OUT_OF_RANGE),
            validate_latest_year,
        ]


def validate_latest_year(year: int) -> None:
    if year > get_max_model_year():
        raise ValidationError(CommonFieldErrorCode.OUT_OF_RANGE)
