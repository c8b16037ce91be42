import socket
import time
import uuid
from datetime import UTC, datetime

import flask_migrate
import psycopg
import pytest

from bashirni.accounts.sessions import create_session_token
from bashirni.core.database import db
from bashirni.core.logs import route_structlog_to_logging
from bashirni.core.settings import Settings
from bashirni.factory import create_app
from dev.database import (
    create_database_if_missing,
    describe_connection_failure,
    drop_database,
    replace_database_name,
)
from dev.gateways import create_fake_gateways
from dev.settings import DevelopmentSettings
from tests.accounts.builders import create_user
from tests.support.application import use_empty_app
from tests.support.client import ApiClient
from tests.support.scenario import create_participants
from tests.support.task_runner import TaskRunner


@pytest.fixture(scope="session")
def database_url():
    """A new database for each run and xdist worker, on the server that DATABASE_URL names."""
    server_url = DevelopmentSettings().database_url
    url = replace_database_name(server_url, f"bashirni_test_{uuid.uuid4().hex[:12]}")
    try:
        create_database_if_missing(url)
    except psycopg.Error as error:
        pytest.exit(describe_connection_failure(server_url, error), returncode=1)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def base_settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        broker_url="memory://localhost",
        secret_key="test-key-of-at-least-32-characters",
        media_directory=tmp_path_factory.mktemp("media"),
        support_email="support@bashirni.example",
    )


@pytest.fixture(scope="session")
def migrated_app(base_settings):
    route_structlog_to_logging()
    app = create_app(base_settings, create_fake_gateways(base_settings.media_directory))
    app.test_client_class = ApiClient
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(migrated_app, base_settings, tmp_path):
    """The application with empty tables, queues and fakes. The test runs in its app context."""
    with use_empty_app(migrated_app, base_settings, tmp_path):
        yield migrated_app


@pytest.fixture
def track_other_app(app):
    """Returns a function that prepares a second app for the test, and cleans up after it."""
    other_apps = []

    def track_app(other_app):
        other_app.test_client_class = ApiClient
        other_apps.append(other_app)
        return other_app

    yield track_app
    for other_app in other_apps:
        with other_app.app_context():
            db.engine.dispose()
    app.extensions["celery"].set_current()
    app.extensions["celery"].set_default()


@pytest.fixture
def create_other_app(app, gateways, track_other_app):
    """Returns a function that builds a second app, for settings that are read at start-up."""
    return lambda **overrides: track_other_app(
        create_app(app.extensions["settings"].model_copy(update=overrides), gateways)
    )


@pytest.fixture
def clock(time_machine):
    """Stops the time. `clock.shift(seconds or a timedelta)` moves it."""
    time_machine.move_to(datetime.now(UTC).replace(microsecond=0), tick=False)
    return time_machine


@pytest.fixture
def closed_port():
    """A loopback port that this test owns and that refuses connections."""
    with socket.socket() as unconnected_socket:
        unconnected_socket.bind(("127.0.0.1", 0))
        yield unconnected_socket.getsockname()[1]


@pytest.fixture
def unresponsive_port():
    """A loopback port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]


@pytest.fixture
def gateways(app):
    return app.extensions["gateways"]


@pytest.fixture
def override_settings(app):
    def apply_overrides(**overrides):
        app.extensions["settings"] = app.extensions["settings"].model_copy(update=overrides)

    return apply_overrides


@pytest.fixture
def tasks(app):
    return TaskRunner(app.extensions["celery"])


@pytest.fixture
def client(app):
    """A guest's client."""
    return app.test_client()


@pytest.fixture
def sign_in(app):
    """Returns a function that makes a client with a new session, for `user` or a new user."""

    def create_signed_in_client(user=None, **user_fields):
        client = app.test_client()
        client.user = user or create_user(**user_fields)
        client.user_id = client.user.id
        client.token = create_session_token(client.user)
        db.session.commit()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
        return client

    return create_signed_in_client


@pytest.fixture
def owner(sign_in):
    return sign_in()


@pytest.fixture
def seeker(sign_in):
    return sign_in()


@pytest.fixture
def participants(sign_in, tasks):
    """Two users who have used every feature, with their tasks completed."""
    participants = create_participants(sign_in)
    tasks.run_queued()
    return participants


@pytest.fixture(params=["UTC", "Asia/Tokyo"])
def process_time_zone(request):
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("TZ", request.param)
        time.tzset()
        yield
    time.tzset()
