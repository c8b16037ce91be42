"""Marshmallow fields that refuse whatever PostgreSQL or Python could not hold."""

import re
from enum import StrEnum
from typing import Any

from marshmallow import ValidationError, fields, validate

from bashirni.core.errors import CommonFieldErrorCode

# Eighteen digits always fit a bigint.
ID_PATTERN = "[1-9][0-9]{0,17}"
MAX_ID = 10**18 - 1
NUL_OR_SURROGATE_PATTERN = re.compile("[\x00\ud800-\udfff]")


class Text(fields.String):
    """A string of at most `max_length` code points."""

    def __init__(self, max_length: int, **options: Any) -> None:
        super().__init__(**options)
        self.validators.append(validate.Length(max=max_length, error=CommonFieldErrorCode.TOO_LONG))

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs)
        if NUL_OR_SURROGATE_PATTERN.search(text):
            raise ValidationError(CommonFieldErrorCode.INVALID_CHARACTERS)
        return text


class BoundedInteger(fields.Integer):
    """An integer in an inclusive range. A query parameter needs `strict=False`."""

    def __init__(self, minimum: int, maximum: int, *, strict: bool = True, **options: Any) -> None:
        super().__init__(strict=strict, **options)
        self.validators.append(
            validate.Range(minimum, maximum, error=CommonFieldErrorCode.OUT_OF_RANGE)
        )


class StrictBoolean(fields.Boolean):
    """A JSON boolean. The plain field also accepts 1 and "yes"."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> bool:
        if not isinstance(value, bool):
            raise ValidationError(CommonFieldErrorCode.INVALID)
        return value


class Id(fields.Field[int]):
    """A primary key: an int in Python and a string in JSON."""

    def _serialize(self, value: int | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else str(value)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> int:
        if not isinstance(value, str) or not re.fullmatch(ID_PATTERN, value):
            raise ValidationError(CommonFieldErrorCode.INVALID)
        return int(value)


class Choice(fields.Enum[StrEnum]):
    """A member of a StrEnum, represented by its value."""

    def __init__(self, enum: type[StrEnum], **options: Any) -> None:
        super().__init__(enum, by_value=fields.String, **options)
