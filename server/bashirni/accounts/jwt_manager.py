"""Configures Flask-JWT-Extended to load a token's session and to use the API's error shape."""

from http import HTTPStatus

from flask import Flask, Response
from flask_jwt_extended import JWTManager

from bashirni.accounts.errors import AccountErrorCode
from bashirni.accounts.sessions import find_session_by_claims
from bashirni.core.error_handlers import render_api_error
from bashirni.core.errors import ApiError


def init_jwt_manager(app: Flask) -> None:
    jwt_manager = JWTManager(app)
    jwt_manager.user_lookup_loader(lambda _header, claims: find_session_by_claims(claims))
    jwt_manager.unauthorized_loader(render_authentication_error)
    jwt_manager.invalid_token_loader(render_authentication_error)
    jwt_manager.user_lookup_error_loader(render_authentication_error)


def render_authentication_error(*_cause: object) -> Response:
    message = "The Authorization header holds no bearer token of a valid session."
    return render_api_error(
        ApiError(HTTPStatus.UNAUTHORIZED, AccountErrorCode.UNAUTHENTICATED, message)
    )
