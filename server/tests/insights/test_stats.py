from datetime import timedelta

import pytest
import time_machine

from bashirni.ads.models import AdState
from bashirni.core.clock import get_current_time, get_kuwait_date
from tests.ads.builders import create_property_ad
from tests.searches.builders import SALMIYA_SEARCH_BODY


@pytest.fixture
def save_search(sign_in):
    def save_search_as_new_user(**criteria):
        assert sign_in().post("/searches", json=SALMIYA_SEARCH_BODY | criteria).status_code == 201

    return save_search_as_new_user


def get_stats(owner, ad):
    return owner.get(f"/ads/{ad.id}/stats").json


def test_acceptance_check_10_stats_show_three_searches_and_four_views(owner, sign_in, save_search):
    ad = create_property_ad(owner.user, rooms=2, price=380)
    save_search(maxPrice=380)
    save_search(rooms=2, alertsOn=False)
    save_search(areaIds=[], governorateIds=["hawalli"])
    save_search(maxPrice=370)
    for viewer in [sign_in() for _ in range(4)] * 2:
        viewer.post(f"/ads/{ad.id}/view")

    stats = get_stats(owner, ad)

    assert stats["matchingSearchCount"] == 3
    assert (stats["viewCount"], stats["viewCountLast7Days"]) == (4, 4)


def test_daily_views_cover_seven_days_oldest_first(owner, client):
    ad = create_property_ad(owner.user)
    for age_days in (7, 6, 0):
        with time_machine.travel(get_current_time() - timedelta(days=age_days)):
            client.post(f"/ads/{ad.id}/view", headers={"X-Device-Id": "device-1"})

    stats = get_stats(owner, ad)

    assert [entry["viewCount"] for entry in stats["dailyViews"]] == [1, 0, 0, 0, 0, 0, 1]
    assert stats["dailyViews"][-1]["day"] == get_kuwait_date().isoformat()
    assert (stats["viewCount"], stats["viewCountLast7Days"]) == (3, 2)


def test_contact_count_is_distinct_users_other_than_the_owner(owner, sign_in):
    ad, seeker = create_property_ad(owner.user), sign_in()
    for client in (seeker, seeker, sign_in(), owner):
        client.post(f"/ads/{ad.id}/whatsapp")

    assert get_stats(owner, ad)["contactCount"] == 2


def test_demand_by_price_suggests_the_three_most_common_limits(owner, save_search):
    ad = create_property_ad(owner.user, price=430)
    for max_price in (420, 420, 410, 400, 400, 400, 350, 350):
        save_search(maxPrice=max_price)

    assert get_stats(owner, ad)["demandByPrice"] == [
        {"price": 420, "additionalSearchCount": 2},
        {"price": 400, "additionalSearchCount": 6},
        {"price": 350, "additionalSearchCount": 8},
    ]


@pytest.mark.parametrize(
    "criteria", [{"maxPrice": 430}, {}, {"maxPrice": 343}, {"maxPrice": 400, "rooms": 3}]
)
def test_demand_by_price_ignores_a_search_that_a_20_percent_cut_does_not_add(
    owner, save_search, criteria
):
    save_search(**criteria)

    assert get_stats(owner, create_property_ad(owner.user, price=430))["demandByPrice"] == []


@pytest.mark.parametrize("state", [AdState.DRAFT, AdState.PAUSED])
def test_inactive_ad_has_no_demand(owner, save_search, state):
    save_search()
    save_search(maxPrice=370)

    stats = get_stats(owner, create_property_ad(owner.user, state=state))

    assert (stats["matchingSearchCount"], stats["demandByPrice"]) == (0, [])


def test_stats_are_404_to_another_user(sign_in):
    assert sign_in().get(f"/ads/{create_property_ad().id}/stats").status_code == 404
