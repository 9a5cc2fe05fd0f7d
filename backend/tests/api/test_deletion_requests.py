from datetime import UTC, datetime, timedelta

from tests.clients import create_client

URL = "/me/deletion-request"


def test_deletion_is_due_in_30_days(patient, time_machine):
    time_machine.move_to(datetime(2027, 1, 1, 9, tzinfo=UTC), tick=False)

    response = create_client(patient.user).post(URL)

    assert response.json()["deletionDueAt"] == "2027-01-31T09:00:00Z"


def test_therapist_sees_the_due_date(patient, patient_client, therapist_client):
    due_at = patient_client.post(URL).json()["deletionDueAt"]

    assert therapist_client.get(f"/patients/{patient.pk}").json()["deletionDueAt"] == due_at


def test_repeated_request_keeps_the_due_date(patient, patient_client, advance_clock):
    due_at = patient_client.post(URL).json()["deletionDueAt"]
    advance_clock(timedelta(days=2))

    assert create_client(patient.user).post(URL).json()["deletionDueAt"] == due_at


def test_withdrawal_clears_the_due_date(patient, patient_client):
    patient_client.post(URL)

    patient_client.delete(URL)

    patient.refresh_from_db()
    assert patient.deletion_due_at is None


def test_withdrawal_without_a_request_succeeds(patient_client):
    response = patient_client.delete(URL)

    assert (response.status_code, response.json()["deletionDueAt"]) == (200, None)


def test_therapist_cannot_request_deletion(therapist_client):
    assert therapist_client.post(URL).status_code == 403
