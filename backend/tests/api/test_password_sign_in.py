from datetime import timedelta
from functools import partial

import pytest

from tests.clients import create_client, send_concurrently
from tests.factories import PASSWORD, TherapistFactory


def post_login(email, password=PASSWORD):
    return create_client().post("/auth/login", {"email": email, "password": password})


def fail_login(email, attempt_count):
    for _ in range(attempt_count):
        post_login(email, "wrong password")


def test_access_token_identifies_the_therapist(therapist):
    access_token = post_login(therapist.email).json()["accessToken"]

    assert create_client(access_token=access_token).get("/me").json()["id"] == str(therapist.id)


def test_email_ignores_case_and_surrounding_spaces(therapist):
    assert post_login(f"  {therapist.email.upper()} ").status_code == 200


def test_unknown_email_and_wrong_password_get_the_same_response(therapist):
    unknown_email_body = post_login("nobody@example.org").json()

    assert unknown_email_body["code"] == "invalid_credentials"
    assert post_login(therapist.email, "wrong password").json() == unknown_email_body


def test_deactivated_therapist_cannot_sign_in(db):
    assert post_login(TherapistFactory(is_active=False).email).status_code == 401


def test_five_wrong_passwords_lock_the_account(therapist):
    fail_login(therapist.email, 5)

    assert post_login(therapist.email).status_code == 429


def test_lockout_ends_after_15_minutes(therapist, advance_clock):
    fail_login(therapist.email, 5)
    advance_clock(timedelta(minutes=15))

    assert post_login(therapist.email).status_code == 200


def test_success_resets_the_failure_count(therapist):
    fail_login(therapist.email, 4)
    post_login(therapist.email)
    fail_login(therapist.email, 4)

    assert post_login(therapist.email).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_cannot_exceed_the_limit(therapist):
    status_codes = send_concurrently([partial(post_login, therapist.email, "wrong password")] * 8)

    assert status_codes == [401] * 5 + [429] * 3
