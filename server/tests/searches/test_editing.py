import pytest

from tests.searches.builders import CAR_SEARCH_BODY, save_search
from tests.support.responses import get_field_errors, get_status_and_code


@pytest.fixture
def search_url(seeker):
    return f"/searches/{save_search(seeker)}"


def test_patch_changes_only_the_given_fields(seeker, search_url):
    search = seeker.get(search_url).json

    assert seeker.patch(search_url, json={"maxPrice": 450}).json == search | {"maxPrice": 450}


def test_patch_with_null_clears_a_criterion(seeker, search_url):
    assert seeker.patch(search_url, json={"rooms": None}).json["rooms"] is None


@pytest.mark.parametrize("make_id", [None, "nissan"])
def test_patch_of_the_make_clears_its_model(seeker, make_id):
    search_id = save_search(seeker, CAR_SEARCH_BODY, modelId="toyota-camry", maxPrice=5000)

    search = seeker.patch(f"/searches/{search_id}", json={"makeId": make_id}).json

    assert (search["makeId"], search["modelId"]) == (make_id, None)


def test_patch_turns_alerts_off(seeker, search_url):
    seeker.patch(search_url, json={"alertsOn": False})

    assert seeker.get(search_url).json["alertsOn"] is False


def test_patch_that_clears_the_last_location_is_refused(seeker, search_url):
    response = seeker.patch(search_url, json={"governorateIds": None})

    assert get_field_errors(response) == {"areaIds": ["required"]}


def test_patch_into_a_copy_of_another_search_is_refused(seeker, search_url):
    save_search(seeker, maxPrice=450)

    response = seeker.patch(search_url, json={"maxPrice": 450})

    assert get_status_and_code(response) == (409, "duplicate_search")


def test_deleted_search_is_not_found(seeker, search_url):
    assert seeker.delete(search_url).status_code == 204
    assert seeker.get(search_url).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("PATCH", ""), ("DELETE", ""), ("GET", "/results"), ("POST", "/open")],
)
def test_search_of_another_user_is_not_found(sign_in, search_url, method, suffix):
    assert sign_in().open(search_url + suffix, method=method, json={}).status_code == 404
