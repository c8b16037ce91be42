import pytest

from bashirni.ads.models import AdState, PropertyType
from tests.accounts.builders import create_user
from tests.ads.builders import create_car_ad, create_property_ad
from tests.support.responses import get_field_errors

PROPERTY_QUERY = {
    "category": "property",
    "propertyType": "apartment",
    "rooms": 2,
    "areaId": "salmiya",
}
CAR_QUERY = {"category": "car", "modelId": "toyota-camry", "year": 2020}


def get_guidance(client, query):
    return client.get("/price-guidance", query_string=query).json["guidance"]


def create_apartments(ad_count, owner=None):
    for _ in range(ad_count):
        create_property_ad(owner)


def test_range_is_the_quartiles_and_ignores_outliers(client):
    for price in (1, 280, 290, 300, 305, 310, 320, 330, 9000):
        create_property_ad(price=price)

    assert get_guidance(client, PROPERTY_QUERY) == {
        "comparableCount": 9,
        "lowPrice": 290,
        "medianPrice": 305,
        "highPrice": 320,
        "minPlausiblePrice": 145,
        "maxPlausiblePrice": 640,
    }


@pytest.mark.parametrize(
    "values",
    [
        {"rooms": 3},
        {"area_id": "jabriya"},
        {"property_type": PropertyType.FLOOR},
        {"state": AdState.PAUSED},
    ],
)
def test_seven_comparable_ads_and_a_different_one_give_no_guidance(client, values):
    create_apartments(7)
    create_property_ad(**values)

    assert get_guidance(client, PROPERTY_QUERY) is None


def test_cars_compare_with_the_same_model_a_year_either_way(client):
    for year in [2018, 2019, 2020, 2021, 2022] * 3:
        create_car_ad(year=year)
    create_car_ad(model_id="toyota-prado")

    assert get_guidance(client, CAR_QUERY)["comparableCount"] == 9


def test_unlisted_model_has_no_guidance(client):
    for _ in range(8):
        create_car_ad(model_id="toyota-other")

    assert get_guidance(client, CAR_QUERY | {"modelId": "toyota-other"}) is None


def test_requesters_own_ads_are_excluded(sign_in):
    requester = sign_in()
    create_apartments(8)
    create_apartments(2, requester.user)

    assert get_guidance(requester, PROPERTY_QUERY)["comparableCount"] == 8


def test_named_advertiser_is_excluded(client):
    advertiser = create_user()
    create_apartments(8)
    create_apartments(2, advertiser)

    guidance = get_guidance(client, PROPERTY_QUERY | {"excludedAdvertiserId": advertiser.id})

    assert guidance["comparableCount"] == 8


def test_missing_compared_field_gets_a_422_that_names_it(client):
    response = client.get("/price-guidance?category=car&year=2020")

    assert get_field_errors(response) == {"modelId": ["required"]}
