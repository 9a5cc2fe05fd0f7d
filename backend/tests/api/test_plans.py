import pytest

from tests.bodies import build_item_body, build_plan_body
from tests.factories import publish_item


def test_publishing_supersedes_the_active_plan(therapist_client, patient):
    publish_item(patient)

    therapist_client.post("/plans", build_plan_body(patient, baseVersion=1))

    plans = therapist_client.get("/plans", {"patientId": patient.pk}).json()["results"]
    assert [(plan["version"], plan["status"]) for plan in plans] == [(2, "active"), (1, "superseded")]


def test_stale_base_version_conflicts(therapist_client, patient):
    publish_item(patient)

    response = therapist_client.post("/plans", build_plan_body(patient, baseVersion=0))

    assert (response.status_code, response.json()["code"]) == (409, "stale_plan")


def test_archived_patient_gets_no_plan(therapist_client, patient):
    therapist_client.post(f"/patients/{patient.pk}/archive")

    assert therapist_client.post("/plans", build_plan_body(patient)).json()["code"] == "patient_archived"


def test_standing_exercise_requires_assistance_by_default(therapist_client, patient):
    body = build_plan_body(patient, items=[build_item_body(exerciseId="sit-to-stand")])

    [item] = therapist_client.post("/plans", body).json()["items"]

    assert item["requiresAssistance"] is True


@pytest.mark.parametrize(
    ("items", "expected_field"),
    [
        ([build_item_body(), build_item_body()], "items"),
        ([build_item_body(sessionsPerWeek=15)], "items.0.sessionsPerWeek"),
        ([build_item_body(minutes=4)], "items.0.minutes"),
        ([build_item_body(exerciseId="table-slides", level=9)], "items.0.level"),
        ([build_item_body(device="headset")], "items.0.device"),
        ([build_item_body(exerciseId="juggling")], "items.0.exerciseId"),
    ],
)
def test_invalid_item_names_its_field(therapist_client, patient, items, expected_field):
    response = therapist_client.post("/plans", build_plan_body(patient, items=items))

    assert list(response.json()["fieldErrors"]) == [expected_field]


def test_patient_cannot_publish(patient_client, patient):
    assert patient_client.post("/plans", build_plan_body(patient)).status_code == 403
