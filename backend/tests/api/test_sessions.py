from datetime import datetime, timedelta
from functools import partial

import pytest
from django.utils import timezone

from tests.bodies import build_session_body
from tests.clients import create_client, send_concurrently
from tests.factories import PatientFactory, SessionFactory, publish_item


@pytest.fixture
def plan_item(patient):
    return publish_item(patient)


def test_repeated_id_returns_the_stored_session(patient_client, plan_item):
    body = build_session_body(plan_item)
    first_response = patient_client.post("/sessions", body)

    second_response = patient_client.post("/sessions", body | {"effort": 5})

    assert (first_response.status_code, second_response.status_code) == (201, 200)
    assert second_response.json() == first_response.json()


@pytest.mark.django_db(transaction=True)
def test_20_concurrent_posts_leave_one_session_alert_and_mail(patient, plan_item, mailoutbox):
    body = build_session_body(plan_item, pain=8)
    request_senders = [partial(create_client(patient.user).post, "/sessions", body) for _ in range(20)]

    status_codes = send_concurrently(request_senders)

    assert status_codes == [200] * 19 + [201]
    assert (patient.sessions.count(), patient.pain_alerts.count(), len(mailoutbox)) == (1, 1, 1)


def test_id_of_another_patient_conflicts(patient_client, patient, plan_item):
    other_session = SessionFactory(plan_item=publish_item(PatientFactory()))

    response = patient_client.post("/sessions", build_session_body(plan_item, id=other_session.id))

    assert (response.status_code, patient.sessions.count()) == (409, 0)


def test_plan_item_of_another_patient_is_unknown(patient_client, therapist):
    other_item = publish_item(PatientFactory(therapist=therapist))

    response = patient_client.post("/sessions", build_session_body(other_item))

    assert list(response.json()["fieldErrors"]) == ["planItemId"]


def test_superseded_plan_item_is_accepted_at_its_own_level(patient_client, patient):
    superseded_item = publish_item(patient, level=3)
    publish_item(patient, level=5)

    assert patient_client.post("/sessions", build_session_body(superseded_item)).json()["level"] == 3


def test_local_date_defaults_to_the_date_in_started_at(patient_client, plan_item):
    local_date = (timezone.now() - timedelta(days=3)).date().isoformat()
    body = build_session_body(plan_item, startedAt=f"{local_date}T23:30:00-08:00")

    assert patient_client.post("/sessions", body).json()["localDate"] == local_date


@pytest.mark.parametrize("started_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
def test_implausible_start_becomes_the_time_of_receipt(patient_client, plan_item, started_at):
    body = build_session_body(plan_item, startedAt=started_at, localDate=started_at[:10])

    session = patient_client.post("/sessions", body).json()

    stored_start = datetime.fromisoformat(session["startedAt"])
    sender_zone = datetime.fromisoformat(started_at).tzinfo
    assert abs(timezone.now() - stored_start) < timedelta(minutes=1)
    assert session["localDate"] == stored_start.astimezone(sender_zone).date().isoformat()


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"durationSec": 29}, "durationSec"),
        ({"durationSec": 86_401}, "durationSec"),
        ({"effort": None}, "effort"),
        ({"pain": 11}, "pain"),
        ({"device": "headset"}, "device"),
        ({"metrics": {"pairCount": 3}}, "metrics"),
        ({"metrics": {"score": 101}}, "metrics"),
        ({"metrics": {"score": "NaN"}}, "metrics.score"),
        ({"metrics": {"score": True}}, "metrics.score"),
    ],
)
def test_invalid_value_names_its_field(patient_client, plan_item, overrides, expected_field):
    response = patient_client.post("/sessions", build_session_body(plan_item, **overrides))

    assert list(response.json()["fieldErrors"]) == [expected_field]


def test_session_from_a_therapist_is_supervised(therapist, therapist_client, plan_item):
    session = therapist_client.post("/sessions", build_session_body(plan_item)).json()

    assert (session["supervised"], session["supervisedBy"]) == (True, str(therapist.id))


def test_patient_cannot_claim_supervision(patient_client, plan_item):
    session = patient_client.post("/sessions", build_session_body(plan_item, supervised=True)).json()

    assert session["supervised"] is False


def test_supervised_session_runs_the_engine(therapist_client, patient, plan_item):
    therapist_client.post("/sessions", build_session_body(plan_item, effort=5))

    assert patient.recommendations.get().rule_id == "high_effort"


def test_home_session_without_pain_does_not_run_the_engine(patient_client, patient, plan_item):
    patient_client.post("/sessions", build_session_body(plan_item, effort=5))

    assert patient.recommendations.count() == 0


@pytest.mark.parametrize("path", ["/sessions", "/me/therapy"])
def test_patient_never_receives_the_therapist_note(patient_client, plan_item, path):
    session = SessionFactory(plan_item=plan_item, therapist_note="Private observation")

    response_text = patient_client.get(path).text

    assert str(session.id) in response_text
    assert "Private observation" not in response_text


def test_listed_session_equals_the_single_one(patient, therapist_client):
    body = build_session_body(publish_item(patient), mood=3, therapistNote="Steady")
    session = therapist_client.post("/sessions", body).json()

    assert therapist_client.get("/sessions").json()["results"] == [session]
