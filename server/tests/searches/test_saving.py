from functools import partial

import pytest

from bashirni.core.clock import get_max_model_year
from bashirni.core.limits import MAX_SEARCHES_PER_USER
from bashirni.searches.models import SavedSearch
from tests.searches.builders import CAR_SEARCH_BODY, PROPERTY_SEARCH_BODY, save_search
from tests.support.concurrency import run_concurrently
from tests.support.queries import count_rows
from tests.support.responses import get_field_errors, get_status_and_code, sort_status_codes

FIVE_AREA_IDS = ["salmiya", "jabriya", "hawalli", "sharq", "qibla"]


def post_search(client, body=PROPERTY_SEARCH_BODY, **overrides):
    return client.post("/searches", json=body | overrides)


def test_saved_search_has_its_criteria_alerts_on_and_no_new_matches(seeker):
    search = post_search(seeker).json

    expected = PROPERTY_SEARCH_BODY | {"areaIds": [], "makeId": None, "alertsOn": True}
    assert search.items() >= (expected | {"newCount": 0}).items()
    assert seeker.get(f"/searches/{search['id']}").json == search


def test_list_holds_only_own_searches_newest_first(seeker, sign_in):
    search_ids = [save_search(seeker), save_search(seeker, CAR_SEARCH_BODY)]
    save_search(sign_in())

    assert [item["id"] for item in seeker.get("/searches").json["items"]] == search_ids[::-1]


def test_five_locations_are_saved_in_the_chosen_order(seeker):
    search = post_search(seeker, areaIds=FIVE_AREA_IDS, governorateIds=None).json

    assert search["areaIds"] == FIVE_AREA_IDS


def test_area_inside_a_chosen_governorate_is_dropped(seeker):
    assert post_search(seeker, areaIds=["salmiya", "sharq"]).json["areaIds"] == ["sharq"]


def test_model_without_make_gets_its_make(seeker):
    search = post_search(seeker, {"category": "car", "modelId": "toyota-camry"}).json

    assert search["makeId"] == "toyota"


def test_identical_search_returns_the_existing_one_whatever_the_location_order(seeker):
    search_id = save_search(seeker, areaIds=["sharq", "qibla"])

    response = post_search(seeker, areaIds=["qibla", "sharq", "qibla"])

    assert (response.status_code, response.json["id"]) == (200, search_id)


def test_zero_rooms_differs_from_unset_rooms(seeker):
    assert save_search(seeker, rooms=0) != save_search(seeker, rooms=None)


@pytest.mark.parametrize(
    ("body", "field_name", "code"),
    [
        (PROPERTY_SEARCH_BODY | {"propertyType": None}, "propertyType", "required"),
        (PROPERTY_SEARCH_BODY | {"governorateIds": []}, "areaIds", "required"),
        (PROPERTY_SEARCH_BODY | {"areaIds": ["atlantis"]}, "areaIds", "unknown_id"),
        (PROPERTY_SEARCH_BODY | {"makeId": "toyota"}, "makeId", "wrong_category"),
        (PROPERTY_SEARCH_BODY | {"maxPrice": 0}, "maxPrice", "out_of_range"),
        (PROPERTY_SEARCH_BODY | {"rooms": 11}, "rooms", "out_of_range"),
        (CAR_SEARCH_BODY | {"areaIds": [*FIVE_AREA_IDS, "salwa"]}, "areaIds", "too_many_locations"),
        (
            CAR_SEARCH_BODY | {"areaIds": FIVE_AREA_IDS, "governorateIds": ["jahra"]},
            "areaIds",
            "too_many_locations",
        ),
        ({"category": "car"}, "makeId", "criterion_required"),
        (CAR_SEARCH_BODY | {"rooms": 0}, "rooms", "wrong_category"),
        (CAR_SEARCH_BODY | {"modelId": "nissan-patrol"}, "modelId", "model_not_of_make"),
        (CAR_SEARCH_BODY | {"yearMin": 2021, "yearMax": 2020}, "yearMin", "min_above_max"),
        (CAR_SEARCH_BODY | {"yearMax": get_max_model_year() + 1}, "yearMax", "out_of_range"),
    ],
)
def test_invalid_criteria_are_refused_with_the_field_and_cause(seeker, body, field_name, code):
    response = post_search(seeker, body)

    assert get_field_errors(response) == {field_name: [code]}


def test_search_over_the_limit_is_refused(seeker):
    for index in range(MAX_SEARCHES_PER_USER):
        save_search(seeker, maxPrice=100 + index)

    response = post_search(seeker)

    assert get_status_and_code(response) == (409, "search_limit_reached")


def test_identical_search_is_returned_at_the_limit(seeker):
    for index in range(MAX_SEARCHES_PER_USER):
        save_search(seeker, maxPrice=100 + index)

    assert post_search(seeker, maxPrice=100).status_code == 200


def test_concurrent_requests_cannot_exceed_the_limit(seeker):
    for index in range(MAX_SEARCHES_PER_USER - 2):
        save_search(seeker, maxPrice=100 + index)

    responses = run_concurrently(
        [partial(post_search, seeker, maxPrice=500 + index) for index in range(8)]
    )

    assert sort_status_codes(responses) == [201] * 2 + [409] * 6
    assert count_rows(SavedSearch) == MAX_SEARCHES_PER_USER


def test_concurrent_identical_requests_save_one_search(seeker):
    responses = run_concurrently([partial(post_search, seeker)] * 5)

    assert sort_status_codes(responses) == [200] * 4 + [201]
