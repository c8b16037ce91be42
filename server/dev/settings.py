from pathlib import Path
from typing import Any

from pydantic import Field, SecretStr
from sqlalchemy import make_url

from bashirni.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
LIFTED_QUOTA = 1_000_000


def build_default_media_directory(values: dict[str, Any]) -> Path:
    """Storage keys are ad ids, so databases that shared a directory would delete each other's."""
    return SERVER_DIRECTORY / ".dev-media" / str(make_url(values["database_url"]).database)


class DevelopmentSettings(Settings):
    """Has a default for everything, and lifts the quotas on code requests."""

    database_url: str = "postgresql://localhost:5432/bashirni"
    broker_url: str = "memory://localhost"
    secret_key: SecretStr = SecretStr("development-key-that-protects-no-real-data")
    media_directory: Path = Field(default_factory=build_default_media_directory)
    support_email: str = "support@bashirni.example"
    database_pool_size: int = 20
    log_level: str = "WARNING"

    code_requests_per_phone_per_hour: int = LIFTED_QUOTA
    code_requests_per_phone_per_day: int = LIFTED_QUOTA
    code_requests_per_address_per_hour: int = LIFTED_QUOTA
    code_resend_interval_sec: int = 0

    port: int = 8000
    seed_demo_data: bool = True
