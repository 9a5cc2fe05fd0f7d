from datetime import timedelta
from functools import partial

import pytest

from tests.bodies import build_patient_body
from tests.clients import create_client, send_concurrently

DEVICE_SECRET = "0123456789abcdef0123456789abcdef"
WRONG_CODE = "AAAA2222"


@pytest.fixture
def invited_patient(therapist_client):
    return therapist_client.post("/patients", build_patient_body()).json()


@pytest.fixture
def code(invited_patient):
    return invited_patient["inviteCode"]


def redeem_code(code, device_id="device-1", **fields):
    body = {"code": code, "pin": "1234", **fields}
    return create_client().post("/auth/invite", body, headers={"X-Device-Id": device_id})


def post_pin(patient, pin="1234"):
    return create_client().post(
        "/auth/pin", {"userId": patient["id"], "deviceSecret": DEVICE_SECRET, "pin": pin}
    )


def test_redeeming_activates_the_patient(therapist_client, invited_patient, code):
    redeem_code(code)

    assert therapist_client.get(f"/patients/{invited_patient['id']}").json()["status"] == "active"


def test_code_ignores_case_spaces_and_hyphens(code):
    assert redeem_code(f" {code[:4].lower()} - {code[4:]} ").status_code == 200


def test_checking_does_not_use_up_the_code(anonymous_client, code):
    assert anonymous_client.post("/auth/invite/check", {"code": code}).status_code == 204
    assert redeem_code(code).status_code == 200


def test_code_is_single_use(code):
    redeem_code(code)

    response = redeem_code(code)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")


@pytest.mark.django_db(transaction=True)
def test_concurrent_redemptions_have_one_winner(code):
    request_senders = [partial(redeem_code, code, device_id=f"device-{index}") for index in range(4)]

    assert send_concurrently(request_senders) == [200, 400, 400, 400]


def test_code_expires_after_14_days(code, advance_clock):
    advance_clock(timedelta(days=14))

    assert redeem_code(code).status_code == 400


def test_regenerating_invalidates_the_old_code(therapist_client, invited_patient, code):
    therapist_client.post(f"/patients/{invited_patient['id']}/invite")

    assert redeem_code(code).status_code == 400


def test_retry_with_the_same_secret_succeeds(code):
    redeem_code(code, deviceSecret=DEVICE_SECRET)

    assert redeem_code(code, deviceSecret=DEVICE_SECRET).status_code == 200


def test_retry_with_another_secret_fails(code):
    redeem_code(code, deviceSecret=DEVICE_SECRET)

    assert redeem_code(code, deviceSecret=DEVICE_SECRET[::-1]).status_code == 400


def test_retry_fails_after_the_first_authenticated_request(code):
    access_token = redeem_code(code, deviceSecret=DEVICE_SECRET).json()["accessToken"]
    create_client(access_token=access_token).get("/me")

    assert redeem_code(code, deviceSecret=DEVICE_SECRET).status_code == 400


def test_five_wrong_codes_lock_the_device_for_15_minutes(code):
    for _ in range(5):
        redeem_code(WRONG_CODE)

    response = redeem_code(code)

    assert (response.status_code, response.json()["retryAfter"]) == (429, pytest.approx(900, abs=30))


def test_locked_device_does_not_lock_another(code):
    for _ in range(5):
        redeem_code(WRONG_CODE)

    assert redeem_code(code, device_id="device-2").status_code == 200


def test_100_wrong_codes_lock_the_address(code):
    for index in range(100):
        redeem_code(WRONG_CODE, device_id=f"device-{index}")

    assert redeem_code(code, device_id="unused-device").status_code == 429


def test_pin_signs_in_again_after_sign_out(invited_patient, code):
    access_token = redeem_code(code, deviceSecret=DEVICE_SECRET).json()["accessToken"]
    create_client(access_token=access_token).post("/auth/logout")

    new_access_token = post_pin(invited_patient).json()["accessToken"]

    assert create_client(access_token=new_access_token).get("/me").status_code == 200


def test_five_wrong_pins_lock_the_device(invited_patient, code):
    redeem_code(code, deviceSecret=DEVICE_SECRET)
    for _ in range(5):
        post_pin(invited_patient, pin="9999")

    assert post_pin(invited_patient).status_code == 429


@pytest.mark.parametrize(("revoke_devices", "expected_status"), [(False, 200), (True, 401)])
def test_new_invite_revokes_devices_only_on_request(
    therapist_client, invited_patient, code, revoke_devices, expected_status
):
    redeem_code(code, deviceSecret=DEVICE_SECRET)

    therapist_client.post(f"/patients/{invited_patient['id']}/invite", {"revokeDevices": revoke_devices})

    assert post_pin(invited_patient).status_code == expected_status
