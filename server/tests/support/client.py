from contextvars import Context

from flask import has_app_context
from flask.testing import FlaskClient

from bashirni.core.database import db


def run_isolated(function, *args, **kwargs):
    """Call `function` as another process would: with its own `g` and database session."""
    if has_app_context():
        db.session.commit()
    result = Context().run(function, *args, **kwargs)
    if has_app_context():
        db.session.expire_all()
    return result


class ApiClient(FlaskClient):
    """A test client. `sign_in` sets `user`, `user_id` and `token` on the ones it returns."""

    def open(self, *args, **kwargs):
        return run_isolated(super().open, *args, **kwargs)
