from bashirni.ads.models import Category, PropertyType
from bashirni.searches import service
from bashirni.searches.criteria import SearchCriteria
from tests.accounts.builders import create_user

PROPERTY_SEARCH_BODY = {
    "category": "property",
    "propertyType": "apartment",
    "governorateIds": ["hawalli"],
    "rooms": 2,
    "maxPrice": 400,
}
SALMIYA_SEARCH_BODY = {"category": "property", "propertyType": "apartment", "areaIds": ["salmiya"]}
CAR_SEARCH_BODY = {"category": "car", "makeId": "toyota"}


def create_search(owner=None, alerts_on=True, **overrides):
    """Save a search for a two-room apartment in Hawalli governorate at 400 or less."""
    defaults = {
        "category": Category.PROPERTY,
        "property_type": PropertyType.APARTMENT,
        "governorate_ids": ("hawalli",),
        "rooms": 2,
        "max_price": 400,
    }
    criteria = SearchCriteria(**defaults | overrides)
    return service.create_search((owner or create_user()).id, criteria, alerts_on)[0]


def save_search(client, body=PROPERTY_SEARCH_BODY, **overrides):
    """Save a search through the API and return its id."""
    response = client.post("/searches", json=body | overrides)
    assert response.status_code == 201, response.json
    return response.json["id"]


def get_results(client, search_id, **cursors):
    response = client.get(f"/searches/{search_id}/results", query_string=cursors)
    assert response.status_code == 200, response.json
    return response.json


def list_match_ids(client, search_id):
    return [int(ad["id"]) for ad in get_results(client, search_id)["matches"]["items"]]


def list_new_counts(client):
    return [search["newCount"] for search in client.get("/searches").json["items"]]
