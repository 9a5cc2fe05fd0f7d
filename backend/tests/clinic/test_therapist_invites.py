from notifications.models import PendingMail
from tests.clinic.password_codes import read_code, set_password
from tests.factories import TherapistFactory

EMAIL = "jonas@example.org"


def invite_therapist(client, **overrides):
    return client.post("/therapists", {"displayName": "Jonas Weber", "email": EMAIL} | overrides)


def resend_code(client, therapist):
    return client.post(f"/therapists/{therapist.id}/setup-code")


def test_new_therapist_has_no_password_and_no_admin_rights(admin_client):
    row = invite_therapist(admin_client).json()

    assert (row["hasPassword"], row["isAdmin"], row["isActive"]) == (False, False, True)


def test_mailed_code_signs_the_therapist_in_to_the_admins_clinic(admin, admin_client):
    invite_therapist(admin_client)

    response = set_password(EMAIL, read_code(PendingMail.objects.get(recipient=EMAIL)))

    assert response.json()["user"]["clinicId"] == str(admin.clinic_id)


def test_mail_is_in_the_therapists_language(admin_client):
    invite_therapist(admin_client, language="de")

    assert "„Passwort festlegen“" in PendingMail.objects.get().body


def test_taken_email_is_refused_in_any_case(admin_client):
    TherapistFactory(email=EMAIL)

    assert invite_therapist(admin_client, email=EMAIL.upper()).json()["code"] == "email_taken"


def test_resent_code_sets_the_password(admin_client, invited_therapist):
    resend_code(admin_client, invited_therapist)

    assert set_password(invited_therapist.email, read_code(PendingMail.objects.get())).status_code == 200


def test_code_is_not_resent_after_the_password_is_set(admin_client, therapist):
    assert resend_code(admin_client, therapist).json()["code"] == "password_already_set"


def test_resending_is_limited(admin_client, invited_therapist):
    status_codes = [resend_code(admin_client, invited_therapist).status_code for _ in range(6)]

    assert status_codes == [204] * 5 + [429]
