from unittest.mock import patch

import pytest

from recommendations.models import Recommendation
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


@pytest.mark.parametrize("status", ["active", "invited"])
def test_run_repeats_a_pain_recommendation_that_expired_undecided(therapist, therapist_client, status):
    patient = PatientFactory(therapist=therapist, status=status)
    therapist_client.post("/pain-alerts", build_pain_alert_body(publish_item(patient)))
    publish_item(patient)

    run_nightly_engine()

    assert patient.recommendations.get(state="pending").rule_id == "high_pain"


def create_due_patients(patient_count):
    for patient in PatientFactory.create_batch(patient_count):
        SessionFactory.create_batch(3, plan_item=publish_item(patient))


def fail_second_patient(error):
    """Raise `error` after the second patient's recommendations are written, before they commit."""
    return patch("workflows.run_engine.publish_patient_change", side_effect=[None, error, None])


def test_repeated_run_adds_no_recommendation(db):
    create_due_patients(2)

    run_nightly_engine()
    run_nightly_engine()

    assert Recommendation.objects.count() == 2


def test_failure_for_one_patient_does_not_stop_the_others(db):
    create_due_patients(3)

    with fail_second_patient(RuntimeError):
        run_nightly_engine()

    assert Recommendation.objects.count() == 2


def test_next_run_completes_an_interrupted_one(db):
    create_due_patients(3)
    with fail_second_patient(SystemExit), pytest.raises(SystemExit):
        run_nightly_engine()

    run_nightly_engine()

    assert Recommendation.objects.count() == 3
