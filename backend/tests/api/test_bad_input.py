"""Every field of every request body, replaced in turn by values of the wrong type or size."""

import json

import pytest

from tests.bodies import (
    INVALID_VALUES,
    build_pain_alert_body,
    build_patient_body,
    build_plan_body,
    build_session_body,
)
from tests.clients import post_text
from tests.factories import publish_item


@pytest.fixture
def valid_bodies(patient):
    plan_item = publish_item(patient)
    secret = "0123456789abcdef"
    return {
        "/auth/login": {"email": "a@example.org", "password": "secret"},
        "/auth/password": {"email": "a@example.org", "code": "AAAA2222", "password": "a long password"},
        "/auth/invite": {"code": "AAAA2222", "pin": "1234", "deviceSecret": secret},
        "/auth/invite/check": {"code": "AAAA2222"},
        "/auth/pin": {"userId": str(patient.pk), "pin": "1234", "deviceSecret": secret},
        "/patients": build_patient_body(),
        f"/patients/{patient.pk}/invite": {"revokeDevices": True},
        "/assessments": {"patientId": str(patient.pk), "scores": {"memory": 3}, "notes": {}},
        "/plans": build_plan_body(patient, baseVersion=1),
        "/recommendations/accept": {"ids": [str(patient.pk)]},
        "/sessions": build_session_body(plan_item),
        "/pain-alerts": build_pain_alert_body(plan_item),
    }


@pytest.mark.parametrize("invalid_value", INVALID_VALUES, ids=lambda value: ascii(value)[:12])
def test_invalid_value_gets_400_that_names_the_field(therapist_client, valid_bodies, invalid_value):
    for path, body in valid_bodies.items():
        for field_name in body:
            response = post_text(therapist_client, path, json.dumps(body | {field_name: invalid_value}))

            named_fields = {field_path.split(".")[0] for field_path in response.json().get("fieldErrors", {})}
            assert (path, response.status_code, named_fields) == (path, 400, {field_name})


@pytest.mark.parametrize("text", ["{", "[]", "null", '"text"', '{"a": NaN}', "[" * 20_000], ids=len)
def test_malformed_body_gets_400(therapist_client, valid_bodies, text):
    assert {post_text(therapist_client, path, text).status_code for path in valid_bodies} == {400}


@pytest.mark.parametrize("number_text", ["1e999", "9" * 400], ids=["infinite", "huge_integer"])
def test_metric_beyond_the_float_range_gets_400(therapist_client, valid_bodies, number_text):
    text = json.dumps(valid_bodies["/sessions"]).replace('"score": 85', f'"score": {number_text}')

    assert list(post_text(therapist_client, "/sessions", text).json()["fieldErrors"]) == ["metrics.score"]


def test_body_over_256_kb_gets_413(therapist_client):
    response = therapist_client.post("/patients", build_patient_body(goal="x" * 300_000))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


@pytest.mark.parametrize(
    ("path", "parameter", "value"),
    [
        ("/patients", "id", "7"),
        ("/patients", "search", "\x00"),
        ("/patients", "page", "9" * 30),
        ("/sessions", "patientId", "null"),
        ("/plans", "status", "draft"),
        ("/recommendations", "state", "unknown"),
    ],
)
def test_invalid_query_parameter_is_named(therapist_client, path, parameter, value):
    assert list(therapist_client.get(path, {parameter: value}).json()["fieldErrors"]) == [parameter]


def test_unknown_path_gets_the_error_body(therapist_client):
    assert therapist_client.get("/patients/7").json()["code"] == "not_found"
