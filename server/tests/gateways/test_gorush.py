import json
from dataclasses import replace
from http import HTTPStatus

import pytest

from bashirni.ads.models import Ad, Category
from bashirni.alerts.push_text import format_push_text
from bashirni.catalog.service import AREAS_BY_ID, MAKES_BY_ID, MODELS_BY_ID
from bashirni.core import limits
from bashirni.gateways.gorush import GorushPushGateway
from bashirni.gateways.push import Platform, PushMessage, PushOutcome
from dev.fake_push_relay import FakePushRelay

IOS_MESSAGE = PushMessage("ios-token", Platform.IOS, 123, "عنوان", "نص", "ad-120")
ANDROID_MESSAGE = replace(IOS_MESSAGE, token="android-token", platform=Platform.ANDROID)
COMMON_FIELDS = {
    "notif_id": "0",
    "title": "عنوان",
    "message": "نص",
    "priority": "high",
    "sound": "default",
}
PAYLOAD_LIMIT_BYTES = 4096


@pytest.fixture
def relay():
    with FakePushRelay(bearer_token="relay-secret") as relay:
        yield relay


@pytest.fixture
def gateway(relay):
    return GorushPushGateway(relay.url, "relay-secret", "com.bashirni.app")


def create_distinct_messages(count):
    return [replace(IOS_MESSAGE, token=f"token-{index}", ad_id=index) for index in range(count)]


def test_ios_notification_has_a_topic_a_collapse_id_and_data_under_body(relay, gateway):
    gateway.send([IOS_MESSAGE])

    assert relay.notifications == [
        COMMON_FIELDS
        | {
            "platform": 1,
            "tokens": ["ios-token"],
            "topic": "com.bashirni.app",
            "collapse_id": "ad-120",
            "data": {"body": {"adId": "123"}},
        }
    ]


def test_android_notification_has_a_channel_a_tag_and_no_topic(relay, gateway):
    gateway.send([ANDROID_MESSAGE])

    assert relay.notifications == [
        COMMON_FIELDS
        | {
            "platform": 2,
            "tokens": ["android-token"],
            "android": {"notification": {"channel_id": "matches", "tag": "ad-120"}},
            "data": {"body": {"adId": "123"}, "channelId": "matches", "tag": "ad-120"},
        }
    ]


def test_equal_payloads_share_notifications_of_at_most_500_tokens(relay, gateway):
    gateway.send([replace(ANDROID_MESSAGE, token=f"token-{index}") for index in range(501)])

    assert [len(notification["tokens"]) for notification in relay.notifications] == [500, 1]


def test_refused_request_fails_only_its_own_100_notifications(relay, gateway):
    relay.status_by_token["token-0"] = HTTPStatus.SERVICE_UNAVAILABLE

    outcomes = gateway.send(create_distinct_messages(250))

    assert outcomes == [PushOutcome.TRANSIENT_FAILURE] * 100 + [PushOutcome.ACCEPTED] * 150


@pytest.mark.parametrize(
    ("error", "expected_outcome"),
    [
        ("Unregistered", PushOutcome.UNREGISTERED),
        ("ExpiredToken", PushOutcome.UNREGISTERED),
        ("Requested entity was not found.", PushOutcome.UNREGISTERED),
        ("BadDeviceToken", PushOutcome.PERMANENT_FAILURE),
        ("TooManyRequests", PushOutcome.TRANSIENT_FAILURE),
        ("An undocumented error", PushOutcome.TRANSIENT_FAILURE),
    ],
)
def test_logged_error_decides_the_outcome_of_its_token(relay, gateway, error, expected_outcome):
    relay.error_by_token["ios-token"] = error

    assert gateway.send([IOS_MESSAGE, ANDROID_MESSAGE]) == [expected_outcome, PushOutcome.ACCEPTED]


def test_log_entry_without_a_token_fails_its_whole_notification(relay, gateway):
    relay.is_fcm_unavailable = True

    outcomes = gateway.send([IOS_MESSAGE, ANDROID_MESSAGE])

    assert outcomes == [PushOutcome.ACCEPTED, PushOutcome.TRANSIENT_FAILURE]


def test_wrong_bearer_token_is_transient_so_that_fixing_it_loses_nothing(relay):
    gateway = GorushPushGateway(relay.url, "wrong-secret", "com.bashirni.app")

    assert gateway.send([IOS_MESSAGE]) == [PushOutcome.TRANSIENT_FAILURE]


def test_stopped_relay_is_a_transient_failure():
    with FakePushRelay() as relay:
        gateway = GorushPushGateway(relay.url, None, "com.bashirni.app")

    assert gateway.send([IOS_MESSAGE]) == [PushOutcome.TRANSIENT_FAILURE]


def test_empty_batch_makes_no_request(relay, gateway):
    assert (gateway.send([]), relay.notifications) == ([], [])


def test_payload_with_the_longest_names_and_emoji_is_under_4096_bytes(relay, gateway):
    area = max(AREAS_BY_ID.values(), key=lambda area: len(area.name_ar))
    model = max(
        MODELS_BY_ID.values(),
        key=lambda model: len(model.name_ar + MAKES_BY_ID[model.make_id].name_ar),
    )
    ad = Ad(
        category=Category.CAR,
        area_id=area.id,
        make_id=model.make_id,
        model_id=model.id,
        year=2020,
        price=limits.MAX_PRICE,
        description="🚗" * limits.MAX_DESCRIPTION_LENGTH,
    )
    title, body = format_push_text(ad, other_ad_count=9999)

    gateway.send([replace(ANDROID_MESSAGE, title=title, body=body)])

    assert len(json.dumps(relay.notifications[0])) < PAYLOAD_LIMIT_BYTES
