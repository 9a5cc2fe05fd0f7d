import pytest

from accounts.passwords import send_password_code
from notifications.models import PendingMail
from tests.clinic.password_codes import set_password
from tests.factories import PASSWORD, PatientFactory, TherapistFactory


def deactivate_therapist(client, therapist, successor):
    return client.post(f"/therapists/{therapist.id}/deactivate", {"successorId": successor.id})


def reactivate_therapist(client, therapist):
    return client.post(f"/therapists/{therapist.id}/reactivate")


def test_deactivation_applies_to_the_next_request(admin, admin_client, therapist, therapist_client):
    deactivate_therapist(admin_client, therapist, admin)

    assert therapist_client.get("/me").json()["code"] == "account_inactive"


@pytest.mark.parametrize("status", ["invited", "active", "archived"])
def test_patients_go_to_the_successor(admin, admin_client, therapist, status):
    patient = PatientFactory(therapist=therapist, status=status)

    deactivate_therapist(admin_client, therapist, admin)

    assert list(admin.assigned_patients.all()) == [patient]


@pytest.mark.parametrize("successor_kind", ["same", "deactivated", "other_clinic", "patient"])
def test_invalid_successor_changes_nothing(
    admin_client, therapist, therapist_client, patient, successor_kind
):
    successors = {
        "same": therapist,
        "deactivated": TherapistFactory(clinic=therapist.clinic, is_active=False),
        "other_clinic": TherapistFactory(),
        "patient": patient.user,
    }

    response = deactivate_therapist(admin_client, therapist, successors[successor_kind])

    assert list(response.json()["fieldErrors"]) == ["successorId"]
    assert therapist_client.get("/me").status_code == 200


def test_last_admin_cannot_be_deactivated(admin, admin_client, therapist):
    assert deactivate_therapist(admin_client, admin, therapist).json()["code"] == "last_admin"


def test_reactivated_therapist_signs_in_without_admin_rights(admin, admin_client, anonymous_client):
    colleague = TherapistFactory(clinic=admin.clinic, is_admin=True)
    deactivate_therapist(admin_client, colleague, admin)

    reactivate_therapist(admin_client, colleague)

    response = anonymous_client.post("/auth/login", {"email": colleague.email, "password": PASSWORD})
    assert response.json()["user"]["isAdmin"] is False


def test_reactivation_does_not_restore_tokens(admin, admin_client, therapist, therapist_client):
    deactivate_therapist(admin_client, therapist, admin)

    reactivate_therapist(admin_client, therapist)

    assert therapist_client.get("/me").status_code == 401


def test_reactivation_does_not_restore_a_password_code(admin, admin_client, therapist):
    code = send_password_code(therapist)
    deactivate_therapist(admin_client, therapist, admin)

    reactivate_therapist(admin_client, therapist)

    assert set_password(therapist.email, code).json()["code"] == "invalid_code"


def test_reactivation_mails_a_code_to_a_therapist_without_a_password(admin, admin_client, invited_therapist):
    deactivate_therapist(admin_client, invited_therapist, admin)

    reactivate_therapist(admin_client, invited_therapist)

    assert PendingMail.objects.get().recipient == invited_therapist.email


def test_reactivating_an_active_therapist_keeps_their_tokens(admin_client, therapist, therapist_client):
    reactivate_therapist(admin_client, therapist)

    assert therapist_client.get("/me").status_code == 200
