import json

import pytest

from tests.support.responses import get_field_errors, get_status_and_code


@pytest.mark.parametrize("text", ["a\x00b", "a\ud800b"], ids=["nul", "lone surrogate"])
def test_string_that_postgresql_cannot_store_is_refused(sign_in, text):
    response = sign_in().patch("/me", data=json.dumps({"displayName": text}))

    assert get_field_errors(response) == {"displayName": ["invalid_characters"]}


def test_unknown_field_is_named_even_with_a_lone_surrogate(sign_in):
    response = sign_in().patch("/me", data=json.dumps({"a\ud800": 1}))

    assert get_field_errors(response) == {"a?": ["unknown_field"]}


def test_missing_fields_are_named(client):
    response = client.post("/auth/verify", json={})

    assert get_field_errors(response) == {"phone": ["required"], "code": ["required"]}


def test_integer_above_int4_is_refused(sign_in):
    response = sign_in().post("/ads", json={"category": "car", "price": 2**31})

    assert get_field_errors(response) == {"price": ["out_of_range"]}


@pytest.mark.parametrize("price", [3.9, "380", True])
def test_other_type_is_not_converted_to_an_integer(sign_in, price):
    response = sign_in().post("/ads", json={"category": "car", "price": price})

    assert get_field_errors(response) == {"price": ["invalid"]}


@pytest.mark.parametrize("value", [1, "false"])
def test_other_type_is_not_converted_to_a_boolean(sign_in, value):
    response = sign_in().patch("/me", json={"alertsEnabled": value})

    assert get_field_errors(response) == {"alertsEnabled": ["invalid"]}


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"name=x",
        b"[]",
        b"null",
        b"\xff\xfe\xfd",
        b'{"a": ' + b"9" * 5000 + b"}",
        b"[" * 60_000,
    ],
    ids=["empty", "form", "array", "null", "binary", "5,000 digits", "deep nesting"],
)
def test_body_that_is_not_a_json_object_is_refused(sign_in, body):
    response = sign_in().patch("/me", data=body, content_type="application/json")

    assert get_status_and_code(response) == (422, "malformed_json")


def test_oversized_body_gives_413(sign_in):
    response = sign_in().patch("/me", json={"displayName": "a" * 100_000})

    assert get_status_and_code(response) == (413, "payload_too_large")


def test_oversized_push_token_is_refused(sign_in):
    response = sign_in().put("/me/push-token", json={"token": "a" * 4096, "platform": "ios"})

    assert get_field_errors(response) == {"token": ["too_long"]}


@pytest.mark.parametrize("cursor", ["x", "1", "1.2.3", "-1.1", "f" * 15 + ".1", "1." + "f" * 17])
def test_damaged_cursor_is_named(client, cursor):
    response = client.get("/ads", query_string={"category": "car", "cursor": cursor})

    assert get_field_errors(response) == {"cursor": ["invalid_cursor"]}


@pytest.mark.parametrize("ad_id", ["abc", "0", "-1", "9" * 30, "١٢٣"])
def test_impossible_id_gives_404(client, ad_id):
    response = client.get(f"/ads/{ad_id}")

    assert get_status_and_code(response) == (404, "not_found")


def test_wrong_method_keeps_the_allow_header(client):
    response = client.post("/catalog")

    assert get_status_and_code(response) == (405, "method_not_allowed")
    assert "GET" in response.allow
