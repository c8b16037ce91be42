from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from bashirni.accounts.models import DeviceSession, SignInCode
from bashirni.core.database import db
from tests.accounts.sign_in_steps import (
    PHONE,
    get_sent_code,
    get_wrong_code,
    request_code,
    sign_in_with_code,
    verify_code,
)
from tests.support.concurrency import run_concurrently
from tests.support.queries import count_rows
from tests.support.responses import get_status_and_code, sort_status_codes
from tests.support.text import ARABIC_INDIC_DIGITS


def lock_out_phone(client):
    request_code(client)
    return [verify_code(client, get_wrong_code()) for _ in range(5)]


def test_first_sign_in_creates_an_account_without_a_profile(client):
    user = sign_in_with_code(client).json["user"]

    assert (user["phone"], user["displayName"], user["kind"]) == (PHONE, None, None)


def test_token_authenticates_later_requests(client):
    result = sign_in_with_code(client).json

    response = client.get("/me", headers={"Authorization": f"Bearer {result['token']}"})

    assert response.json == result["user"]


def test_code_is_accepted_in_arabic_digits_with_spaces(client):
    request_code(client)
    arabic_code = get_sent_code().translate(ARABIC_INDIC_DIGITS)

    assert verify_code(client, f"{arabic_code[:3]} {arabic_code[3:]}").status_code == 200


def test_code_is_usable_once(client):
    sign_in_with_code(client)

    assert get_status_and_code(verify_code(client, get_sent_code())) == (401, "code_expired")


def test_code_is_valid_only_for_its_phone(client):
    request_code(client)

    assert verify_code(client, get_sent_code(), "+96599123456").status_code == 401


@pytest.mark.parametrize(("age_sec", "expected_status"), [(299, 200), (300, 401)])
def test_code_lasts_five_minutes(client, clock, age_sec, expected_status):
    request_code(client)
    clock.shift(age_sec)

    assert verify_code(client, get_sent_code()).status_code == expected_status


def test_stored_code_reveals_neither_the_code_nor_the_number(client):
    request_code(client)

    stored_values = db.session.execute(select(SignInCode.phone_hash, SignInCode.code_hash)).one()

    assert get_sent_code() not in stored_values
    assert PHONE[-8:] not in "".join(stored_values)


def test_four_failures_give_401_and_the_fifth_gives_429(client):
    outcomes = [get_status_and_code(response) for response in lock_out_phone(client)]

    assert outcomes == [(401, "wrong_code")] * 4 + [(429, "too_many_attempts")]


def test_lockout_refuses_both_calls_with_the_remaining_time(client, clock):
    lock_out_phone(client)
    clock.shift(15)

    for response in (request_code(client), verify_code(client, get_sent_code())):
        assert get_status_and_code(response) == (429, "too_many_attempts")
        assert (response.json["retryAfterSec"], response.headers["Retry-After"]) == (45, "45")


def test_code_stays_invalid_after_the_lockout(client, clock):
    lock_out_phone(client)
    clock.shift(60)

    assert get_status_and_code(verify_code(client, get_sent_code())) == (401, "code_expired")


def test_new_code_works_after_the_lockout(client, clock):
    lock_out_phone(client)
    clock.shift(60)

    assert sign_in_with_code(client).status_code == 200


def test_concurrent_guesses_get_five_attempts(client):
    request_code(client)

    responses = run_concurrently([partial(verify_code, client, get_wrong_code())] * 12)

    assert sort_status_codes(responses) == [401] * 4 + [429] * 8
    assert db.session.scalar(select(SignInCode.failure_count)) == 5


def test_concurrent_uses_of_one_code_start_one_session(client):
    request_code(client)

    run_concurrently([partial(verify_code, client, get_sent_code())] * 8)

    assert count_rows(DeviceSession) == 1


def test_session_is_valid_after_six_months(sign_in, clock):
    seeker = sign_in()
    clock.shift(timedelta(days=183))

    assert seeker.get("/me").status_code == 200
