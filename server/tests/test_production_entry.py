import json
import subprocess
import sys

import pytest

from bashirni.production import create_production_app
from dev.settings import SERVER_DIRECTORY

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://database.invalid/bashirni",
    "BROKER_URL": "redis://redis.invalid",
    "SOCKET_MESSAGE_QUEUE_URL": "redis://redis.invalid",
    "SECRET_KEY": "k" * 32,
    "MEDIA_DIRECTORY": "media",
    "SUPPORT_EMAIL": "support@bashirni.example",
    "PUBLIC_BASE_URL": "https://bashirni.example",
    "PUSH_RELAY_URL": "http://relay.invalid",
    "SMTP_HOST": "smtp.invalid",
    "SMTP_SENDER": "codes@bashirni.example",
    "SMTP_RECIPIENT_TEMPLATE": "{digits}@sms.example",
}


def run_python(source, environment):
    return subprocess.run(
        [sys.executable, "-c", source],
        env=environment,
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=60,
    )


@pytest.mark.parametrize("missing_name", REQUIRED_VARIABLES)
def test_missing_variable_stops_the_start_and_is_named(monkeypatch, missing_name):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)
    monkeypatch.delenv(missing_name)

    with pytest.raises(SystemExit, match=f"  {missing_name}: Field required"):
        create_production_app()


def test_short_secret_key_is_refused_without_being_printed():
    result = run_python("import bashirni.wsgi", REQUIRED_VARIABLES | {"SECRET_KEY": "short-key"})

    assert result.returncode == 1
    assert "SECRET_KEY" in result.stderr
    assert "short-key" not in result.stderr


def test_production_app_has_no_development_route():
    source = "from bashirni.wsgi import app; print(app.test_client().get('/dev/pushes').status)"

    assert run_python(source, REQUIRED_VARIABLES).stdout == "404 NOT FOUND\n"


def test_production_app_logs_json():
    source = "from bashirni.wsgi import app; app.test_client().get('/terms')"

    assert json.loads(run_python(source, REQUIRED_VARIABLES).stderr)["route"] == "/terms"
