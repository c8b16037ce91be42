"""Builds the application with the real gateways. A missing setting stops the process."""

import sys
from typing import TypeVar

from flask import Flask
from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings

from bashirni.core.logs import configure_logging
from bashirni.core.settings import BaseUrl, Settings
from bashirni.factory import create_app
from bashirni.gateways.container import Gateways
from bashirni.gateways.gorush import GorushPushGateway
from bashirni.gateways.live_updates import create_redis_live_update_gateway
from bashirni.gateways.smtp_sms import SmtpSettings, SmtpSmsGateway
from bashirni.gateways.storage import LocalMediaStorage

SettingsType = TypeVar("SettingsType", bound=BaseSettings)

REDIS_URL_PATTERN = "^rediss?://"


class ProductionSettings(Settings):
    broker_url: str = Field(pattern=REDIS_URL_PATTERN, repr=False)
    socket_message_queue_url: str = Field(pattern=REDIS_URL_PATTERN, repr=False)
    # Required, so that no link depends on a request's Host header.
    public_base_url: BaseUrl
    push_relay_url: BaseUrl
    push_relay_token: SecretStr | None = None


def create_production_app() -> Flask:
    settings = load_settings(ProductionSettings)
    smtp_settings = load_settings(SmtpSettings)
    configure_logging(settings.log_level)
    relay_token = settings.push_relay_token
    gateways = Gateways(
        sms=SmtpSmsGateway(smtp_settings),
        push=GorushPushGateway(
            settings.push_relay_url,
            relay_token.get_secret_value() if relay_token else None,
            settings.app_identifier,
        ),
        storage=LocalMediaStorage(settings.media_directory),
        live_updates=create_redis_live_update_gateway(settings.socket_message_queue_url),
    )
    return create_app(settings, gateways)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        problems = (
            f"  {prefix}{str(problem['loc'][0]).upper()}: {problem['msg']}"
            for problem in error.errors()
        )
        sys.exit("\n".join(["Missing or invalid environment variables:", *problems]))
