from datetime import timedelta

import pytest

from accounts.models import Device
from accounts.tokens import issue_credentials
from tests.clients import create_client


@pytest.fixture
def credentials(patient):
    return issue_credentials(Device.objects.create(user=patient.user))


def get_me(access_token):
    return create_client(access_token=access_token).get("/me")


def post_refresh(refresh_token):
    return create_client().post("/auth/refresh", {"refreshToken": refresh_token})


def test_access_token_expires_after_15_minutes(credentials, advance_clock):
    advance_clock(timedelta(minutes=16))

    response = get_me(credentials.access_token)

    assert (response.status_code, response.json()["code"]) == (401, "token_expired")


def test_refresh_works_after_eight_weeks_offline(credentials, advance_clock):
    advance_clock(timedelta(weeks=8))

    access_token = post_refresh(credentials.refresh_token).json()["accessToken"]

    assert get_me(access_token).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(credentials):
    post_refresh(credentials.refresh_token)

    assert post_refresh(credentials.refresh_token).status_code == 200


def test_refresh_token_is_not_an_access_token(credentials):
    assert get_me(credentials.refresh_token).status_code == 401


def test_sign_out_revokes_both_tokens(credentials):
    create_client(access_token=credentials.access_token).post("/auth/logout")

    assert get_me(credentials.access_token).status_code == 401
    assert post_refresh(credentials.refresh_token).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(credentials, patient_client):
    patient_client.post("/auth/logout")

    assert get_me(credentials.access_token).status_code == 200


def test_refresh_reports_a_deleted_account(credentials, patient):
    patient.user.delete()

    response = post_refresh(credentials.refresh_token)

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")
