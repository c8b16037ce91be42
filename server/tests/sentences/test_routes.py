import pytest

from tests.support.responses import get_field_errors

UNSET_CRITERIA = {
    "category": None,
    "propertyType": None,
    "areaIds": [],
    "governorateIds": [],
    "rooms": None,
    "maxPrice": None,
    "makeId": None,
    "modelId": None,
    "yearMin": None,
    "yearMax": None,
    "maxMileageKm": None,
}
EXAMPLES = {
    "أبي شقة غرفتين بالسالمية أو الجابرية ما تتعدى ٤٠٠": {
        "category": "property",
        "propertyType": "apartment",
        "rooms": 2,
        "areaIds": ["salmiya", "jabriya"],
        "maxPrice": 400,
    },
    "دور في محافظة حولي ٤ غرف بحدود 700 دينار": {
        "category": "property",
        "propertyType": "floor",
        "rooms": 4,
        "governorateIds": ["hawalli"],
        "maxPrice": 700,
    },
    "لاندكروزر ٢٠١٨ وفوق ممشى أقل من ١٢٠ ألف بـ ١٥ ألف": {
        "category": "car",
        "makeId": "toyota",
        "modelId": "toyota-land-cruiser",
        "yearMin": 2018,
        "maxMileageKm": 120_000,
        "maxPrice": 15_000,
    },
    "اي نيسان من 2019 الى 2022": {
        "category": "car",
        "makeId": "nissan",
        "yearMin": 2019,
        "yearMax": 2022,
    },
    "studio in mahboula under 200": {
        "category": "property",
        "propertyType": "apartment",
        "rooms": 0,
        "areaIds": ["mahboula"],
        "maxPrice": 200,
    },
}


@pytest.mark.parametrize(("text", "criteria"), EXAMPLES.items())
def test_guest_gets_the_criteria_of_a_sentence(client, text, criteria):
    response = client.post("/searches/parse", json={"text": text})

    assert response.json == {"criteria": UNSET_CRITERIA | criteria, "unrecognizedTerms": []}


@pytest.mark.parametrize("text", EXAMPLES)
def test_criteria_are_a_valid_body_for_a_new_search(sign_in, text):
    seeker = sign_in()
    criteria = seeker.post("/searches/parse", json={"text": text}).json["criteria"]

    assert seeker.post("/searches", json=criteria).status_code == 201


def test_sentence_without_criteria_sets_nothing(client):
    response = client.post("/searches/parse", json={"text": "صباح الخير"})

    assert response.json == {"criteria": UNSET_CRITERIA, "unrecognizedTerms": ["صباح الخير"]}


def test_text_above_200_characters_is_refused(client):
    response = client.post("/searches/parse", json={"text": "ش" * 201})

    assert get_field_errors(response) == {"text": ["too_long"]}
