"""A result stays pending until it is saved as a session or acknowledged."""

import pytest

from headsets.services import revoke_headset
from tests.bodies import build_pain_alert_body, build_session_body
from tests.factories import TherapistFactory
from tests.headsets.builders import RESULT, build_job_body, create_pairing, patch_job


@pytest.fixture
def done_job(headset_client, running_job):
    patch_job(headset_client, running_job, state="done", result=RESULT)
    return running_job


def list_pending_ids(client, **query):
    return [job["id"] for job in client.get("/headset-jobs/pending", query).json()["results"]]


def send_session(client, job, **overrides):
    fields = {"id": str(job.id), "device": "headset", "headsetId": str(job.headset_id)} | overrides
    return client.post("/sessions", build_session_body(job.plan_item, **fields))


def test_unrated_result_is_pending(patient_client, done_job):
    assert list_pending_ids(patient_client, exerciseId="reach-and-drag") == [str(done_job.id)]


def test_pending_jobs_are_filtered_by_exercise(patient_client, done_job):
    assert list_pending_ids(patient_client, exerciseId="mirror-therapy") == []


def test_supervised_job_is_not_pending_for_the_patient(patient_client, therapist_client, headset, plan_item):
    job_id = therapist_client.post("/headset-jobs", build_job_body(headset, plan_item)).json()["id"]

    assert (list_pending_ids(therapist_client), list_pending_ids(patient_client)) == ([job_id], [])


def test_session_ends_the_pending_result(patient_client, done_job):
    send_session(patient_client, done_job)

    assert list_pending_ids(patient_client) == []


def test_pain_alert_ends_the_pending_result(patient_client, plan_item, done_job):
    patient_client.post("/pain-alerts", build_pain_alert_body(plan_item, id=str(done_job.id)))

    assert list_pending_ids(patient_client) == []


def test_acknowledging_ends_the_pending_result(patient_client, done_job):
    patient_client.post(f"/headset-jobs/{done_job.id}/acknowledge")

    assert list_pending_ids(patient_client) == []


def test_acknowledging_a_running_job_does_not_hide_its_result(patient_client, headset_client, running_job):
    patient_client.post(f"/headset-jobs/{running_job.id}/acknowledge")

    patch_job(headset_client, running_job, state="done", result=RESULT)

    assert list_pending_ids(patient_client) == [str(running_job.id)]


def test_session_keeps_a_headset_that_was_revoked_since(patient_client, headset, done_job):
    revoke_headset(headset=headset)

    assert send_session(patient_client, done_job).json()["headsetId"] == str(headset.id)


def test_session_refuses_another_clinics_headset(patient_client, done_job):
    other_headset = create_pairing(TherapistFactory(is_admin=True)).headset

    response = send_session(patient_client, done_job, headsetId=str(other_headset.id))

    assert list(response.json()["fieldErrors"]) == ["headsetId"]


def test_tablet_session_refuses_a_headset(patient_client, done_job):
    assert list(send_session(patient_client, done_job, device="tablet").json()["fieldErrors"]) == [
        "headsetId"
    ]
