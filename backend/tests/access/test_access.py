"""Who may do what: every route, method and WebSocket against every kind of caller."""

import re
from contextlib import AsyncExitStack
from pathlib import Path

import pytest
from django.urls import get_resolver

from api.routing import websocket_router
from notifications.services import get_user_group_name
from notifications.tasks import send_live_event
from tests.access.requests import VIDEO_PATH, send_request
from tests.access.scenario import create_scenario
from tests.clients import create_client
from tests.sockets import UNAUTHENTICATED_CLOSE, call_in_thread, open_socket, receive_output

PATIENT_EVENT_TYPES = {"clinic.changed", "patient.changed", "headset.changed", "headsetJob.changed"}
# None means that the server closes the socket.
EXPECTED_EVENT_TYPES = {
    "anonymous": None,
    "patient": PATIENT_EVENT_TYPES,
    "other_patient": {"clinic.changed"},
    "therapist": {*PATIENT_EVENT_TYPES, "therapist.changed"},
    "admin": {*PATIENT_EVENT_TYPES, "therapist.changed"},
    "other_clinic": set(),
    "headset": None,
    "other_headset": None,
}


def load_expected_statuses():
    """Return {(method, path): {caller: status}}."""
    lines = Path(__file__).with_name("expected_statuses.txt").read_text().splitlines()
    (_, _, *callers), *rows = [line.split() for line in lines if line and not line.startswith("#")]
    return {
        (method, path): dict(zip(callers, map(int, statuses), strict=True))
        for method, path, *statuses in rows
    }


EXPECTED_STATUSES = load_expected_statuses()


@pytest.fixture
def scenario(db, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    (tmp_path / VIDEO_PATH).parent.mkdir()
    (tmp_path / VIDEO_PATH).write_bytes(b"video")
    return create_scenario()


def test_table_has_every_route_and_method():
    routes = {
        (method, "/" + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", str(route.pattern)))
        for route in get_resolver().url_patterns
        for method in route.callback.view_class().allowed_methods
        if method != "OPTIONS"
    }

    assert set(EXPECTED_STATUSES) == routes


def test_events_is_the_only_websocket_route():
    # The empty pattern refuses every other path.
    assert [str(route.pattern) for route in websocket_router.routes] == ["events", ""]


@pytest.mark.parametrize(("method", "path"), EXPECTED_STATUSES)
def test_route_gives_each_caller_only_what_they_may_have(scenario, method, path):
    responses = {caller: send_request(scenario, caller, method, path) for caller in scenario.tokens}

    statuses = {caller: response.status_code for caller, response in responses.items()}
    leaked_texts = [
        (caller, text)
        for caller, response in responses.items()
        for text in scenario.list_forbidden_texts(caller)
        if not response.streaming and text.encode() in response.content
    ]
    assert statuses == EXPECTED_STATUSES[method, path]
    assert leaked_texts == []


def change_every_kind_of_record(scenario):
    client = create_client(access_token=scenario.tokens["admin"])
    for path, body in {
        "/clinic": {"phoneNumber": "030 123"},
        "/therapists/{therapist_id}": {"isAdmin": True},
        "/patients/{patient_id}": {"goal": "Walk again"},
        "/headsets/{headset_id}": {"label": "Gym 3"},
        "/headset-jobs/{job_id}": {"state": "cancelled", "expectedState": "running"},
    }.items():
        assert client.patch(path.format(**scenario.ids), body).status_code == 200


async def collect_event_types(socket, first_output):
    if first_output == UNAUTHENTICATED_CLOSE:
        return None
    # Events arrive in order, so a sentinel shows that there are no more.
    await call_in_thread(send_live_event, [get_user_group_name(first_output["id"])], "sentinel", "")
    event_types = set()
    while (event := await receive_output(socket))["type"] != "sentinel":
        event_types.add(event["type"])
    return event_types


@pytest.mark.django_db(transaction=True)
async def test_websocket_gives_each_caller_only_their_events(scenario):
    async with AsyncExitStack() as stack:
        connections = {}
        for caller, token in scenario.tokens.items():
            socket = await stack.enter_async_context(open_socket())
            await socket.send_to(token or "no token")
            connections[caller] = (socket, await receive_output(socket))

        await call_in_thread(change_every_kind_of_record, scenario)

        event_types = {caller: await collect_event_types(*connections[caller]) for caller in connections}
    assert event_types == EXPECTED_EVENT_TYPES
