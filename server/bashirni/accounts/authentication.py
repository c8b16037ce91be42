"""Route decorators that authenticate a request, and accessors of its user.

Put a decorator above `arguments`, so that a 401 precedes a 422.
"""

import flask_jwt_extended

from bashirni.accounts.models import DeviceSession, User
from bashirni.core.access import AccessLevel, View, declare_access_level


def session_required(view: View) -> View:
    authenticated_view: View = flask_jwt_extended.jwt_required()(view)
    return declare_access_level(authenticated_view, AccessLevel.SESSION_REQUIRED)


def session_optional(view: View) -> View:
    """Accept guests too. A revoked token still gets a 401, on which the app signs out."""
    authenticated_view: View = flask_jwt_extended.jwt_required(optional=True)(view)
    return declare_access_level(authenticated_view, AccessLevel.SESSION_OPTIONAL)


def get_current_session() -> DeviceSession:
    """Return the session of a `session_required` route."""
    session: DeviceSession = flask_jwt_extended.get_current_user()
    return session


def get_current_user() -> User:
    """Return the user of a `session_required` route."""
    return get_current_session().user


def get_viewer_id() -> int | None:
    """Return the user id of a `session_optional` route, or None for a guest."""
    session: DeviceSession | None = flask_jwt_extended.get_current_user()
    return session.user_id if session else None
