from datetime import timedelta
from uuid import uuid4

import pytest

from headsets.models import JOB_SYMBOLS
from headsets.services import lend_headset, revoke_headset
from tests.clients import create_client, send_concurrently
from tests.factories import PatientFactory, TherapistFactory, publish_item
from tests.headsets.builders import build_job_body, create_pairing, fetch_job, publish_headset_item, queue_job


def send_job(client, headset, plan_item, **overrides):
    return client.post("/headset-jobs", build_job_body(headset, plan_item, **overrides))


def list_invalid_fields(response):
    return list(response.json()["fieldErrors"])


def test_job_takes_its_level_and_duration_from_the_plan_item(patient_client, headset, plan_item):
    body = send_job(patient_client, headset, plan_item).json()

    assert (body["state"], body["level"], body["durationSec"]) == ("queued", 3, 600)


def test_therapist_may_vary_the_level(therapist_client, headset, plan_item):
    assert send_job(therapist_client, headset, plan_item, level=5).json()["level"] == 5


def test_patient_may_not_vary_the_level(patient_client, headset, plan_item):
    assert list_invalid_fields(send_job(patient_client, headset, plan_item, level=5)) == ["level"]


def test_level_must_exist_for_the_exercise(therapist_client, headset, patient):
    plan_item = publish_item(patient, exercise_id="mirror-therapy", device="headset")

    assert list_invalid_fields(send_job(therapist_client, headset, plan_item, level=9)) == ["level"]


def test_tablet_item_is_refused(patient_client, headset, patient):
    plan_item = publish_item(patient, exercise_id="reach-and-drag", device="tablet")

    assert list_invalid_fields(send_job(patient_client, headset, plan_item)) == ["planItemId"]


def test_headset_lent_to_another_patient_is_refused(therapist_client, therapist, headset, plan_item):
    lend_headset(headset=headset, patient=PatientFactory(therapist=therapist))

    assert list_invalid_fields(send_job(therapist_client, headset, plan_item)) == ["headsetId"]


def test_revoked_headset_is_refused(patient_client, headset, plan_item):
    revoke_headset(headset=headset)

    assert list_invalid_fields(send_job(patient_client, headset, plan_item)) == ["headsetId"]


def test_another_clinics_headset_is_refused(patient_client, plan_item):
    headset = create_pairing(TherapistFactory(is_admin=True)).headset

    assert list_invalid_fields(send_job(patient_client, headset, plan_item)) == ["headsetId"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_create_one_job(patient, headset, plan_item):
    job_id = str(uuid4())

    status_codes = send_concurrently(
        [lambda: send_job(create_client(patient.user), headset, plan_item, id=job_id)] * 3
    )

    assert status_codes == [200, 200, 201]


def test_repeat_after_revocation_returns_the_failed_job(patient_client, headset, plan_item, queued_job):
    revoke_headset(headset=headset)

    assert send_job(patient_client, headset, plan_item, id=str(queued_job.id)).json()["state"] == "failed"


def test_id_of_another_patients_job_gets_409(therapist, headset, queued_job):
    other_patient = PatientFactory(therapist=therapist)
    plan_item = publish_headset_item(other_patient)

    response = send_job(create_client(other_patient.user), headset, plan_item, id=str(queued_job.id))

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


def test_open_jobs_of_a_headset_have_different_symbols(headset, plan_item):
    assert {queue_job(headset, plan_item).symbol for _ in JOB_SYMBOLS} == set(JOB_SYMBOLS)


def test_job_reports_its_age_by_the_servers_clock(patient_client, queued_job, time_machine):
    time_machine.move_to(queued_job.created_at + timedelta(seconds=125.5), tick=False)

    assert fetch_job(patient_client, queued_job)["ageSec"] == 125
