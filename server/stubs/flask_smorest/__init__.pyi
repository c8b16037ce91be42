"""Types for the parts of flask-smorest that the project uses. The library ships none."""

from collections.abc import Callable
from typing import Any, TypeVar

import flask
from apispec import APISpec
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

_View = TypeVar("_View", bound=Callable[..., Any])

class Blueprint(flask.Blueprint):
    ARGUMENTS_PARSER: FlaskParser
    def arguments(
        self, schema: Schema | type[Schema], **options: Any
    ) -> Callable[[_View], _View]: ...
    def response(
        self, status_code: int, schema: Any = None, **options: Any
    ) -> Callable[[Callable[..., Any]], Callable[..., flask.Response]]: ...
    def alt_response(self, status_code: int, **options: Any) -> Callable[[_View], _View]: ...
    def doc(self, **options: Any) -> Callable[[_View], _View]: ...

class Api:
    ERROR_SCHEMA: type[Schema]
    spec: APISpec
    def __init__(self, app: flask.Flask) -> None: ...
    def register_blueprint(self, blueprint: Blueprint) -> None: ...
    def register_field(self, field: type, *args: Any) -> None: ...
    def register_converter(self, converter: type, describe: Callable[[Any], Any]) -> None: ...
