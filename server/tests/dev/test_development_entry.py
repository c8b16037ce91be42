import os
import subprocess
import sys
from dataclasses import replace

import pytest

from bashirni.gateways.push import Platform, PushMessage
from dev.app import create_app
from dev.settings import SERVER_DIRECTORY, DevelopmentSettings
from tests.accounts.sign_in_steps import PHONE, request_code, verify_code


@pytest.fixture
def development_client(track_other_app, database_url):
    return track_other_app(create_app(DevelopmentSettings(database_url=database_url))).test_client()


def test_inspection_route_gives_the_code_that_signs_in(development_client):
    request_code(development_client)

    code = development_client.get(f"/dev/sms?phone={PHONE}").json["code"]

    assert verify_code(development_client, code).status_code == 200


def test_inspection_route_hides_the_code_from_other_computers(development_client):
    request_code(development_client)

    response = development_client.get(
        f"/dev/sms?phone={PHONE}", environ_base={"REMOTE_ADDR": "192.0.2.1"}
    )

    assert response.status_code == 404


def test_push_route_answers_a_phone_on_the_network_with_its_own_pushes(development_client):
    message = PushMessage("phone-token", Platform.IOS, 123, "عنوان", "نص", "ad-123")
    push_gateway = development_client.application.extensions["gateways"].push
    push_gateway.send([message, replace(message, token="other-token", ad_id=456)])

    response = development_client.get(
        "/dev/pushes?token=phone-token", environ_base={"REMOTE_ADDR": "192.0.2.1"}
    )

    assert [push["adId"] for push in response.json["items"]] == ["123"]


def test_code_quotas_are_lifted(development_client):
    assert {request_code(development_client).status_code for _ in range(11)} == {200}


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8081", True), ("http://localhost.example", False)]
)
def test_only_a_local_preview_may_read_responses(development_client, origin, is_allowed):
    response = development_client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


def test_each_database_has_its_own_media_directory(monkeypatch):
    monkeypatch.delenv("MEDIA_DIRECTORY", raising=False)
    urls = ["postgresql://localhost/first", "postgresql://localhost/second"]

    assert len({DevelopmentSettings(database_url=url).media_directory for url in urls}) == 2


def test_unreachable_database_gives_one_line_without_the_password(closed_port):
    database_url = f"postgresql://user:private@127.0.0.1:{closed_port}/bashirni"

    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        env=os.environ | {"DATABASE_URL": database_url},
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=60,
    )

    (line,) = result.stderr.splitlines()
    assert result.returncode == 1
    assert "set DATABASE_URL" in line
    assert "private" not in line
