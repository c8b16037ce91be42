"""Base schemas. Fields have snake_case names in Python and camelCase names in JSON."""

from typing import Any

from marshmallow import Schema, fields

from bashirni.core.errors import CommonFieldErrorCode
from bashirni.core.fields import Text
from bashirni.core.text import convert_to_camel_case

MAX_CURSOR_LENGTH = 200


class CamelCaseSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class RequestSchema(CamelCaseSchema):
    """Input. A validator's message is a FieldErrorCode; any other is reported as `invalid`."""

    error_messages = {"unknown": CommonFieldErrorCode.UNKNOWN_FIELD}  # noqa: RUF012

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.error_messages = {
            **field_obj.error_messages,
            "required": CommonFieldErrorCode.REQUIRED,
            "null": CommonFieldErrorCode.REQUIRED,
        }


class ResponseSchema(CamelCaseSchema):
    """Output. Every field is required; `allow_none=True` marks a nullable one."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class PageQuerySchema(RequestSchema):
    cursor = Text(MAX_CURSOR_LENGTH)


class PageSchema(ResponseSchema):
    """A subclass adds `items`."""

    next_cursor = fields.String(allow_none=True)
