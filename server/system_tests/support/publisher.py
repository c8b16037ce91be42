"""Steady publishing with a known expected result for every ad."""

import time
from dataclasses import dataclass
from http import HTTPStatus

from bashirni.accounts.sessions import create_session_token
from bashirni.catalog.service import AREAS_BY_ID
from bashirni.core.database import db
from benchmarks.publishing import wait_until_delivered
from system_tests.support.api_user import ApiUser
from tests.accounts.builders import create_user
from tests.ads.builders import CAR_BODY, create_media
from tests.searches.builders import CAR_SEARCH_BODY

DRAFT_COUNT = 40
PUBLISH_INTERVAL_SEC = 0.2
MAX_PUBLISH_ATTEMPTS = 50


@dataclass(frozen=True)
class ExpectedAlert:
    ad_id: str
    seeker: ApiUser
    push_token: str


class Publisher:
    """Each ad has its own seeker, so merging cannot hide a lost push or a repeated one.

    One more seeker, `inbox_seeker`, matches every ad and has pushes turned off.
    """

    def __init__(self, deployment):
        self.deployment = deployment
        self.advertiser = self._create_api_user()
        self.inbox_seeker = self._create_api_user(alerts_enabled=False)
        self.inbox_seeker.call_api("POST", "/searches", json=CAR_SEARCH_BODY)
        self.drafts = [self._create_draft(area_id) for area_id in list(AREAS_BY_ID)[:DRAFT_COUNT]]
        self.published = []
        self.publish_durations_sec = []

    def publish_ads(self, ad_count):
        """Publish the next drafts, repeating a request that gets 503, and return their ids."""
        for _ in range(ad_count):
            self._publish_with_retries(self.drafts[0].ad_id)
            self.published.append(self.drafts.pop(0))
        return [item.ad_id for item in self.published[-ad_count:]]

    def send_publish_request(self, ad_id):
        time.sleep(PUBLISH_INTERVAL_SEC)
        headers = {"Authorization": f"Bearer {self.advertiser.token}"}
        return self.deployment.client.post(f"/ads/{ad_id}/publish", headers=headers)

    def list_pushes(self, ad_id):
        return [push for push in self.deployment.relay.pushes if push.ad_id == ad_id]

    def assert_alerts_delivered(self, repeatable_ad_ids=()):
        """Check ads, pushes, inboxes and badges. Only `repeatable_ad_ids` may be pushed again."""
        wait_until_delivered(timeout_sec=90)
        expected_ids = sorted(item.ad_id for item in self.published)
        listed_ads = self.inbox_seeker.list_all_items("/ads", category="car")
        inbox_entries = self.inbox_seeker.list_all_items("/alerts")
        assert sorted(ad["id"] for ad in listed_ads) == expected_ids
        assert sorted(entry["ad"]["id"] for entry in inbox_entries) == expected_ids
        assert self.inbox_seeker.list_badge_counts() == [len(expected_ids)]
        for item in self.published:
            pushes = self.list_pushes(item.ad_id)
            assert {push.token for push in pushes} == {item.push_token}
            assert len({push.collapse_id for push in pushes}) == 1
            assert len(pushes) == 1 or item.ad_id in repeatable_ad_ids
            assert item.seeker.list_badge_counts() == [1]

    def _publish_with_retries(self, ad_id):
        for _ in range(MAX_PUBLISH_ATTEMPTS):
            response = self.send_publish_request(ad_id)
            if response.status_code != HTTPStatus.SERVICE_UNAVAILABLE:
                break
        self.publish_durations_sec.append(response.raise_for_status().elapsed.total_seconds())

    def _create_api_user(self, **user_fields):
        token = create_session_token(create_user(**user_fields))
        db.session.commit()
        return ApiUser(self.deployment.client, token)

    def _create_draft(self, area_id):
        seeker, push_token = self._create_api_user(), f"token-{area_id}"
        seeker.call_api("PUT", "/me/push-token", json={"token": push_token, "platform": "android"})
        seeker.call_api("POST", "/searches", json=CAR_SEARCH_BODY | {"areaIds": [area_id]})
        ad_id = self.advertiser.call_api("POST", "/ads", json=CAR_BODY | {"areaId": area_id})["id"]
        create_media(ad_id)
        return ExpectedAlert(ad_id, seeker, push_token)
