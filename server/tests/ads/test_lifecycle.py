from dataclasses import replace
from datetime import timedelta
from functools import partial

import pytest
import time_machine

from bashirni.ads import lifecycle
from bashirni.ads.media_models import MediaKind, MediaStatus
from bashirni.ads.models import AdState, MatchJob
from bashirni.core.clock import get_current_time
from tests.ads.builders import create_media, create_property_ad, publish_ad
from tests.support.concurrency import run_concurrently
from tests.support.queries import count_rows
from tests.support.responses import get_field_errors, get_status_and_code, sort_status_codes


@pytest.fixture
def create_draft(owner):
    return partial(create_property_ad, owner.user, state=AdState.DRAFT)


@pytest.fixture
def limit_of_three_ads(monkeypatch):
    monkeypatch.setattr(lifecycle, "PUBLISH_LIMIT", replace(lifecycle.PUBLISH_LIMIT, max_count=3))


def test_publish_activates_the_ad_and_queues_matching(owner, create_draft, tasks):
    draft = create_draft()

    response = owner.post(f"/ads/{draft.id}/publish")

    assert response.json["state"] == "active"
    assert count_rows(MatchJob) == 1
    assert tasks.list_queued() == [("alerts.match_ad", draft.id)]


def test_publish_names_everything_that_is_missing(owner):
    ad_id = owner.post("/ads", json={"category": "car", "price": 4500}).json["id"]

    response = owner.post(f"/ads/{ad_id}/publish")

    assert response.status_code == 422
    assert get_field_errors(response) == {
        name: ["required"] for name in ("areaId", "makeId", "modelId", "year", "mileageKm", "media")
    }


@pytest.mark.parametrize(
    ("media_values", "expected_status"),
    [({"kind": MediaKind.VIDEO, "duration_sec": 90}, 200), ({"status": MediaStatus.FAILED}, 422)],
)
def test_publish_needs_one_ready_item_of_any_kind(
    owner, create_draft, media_values, expected_status
):
    draft = create_draft(photo_count=0)
    create_media(draft.id, **media_values)

    assert owner.post(f"/ads/{draft.id}/publish").status_code == expected_status


def test_concurrent_publish_requests_publish_once(owner, create_draft, tasks):
    path = f"/ads/{create_draft().id}/publish"

    responses = run_concurrently([lambda: owner.post(path)] * 4)

    assert len({response.json["publishedAt"] for response in responses}) == 1
    assert len(tasks.list_queued()) == 1


@pytest.mark.usefixtures("limit_of_three_ads")
def test_daily_ad_limit_holds_under_concurrent_requests(owner, create_draft):
    requests = [partial(owner.post, f"/ads/{create_draft().id}/publish") for _ in range(6)]

    responses = run_concurrently(requests)

    assert sort_status_codes(responses) == [200] * 3 + [429] * 3


@pytest.mark.usefixtures("limit_of_three_ads")
def test_refused_publish_does_not_use_the_daily_limit(owner, create_draft):
    incomplete_draft = create_draft(price=None)
    for _ in range(3):
        owner.post(f"/ads/{incomplete_draft.id}/publish")

    assert owner.post(f"/ads/{create_draft().id}/publish").status_code == 200


def test_pause_and_resume_keep_the_position_and_queue_no_matching(owner, tasks):
    path = f"/ads/{create_property_ad(owner.user).id}"
    original = owner.get(path).json

    assert owner.post(f"{path}/pause").json == original | {"state": "paused"}
    assert owner.post(f"{path}/resume").json == original
    assert tasks.list_queued() == []


def test_ad_edited_while_paused_is_matched_on_resume(owner, tasks):
    ad = create_property_ad(owner.user, state=AdState.PAUSED)
    owner.patch(f"/ads/{ad.id}", json={"price": 300})
    assert tasks.list_queued() == []

    owner.post(f"/ads/{ad.id}/resume")

    assert tasks.list_queued() == [("alerts.match_ad", ad.id)]


def test_resume_needs_a_ready_item(owner):
    ad = create_property_ad(owner.user, state=AdState.PAUSED, photo_count=0)

    assert owner.post(f"/ads/{ad.id}/resume").json["fieldErrors"] == {"media": ["required"]}


@pytest.mark.parametrize(
    ("state", "action"),
    [(AdState.ACTIVE, "publish"), (AdState.PAUSED, "pause"), (AdState.ACTIVE, "resume")],
)
def test_repeated_action_changes_nothing(owner, state, action):
    path = f"/ads/{create_property_ad(owner.user, state=state).id}"
    original = owner.get(path).json

    assert owner.post(f"{path}/{action}").json == original


@pytest.mark.parametrize(
    ("state", "action"),
    [
        (AdState.DRAFT, "pause"),
        (AdState.DRAFT, "resume"),
        (AdState.PAUSED, "publish"),
        (AdState.PAUSED, "confirm-availability"),
    ],
)
def test_action_in_the_wrong_state_gets_a_409(owner, state, action):
    response = owner.post(f"/ads/{create_property_ad(owner.user, state=state).id}/{action}")

    assert get_status_and_code(response) == (409, "wrong_ad_state")


def test_delete_cancels_matching(owner):
    owner.delete(f"/ads/{publish_ad(owner)['id']}")

    assert count_rows(MatchJob) == 0


def test_delete_queues_the_file_purge(owner, tasks):
    ad = create_property_ad(owner.user)

    assert owner.delete(f"/ads/{ad.id}").status_code == 204
    assert tasks.list_queued() == [("media.purge_ad_files", ad.id)]


@pytest.mark.parametrize("action", ["publish", "resume", "duplicate"])
def test_ad_removed_by_a_moderator_cannot_be_restored(owner, action):
    ad = create_property_ad(owner.user, state=AdState.REMOVED, removal_reason="إعلان مضلل")

    assert owner.post(f"/ads/{ad.id}/{action}").status_code == 404


def test_only_drafts_untouched_for_30_days_are_removed(owner, create_draft, tasks):
    ads = [create_draft(), create_draft(), create_property_ad(owner.user)]
    with time_machine.travel(get_current_time() + timedelta(days=29)):
        owner.patch(f"/ads/{ads[1].id}", json={"price": 300})

    with time_machine.travel(get_current_time() + timedelta(days=31)):
        tasks.run("ads.remove_abandoned_drafts")

    assert [ad.state for ad in ads] == [AdState.REMOVED, AdState.DRAFT, AdState.ACTIVE]
