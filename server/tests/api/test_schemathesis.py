"""Seeded requests, valid and invalid, generated from openapi.json."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.export_openapi import OPENAPI_PATH
from tests.api.route_calls import get_path_values

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_requests_get_documented_responses(app, participants, operation):
    requester, _ = participants
    existing_values = get_path_values(requester, requester.ad_id)
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)

    @seed(20_270_110)
    @settings(
        max_examples=40, deadline=None, database=None, suppress_health_check=list(HealthCheck)
    )
    @given(case=cases, uses_existing_ids=st.booleans())
    def check_case(case, uses_existing_ids):
        # A generated id names no row, so the request would never get past the 404.
        if uses_existing_ids and case.path_parameters:
            case.path_parameters = {name: existing_values[name] for name in case.path_parameters}
        response = case.call(app=app, session=requester.client)
        case.validate_response(response, checks=CHECKS)

    check_case()
