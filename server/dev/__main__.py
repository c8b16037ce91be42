"""`python -m dev`: the whole server in one process, with fake gateways."""

import logging
import sys

import flask_migrate
import psycopg
import structlog
from flask import Flask
from sqlalchemy import exists, select
from werkzeug.serving import make_server

from bashirni.accounts.models import User
from bashirni.core.database import db
from bashirni.core.logs import configure_logging
from dev.app import create_app
from dev.background import start_background_threads
from dev.database import create_database_if_missing, describe_connection_failure
from dev.demo.accounts import TEST_LOGINS_MESSAGE
from dev.demo.seed import seed_demo_data
from dev.settings import DevelopmentSettings


def prepare_database(app: Flask, settings: DevelopmentSettings) -> None:
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        sys.exit(describe_connection_failure(settings.database_url, error))
    with app.app_context():
        flask_migrate.upgrade()
        has_users = db.session.scalar(select(exists(User)))
    if settings.seed_demo_data and not has_users:
        seed_demo_data(app)


def main() -> None:
    settings = DevelopmentSettings()
    configure_logging(settings.log_level, structlog.dev.ConsoleRenderer())
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    app = create_app(settings)
    prepare_database(app, settings)
    # Every interface, so that a phone on the same network reaches the API.
    server = make_server("0.0.0.0", settings.port, app, threaded=True)
    start_background_threads(app)
    if settings.seed_demo_data:
        print(TEST_LOGINS_MESSAGE)
    print(f"API listening on http://localhost:{settings.port}", flush=True)
    server.serve_forever()


if __name__ == "__main__":
    main()
