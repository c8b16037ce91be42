import pytest

from bashirni.ads.models import AdState, MatchJob
from tests.ads.builders import (
    PROPERTY_BODY,
    create_car_ad,
    create_property_ad,
)
from tests.support.queries import count_rows
from tests.support.responses import get_field_errors


def test_edit_keeps_the_state_and_publication_time(owner):
    path = f"/ads/{create_property_ad(owner.user).id}"
    original = owner.get(path).json

    assert owner.patch(path, json={"price": 350}).json == original | {"price": 350}


def test_edited_area_moves_the_ad_to_its_governorate(owner):
    owner.patch(f"/ads/{create_property_ad(owner.user).id}", json={"areaId": "sharq"})

    assert len(owner.get("/ads?category=property&governorateId=capital").json["items"]) == 1


def test_edit_of_a_matched_field_queues_matching(owner, tasks):
    ad = create_property_ad(owner.user)

    owner.patch(f"/ads/{ad.id}", json={"price": 350})

    assert tasks.list_queued() == [("alerts.match_ad", ad.id)]
    assert count_rows(MatchJob) == 1


@pytest.mark.parametrize(
    ("state", "changes"),
    [
        (AdState.ACTIVE, {"description": "قريبة من البحر"}),
        (AdState.ACTIVE, PROPERTY_BODY),
        (AdState.DRAFT, {"price": 350}),
    ],
)
def test_edit_that_cannot_change_a_match_writes_no_job(owner, state, changes):
    ad = create_property_ad(owner.user, state=state)

    assert owner.patch(f"/ads/{ad.id}", json=changes).status_code == 200
    assert count_rows(MatchJob) == 0


@pytest.mark.parametrize("state", [AdState.ACTIVE, AdState.PAUSED])
def test_required_field_of_a_published_ad_cannot_be_cleared(owner, state):
    ad = create_property_ad(owner.user, state=state)

    response = owner.patch(f"/ads/{ad.id}", json={"price": 300, "rooms": None})

    assert get_field_errors(response) == {"rooms": ["required"]}
    assert ad.price == 380


def test_null_clears_the_description(owner):
    ad = create_car_ad(owner.user, description="صبغ وكالة")

    assert owner.patch(f"/ads/{ad.id}", json={"description": None}).json["description"] == ""


def test_draft_that_changes_category_loses_the_former_fields(owner):
    draft = create_property_ad(owner.user, state=AdState.DRAFT)

    changed = owner.patch(f"/ads/{draft.id}", json={"category": "car"}).json

    assert (changed["category"], changed["rooms"], changed["price"]) == ("car", None, 380)


def test_published_ad_cannot_change_category(owner):
    response = owner.patch(f"/ads/{create_property_ad(owner.user).id}", json={"category": "car"})

    assert get_field_errors(response) == {"category": ["not_editable"]}
