"""Turns every kind of unreadable or invalid request into a 422."""

import json
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any, NoReturn

from flask import Request
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser

from bashirni.core.errors import (
    ApiError,
    CommonErrorCode,
    CommonFieldErrorCode,
    FieldErrorCode,
    describe_field_errors,
    list_codes,
)


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            body = json.loads(req.get_data())
        # A 5,000-digit number raises ValueError, and deep nesting raises RecursionError.
        except (ValueError, RecursionError):
            body = None
        if not isinstance(body, dict):
            raise ApiError(
                HTTPStatus.UNPROCESSABLE_ENTITY,
                CommonErrorCode.MALFORMED_JSON,
                "The request body must be a JSON object.",
            )
        return body

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        # webargs groups the messages by location, and a schema reads from one location.
        (messages_by_field,) = error.messages_dict.values()
        field_errors = {
            # An unknown field's name comes from the client and may hold a lone surrogate.
            name.encode(errors="replace").decode(): convert_messages_to_codes(messages)
            for name, messages in dict(messages_by_field).items()
        }
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            CommonErrorCode.INVALID_INPUT,
            describe_field_errors(field_errors),
            field_errors=field_errors,
        )


def convert_messages_to_codes(messages: object) -> list[str]:
    known_codes = list_codes(FieldErrorCode)
    return sorted(
        {
            message if message in known_codes else CommonFieldErrorCode.INVALID
            for message in flatten_messages(messages)
        }
    )


def flatten_messages(messages: object) -> Iterator[str]:
    """Yield the messages of a field and of its items or nested fields."""
    if isinstance(messages, dict):
        yield from flatten_messages(list(messages.values()))
    elif isinstance(messages, list):
        for message in messages:
            yield from flatten_messages(message)
    else:
        yield str(messages)
