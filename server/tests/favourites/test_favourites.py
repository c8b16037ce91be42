import pytest

from bashirni.accounts.models import Block
from bashirni.ads.models import AdState
from bashirni.core.database import db
from tests.ads.builders import create_car_ad
from tests.support.queries import count_statements


def save_ad(client, **ad_values):
    ad = create_car_ad(**ad_values)
    assert client.put(f"/me/favourites/{ad.id}").status_code == 204
    return ad


def list_favourites(client):
    return client.get("/me/favourites").json["items"]


def list_favourite_ids(client):
    return [int(ad_id) for ad_id in client.get("/me/favourite-ids").json["adIds"]]


def test_pages_list_the_last_saved_first(seeker):
    ad_ids = [save_ad(seeker).id for _ in range(21)]

    first_page = seeker.get("/me/favourites").json
    second_page = seeker.get(f"/me/favourites?cursor={first_page['nextCursor']}").json

    items = first_page["items"] + second_page["items"]
    assert [int(item["ad"]["id"]) for item in items] == ad_ids[::-1]


def test_saving_again_keeps_the_price_from_before_a_cut(seeker):
    ad = save_ad(seeker, price=4500)
    ad.price = 4200
    seeker.put(f"/me/favourites/{ad.id}")

    (favourite,) = list_favourites(seeker)

    assert (favourite["savedPrice"], favourite["ad"]["price"]) == (4500, 4200)


def test_available_ad_is_complete(seeker):
    ad = save_ad(seeker, description="صبغ وكالة")

    (favourite,) = list_favourites(seeker)

    assert favourite["isAvailable"] is True
    assert favourite["ad"] == seeker.get(f"/ads/{ad.id}").json


@pytest.mark.parametrize("state", [AdState.PAUSED, AdState.REMOVED])
def test_unavailable_ad_is_marked_and_has_no_content(seeker, state):
    save_ad(seeker, description="صبغ وكالة").state = state

    (favourite,) = list_favourites(seeker)

    assert favourite["isAvailable"] is False
    assert (favourite["ad"]["description"], favourite["ad"]["media"]) == ("", [])


def test_ad_of_a_blocked_advertiser_is_omitted(seeker):
    ad = save_ad(seeker)
    db.session.add(Block(blocker_id=seeker.user_id, blocked_id=ad.owner_id))

    assert list_favourites(seeker) == []
    assert list_favourite_ids(seeker) == []


def test_hidden_ad_cannot_be_saved(seeker):
    draft = create_car_ad(state=AdState.DRAFT)

    assert seeker.put(f"/me/favourites/{draft.id}").status_code == 404


def test_removal_is_idempotent(seeker):
    path = f"/me/favourites/{save_ad(seeker).id}"

    assert [seeker.delete(path).status_code for _ in range(2)] == [204, 204]


def test_removal_affects_only_the_requester(seeker, sign_in):
    other_seeker, ad = sign_in(), save_ad(seeker)
    other_seeker.put(f"/me/favourites/{ad.id}")

    seeker.delete(f"/me/favourites/{ad.id}")

    assert (list_favourite_ids(seeker), list_favourite_ids(other_seeker)) == ([], [ad.id])


def test_query_count_does_not_grow_with_the_page(seeker):
    save_ad(seeker)
    initial_query_count = count_statements(lambda: list_favourites(seeker))
    for _ in range(5):
        save_ad(seeker)

    final_query_count = count_statements(lambda: list_favourites(seeker))

    assert final_query_count == initial_query_count
