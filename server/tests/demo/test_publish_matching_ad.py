import httpx
import pytest

from dev.demo.accounts import DEALERSHIP_PHONE, format_e164
from dev.demo.matching_record import build_matching_record
from dev.publish_matching_ad import find_newest_search, publish_ad
from tests.support.client import run_isolated

SEARCH_BODIES = {
    "studio in a governorate": {
        "category": "property",
        "propertyType": "floor",
        "governorateIds": ["jahra"],
        "rooms": 0,
        "maxPrice": 90,
    },
    "house in an area": {"category": "property", "propertyType": "house", "areaIds": ["kabd"]},
    "make without demo ads": {"category": "car", "makeId": "infiniti", "yearMax": 1999},
    "unused car": {
        "category": "car",
        "makeId": "toyota",
        "modelId": "toyota-avalon",
        "yearMin": 2026,
        "maxMileageKm": 0,
    },
    "any car under a price": {"category": "car", "maxPrice": 1},
}


@pytest.fixture
def dealership_http_client(app, sign_in):
    headers = {"Authorization": f"Bearer {sign_in().token}"}
    transport = httpx.WSGITransport(app)
    with httpx.Client(transport=transport, base_url="http://localhost", headers=headers) as client:
        yield client


@pytest.mark.parametrize("search_body", SEARCH_BODIES.values(), ids=SEARCH_BODIES)
def test_published_ad_alerts_the_owner_of_the_newest_search(
    search_body, sign_in, dealership_http_client, tasks
):
    seeker = sign_in()
    seeker.post("/searches", json=search_body)
    record = build_matching_record(find_newest_search().get_criteria())

    ad_id = run_isolated(publish_ad, dealership_http_client, record)
    tasks.run_queued()

    assert [alert["ad"]["id"] for alert in seeker.get("/alerts").json["items"]] == [ad_id]


def test_newest_search_excludes_the_searches_of_the_dealership(sign_in):
    seeker = sign_in()
    seeker.post("/searches", json={"category": "car", "makeId": "kia"})
    seeker.post("/searches", json={"category": "car", "makeId": "ford"})
    dealership = sign_in(phone=format_e164(DEALERSHIP_PHONE))
    dealership.post("/searches", json={"category": "car", "makeId": "bmw"})

    assert find_newest_search().make_id == "ford"
