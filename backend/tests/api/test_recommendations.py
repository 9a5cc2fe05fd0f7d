from functools import partial

import pytest

from tests.bodies import build_session_body
from tests.clients import create_client, send_concurrently
from tests.factories import SessionFactory, build_item_input, publish_item, publish_items

TAPPING = build_item_input(exercise_id="target-tapping", level=3)
MEMORY = build_item_input(exercise_id="memory-cards", level=3)


def run_engine(patient):
    """Return the pending recommendations by exercise id."""
    response = create_client(patient.therapist).post(f"/patients/{patient.pk}/engine-runs")
    return {row["exerciseId"]: row for row in response.json()["recommendations"]}


@pytest.fixture
def pending_recommendations(patient):
    """Two pending recommendations, each to raise a level from 3 to 4."""
    for item in publish_items(patient, TAPPING, MEMORY):
        SessionFactory.create_batch(3, plan_item=item)
    return run_engine(patient)


@pytest.fixture
def tapping_path(pending_recommendations):
    return f"/recommendations/{pending_recommendations['target-tapping']['id']}"


def test_list_returns_the_pending_recommendations(therapist_client, patient, pending_recommendations):
    page = therapist_client.get("/recommendations", {"patientId": patient.pk, "state": "pending"}).json()

    assert {row["exerciseId"]: row for row in page["results"]} == pending_recommendations


def test_accepting_publishes_the_next_version(therapist_client, tapping_path):
    plan = therapist_client.post(f"{tapping_path}/accept").json()

    assert (plan["version"], [item["level"] for item in plan["items"]]) == (2, [4, 3])


def test_accepting_expires_the_others(therapist_client, patient, tapping_path):
    therapist_client.post(f"{tapping_path}/accept")

    states = dict(patient.recommendations.values_list("exercise_id", "state"))
    assert states == {"target-tapping": "accepted", "memory-cards": "expired"}


def test_accepting_several_publishes_one_version(therapist_client, pending_recommendations):
    ids = [recommendation["id"] for recommendation in pending_recommendations.values()]

    plan = therapist_client.post("/recommendations/accept", {"ids": ids}).json()

    assert (plan["version"], [item["level"] for item in plan["items"]]) == (2, [4, 4])


def test_accepting_without_a_plan_creates_version_1(therapist_client, patient):
    body = {"patientId": patient.pk, "scores": {"memory": 4}}
    [recommendation] = therapist_client.post("/assessments", body).json()["recommendations"]

    plan = therapist_client.post(f"/recommendations/{recommendation['id']}/accept").json()

    assert (plan["version"], [item["exerciseId"] for item in plan["items"]]) == (1, ["memory-cards"])


@pytest.mark.django_db(transaction=True)
def test_concurrent_accepts_create_one_version(therapist, patient, pending_recommendations):
    paths = [
        f"/recommendations/{recommendation['id']}/accept"
        for recommendation in pending_recommendations.values()
    ]

    status_codes = send_concurrently([partial(create_client(therapist).post, path) for path in paths])

    assert (status_codes, patient.plans.count()) == ([200, 409], 2)


def test_rejecting_stores_the_reason(therapist_client, tapping_path):
    rejected = therapist_client.post(f"{tapping_path}/reject", {"rejectReason": "Too soon"}).json()

    assert (rejected["state"], rejected["rejectReason"]) == ("rejected", "Too soon")


def test_rejected_raise_does_not_return_on_the_same_evidence(therapist_client, patient, tapping_path):
    therapist_client.post(f"{tapping_path}/reject")

    assert list(run_engine(patient)) == ["memory-cards"]


def test_repeated_run_keeps_recommendations_that_still_hold(patient, pending_recommendations):
    assert run_engine(patient) == pending_recommendations


def test_pain_replaces_a_pending_raise(patient_client, patient, pending_recommendations):
    tapping_item = patient.plans.get().items.get(exercise_id="target-tapping")

    patient_client.post("/sessions", build_session_body(tapping_item, pain=8))

    pending = patient.recommendations.get(exercise_id="target-tapping", state="pending")
    assert pending.proposed == {"level": 2}


def test_editing_one_item_resets_only_its_own_evidence(patient, pending_recommendations):
    publish_items(patient, TAPPING, build_item_input(exercise_id="memory-cards", level=3, minutes=15))

    assert list(run_engine(patient)) == ["target-tapping"]


def test_rejecting_covers_pain_that_arrived_while_pending(therapist_client, patient_client, patient):
    item = publish_item(patient)
    patient_client.post("/sessions", build_session_body(item, pain=8))
    patient_client.post("/sessions", build_session_body(item, pain=9))

    therapist_client.post(f"/recommendations/{patient.recommendations.get().id}/reject")

    assert run_engine(patient) == {}


@pytest.mark.parametrize(("pain", "expected"), [(4, None), (5, 5)])
def test_raise_carries_a_caution_from_recent_pain_5(patient, pain, expected):
    tapping_item, memory_item = publish_items(patient, TAPPING, MEMORY)
    SessionFactory.create_batch(3, plan_item=tapping_item)
    SessionFactory(plan_item=memory_item, pain=pain)

    assert run_engine(patient)["target-tapping"]["cautionPain"] == expected


@pytest.mark.parametrize(
    ("language", "session_fields", "expected_text"),
    [
        ("en", {}, "scored 85, 85 and 85, each at least 80% of the target of 90"),
        ("de", {"effort": 5}, "bei 5, 5 und 5: im Mittel 5 von 5"),
        ("es", {"duration_sec": 90, "metrics": {"score": 20}}, "duraron 1,5, 1,5 y 1,5 minutos"),
    ],
)
def test_reason_names_the_figures_in_the_language_of_the_therapist(
    patient, language, session_fields, expected_text
):
    create_client(patient.therapist).patch("/me", {"language": language})
    item = publish_item(patient)
    for day in (1, 2, 3):
        SessionFactory(plan_item=item, local_date=f"2026-03-0{day}", **session_fields)

    assert expected_text in run_engine(patient)["target-tapping"]["reason"]


def test_reason_does_not_round_a_short_day_up_to_half_of_the_planned_minutes(patient):
    item = publish_item(patient, minutes=10)
    for day in (1, 2, 3):
        SessionFactory(plan_item=item, local_date=f"2026-03-0{day}", duration_sec=299, metrics={"score": 20})

    assert "lasted 4.9, 4.9 and 4.9 minutes" in run_engine(patient)["target-tapping"]["reason"]
