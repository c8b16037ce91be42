import pytest

from bashirni.core.clock import get_current_time
from tests.support.responses import get_field_errors


def test_changes_are_saved(sign_in):
    client = sign_in()
    changes = {"displayName": "معرض الخليج", "kind": "dealership", "alertsEnabled": False}

    client.patch("/me", json=changes)

    assert changes.items() <= client.get("/me").json.items()


def test_first_name_records_acceptance_of_the_terms(sign_in, clock):
    client = sign_in(display_name=None)
    expected_time = get_current_time()
    client.patch("/me", json={"displayName": "نورة"})
    clock.shift(60)

    client.patch("/me", json={"displayName": "أم خالد"})

    assert client.user.terms_accepted_at == expected_time


def test_name_is_reduced_to_one_line_without_direction_overrides(sign_in):
    response = sign_in().patch("/me", json={"displayName": "  أبو\n\u202e  فهد "})

    assert response.json["displayName"] == "أبو فهد"


def test_name_length_counts_code_points(sign_in):
    assert sign_in().patch("/me", json={"displayName": "🚗" * 40}).status_code == 200


@pytest.mark.parametrize(
    ("display_name", "expected_code"),
    [
        (None, "required"),
        (" \u200f ", "required"),
        ("م" * 41, "too_long"),
        ("\u3164", "required"),
        ("بيع الخمور", "contains_prohibited_term"),
        ("فهد 55123456", "contains_phone_number"),
        ("فهد ٥٥١٢-٣٤ ٥٦", "contains_phone_number"),
    ],
)
def test_invalid_name_is_refused_with_the_cause(sign_in, display_name, expected_code):
    response = sign_in(phone="+96555123456").patch("/me", json={"displayName": display_name})

    assert get_field_errors(response) == {"displayName": [expected_code]}


@pytest.mark.parametrize(("start", "end"), [("23:00", "07:00"), (None, None)])
def test_quiet_hours_are_set_and_cleared(sign_in, start, end):
    client = sign_in()
    client.patch("/me", json={"quietHoursStart": "01:00", "quietHoursEnd": "02:00"})

    client.patch("/me", json={"quietHoursStart": start, "quietHoursEnd": end})

    user = client.get("/me").json
    assert (user["quietHoursStart"], user["quietHoursEnd"]) == (start, end)


@pytest.mark.parametrize(
    ("changes", "expected_errors"),
    [
        ({"quietHoursStart": "23:00"}, {"quietHoursEnd": ["required"]}),
        ({"quietHoursEnd": None}, {"quietHoursStart": ["required"]}),
        ({"quietHoursStart": None, "quietHoursEnd": "07:00"}, {"quietHoursStart": ["required"]}),
        ({"quietHoursStart": "24:00", "quietHoursEnd": "07:00"}, {"quietHoursStart": ["invalid"]}),
        (
            {"quietHoursStart": "07:00", "quietHoursEnd": "07:00"},
            {"quietHoursEnd": ["empty_time_range"]},
        ),
    ],
)
def test_invalid_quiet_hours_are_refused(sign_in, changes, expected_errors):
    assert sign_in().patch("/me", json=changes).json["fieldErrors"] == expected_errors
