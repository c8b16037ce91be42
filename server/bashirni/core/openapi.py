"""Completes the document that flask-smorest generates from the route schemas."""

import re
from copy import deepcopy
from typing import Any

from flask import Flask

from bashirni.core import limits
from bashirni.core.access import AccessLevel, get_access_level
from bashirni.core.errors import ErrorCode, FieldErrorCode, list_codes
from bashirni.core.text import convert_to_camel_case

JsonObject = dict[str, Any]

SECURITY_BY_ACCESS_LEVEL: dict[AccessLevel | None, list[JsonObject]] = {
    AccessLevel.SESSION_REQUIRED: [{"bearerToken": []}],
    AccessLevel.SESSION_OPTIONAL: [{"bearerToken": []}, {}],
}


def build_openapi_document(app: Flask) -> JsonObject:
    document: JsonObject = deepcopy(app.extensions["api"].spec.to_dict())
    document["x-limits"] = {
        convert_to_camel_case(name.lower()): value
        for name, value in vars(limits).items()
        if name.isupper()
    }
    document["components"]["securitySchemes"] = {
        "bearerToken": {"type": "http", "scheme": "bearer"}
    }
    add_error_codes(document["components"]["schemas"])
    add_operation_ids_and_security(document["paths"], app)
    return document


def add_error_codes(schemas: JsonObject) -> None:
    schemas["ErrorCode"] = {"type": "string", "enum": list_codes(ErrorCode)}
    schemas["FieldErrorCode"] = {"type": "string", "enum": list_codes(FieldErrorCode)}
    error_properties = schemas["Error"]["properties"]
    error_properties["code"] = {"$ref": "#/components/schemas/ErrorCode"}
    error_properties["fieldErrors"]["additionalProperties"] = {
        "type": "array",
        "items": {"$ref": "#/components/schemas/FieldErrorCode"},
    }


def add_operation_ids_and_security(paths: JsonObject, app: Flask) -> None:
    for rule in app.url_map.iter_rules():
        view = app.view_functions[rule.endpoint]
        path = re.sub(r"<(?:[^:>]+:)?([^>]+)>", r"{\1}", rule.rule)
        for method, operation in paths.get(path, {}).items():
            if method.upper() in (rule.methods or ()):
                operation["operationId"] = convert_to_camel_case(view.__name__)
                operation["security"] = SECURITY_BY_ACCESS_LEVEL.get(get_access_level(view), [])
