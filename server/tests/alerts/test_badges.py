import pytest

from bashirni.ads.match_jobs import create_match_job
from tests.ads.builders import create_property_ad
from tests.searches.builders import get_results, list_match_ids, list_new_counts


def test_opening_a_search_resets_its_badge(seeker, publish_and_deliver):
    publish_and_deliver()

    assert seeker.post(f"{seeker.search_url}/open").status_code == 204

    assert list_new_counts(seeker) == [0]


def test_results_mark_only_the_ads_that_matched_since_opening(seeker, publish_and_deliver):
    publish_and_deliver()
    seeker.post(f"{seeker.search_url}/open")

    ad_id = publish_and_deliver()

    assert get_results(seeker, seeker.search_id)["newAdIds"] == [str(ad_id)]


def test_results_and_badge_follow_an_edited_search_at_once(seeker, publish_and_deliver):
    cheaper_id = publish_and_deliver(price=300)
    publish_and_deliver(price=380)

    search = seeker.patch(seeker.search_url, json={"maxPrice": 320}).json

    assert (search["newCount"], list_match_ids(seeker, seeker.search_id)) == (1, [cheaper_id])


def test_ad_that_stops_matching_leaves_the_badge(seeker, owner, publish_and_deliver):
    owner.patch(f"/ads/{publish_and_deliver()}", json={"price": 430})

    assert list_new_counts(seeker) == [0]


def test_paused_ad_leaves_the_badge(seeker, owner, publish_and_deliver):
    owner.post(f"/ads/{publish_and_deliver()}/pause")

    assert list_new_counts(seeker) == [0]


def test_blocking_the_advertiser_clears_the_badge(seeker, owner, publish_and_deliver):
    publish_and_deliver()

    seeker.put(f"/me/blocks/{owner.user_id}")

    assert list_new_counts(seeker) == [0]


@pytest.fixture
def deliver_101_ads(seeker, owner, sweep_after):
    for _ in range(101):
        create_match_job(create_property_ad(owner.user, photo_count=0))
    sweep_after(0)


@pytest.mark.usefixtures("deliver_101_ads")
def test_badge_is_capped_at_100(seeker):
    assert list_new_counts(seeker) == [100]


@pytest.mark.usefixtures("deliver_101_ads")
def test_unread_count_is_capped_at_100(seeker):
    assert seeker.get("/alerts/unread-count").json == {"unreadCount": 100}
