"""Delivery through the production adapter to the loopback relay."""

from dataclasses import replace
from http import HTTPStatus

import pytest
from sqlalchemy import select

from bashirni.accounts.models import DeviceSession
from bashirni.alerts import delivery
from bashirni.alerts.models import PendingPush
from bashirni.core.database import db
from bashirni.gateways.gorush import GorushPushGateway
from dev.fake_push_relay import FakePushRelay
from tests.ads.builders import CAR_BODY
from tests.searches.builders import CAR_SEARCH_BODY, save_search
from tests.support.queries import count_rows


@pytest.fixture
def relay(app):
    with FakePushRelay() as relay:
        connect_to_relay(app, relay)
        yield relay


def connect_to_relay(app, relay, **options):
    push_gateway = GorushPushGateway(relay.url, None, "com.bashirni.app", **options)
    app.extensions["gateways"] = replace(app.extensions["gateways"], push=push_gateway)


def list_tokens(relay):
    return [push.token for push in relay.pushes]


@pytest.mark.parametrize("status", [HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE])
def test_refused_batch_is_retried_and_does_not_delay_other_users(
    seeker, sign_in_device, relay, publish_and_deliver, sweep_after, status
):
    save_search(sign_in_device("other"), CAR_SEARCH_BODY)
    relay.status_by_token["seeker"] = status

    publish_and_deliver()
    publish_and_deliver(body=CAR_BODY)
    assert list_tokens(relay) == ["other"]

    relay.status_by_token.clear()
    sweep_after(30)
    assert list_tokens(relay) == ["other", "seeker"]


def test_repeat_after_a_timeout_has_the_same_collapse_id(
    app, seeker, relay, publish_and_deliver, sweep_after
):
    relay.reply_delay_sec = 5
    connect_to_relay(app, relay, timeout_sec=0.5)
    publish_and_deliver()
    newer_id = publish_and_deliver()

    relay.reply_delay_sec = 0
    connect_to_relay(app, relay)
    sweep_after(30)

    first_push, repeated_push = relay.pushes
    assert repeated_push.collapse_id == first_push.collapse_id
    assert repeated_push.ad_id == str(newer_id)


def test_retry_for_one_device_repeats_nothing_on_another(
    seeker, sign_in_device, relay, publish_and_deliver, sweep_after
):
    sign_in_device("tablet", seeker.user)
    relay.error_by_token["tablet"] = "TooManyRequests"
    publish_and_deliver()

    relay.error_by_token.clear()
    sweep_after(30)

    assert (list_tokens(relay), count_rows(PendingPush)) == (["seeker", "tablet"], 0)


def test_retries_are_bounded(seeker, relay, publish_and_deliver, sweep_after, monkeypatch):
    monkeypatch.setattr(delivery, "MAX_PUSH_ATTEMPTS", 3)
    relay.error_by_token["seeker"] = "An undocumented error"

    publish_and_deliver()
    for _ in range(5):
        sweep_after(30)

    assert (len(relay.notifications), count_rows(PendingPush)) == (3, 0)


@pytest.mark.parametrize("error", ["Unregistered", "BadDeviceToken"])
def test_permanent_error_is_not_retried(seeker, relay, publish_and_deliver, error):
    relay.error_by_token["seeker"] = error

    publish_and_deliver()

    assert count_rows(PendingPush) == 0


@pytest.mark.parametrize(
    ("error", "expected_token"), [("Unregistered", None), ("BadDeviceToken", "seeker")]
)
def test_only_an_unregistered_token_is_deleted(
    seeker, relay, publish_and_deliver, error, expected_token
):
    relay.error_by_token["seeker"] = error

    publish_and_deliver()

    statement = select(DeviceSession.push_token).filter_by(user_id=seeker.user_id)
    assert db.session.scalar(statement) == expected_token
