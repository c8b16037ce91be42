import pytest

from bashirni.accounts.models import Block
from bashirni.ads.models import AdState, PropertyType
from bashirni.catalog.service import MAKES_BY_ID
from bashirni.core.database import db
from bashirni.matching.demand import select_matching_search_count
from bashirni.matching.operands import AdOperands
from tests.accounts.builders import create_user
from tests.ads.builders import create_car_ad, create_property_ad
from tests.searches.builders import (
    CAR_SEARCH_BODY,
    PROPERTY_SEARCH_BODY,
    create_search,
    get_results,
    list_match_ids,
    save_search,
)
from tests.support.queries import count_statements
from tests.support.responses import get_field_errors

TWO_ROOM_SEARCH_BODY = PROPERTY_SEARCH_BODY | {"areaIds": ["salmiya"], "governorateIds": []}
CAMRY_SEARCH_BODY = CAR_SEARCH_BODY | {
    "modelId": "toyota-camry",
    "yearMin": 2019,
    "yearMax": 2021,
    "maxMileageKm": 100_000,
}


def create_property_ads(count, **overrides):
    owner = create_user()
    return [create_property_ad(owner, photo_count=0, **overrides) for _ in range(count)]


def list_misses(client, body):
    items = get_results(client, save_search(client, body))["nearMatches"]["items"]
    return [(item["missedField"], item["missedBy"]) for item in items]


def test_acceptance_check_6_all_models_of_a_make_match(seeker):
    ads = [create_car_ad(model_id=model.id) for model in MAKES_BY_ID["lexus"].models]
    create_car_ad(model_id="nissan-patrol")

    search_id = save_search(seeker, CAR_SEARCH_BODY, makeId="lexus")

    assert list_match_ids(seeker, search_id) == [ad.id for ad in reversed(ads)]


@pytest.mark.parametrize(
    ("ad_fields", "expected_misses"),
    [
        ({"price": 440}, [("price", "+40")]),
        ({"price": 441}, []),
        ({"rooms": 1}, [("rooms", "-1")]),
        ({"rooms": 4}, []),
        ({"area_id": "jabriya"}, [("area", "jabriya")]),
        ({"area_id": "sharq"}, []),
        ({"property_type": PropertyType.FLOOR}, []),
        ({"price": 410, "rooms": 3}, []),
    ],
)
def test_property_near_match_misses_one_criterion_within_tolerance(
    seeker, ad_fields, expected_misses
):
    create_property_ad(**ad_fields)

    assert list_misses(seeker, TWO_ROOM_SEARCH_BODY) == expected_misses


@pytest.mark.parametrize(
    ("ad_fields", "expected_misses"),
    [
        ({"mileage_km": 115_000}, [("mileage", "+15000")]),
        ({"mileage_km": 115_001}, []),
        ({"year": 2018}, [("year", "-1")]),
        ({"year": 2022}, [("year", "+1")]),
        ({"year": 2023}, []),
        ({"model_id": "toyota-prado"}, []),
    ],
)
def test_car_near_match_misses_one_criterion_within_tolerance(seeker, ad_fields, expected_misses):
    create_car_ad(**ad_fields)

    assert list_misses(seeker, CAMRY_SEARCH_BODY) == expected_misses


@pytest.mark.parametrize("state", [AdState.DRAFT, AdState.PAUSED, AdState.REMOVED])
def test_inactive_ad_is_not_a_result(seeker, state):
    create_property_ad(state=state)

    assert list_match_ids(seeker, save_search(seeker)) == []


def test_ads_of_a_blocked_advertiser_are_in_neither_section(seeker):
    advertiser = create_user()
    create_property_ad(advertiser)
    create_property_ad(advertiser, price=430)
    db.session.add(Block(blocker_id=seeker.user_id, blocked_id=advertiser.id))

    results = get_results(seeker, save_search(seeker))

    assert (results["matches"]["items"], results["nearMatches"]["items"]) == ([], [])


def test_each_section_has_its_own_cursor(seeker):
    create_property_ads(21)
    create_property_ads(23, price=430)
    search_id = save_search(seeker)
    cursor = get_results(seeker, search_id)["nearMatches"]["nextCursor"]

    results = get_results(seeker, search_id, nearMatchCursor=cursor)

    assert (len(results["matches"]["items"]), len(results["nearMatches"]["items"])) == (20, 3)
    assert (results["matchCount"], results["nearMatchCount"]) == (21, 23)


@pytest.mark.parametrize("field_name", ["matchCursor", "nearMatchCursor"])
def test_damaged_cursor_is_refused_by_name(seeker, field_name):
    response = seeker.get(f"/searches/{save_search(seeker)}/results?{field_name}=damaged")

    assert get_field_errors(response) == {field_name: ["invalid_cursor"]}


def test_query_count_does_not_depend_on_the_result_count(seeker):
    search_id = save_search(seeker)
    statement_counts = []
    for ad_count in (1, 10):
        for _ in range(ad_count):
            create_property_ad()
            create_property_ad(price=430)
        statement_counts.append(count_statements(lambda: get_results(seeker, search_id)))

    assert statement_counts[0] == statement_counts[1]


def test_preview_counts_for_a_guest_and_caps_at_100(client):
    create_property_ads(101)
    create_property_ads(2, price=430)

    response = client.post("/searches/preview", json=PROPERTY_SEARCH_BODY)

    assert response.json == {"matchCount": 100, "nearMatchCount": 2}


def test_preview_accepts_incomplete_criteria(client):
    create_property_ad()
    create_car_ad()

    response = client.post("/searches/preview", json={"category": "property"})

    assert response.json == {"matchCount": 1, "nearMatchCount": 0}


def test_demand_counts_matching_searches_with_alerts_on_or_off(app):
    create_search(max_price=400)
    create_search(max_price=380, alerts_on=False)
    create_search(max_price=379)
    operands = AdOperands.from_values(create_property_ad(price=380))

    assert db.session.scalar(select_matching_search_count(operands)) == 2
