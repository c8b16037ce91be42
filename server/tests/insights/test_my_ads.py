from datetime import timedelta

import pytest
import time_machine

from bashirni.ads.models import AdState
from bashirni.core.clock import get_current_time
from tests.ads.builders import create_car_ad, create_property_ad
from tests.support.queries import count_statements
from tests.support.text import ARABIC_INDIC_DIGITS


def list_my_ads(owner, **query):
    return owner.get("/me/ads", query_string=query).json["items"]


def test_list_has_own_ads_that_are_not_deleted(owner):
    for state in AdState:
        create_car_ad(owner.user, state=state)
    create_car_ad()

    assert [ad["state"] for ad in list_my_ads(owner)] == ["paused", "active", "draft"]


def test_state_filter(owner):
    draft, _ = create_car_ad(owner.user, state=AdState.DRAFT), create_car_ad(owner.user)

    assert [ad["id"] for ad in list_my_ads(owner, state="draft")] == [str(draft.id)]


@pytest.mark.parametrize(
    "spell_number",
    [str, " #{} ".format, lambda number: "\u200f" + number.translate(ARABIC_INDIC_DIGITS)],
)
def test_reference_number_is_found_however_it_is_typed(owner, spell_number):
    expected_ad, _ = create_car_ad(owner.user), create_car_ad(owner.user)

    ads = list_my_ads(owner, referenceNumber=spell_number(expected_ad.reference_number))

    assert [ad["id"] for ad in ads] == [str(expected_ad.id)]


def test_reference_number_of_another_owner_finds_nothing(owner):
    assert list_my_ads(owner, referenceNumber=create_car_ad().reference_number) == []


def test_each_ad_has_its_own_counts(owner, sign_in):
    create_property_ad(owner.user, view_count=7)
    create_car_ad(owner.user, view_count=2)
    sign_in().post("/searches", json={"category": "car", "makeId": "toyota"})

    counts = [(ad["viewCount"], ad["matchingSearchCount"]) for ad in list_my_ads(owner)]

    assert counts == [(2, 1), (7, 0)]


def test_ad_removed_by_a_moderator_is_listed_until_the_owner_deletes_it(owner):
    ad = create_car_ad(owner.user, state=AdState.REMOVED, removal_reason="إعلان مضلل")
    assert [item["removalReason"] for item in list_my_ads(owner)] == ["إعلان مضلل"]

    owner.delete(f"/ads/{ad.id}")

    assert list_my_ads(owner) == []


@pytest.mark.parametrize(
    ("state", "age_days", "is_expected"),
    [(AdState.ACTIVE, 29, False), (AdState.ACTIVE, 30, True), (AdState.PAUSED, 30, False)],
)
def test_active_ad_needs_confirmation_after_30_days(owner, state, age_days, is_expected):
    published_at = get_current_time() - timedelta(days=age_days)
    create_car_ad(owner.user, state=state, published_at=published_at)

    assert list_my_ads(owner)[0]["needsAvailabilityConfirmation"] is is_expected


def test_confirmation_lasts_30_days(owner):
    ad = create_car_ad(owner.user, published_at=get_current_time() - timedelta(days=40))

    owner.post(f"/ads/{ad.id}/confirm-availability")

    assert list_my_ads(owner)[0]["needsAvailabilityConfirmation"] is False
    with time_machine.travel(get_current_time() + timedelta(days=30)):
        assert list_my_ads(owner)[0]["needsAvailabilityConfirmation"] is True


def test_query_count_does_not_grow_with_the_page(owner):
    create_car_ad(owner.user)
    initial_query_count = count_statements(lambda: list_my_ads(owner))
    for _ in range(5):
        create_car_ad(owner.user)

    final_query_count = count_statements(lambda: list_my_ads(owner))

    assert final_query_count == initial_query_count
