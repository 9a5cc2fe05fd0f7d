"""Schemathesis sends valid and invalid requests to every operation of openapi.yaml."""

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.operations.processes import ApiServer
from tests.operations.scenario import enrol_patient

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

config = schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"unexpected-methods": []}}})
# Signing out would end the token that the other operations use.
schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml", config=config).exclude(
    path="/auth/logout"
)


@pytest.fixture(scope="module")
def api(environment):
    with ApiServer(environment) as server:
        yield server


@pytest.fixture(scope="module")
def enrolment(api):
    return enrol_patient(api)


def use_existing_ids(case, enrolment):
    """Random ids are all unknown, so without this the requests would not reach the workflows."""
    existing_ids = {
        "patient_id": enrolment.patient_id,
        "patientId": enrolment.patient_id,
        "planItemId": enrolment.plan_item.id,
    }
    for parameters in (case.path_parameters, case.body):
        if isinstance(parameters, dict):
            parameters.update({name: value for name, value in existing_ids.items() if name in parameters})


@schema.parametrize()
@hypothesis.settings(
    max_examples=15, derandomize=True, deadline=None, suppress_health_check=list(hypothesis.HealthCheck)
)
def test_response_conforms_to_the_schema(case, api, enrolment):
    use_existing_ids(case, enrolment)
    access_token = (
        enrolment.access_token if case.path.startswith("/me/") else enrolment.therapist_access_token
    )

    response = case.call(base_url=api.url, headers={"Authorization": f"Bearer {access_token}"})

    case.validate_response(response, checks=CHECKS)
