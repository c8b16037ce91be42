"""The development application. `flask --app dev.app` runs CLI commands against it."""

from dataclasses import replace

from flask import Flask
from flask_cors import CORS

from bashirni import factory
from bashirni.alerts.live_updates import attach_socket_server
from bashirni.gateways.live_updates import SocketIoLiveUpdateGateway
from dev import routes
from dev.fake_sms import FakeSmsGateway
from dev.gateways import create_fake_gateways
from dev.settings import DevelopmentSettings

# The preview runs on this computer, on a port that Expo or a test chooses.
PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"


def create_app(settings: DevelopmentSettings | None = None) -> Flask:
    settings = settings or DevelopmentSettings()
    gateways = replace(
        create_fake_gateways(settings.media_directory), sms=FakeSmsGateway(print_sign_in_code)
    )
    app = factory.create_app(settings, gateways)
    live_updates = SocketIoLiveUpdateGateway(attach_socket_server(app, "threading"))
    app.extensions["gateways"] = replace(gateways, live_updates=live_updates)
    app.register_blueprint(routes.blueprint)
    CORS(app, origins=[PREVIEW_ORIGIN_PATTERN], expose_headers=["ETag", "Retry-After"], max_age=600)
    return app


def print_sign_in_code(phone: str, code: str) -> None:
    print(f"Sign-in code for {phone}: {code}", flush=True)
