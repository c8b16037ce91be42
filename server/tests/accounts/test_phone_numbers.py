import pytest

from tests.accounts.sign_in_steps import (
    get_sent_code,
    request_code,
    sign_in_with_code,
    verify_code,
)
from tests.support.responses import get_field_errors


@pytest.mark.parametrize(
    "spelling",
    [
        "٥٥١٢٣٤٥٦",
        "۵۵۱۲۳۴۵۶",
        "+965 5512 3456",
        "0096555123456",
        "96555123456",
        "5512-3456",
        "(+965) 55123456",
        "965+ 55123456",
        "\u202a+965\u00a05512\u00a03456\u202c",
    ],
)
def test_every_spelling_of_a_number_reaches_one_account(client, spelling):
    expected_id = sign_in_with_code(client).json["user"]["id"]

    request_code(client, spelling)

    assert verify_code(client, get_sent_code(), spelling).json["user"]["id"] == expected_id


@pytest.mark.parametrize("national_number", ["41123456", "61234567", "96512345", "99123456"])
def test_mobile_number_is_accepted(client, gateways, national_number):
    request_code(client, national_number)

    assert list(gateways.sms.codes_by_phone) == [f"+965{national_number}"]


@pytest.mark.parametrize(
    ("phone", "expected_code"),
    [
        ("22123456", "not_a_mobile_number"),
        ("42123456", "not_a_mobile_number"),
        ("+966551234567", "not_a_kuwait_number"),
        ("5512ABCD", "invalid_phone"),
        ("5512345", "invalid_phone"),
        ("551234567", "invalid_phone"),
        ("55123456,66123456", "invalid_phone"),
        ("", "invalid_phone"),
        ("5" * 5000, "invalid_phone"),
    ],
    ids=lambda value: value[:20],
)
def test_other_number_is_refused_with_the_cause(client, phone, expected_code):
    response = request_code(client, phone)

    assert get_field_errors(response) == {"phone": [expected_code]}
