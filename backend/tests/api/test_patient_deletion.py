from datetime import timedelta

import pytest
from django.apps import apps
from django.utils import timezone

from notifications.models import PendingMail
from patients.models import Patient
from tests.bodies import build_session_body
from tests.clients import create_client
from tests.factories import PatientFactory, publish_item
from workflows.delete_patient import delete_patient_if_overdue
from workflows.tasks import delete_overdue_patients


@pytest.fixture
def patient(therapist):
    return PatientFactory(therapist=therapist, deletion_due_at=timezone.now() + timedelta(days=30))


def create_records(patient, therapist_client):
    create_client(patient.user).post("/sessions", build_session_body(publish_item(patient), pain=8))
    therapist_client.post("/assessments", {"patientId": str(patient.pk), "scores": {"memory": 3}})
    assert patient.recommendations.count() == 2


def count_rows_by_model():
    # A pain alert's mail belongs to the therapist, and names no patient.
    return {model: model.objects.count() for model in apps.get_models() if model is not PendingMail}


def test_deletion_removes_every_row_of_the_patient_and_no_other(therapist, therapist_client):
    create_records(PatientFactory(therapist=therapist), therapist_client)
    expected_counts = count_rows_by_model()
    patient = PatientFactory(therapist=therapist, deletion_due_at=timezone.now())
    create_records(patient, therapist_client)

    response = therapist_client.delete(f"/patients/{patient.pk}")

    assert response.status_code == 204
    assert count_rows_by_model() == expected_counts


def test_deletion_without_a_request_is_refused(therapist, therapist_client):
    patient = PatientFactory(therapist=therapist)

    response = therapist_client.delete(f"/patients/{patient.pk}")

    assert (response.status_code, response.json()["code"]) == (409, "deletion_not_requested")
    assert Patient.objects.filter(pk=patient.pk).exists()


def test_device_of_a_deleted_patient_gets_account_deleted(patient, patient_client, therapist_client):
    therapist_client.delete(f"/patients/{patient.pk}")

    assert patient_client.get("/me").json()["code"] == "account_deleted"


def test_deletion_notifies_the_sockets_of_the_patient_and_the_clinic(
    patient, therapist_client, capture_events
):
    events = capture_events(lambda: therapist_client.delete(f"/patients/{patient.pk}"))

    assert ([f"user.{patient.pk}"], "access.changed", str(patient.pk)) in events
    assert ([f"clinic.{patient.clinic_id}"], "patient.changed", str(patient.pk)) in events


@pytest.mark.parametrize(("elapsed_days", "is_kept"), [(29, True), (30, False)])
def test_task_deletes_a_patient_once_the_request_is_due(patient, advance_clock, elapsed_days, is_kept):
    advance_clock(timedelta(days=elapsed_days))

    delete_overdue_patients()

    assert Patient.objects.filter(pk=patient.pk).exists() == is_kept


def test_request_withdrawn_during_the_task_keeps_the_patient(patient, advance_clock):
    advance_clock(timedelta(days=31))
    Patient.objects.update(deletion_due_at=None)

    delete_patient_if_overdue(patient=patient)

    assert Patient.objects.filter(pk=patient.pk).exists()
