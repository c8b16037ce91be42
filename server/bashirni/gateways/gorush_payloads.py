"""Notification objects of gorush's POST /api/push, shaped for expo-notifications."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import replace
from typing import Any, TypeVar

from bashirni.gateways.push import Platform, PushMessage

MAX_TOKENS_PER_NOTIFICATION = 500
ANDROID_CHANNEL_ID = "matches"
PLATFORM_CODES = {Platform.IOS: 1, Platform.ANDROID: 2}

Notification = dict[str, Any]
Item = TypeVar("Item")


def build_notifications(messages: Sequence[PushMessage], ios_topic: str) -> list[Notification]:
    """Build one notification per platform and content, addressed to all of its tokens."""
    tokens_by_template: dict[PushMessage, list[str]] = defaultdict(list)
    for message in messages:
        tokens_by_template[replace(message, token="")].append(message.token)

    notifications: list[Notification] = []
    for template, tokens in tokens_by_template.items():
        payload = build_payload(template, ios_topic)
        for batch in split_into_batches(tokens, MAX_TOKENS_PER_NOTIFICATION):
            notifications.append({**payload, "tokens": batch, "notif_id": str(len(notifications))})
    return notifications


def split_into_batches(items: list[Item], batch_size: int) -> Iterator[list[Item]]:
    return (items[start : start + batch_size] for start in range(0, len(items), batch_size))


def build_payload(message: PushMessage, ios_topic: str) -> Notification:
    # expo-notifications reads a push's custom data from the key "body" only.
    data = {"body": {"adId": str(message.ad_id)}}
    payload = {
        "platform": PLATFORM_CODES[message.platform],
        "title": message.title,
        "message": message.body,
        "priority": "high",
        "sound": "default",
        "data": data,
    }
    if message.platform is Platform.IOS:
        return {**payload, "topic": ios_topic, "collapse_id": message.collapse_id}
    # An Android notification must not have "topic": gorush would also send to that FCM topic.
    return {
        **payload,
        "data": {**data, "channelId": ANDROID_CHANNEL_ID, "tag": message.collapse_id},
        "android": {"notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": message.collapse_id}},
    }
