from datetime import timedelta

import pytest

from tests.clients import send_concurrently
from tests.headsets.builders import RESULT, fetch_job, patch_job, queue_job


def test_poll_starts_the_oldest_job(headset_client, headset, plan_item, queued_job):
    queue_job(headset, plan_item)

    body = headset_client.get("/headset-jobs/next").json()

    assert (body["id"], body["state"]) == (str(queued_job.id), "running")


def test_repeated_poll_returns_the_running_job(headset_client, headset, plan_item, running_job):
    queue_job(headset, plan_item)

    assert headset_client.get("/headset-jobs/next").json()["id"] == str(running_job.id)


def test_headset_receives_no_name_and_no_patient_id(headset_client, patient, queued_job):
    response_text = headset_client.get("/headset-jobs/next").text

    assert str(queued_job.id) in response_text
    assert patient.user.display_name not in response_text
    assert str(patient.pk) not in response_text


def test_job_stays_queued_without_a_poll(patient_client, queued_job, advance_clock):
    advance_clock(timedelta(minutes=10))

    assert fetch_job(patient_client, queued_job)["state"] == "queued"


def test_running_job_fails_after_2_minutes_without_a_heartbeat(patient_client, running_job, advance_clock):
    advance_clock(timedelta(minutes=2))

    body = fetch_job(patient_client, running_job)

    assert (body["state"], body["failureCode"]) == ("failed", "timeout")


def test_heartbeat_restarts_the_timeout(headset_client, running_job, advance_clock):
    advance_clock(timedelta(seconds=90))
    patch_job(headset_client, running_job, state="running")
    advance_clock(timedelta(seconds=90))

    assert fetch_job(headset_client, running_job)["state"] == "running"


def test_heartbeat_reports_a_cancellation(headset_client, patient_client, running_job):
    patch_job(patient_client, running_job, state="cancelled", expectedState="running")

    response = patch_job(headset_client, running_job, state="running")

    assert (response.status_code, response.json()["state"]) == (200, "cancelled")


def test_declining_fails_the_job(headset_client, running_job):
    body = patch_job(headset_client, running_job, state="failed", failureCode="declined").json()

    assert (body["state"], body["failureCode"]) == ("failed", "declined")


def test_repeated_result_keeps_the_first(headset_client, running_job):
    patch_job(headset_client, running_job, state="done", result=RESULT)

    body = patch_job(headset_client, running_job, state="done", result=RESULT | {"durationSec": 45}).json()

    assert (body["state"], body["result"]) == ("done", RESULT)


def test_result_may_be_shorter_than_a_session(headset_client, running_job):
    result = RESULT | {"durationSec": 8, "isPainful": True}

    assert patch_job(headset_client, running_job, state="done", result=result).json()["result"] == result


def test_late_result_completes_a_job_that_timed_out(headset_client, running_job, advance_clock):
    advance_clock(timedelta(days=1))

    body = patch_job(headset_client, running_job, state="done", result=RESULT).json()

    assert (body["state"], body["failureCode"]) == ("done", None)


def test_result_does_not_complete_a_cancelled_job(headset_client, patient_client, running_job):
    patch_job(patient_client, running_job, state="cancelled", expectedState="running")

    assert patch_job(headset_client, running_job, state="done", result=RESULT).status_code == 409


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({}, "state"),
        ({"state": "done"}, "result"),
        ({"state": "done", "result": {"metrics": {}}}, "result.durationSec"),
        ({"state": "done", "result": RESULT | {"metrics": {"score": 101}}}, "result.metrics"),
        ({"state": "done", "result": RESULT | {"metrics": {"completedSetCount": 2}}}, "result.metrics"),
        ({"state": "done", "result": RESULT | {"metrics": {"\x00": 2}}}, "result.metrics"),
        ({"state": "failed", "failureCode": "timeout"}, "failureCode"),
    ],
)
def test_invalid_transition_names_the_field(headset_client, running_job, body, expected_field):
    assert list(patch_job(headset_client, running_job, **body).json()["fieldErrors"]) == [expected_field]


def test_cancelled_job_is_not_picked_up(headset_client, patient_client, queued_job):
    patch_job(patient_client, queued_job, state="cancelled")

    assert headset_client.get("/headset-jobs/next").status_code == 204


def test_cancel_after_pickup_gets_409(patient_client, running_job):
    response = patch_job(patient_client, running_job, state="cancelled")

    assert (response.status_code, response.json()["code"]) == (409, "job_state_changed")


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("attempt_index", range(5))
def test_cancel_against_pickup_has_one_winner(headset_client, patient_client, queued_job, attempt_index):
    status_codes = send_concurrently(
        [
            lambda: patch_job(patient_client, queued_job, state="cancelled"),
            lambda: headset_client.get("/headset-jobs/next"),
        ]
    )

    state = fetch_job(patient_client, queued_job)["state"]
    assert (state, status_codes) in [("cancelled", [200, 204]), ("running", [200, 409])]


def test_revoking_fails_queued_and_running_jobs(admin_client, headset, plan_item, running_job):
    jobs = [running_job, queue_job(headset, plan_item)]

    admin_client.post(f"/headsets/{headset.id}/revoke")

    bodies = [fetch_job(admin_client, job) for job in jobs]
    assert {(body["state"], body["failureCode"]) for body in bodies} == {("failed", "headset_revoked")}
