import pytest

from bashirni.ads.models import AdState
from tests.accounts.sign_in_steps import register_push_token
from tests.ads.builders import create_property_ad, publish_ad
from tests.searches.builders import SALMIYA_SEARCH_BODY
from tests.support.responses import get_status_and_code


@pytest.fixture
def seeker(sign_in):
    client = sign_in()
    register_push_token(client, "seeker-token")
    client.search_id = client.post("/searches", json=SALMIYA_SEARCH_BODY).json["id"]
    return client


@pytest.fixture
def advertiser(sign_in, seeker, tasks):
    client = sign_in(display_name="معرض الخليج", kind="dealership")
    publish_ad(client)
    tasks.run_queued()
    return client


def count_ads_in_each_list(seeker):
    return {
        "marketplace": len(seeker.get("/ads?category=property").json["items"]),
        "results": seeker.get(f"/searches/{seeker.search_id}/results").json["matchCount"],
        "badge": seeker.get(f"/searches/{seeker.search_id}").json["newCount"],
        "inbox": len(seeker.get("/alerts").json["items"]),
    }


def test_block_hides_the_ads_from_every_list(seeker, advertiser):
    seeker.put(f"/me/blocks/{advertiser.user_id}")

    assert set(count_ads_in_each_list(seeker).values()) == {0}


def test_unblock_shows_the_ads_again(seeker, advertiser):
    seeker.put(f"/me/blocks/{advertiser.user_id}")

    seeker.delete(f"/me/blocks/{advertiser.user_id}")

    assert set(count_ads_in_each_list(seeker).values()) == {1}


def test_blocked_advertisers_new_ad_sends_no_push(seeker, advertiser, gateways, tasks, clock):
    seeker.put(f"/me/blocks/{advertiser.user_id}")
    clock.shift(60)

    publish_ad(advertiser)
    tasks.run_queued()

    assert len(gateways.push.pushes) == 1


def test_block_does_not_affect_other_users(seeker, advertiser, sign_in):
    seeker.put(f"/me/blocks/{advertiser.user_id}")

    assert len(sign_in().get("/ads?category=property").json["items"]) == 1


def test_repeated_block_is_listed_once(seeker, advertiser):
    for _ in range(2):
        assert seeker.put(f"/me/blocks/{advertiser.user_id}").status_code == 204

    assert seeker.get("/me/blocks").json["items"] == [
        {"id": str(advertiser.user_id), "displayName": "معرض الخليج", "kind": "dealership"}
    ]


def test_deleted_account_leaves_the_list_at_once(seeker, advertiser):
    seeker.put(f"/me/blocks/{advertiser.user_id}")

    advertiser.delete("/me")

    assert seeker.get("/me/blocks").json["items"] == []


def test_blocking_oneself_is_refused(advertiser):
    response = advertiser.put(f"/me/blocks/{advertiser.user_id}")

    assert get_status_and_code(response) == (409, "cannot_block_self")


def test_block_cannot_reveal_the_name_of_a_user_who_never_published(seeker):
    draft = create_property_ad(state=AdState.DRAFT)

    assert seeker.put(f"/me/blocks/{draft.owner_id}").status_code == 404
