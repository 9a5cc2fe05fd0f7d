import pytest

from tests.clients import create_client
from tests.factories import PatientFactory, TherapistFactory
from tests.headsets.builders import RESULT, create_pairing, patch_job

ADMIN_ROUTES = [("patch", ""), ("post", "/pairing-code"), ("post", "/revoke")]
THERAPIST_ROUTES = [("post", "/lend"), ("post", "/return")]


def get_status_code(client, headset, method, suffix):
    return getattr(client, method)(f"/headsets/{headset.id}{suffix}").status_code


def test_only_an_admin_creates_a_headset(therapist_client):
    assert therapist_client.post("/headsets", {"label": "Gym 1"}).status_code == 403


@pytest.mark.parametrize(("method", "suffix"), ADMIN_ROUTES)
def test_therapist_is_refused_admin_routes(therapist_client, headset, method, suffix):
    assert get_status_code(therapist_client, headset, method, suffix) == 403


@pytest.mark.parametrize(("method", "suffix"), ADMIN_ROUTES + THERAPIST_ROUTES)
def test_patient_cannot_change_a_headset(patient_client, headset, method, suffix):
    assert get_status_code(patient_client, headset, method, suffix) == 403


@pytest.mark.parametrize(("method", "suffix"), [("get", ""), *ADMIN_ROUTES, *THERAPIST_ROUTES])
def test_headset_is_unknown_to_another_clinic(headset, method, suffix):
    assert get_status_code(create_client(TherapistFactory(is_admin=True)), headset, method, suffix) == 404


@pytest.mark.parametrize("path", ["/me", "/patients", "/sessions", "/headsets", "/headset-jobs/pending"])
def test_headset_token_is_refused_user_routes(headset_client, path):
    assert headset_client.get(path).status_code == 403


def test_job_is_unknown_to_another_headset(admin, running_job):
    client = create_client(access_token=create_pairing(admin, "Gym 2").headset_token)

    assert patch_job(client, running_job, state="done", result=RESULT).status_code == 404


def test_job_is_unknown_to_another_patient(therapist, queued_job):
    client = create_client(PatientFactory(therapist=therapist).user)

    assert patch_job(client, queued_job, state="cancelled").status_code == 404


def test_job_is_unknown_to_another_clinic(queued_job):
    assert create_client(TherapistFactory()).get(f"/headset-jobs/{queued_job.id}").status_code == 404


def test_user_cannot_poll_for_jobs(patient_client):
    assert patient_client.get("/headset-jobs/next").status_code == 403


def test_user_cannot_report_a_result(patient_client, running_job):
    assert patch_job(patient_client, running_job, state="done", result=RESULT).status_code == 403
