import pytest

from bashirni.accounts.models import Block
from bashirni.ads.models import AdState, PropertyType
from bashirni.core.clock import get_current_time
from bashirni.core.database import db
from tests.accounts.builders import create_user
from tests.ads.builders import create_car_ad, create_property_ad, list_ad_ids
from tests.support.queries import count_statements
from tests.support.responses import get_field_errors


def test_list_has_one_category_newest_first(client):
    older_ad, _, newer_ad = create_property_ad(), create_car_ad(), create_property_ad()

    assert list_ad_ids(client) == [newer_ad.id, older_ad.id]


@pytest.mark.parametrize("state", [AdState.DRAFT, AdState.PAUSED, AdState.REMOVED])
def test_list_omits_an_inactive_ad_even_for_its_owner(sign_in, state):
    owner = sign_in()
    create_property_ad(owner.user, state=state)

    assert list_ad_ids(owner) == []


@pytest.mark.parametrize(
    ("query", "excluded_values"),
    [
        ("areaId=salmiya", {"area_id": "jabriya"}),
        ("governorateId=hawalli", {"area_id": "sharq"}),
        ("min=380", {"price": 379}),
        ("max=380", {"price": 381}),
        ("propertyType=apartment", {"property_type": PropertyType.FLOOR}),
        ("rooms=2", {"rooms": 3}),
    ],
)
def test_property_filter_excludes_other_values(client, query, excluded_values):
    expected_ad = create_property_ad()
    create_property_ad(**excluded_values)

    assert list_ad_ids(client, f"category=property&{query}") == [expected_ad.id]


@pytest.mark.parametrize(
    ("query", "excluded_values"),
    [
        ("makeId=toyota", {"model_id": "nissan-patrol"}),
        ("modelId=toyota-camry", {"model_id": "toyota-prado"}),
        ("yearMin=2020", {"year": 2019}),
        ("yearMax=2020", {"year": 2021}),
    ],
)
def test_car_filter_excludes_other_values(client, query, excluded_values):
    expected_ad = create_car_ad()
    create_car_ad(**excluded_values)

    assert list_ad_ids(client, f"category=car&{query}") == [expected_ad.id]


def test_zero_rooms_filters_for_studios(client):
    studio = create_property_ad(rooms=0)
    create_property_ad(rooms=1)

    assert list_ad_ids(client, "category=property&rooms=0") == [studio.id]


def test_list_without_a_category_has_both(client):
    property_ad, car_ad = create_property_ad(), create_car_ad()

    assert list_ad_ids(client, "") == [car_ad.id, property_ad.id]


def test_advertiser_filter_lists_both_categories(client):
    dealer = create_user()
    property_ad, car_ad, _ = create_property_ad(dealer), create_car_ad(dealer), create_car_ad()

    assert list_ad_ids(client, f"advertiserId={dealer.id}") == [car_ad.id, property_ad.id]


@pytest.mark.parametrize(
    ("query", "expected_errors"),
    [
        ("category=boat", {"category": ["invalid"]}),
        ("category=car&areaId=atlantis", {"areaId": ["unknown_id"]}),
        ("category=car&cursor=damaged", {"cursor": ["invalid_cursor"]}),
        ("category=car&max=99999999999", {"max": ["out_of_range"]}),
        ("category=car&yearMin=1979", {"yearMin": ["out_of_range"]}),
        ("category=car&min=500&max=400", {"min": ["min_above_max"]}),
        ("category=car&yearMin=2021&yearMax=2020", {"yearMin": ["min_above_max"]}),
        ("category=car&rooms=2", {"rooms": ["wrong_category"]}),
        ("category=property&yearMax=2020", {"yearMax": ["wrong_category"]}),
    ],
)
def test_invalid_filter_gets_a_422_that_names_it(client, query, expected_errors):
    response = client.get(f"/ads?{query}")

    assert get_field_errors(response) == expected_errors


def test_ad_published_between_two_pages_repeats_and_skips_no_row(client):
    owner, published_at = create_user(), get_current_time()
    ad_ids = [create_property_ad(owner, published_at=published_at).id for _ in range(25)]
    first_page = client.get("/ads?category=property").json
    create_property_ad(owner)

    second_page = client.get(f"/ads?category=property&cursor={first_page['nextCursor']}").json

    assert len(first_page["items"]) == 20
    assert [int(ad["id"]) for ad in first_page["items"] + second_page["items"]] == ad_ids[::-1]
    assert second_page["nextCursor"] is None


def test_page_holds_20_ads_with_all_their_media_in_order(client):
    ads = [create_property_ad(photo_count=3) for _ in range(21)]
    expected_ids = [[str(item.id) for item in ad.media] for ad in reversed(ads[1:])]

    items = client.get("/ads").json["items"]

    assert [[item["id"] for item in ad["media"]] for ad in items] == expected_ids


def test_query_count_does_not_grow_with_the_page(client):
    create_property_ad()
    initial_query_count = count_statements(lambda: client.get("/ads?category=property"))
    for _ in range(10):
        create_property_ad(photo_count=3)

    final_query_count = count_statements(lambda: client.get("/ads?category=property"))

    assert final_query_count == initial_query_count


def test_block_hides_an_advertiser_from_the_blocker_only(sign_in):
    blocker, other_viewer, ad = sign_in(), sign_in(), create_property_ad()
    db.session.add(Block(blocker_id=blocker.user_id, blocked_id=ad.owner_id))

    assert list_ad_ids(blocker) == []
    assert blocker.get(f"/ads/{ad.id}").status_code == 404
    assert list_ad_ids(other_viewer) == [ad.id]
