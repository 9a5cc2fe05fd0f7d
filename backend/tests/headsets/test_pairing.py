import re
from datetime import timedelta

import pytest

from headsets.pairing import create_headset
from tests.clients import create_client, send_concurrently


@pytest.fixture
def unpaired_headset(admin):
    return create_headset(created_by=admin, label="Gym 1")


def send_code(pairing_code):
    return create_client().post("/headsets/pair", {"pairingCode": pairing_code})


def test_new_headset_has_a_6_digit_code(admin_client):
    response = admin_client.post("/headsets", {"label": "Gym 1"})

    assert (response.status_code, response.json()["status"]) == (201, "pairing")
    assert re.fullmatch(r"\d{6}", response.json()["pairingCode"])


def test_pairing_returns_the_label_and_the_clinic_name(unpaired_headset, admin):
    body = send_code(unpaired_headset.pairing_code).json()

    assert (body["label"], body["clinicName"]) == ("Gym 1", admin.clinic.name)


def test_token_from_pairing_can_poll(unpaired_headset):
    headset_token = send_code(unpaired_headset.pairing_code).json()["headsetToken"]

    assert create_client(access_token=headset_token).get("/headset-jobs/next").status_code == 204


def test_code_is_single_use(unpaired_headset):
    send_code(unpaired_headset.pairing_code)

    response = send_code(unpaired_headset.pairing_code)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_a_code_have_one_winner(unpaired_headset):
    assert send_concurrently([lambda: send_code(unpaired_headset.pairing_code)] * 2) == [200, 400]


def test_code_expires_after_10_minutes(unpaired_headset, advance_clock):
    advance_clock(timedelta(minutes=10))

    assert send_code(unpaired_headset.pairing_code).status_code == 400


def test_expired_code_is_not_shown(unpaired_headset, admin_client, advance_clock):
    advance_clock(timedelta(minutes=10))

    assert admin_client.get(f"/headsets/{unpaired_headset.id}").json()["pairingCode"] is None


def test_100_wrong_codes_lock_pairing(unpaired_headset):
    for _ in range(100):
        send_code("wrong")

    assert send_code(unpaired_headset.pairing_code).status_code == 429


def test_therapist_who_is_not_an_admin_does_not_see_the_code(unpaired_headset, therapist_client):
    assert "pairingCode" not in therapist_client.get("/headsets").json()["results"][0]


def test_renewed_code_pairs_the_same_headset(headset, admin_client):
    pairing_code = admin_client.post(f"/headsets/{headset.id}/pairing-code").json()["pairingCode"]

    assert send_code(pairing_code).json()["label"] == headset.label


@pytest.mark.parametrize("action", ["revoke", "pairing-code"])
def test_action_invalidates_the_token(headset, headset_client, admin_client, action):
    admin_client.post(f"/headsets/{headset.id}/{action}")

    response = headset_client.get("/headset-jobs/next")

    assert (response.status_code, response.json()["code"]) == (401, "headset_revoked")


def test_revoking_invalidates_the_code(unpaired_headset, admin_client):
    admin_client.post(f"/headsets/{unpaired_headset.id}/revoke")

    assert send_code(unpaired_headset.pairing_code).status_code == 400


def test_revoked_headset_gets_no_new_code(headset, admin_client):
    admin_client.post(f"/headsets/{headset.id}/revoke")

    assert admin_client.post(f"/headsets/{headset.id}/pairing-code").status_code == 409
