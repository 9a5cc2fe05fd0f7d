from datetime import timedelta

import pytest

from tests.clinic.password_codes import NEW_PASSWORD, read_code, request_code, set_password
from tests.factories import PASSWORD, TherapistFactory

# Mail leaves after commit.
pytestmark = pytest.mark.django_db(transaction=True)


def request_codes(email, request_count):
    return [request_code(email).status_code for _ in range(request_count)]


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_mailed_code_replaces_the_password(
    therapist, anonymous_client, mailoutbox, password, expected_status
):
    request_code(f" {therapist.email.upper()} ")
    set_password(therapist.email, read_code(mailoutbox[0]))

    response = anonymous_client.post("/auth/login", {"email": therapist.email, "password": password})

    assert response.status_code == expected_status


def test_reset_revokes_existing_tokens(therapist, therapist_client, mailoutbox):
    request_code(therapist.email)

    set_password(therapist.email, read_code(mailoutbox[0]))

    assert therapist_client.get("/me").status_code == 401


def test_known_and_unknown_addresses_get_the_same_responses(therapist):
    assert request_codes(therapist.email, 6) == request_codes("nobody@example.org", 6) == [204] * 5 + [429]


def test_deactivated_therapist_gets_no_mail(mailoutbox):
    request_code(TherapistFactory(is_active=False).email)

    assert mailoutbox == []


def test_account_gets_at_most_five_mails_an_hour(therapist, mailoutbox, advance_clock):
    request_codes(therapist.email, 5)
    advance_clock(timedelta(minutes=59))

    request_code(therapist.email.upper())

    assert len(mailoutbox) == 5


def test_client_address_is_limited_to_100_requests():
    status_codes = [request_code(f"user{index}@example.org").status_code for index in range(101)]

    assert status_codes == [204] * 100 + [429]


def test_new_code_does_not_reset_the_guess_limit(therapist, mailoutbox):
    for _ in range(5):
        set_password(therapist.email, "AAAA2222")

    request_code(therapist.email)

    assert set_password(therapist.email, read_code(mailoutbox[0])).status_code == 429


def test_new_code_invalidates_the_previous_one(therapist, mailoutbox):
    request_codes(therapist.email, 2)

    assert set_password(therapist.email, read_code(mailoutbox[0])).json()["code"] == "invalid_code"


def test_code_does_not_work_for_another_account(therapist, admin, mailoutbox):
    request_code(therapist.email)

    assert set_password(admin.email, read_code(mailoutbox[0])).json()["code"] == "invalid_code"


def test_reset_code_expires_after_one_hour(therapist, mailoutbox, advance_clock):
    request_code(therapist.email)
    advance_clock(timedelta(hours=1))

    assert set_password(therapist.email, read_code(mailoutbox[0])).json()["code"] == "invalid_code"


def test_setup_code_lasts_72_hours(invited_therapist, mailoutbox, advance_clock):
    request_code(invited_therapist.email)
    advance_clock(timedelta(hours=71))

    assert set_password(invited_therapist.email, read_code(mailoutbox[0])).status_code == 200
