from datetime import timedelta

import pytest

from headsets.models import HeadsetJob
from headsets.pairing import create_headset
from headsets.services import lend_headset, revoke_headset
from tests.factories import PatientFactory, SessionFactory
from tests.headsets.builders import create_pairing, fetch_job, queue_job


def send_loan(client, headset, patient):
    return client.post(f"/headsets/{headset.id}/lend", {"patientId": str(patient.pk)})


def fetch_headset(client, headset):
    return client.get(f"/headsets/{headset.id}").json()


def list_labels(client, **query):
    return [headset["label"] for headset in client.get("/headsets", query).json()["results"]]


@pytest.fixture
def mixed_headsets(admin, patient):
    create_pairing(admin, "Clinic")
    create_headset(created_by=admin, label="Unpaired")
    revoke_headset(headset=create_pairing(admin, "Broken").headset)
    lend_headset(headset=create_pairing(admin, "Own").headset, patient=patient)
    lend_headset(headset=create_pairing(admin, "Other").headset, patient=PatientFactory(therapist=admin))


def test_list_is_ordered_by_label_with_revoked_headsets_last(therapist_client, mixed_headsets):
    assert list_labels(therapist_client) == ["Clinic", "Other", "Own", "Unpaired", "Broken"]


def test_patient_sees_only_clinic_headsets_and_their_own(patient_client, mixed_headsets):
    assert list_labels(patient_client) == ["Clinic", "Own"]


def test_therapist_can_list_the_headsets_available_to_a_patient(therapist_client, patient, mixed_headsets):
    assert list_labels(therapist_client, availableTo=patient.pk) == ["Clinic", "Own"]


def test_admin_renames_a_headset(admin_client, headset):
    assert admin_client.patch(f"/headsets/{headset.id}", {"label": "Ward 2"}).json()["label"] == "Ward 2"


def test_headset_without_recent_requests_is_offline(therapist_client, headset, advance_clock):
    advance_clock(timedelta(minutes=1))

    assert fetch_headset(therapist_client, headset)["isOnline"] is False


def test_poll_brings_a_headset_online(therapist_client, headset_client, headset, advance_clock):
    advance_clock(timedelta(minutes=1))

    headset_client.get("/headset-jobs/next")

    assert fetch_headset(therapist_client, headset)["isOnline"] is True


def test_headset_with_a_running_job_is_busy(therapist_client, headset, running_job):
    assert fetch_headset(therapist_client, headset)["isBusy"] is True


def test_lending_cancels_open_jobs(therapist_client, headset, patient, running_job):
    send_loan(therapist_client, headset, patient)

    assert fetch_job(therapist_client, running_job)["state"] == "cancelled"


def test_repeated_loan_keeps_a_newer_job(therapist_client, headset, patient, plan_item):
    send_loan(therapist_client, headset, patient)
    job = queue_job(headset, plan_item)

    send_loan(therapist_client, headset, patient)

    assert fetch_job(therapist_client, job)["state"] == "queued"


def test_returning_cancels_open_jobs(therapist_client, headset, patient, plan_item):
    lend_headset(headset=headset, patient=patient)
    job = queue_job(headset, plan_item)

    therapist_client.post(f"/headsets/{headset.id}/return")

    assert fetch_job(therapist_client, job)["state"] == "cancelled"


def test_revoked_headset_cannot_be_lent(therapist_client, headset, patient):
    revoke_headset(headset=headset)

    assert send_loan(therapist_client, headset, patient).json()["code"] == "headset_not_paired"


def test_headset_cannot_be_lent_to_another_clinics_patient(therapist_client, headset):
    assert list(send_loan(therapist_client, headset, PatientFactory()).json()["fieldErrors"]) == ["patientId"]


def test_archiving_ends_the_loan(therapist_client, headset, patient):
    lend_headset(headset=headset, patient=patient)

    therapist_client.post(f"/patients/{patient.pk}/archive")

    assert fetch_headset(therapist_client, headset)["lentToId"] is None


def test_archiving_cancels_jobs_on_a_clinic_headset(therapist_client, patient, running_job):
    therapist_client.post(f"/patients/{patient.pk}/archive")

    assert fetch_job(therapist_client, running_job)["state"] == "cancelled"


def test_deleting_a_patient_removes_jobs_and_frees_the_headset(therapist_client, headset, patient, plan_item):
    lend_headset(headset=headset, patient=patient)
    queue_job(headset, plan_item)
    SessionFactory(plan_item=plan_item, device="headset", headset=headset)

    patient.user.delete()

    assert not HeadsetJob.objects.exists()
    assert fetch_headset(therapist_client, headset)["lentToId"] is None
