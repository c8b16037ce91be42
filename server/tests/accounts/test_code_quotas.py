from datetime import timedelta
from functools import partial

import pytest

from bashirni.accounts.models import RateLimitEvent, SignInCode
from tests.accounts.sign_in_steps import (
    get_sent_code,
    request_code,
    sign_in_with_code,
    verify_code,
)
from tests.support.concurrency import run_concurrently
from tests.support.queries import count_rows
from tests.support.responses import get_status_and_code, sort_status_codes


def request_codes(client, clock, request_count, interval):
    statuses = []
    for _ in range(request_count):
        statuses.append(request_code(client).status_code)
        clock.shift(interval)
    return statuses


def test_response_tells_when_to_resend(client):
    assert request_code(client).json == {"resendAfterSec": 45}


def test_resend_waits_while_a_code_is_outstanding(client, clock):
    request_code(client)
    clock.shift(44)

    response = request_code(client)

    assert get_status_and_code(response) == (429, "code_recently_sent")
    assert response.json["retryAfterSec"] == 1


def test_used_code_allows_an_immediate_resend(client):
    sign_in_with_code(client)

    assert request_code(client).status_code == 200


def test_phone_gets_five_codes_an_hour(client, clock):
    assert request_codes(client, clock, 6, timedelta(seconds=45)) == [200] * 5 + [429]


def test_phone_gets_ten_codes_a_day(client, clock):
    assert request_codes(client, clock, 11, timedelta(hours=1)) == [200] * 10 + [429]


def test_quota_reopens_at_the_stated_time(client, clock):
    request_codes(client, clock, 5, timedelta(minutes=1))
    retry_after_sec = request_code(client).json["retryAfterSec"]
    clock.shift(retry_after_sec)

    assert (retry_after_sec, request_code(client).status_code) == (55 * 60, 200)


def test_concurrent_requests_send_one_code(client):
    responses = run_concurrently([partial(request_code, client)] * 8)

    assert sort_status_codes(responses) == [200] + [429] * 7


def test_concurrent_requests_respect_the_hourly_quota(client, override_settings):
    override_settings(code_resend_interval_sec=0)

    responses = run_concurrently([partial(request_code, client)] * 12)

    assert sort_status_codes(responses) == [200] * 5 + [429] * 7


def test_concurrent_requests_respect_the_address_quota(client, gateways, override_settings):
    override_settings(code_requests_per_address_per_hour=3)

    run_concurrently([partial(request_code, client, f"5512345{index}") for index in range(8)])

    assert len(gateways.sms.codes_by_phone) == 3


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 200)])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    create_other_app, proxy_count, expected_status
):
    app = create_other_app(trusted_proxy_count=proxy_count, code_requests_per_address_per_hour=1)
    client = app.test_client()
    request_code(client, "55123450", headers={"X-Forwarded-For": "192.0.2.1"})

    response = request_code(client, "55123451", headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == expected_status


def test_address_that_the_client_prepends_is_ignored(create_other_app):
    app = create_other_app(trusted_proxy_count=1, code_requests_per_address_per_hour=1)
    client = app.test_client()
    request_code(client, "55123450", headers={"X-Forwarded-For": "192.0.2.8, 192.0.2.1"})

    response = request_code(client, "55123451", headers={"X-Forwarded-For": "192.0.2.9, 192.0.2.1"})

    assert response.status_code == 429


def test_gateway_failure_gives_a_clear_error(client, gateways):
    gateways.sms.is_available = False

    assert get_status_and_code(request_code(client)) == (503, "sms_unavailable")


def test_gateway_failure_uses_no_quota(client, gateways, override_settings):
    override_settings(code_requests_per_address_per_hour=1, code_requests_per_phone_per_hour=1)
    gateways.sms.is_available = False
    request_code(client)
    gateways.sms.is_available = True

    assert request_code(client).status_code == 200


def test_gateway_failure_keeps_the_previous_code_valid(client, gateways, clock):
    request_code(client)
    clock.shift(45)
    gateways.sms.is_available = False
    request_code(client)

    assert verify_code(client, get_sent_code()).status_code == 200


def test_pruning_deletes_codes_and_events_after_a_day(client, tasks, clock):
    request_code(client)
    clock.shift(timedelta(days=1))

    tasks.run("accounts.prune_expired_rows")

    assert (count_rows(SignInCode), count_rows(RateLimitEvent)) == (0, 0)


def test_pruning_keeps_a_valid_code(client, tasks):
    request_code(client)

    tasks.run("accounts.prune_expired_rows")

    assert verify_code(client, get_sent_code()).status_code == 200
