import pytest

from tests.bodies import build_pain_alert_body
from tests.factories import PatientFactory, SessionFactory, publish_item
from workflows.tasks import run_nightly_engine


@pytest.mark.parametrize(("session_count", "expected_count"), [(2, 0), (3, 1)])
def test_run_needs_three_new_sessions(patient, session_count, expected_count):
    SessionFactory.create_batch(session_count, plan_item=publish_item(patient), effort=5)

    run_nightly_engine()

    assert patient.recommendations.count() == expected_count


def test_run_skips_a_patient_who_is_not_active(db):
    patient = PatientFactory(status="invited")
    SessionFactory.create_batch(3, plan_item=publish_item(patient))

    run_nightly_engine()

    assert patient.recommendations.count() == 0


def test_run_repeats_a_pain_recommendation_that_expired_undecided(patient, patient_client):
    patient_client.post("/pain-alerts", build_pain_alert_body(publish_item(patient)))
    publish_item(patient)

    run_nightly_engine()

    assert patient.recommendations.get(state="pending").rule_id == "high_pain"
