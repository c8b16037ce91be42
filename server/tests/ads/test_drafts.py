import pytest

from bashirni.ads.models import Ad
from bashirni.core.clock import get_max_model_year
from tests.ads.builders import (
    CAR_BODY,
    PROPERTY_BODY,
    create_car_ad,
)
from tests.support.concurrency import run_concurrently
from tests.support.queries import count_rows
from tests.support.responses import get_field_errors


def test_category_alone_creates_a_draft(owner):
    response = owner.post("/ads", json={"category": "car"})

    assert response.status_code == 201
    assert response.json.items() >= {"state": "draft", "price": None, "description": ""}.items()


@pytest.mark.parametrize("body", [PROPERTY_BODY, CAR_BODY])
def test_draft_keeps_its_fields(owner, body):
    ad_id = owner.post("/ads", json=body).json["id"]

    assert owner.get(f"/ads/{ad_id}").json.items() >= body.items()


@pytest.mark.parametrize(
    ("body", "expected_errors"),
    [
        (PROPERTY_BODY | {"price": 0}, {"price": ["out_of_range"]}),
        (PROPERTY_BODY | {"price": 10_000_000}, {"price": ["out_of_range"]}),
        (PROPERTY_BODY | {"price": 3.5}, {"price": ["invalid"]}),
        (PROPERTY_BODY | {"rooms": 11}, {"rooms": ["out_of_range"]}),
        (PROPERTY_BODY | {"areaId": "atlantis"}, {"areaId": ["unknown_id"]}),
        (PROPERTY_BODY | {"description": "x" * 501}, {"description": ["too_long"]}),
        (PROPERTY_BODY | {"year": 2020}, {"year": ["wrong_category"]}),
        (PROPERTY_BODY | {"modelId": "toyota-camry"}, {"modelId": ["wrong_category"]}),
        (CAR_BODY | {"rooms": 0}, {"rooms": ["wrong_category"]}),
        (CAR_BODY | {"year": 1979}, {"year": ["out_of_range"]}),
        (CAR_BODY | {"mileageKm": 2_000_001}, {"mileageKm": ["out_of_range"]}),
        (CAR_BODY | {"makeId": "nissan"}, {"modelId": ["model_not_of_make"]}),
    ],
)
def test_invalid_field_gets_a_422_that_names_it(owner, body, expected_errors):
    response = owner.post("/ads", json=body)

    assert get_field_errors(response) == expected_errors


@pytest.mark.parametrize(("year_offset", "expected_status"), [(0, 201), (1, 422)])
def test_latest_model_year_is_next_year(owner, year_offset, expected_status):
    body = CAR_BODY | {"year": get_max_model_year() + year_offset}

    assert owner.post("/ads", json=body).status_code == expected_status


def test_description_length_counts_code_points(owner):
    response = owner.post("/ads", json=CAR_BODY | {"description": "🚗" * 500})

    assert response.json["description"] == "🚗" * 500


def test_model_implies_its_make(owner):
    response = owner.post("/ads", json={"category": "car", "modelId": "nissan-patrol"})

    assert response.json["makeId"] == "nissan"


def test_concurrent_requests_with_one_idempotency_key_make_one_ad(owner):
    body = CAR_BODY | {"idempotencyKey": "draft-1"}

    responses = run_concurrently([lambda: owner.post("/ads", json=body)] * 5)

    assert len({response.json["id"] for response in responses}) == 1
    assert count_rows(Ad) == 1


def test_idempotency_key_is_per_owner(owner, sign_in):
    for client in (owner, sign_in()):
        client.post("/ads", json=CAR_BODY | {"idempotencyKey": "draft-1"})

    assert count_rows(Ad) == 2


def test_idempotency_key_of_a_deleted_ad_makes_a_new_draft(owner):
    body = CAR_BODY | {"idempotencyKey": "draft-1"}
    owner.delete(f"/ads/{owner.post('/ads', json=body).json['id']}")

    assert owner.post("/ads", json=body).json["state"] == "draft"


def test_duplicate_is_a_draft_with_the_same_fields_and_no_media(owner):
    source = create_car_ad(owner.user, description="صبغ وكالة")

    copy = owner.post(f"/ads/{source.id}/duplicate").json

    expected = CAR_BODY | {"description": "صبغ وكالة", "state": "draft", "media": []}
    assert copy.items() >= expected.items()
    assert copy["id"] != str(source.id)
