from bashirni.ads.models import AdState
from bashirni.core.clock import get_max_model_year
from bashirni.core.limits import MAX_PRICE, MIN_YEAR
from tests.ads.builders import create_car_ad, create_property_ad
from tests.searches.builders import list_match_ids, save_search


def get_similar_search(client, ad):
    return client.get(f"/ads/{ad.id}/similar-search").json


def test_property_search_takes_type_area_rooms_and_110_percent_rounded_down(client):
    criteria = get_similar_search(client, create_property_ad(price=385, rooms=0))

    expected = {"propertyType": "apartment", "areaIds": ["salmiya"], "rooms": 0, "maxPrice": 423}
    assert criteria.items() >= expected.items()


def test_car_search_takes_the_model_and_two_years_either_way(client):
    criteria = get_similar_search(client, create_car_ad(year=2020))

    assert criteria.items() >= {"modelId": "toyota-camry", "yearMin": 2018, "yearMax": 2022}.items()


def test_price_and_years_are_clamped_to_their_limits(client):
    oldest = get_similar_search(client, create_car_ad(year=MIN_YEAR, price=MAX_PRICE))
    newest = get_similar_search(client, create_car_ad(year=get_max_model_year()))

    assert (oldest["yearMin"], oldest["maxPrice"]) == (MIN_YEAR, MAX_PRICE)
    assert newest["yearMax"] == get_max_model_year()


def test_derived_criteria_can_be_saved_and_match_the_ad(sign_in):
    seeker, ad = sign_in(), create_car_ad()

    search_id = save_search(seeker, get_similar_search(seeker, ad))

    assert list_match_ids(seeker, search_id) == [ad.id]


def test_paused_ad_has_no_similar_search(client):
    ad = create_car_ad(state=AdState.PAUSED)

    assert client.get(f"/ads/{ad.id}/similar-search").status_code == 404
