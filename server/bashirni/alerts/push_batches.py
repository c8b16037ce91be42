"""Reads the pending pushes of claimed users and merges them into one message per device."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import NamedTuple

from sqlalchemy import exists, select

from bashirni.accounts.models import DeviceSession, User
from bashirni.ads.models import Ad
from bashirni.ads.visibility import build_visibility_condition
from bashirni.alerts.backlog import build_push_wait_start
from bashirni.alerts.models import PendingPush
from bashirni.alerts.push_text import format_push_text
from bashirni.core.clock import get_current_time
from bashirni.core.database import build_in_array_condition, db
from bashirni.gateways.push import Platform, PushMessage
from bashirni.matching.rule import ROW_IS_MATCH
from bashirni.searches.models import SavedSearch


class PendingAd(NamedTuple):
    pending_push_id: int
    ad_id: int
    completed_session_ids: list[int]
    is_deliverable: bool
    wait_start_time: datetime


class Device(NamedTuple):
    session_id: int
    user_id: int
    token: str
    platform: Platform


@dataclass(frozen=True)
class PushBatch:
    pending_ads_by_user_id: dict[int, list[PendingAd]]
    messages_by_device: dict[Device, PushMessage]

    def list_pending_push_ids(self, user_ids: Iterable[int]) -> list[int]:
        pending_ads = self.pending_ads_by_user_id
        return [item.pending_push_id for user_id in user_ids for item in pending_ads[user_id]]


def load_push_batch(user_ids: Sequence[int]) -> PushBatch:
    pending_ads_by_user_id = load_pending_ads(user_ids)
    composer = MessageComposer(pending_ads_by_user_id)
    messages_by_device = {
        device: message
        for device in load_devices(user_ids)
        if (message := composer.compose_message(device))
    }
    return PushBatch(pending_ads_by_user_id, messages_by_device)


def load_pending_ads(user_ids: Sequence[int]) -> dict[int, list[PendingAd]]:
    """Return each user's pending ads, oldest first, checked against the current state."""
    # Subqueries rather than joins: pending_push fills and empties within a second, so its
    # statistics are always stale, and a join planned from them can scan every ad and user.
    is_deliverable = exists().where(
        User.id == PendingPush.user_id,
        User.alerts_enabled,
        Ad.id == PendingPush.ad_id,
        build_visibility_condition(PendingPush.user_id),
        SavedSearch.owner_id == PendingPush.user_id,
        SavedSearch.alerts_on,
        ROW_IS_MATCH,
    )
    wait_start_time = select(build_push_wait_start(get_current_time())).where(
        User.id == PendingPush.user_id
    )
    statement = (
        select(
            PendingPush.user_id,
            PendingPush.id,
            PendingPush.ad_id,
            PendingPush.completed_session_ids,
            is_deliverable,
            wait_start_time.scalar_subquery(),
        )
        .where(build_in_array_condition(PendingPush.user_id, user_ids))
        .order_by(PendingPush.id)
    )
    pending_ads_by_user_id = defaultdict(list)
    for user_id, *values in db.session.execute(statement):
        pending_ads_by_user_id[user_id].append(PendingAd._make(values))
    return pending_ads_by_user_id


def load_devices(user_ids: Sequence[int]) -> list[Device]:
    statement = select(
        DeviceSession.id, DeviceSession.user_id, DeviceSession.push_token, DeviceSession.platform
    ).where(
        build_in_array_condition(DeviceSession.user_id, user_ids),
        DeviceSession.push_token.is_not(None),
    )
    return [Device._make(row) for row in db.session.execute(statement)]


class MessageComposer:
    def __init__(self, pending_ads_by_user_id: dict[int, list[PendingAd]]) -> None:
        self._pending_ads_by_user_id = pending_ads_by_user_id
        ad_ids = {item.ad_id for items in pending_ads_by_user_id.values() for item in items}
        ads = db.session.scalars(select(Ad).where(build_in_array_condition(Ad.id, ad_ids)))
        self._ads_by_id = {ad.id: ad for ad in ads}
        self._format_text = cache(format_push_text)

    def compose_message(self, device: Device) -> PushMessage | None:
        """Return None when none of the pending ads remains to be sent to `device`."""
        unsent_ads = [
            item
            for item in self._pending_ads_by_user_id.get(device.user_id, [])
            if device.session_id not in item.completed_session_ids
        ]
        ad_ids = [item.ad_id for item in unsent_ads if item.is_deliverable]
        if not ad_ids:
            return None
        title, body = self._format_text(self._ads_by_id[ad_ids[-1]], len(set(ad_ids)) - 1)
        # The oldest row stays until the device accepts a push, so a repeat has the same id.
        collapse_id = f"ad-{unsent_ads[0].ad_id}"
        return PushMessage(device.token, device.platform, ad_ids[-1], title, body, collapse_id)
