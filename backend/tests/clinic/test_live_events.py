from datetime import UTC, datetime, timedelta

import pytest
from channels.testing import WebsocketCommunicator

from accounts.passwords import send_password_code
from config.asgi import application
from tests.bodies import build_session_body
from tests.clients import create_access_token, create_client
from tests.clinic.password_codes import set_password
from tests.factories import publish_item
from tests.sockets import (
    RECEIVE_TIMEOUT_SEC,
    UNAUTHENTICATED_CLOSE,
    call_in_thread,
    open_authenticated_socket,
    open_socket,
    receive_output,
)

# Events leave after commit.
pytestmark = pytest.mark.django_db(transaction=True)

# channels-redis blocks on one read for 5 s.
IDLE_DURATION_SEC = 6


@pytest.fixture
def therapist_token(therapist):
    return create_access_token(therapist)


@pytest.fixture
def patient_token(patient):
    return create_access_token(patient.user)


@pytest.fixture
async def therapist_socket(therapist_token):
    async with open_authenticated_socket(therapist_token) as socket:
        yield socket


@pytest.fixture
async def patient_socket(patient_token):
    async with open_authenticated_socket(patient_token) as socket:
        yield socket


async def change_clinic_number(admin_client):
    await call_in_thread(admin_client.patch, "/clinic", {"phoneNumber": "030 123"})


async def test_session_event_holds_only_a_type_and_an_id(therapist_socket, patient, patient_client):
    plan_item = await call_in_thread(publish_item, patient)
    await receive_output(therapist_socket)

    await call_in_thread(patient_client.post, "/sessions", build_session_body(plan_item, pain=8))

    assert await receive_output(therapist_socket) == {"type": "patient.changed", "id": str(patient.pk)}


async def test_device_gets_no_event_for_its_own_session(patient_socket, patient, patient_token, admin_client):
    plan_item = await call_in_thread(publish_item, patient)
    await receive_output(patient_socket)

    await call_in_thread(
        create_client(access_token=patient_token).post, "/sessions", build_session_body(plan_item)
    )
    await change_clinic_number(admin_client)

    assert (await receive_output(patient_socket))["type"] == "clinic.changed"


async def test_second_device_gets_an_event_for_a_session(patient_socket, patient, patient_client):
    plan_item = await call_in_thread(publish_item, patient)
    await receive_output(patient_socket)

    await call_in_thread(patient_client.post, "/sessions", build_session_body(plan_item))

    assert (await receive_output(patient_socket))["type"] == "patient.changed"


async def test_patient_gets_no_event_for_an_assessment(patient_socket, patient, admin_client):
    await call_in_thread(
        admin_client.post, "/assessments", {"patientId": patient.pk, "scores": {"memory": 3}}
    )
    await change_clinic_number(admin_client)

    assert (await receive_output(patient_socket))["type"] == "clinic.changed"


async def test_idle_socket_still_gets_events(therapist_socket, admin_client):
    assert await therapist_socket.receive_nothing(IDLE_DURATION_SEC, interval=0.5)

    await change_clinic_number(admin_client)

    assert (await receive_output(therapist_socket))["type"] == "clinic.changed"


async def test_messages_after_the_token_are_ignored(therapist_socket, admin_client):
    await therapist_socket.send_to("ping")

    await change_clinic_number(admin_client)

    assert (await receive_output(therapist_socket))["type"] == "clinic.changed"


async def test_socket_without_a_token_closes_at_the_deadline(monkeypatch):
    monkeypatch.setattr("api.consumers.AUTHENTICATION_TIMEOUT_SEC", 0.05)

    async with open_socket() as socket:
        assert await receive_output(socket) == {"type": "websocket.close", "code": 4408}


@pytest.mark.parametrize("frame", [{"text_data": "ä.ö.ü"}, {"text_data": "{}"}, {"bytes_data": b"\x00"}])
async def test_malformed_token_closes_the_socket(frame):
    async with open_socket() as socket:
        await socket.send_to(**frame)

        assert await receive_output(socket) == UNAUTHENTICATED_CLOSE


async def test_unknown_path_is_refused():
    socket = WebsocketCommunicator(application, "/patients")

    is_connected, _ = await socket.connect(RECEIVE_TIMEOUT_SEC)

    assert not is_connected
    await socket.disconnect(timeout=RECEIVE_TIMEOUT_SEC)


async def test_token_expiry_closes_the_socket(therapist, time_machine):
    time_machine.move_to(datetime.now(UTC).replace(microsecond=0), tick=False)
    access_token = await call_in_thread(create_access_token, therapist)
    time_machine.shift(timedelta(minutes=15, seconds=-2))

    async with open_authenticated_socket(access_token) as socket:
        assert await receive_output(socket) == UNAUTHENTICATED_CLOSE


async def test_archiving_closes_the_socket(patient_socket, patient, therapist_client):
    await call_in_thread(therapist_client.post, f"/patients/{patient.pk}/archive")

    assert await receive_output(patient_socket) == UNAUTHENTICATED_CLOSE


async def test_deletion_closes_the_socket(patient_socket, patient, patient_client, therapist_client):
    await call_in_thread(patient_client.post, "/me/deletion-request")
    await receive_output(patient_socket)

    await call_in_thread(therapist_client.delete, f"/patients/{patient.pk}")

    assert await receive_output(patient_socket) == UNAUTHENTICATED_CLOSE


async def test_deactivation_closes_the_socket(therapist_socket, therapist, admin, admin_client):
    await call_in_thread(
        admin_client.post, f"/therapists/{therapist.id}/deactivate", {"successorId": admin.id}
    )

    assert await receive_output(therapist_socket) == UNAUTHENTICATED_CLOSE


async def test_password_reset_closes_the_socket(therapist_socket, therapist):
    code = await call_in_thread(send_password_code, therapist)

    await call_in_thread(set_password, therapist.email, code)

    assert await receive_output(therapist_socket) == UNAUTHENTICATED_CLOSE


async def test_sign_out_closes_the_socket(therapist_socket, therapist_token):
    await call_in_thread(create_client(access_token=therapist_token).post, "/auth/logout")

    assert await receive_output(therapist_socket) == UNAUTHENTICATED_CLOSE


async def test_sign_out_on_another_device_keeps_the_socket(therapist_socket, therapist_client, admin_client):
    await call_in_thread(therapist_client.post, "/auth/logout")
    await change_clinic_number(admin_client)

    assert (await receive_output(therapist_socket))["type"] == "clinic.changed"
