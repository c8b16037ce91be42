"""Route decorators that authenticate a request, and accessors of its user.

Put a decorator above `arguments`, so that a 401 precedes a 422.
"""

from functools import wraps
from http import HTTPStatus
from typing import Any, cast

from flask import g, request

from bashirni.accounts.errors import AccountErrorCode
from bashirni.accounts.models import DeviceSession, User
from bashirni.accounts.sessions import find_session_by_token
from bashirni.core.access import AccessLevel, View, declare_access_level
from bashirni.core.errors import ApiError


def session_required(view: View) -> View:
    return wrap_with_authentication(view, AccessLevel.SESSION_REQUIRED)


def session_optional(view: View) -> View:
    """Admit guests too. A revoked token still gets a 401, which tells the app to sign out."""
    return wrap_with_authentication(view, AccessLevel.SESSION_OPTIONAL)


def wrap_with_authentication(view: View, access_level: AccessLevel) -> View:
    @wraps(view)
    def call_view(*args: Any, **kwargs: Any) -> Any:
        is_guest = access_level is AccessLevel.SESSION_OPTIONAL and not request.authorization
        g.device_session = None if is_guest else authenticate_request()
        return view(*args, **kwargs)

    return declare_access_level(cast(View, call_view), access_level)


def authenticate_request() -> DeviceSession:
    credentials = request.authorization
    token = credentials.token if credentials and credentials.type == "bearer" else None
    session = find_session_by_token(token) if token else None
    if session is None:
        raise ApiError(
            HTTPStatus.UNAUTHORIZED,
            AccountErrorCode.UNAUTHENTICATED,
            "The Authorization header holds no bearer token of a valid session.",
        )
    return session


def get_current_session() -> DeviceSession:
    """Return the session of a `session_required` route."""
    session: DeviceSession = g.device_session
    return session


def get_current_user() -> User:
    """Return the user of a `session_required` route."""
    return get_current_session().user


def get_viewer_id() -> int | None:
    """Return the user id of a `session_optional` route, or None for a guest."""
    session: DeviceSession | None = g.device_session
    return session.user_id if session else None
