"""Request fields that normalize what people type or paste."""

import re
from datetime import time
from typing import Any

from marshmallow import ValidationError, fields

from bashirni.accounts.phones import normalize_phone
from bashirni.core.errors import CommonFieldErrorCode
from bashirni.core.fields import Text
from bashirni.core.limits import MAX_DISPLAY_NAME_LENGTH, SIGN_IN_CODE_LENGTH
from bashirni.core.text import normalize_digits, remove_format_characters

# Control characters, and the direction overrides that would reorder the text around a name.
UNSAFE_NAME_CHARACTER_PATTERN = re.compile("[\x01-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")
# Letters and symbols that render as blanks, with which people make an invisible name.
BLANK_CHARACTER_PATTERN = re.compile("[\u115f\u1160\u2800\u3164\uffa0]")


class Phone(fields.String):
    """A Kuwait mobile number in any spelling, loaded as E.164."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return normalize_phone(super()._deserialize(*args, **kwargs))


class OneTimeCode(fields.String):
    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = remove_format_characters(super()._deserialize(*args, **kwargs))
        code = "".join(normalize_digits(text).split())
        if not re.fullmatch(f"[0-9]{{{SIGN_IN_CODE_LENGTH}}}", code):
            raise ValidationError(CommonFieldErrorCode.INVALID)
        return code


class DisplayName(Text):
    """One line of visible text."""

    def __init__(self, **options: Any) -> None:
        super().__init__(MAX_DISPLAY_NAME_LENGTH, **options)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = UNSAFE_NAME_CHARACTER_PATTERN.sub(" ", super()._deserialize(*args, **kwargs))
        text = BLANK_CHARACTER_PATTERN.sub(" ", text)
        if not remove_format_characters(text).strip():
            raise ValidationError(CommonFieldErrorCode.REQUIRED)
        return " ".join(text.split())


class TimeOfDay(fields.Field[time]):
    """A time as "HH:MM". The standard field is documented as RFC 3339, which has seconds."""

    PATTERN = "^([01][0-9]|2[0-3]):[0-5][0-9]$"

    def __init__(self, **options: Any) -> None:
        super().__init__(metadata={"type": ["string"], "pattern": self.PATTERN}, **options)

    def _serialize(self, value: time | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else value.isoformat("minutes")

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> time:
        if not isinstance(value, str) or not re.fullmatch(self.PATTERN, value):
            raise ValidationError(CommonFieldErrorCode.INVALID)
        return time.fromisoformat(value)
