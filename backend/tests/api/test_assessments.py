from uuid import uuid4

import pytest

from tests.factories import PatientFactory


def post_assessment(client, patient, scores, **fields):
    return client.post("/assessments", {"patientId": patient.pk, "scores": scores, **fields})


def list_recommended_exercise_ids(response):
    return sorted(recommendation["exerciseId"] for recommendation in response.json()["recommendations"])


def test_assessment_returns_recommendations(therapist_client, patient):
    response = post_assessment(therapist_client, patient, {"fineMotor": 3, "memory": 8})

    assert (response.status_code, list_recommended_exercise_ids(response)) == (201, ["target-tapping"])


def test_each_domain_keeps_its_latest_score(therapist_client, patient):
    post_assessment(therapist_client, patient, {"fineMotor": 3, "memory": 3})

    response = post_assessment(therapist_client, patient, {"speech": 4, "memory": 7})

    assert list_recommended_exercise_ids(response) == ["read-aloud", "target-tapping"]


def test_repeated_id_stores_one_assessment(therapist_client, patient):
    assessment_id = uuid4()
    post_assessment(therapist_client, patient, {"memory": 3}, id=assessment_id)

    response = post_assessment(therapist_client, patient, {"memory": 3}, id=assessment_id)

    assert (response.status_code, patient.assessments.count()) == (200, 1)


@pytest.mark.parametrize(
    ("scores", "expected_field"),
    [({}, "scores"), ({"balance": 3}, "scores"), ({"memory": 11}, "scores.memory")],
)
def test_invalid_scores_name_the_field(therapist_client, patient, scores, expected_field):
    assert list(post_assessment(therapist_client, patient, scores).json()["fieldErrors"]) == [expected_field]


def test_patient_from_another_clinic_is_unknown(therapist_client):
    response = post_assessment(therapist_client, PatientFactory(), {"memory": 3})

    assert response.json()["fieldErrors"] == {"patientId": ["No patient has this id."]}
