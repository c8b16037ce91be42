import io
import json
import logging

import pytest
from sqlalchemy.exc import IntegrityError

from bashirni.core.logs import create_log_formatter
from tests.accounts.builders import create_user
from tests.accounts.sign_in_steps import PHONE, get_sent_code, request_code, sign_in_with_code
from tests.ads.builders import create_car_ad


@pytest.fixture
def log_output(caplog):
    """What production would write to stderr."""
    caplog.set_level(logging.INFO)
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(create_log_formatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def test_request_is_logged_as_json_with_the_id_of_its_response(client, log_output):
    response = client.get("/ads/123")

    record = json.loads(log_output.getvalue())
    assert record["request_id"] == response.headers["X-Request-Id"]
    assert (record["route"], record["status"]) == ("/ads/<id:ad_id>", 404)


def test_sign_in_and_contact_log_no_number_code_or_token(client, log_output):
    ad = create_car_ad(create_user(phone="+96599887766"))
    token = sign_in_with_code(client).json["token"]
    headers = {"Authorization": f"Bearer {token}"}
    client.put("/me/push-token", json={"token": "push-secret", "platform": "ios"}, headers=headers)
    client.post(f"/ads/{ad.id}/whatsapp", headers=headers)

    records = [json.loads(line) for line in log_output.getvalue().splitlines()]

    assert [record["status"] for record in records] == [200, 200, 204, 200]
    # Random ids and times could contain the six digits of the code by chance.
    text = str([record | {"request_id": "", "timestamp": ""} for record in records])
    for secret in (PHONE[-8:], "99887766", get_sent_code(), token, "push-secret"):
        assert secret not in text


def test_number_in_an_unexpected_exception_is_redacted(client, gateways, log_output):
    def raise_error(phone, code):
        raise RuntimeError(f"Cannot reach {phone}")

    gateways.sms.on_send = raise_error

    request_code(client)

    assert "RuntimeError: Cannot reach [redacted]" in log_output.getvalue()


def test_row_that_postgresql_quotes_is_redacted(app, log_output):
    create_user(phone="private-value")
    with pytest.raises(IntegrityError) as failure:
        create_user(phone="private-value")

    logging.error("%s", failure.value)

    assert "uq_user_account_phone" in log_output.getvalue()
    assert "private-value" not in log_output.getvalue()


def test_session_token_is_redacted(sign_in, log_output):
    logging.error("Bearer %s", sign_in().token)

    assert json.loads(log_output.getvalue())["event"] == "Bearer [redacted]"
