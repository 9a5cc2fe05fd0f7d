from datetime import timedelta

import pytest
from django.utils import timezone

from tests.bodies import build_pain_alert_body
from tests.clients import create_client
from tests.factories import (
    PatientFactory,
    SessionFactory,
    TherapistFactory,
    build_item_input,
    publish_item,
    publish_items,
)


def get_overview(patient):
    return create_client(patient.therapist).get(f"/patients/{patient.pk}").json()


def test_adherence_is_null_without_a_plan(patient):
    assert get_overview(patient)["adherencePercent"] is None


@pytest.mark.parametrize(("duration_sec", "expected_percent"), [(750, 13), (3000, 50), (9000, 100)])
def test_adherence_is_the_rounded_and_capped_share_of_planned_time(patient, duration_sec, expected_percent):
    item, _ = publish_items(
        patient,
        build_item_input(sessions_per_week=7, minutes=10),
        build_item_input(exercise_id="memory-cards", sessions_per_week=3, minutes=10),
    )
    SessionFactory(plan_item=item, duration_sec=duration_sec)

    assert get_overview(patient)["adherencePercent"] == expected_percent


def test_adherence_covers_168_hours(patient):
    item = publish_item(patient, sessions_per_week=10, minutes=10)
    SessionFactory(plan_item=item, duration_sec=600, started_at=timezone.now() - timedelta(hours=167))
    SessionFactory(plan_item=item, duration_sec=600, started_at=timezone.now() - timedelta(hours=169))

    assert get_overview(patient)["adherencePercent"] == 10


def test_new_plan_without_sessions_needs_no_attention(patient):
    publish_item(patient)

    overview = get_overview(patient)

    assert (overview["isPlanNew"], overview["needsAttention"]) == (True, False)


def test_seven_days_without_a_session_need_attention(patient, advance_clock):
    SessionFactory(plan_item=publish_item(patient))
    advance_clock(timedelta(days=7, minutes=1))

    assert get_overview(patient)["needsAttention"] is True


@pytest.mark.parametrize(
    ("moods", "expected"),
    [([5, 2, 1, 2], True), ([2, None, 2, 2], True), ([2, 2], False), ([1, 1, 1, 3], False)],
)
def test_three_low_moods_in_a_row_need_attention(patient, moods, expected):
    item = publish_item(patient)
    for mood in moods:
        SessionFactory(plan_item=item, mood=mood)

    assert get_overview(patient)["needsAttention"] is expected


def test_patient_with_a_pain_alert_is_listed_first(therapist, therapist_client):
    PatientFactory(therapist=therapist, user__display_name="Anna")
    patient_in_pain = PatientFactory(therapist=therapist, user__display_name="Zoe")
    therapist_client.post("/pain-alerts", build_pain_alert_body(publish_item(patient_in_pain)))

    rows = therapist_client.get("/patients").json()["results"]

    assert [row["displayName"] for row in rows] == ["Zoe", "Anna"]


def test_counts_match_the_list_filters(therapist, therapist_client):
    PatientFactory(therapist=therapist, deletion_due_at=timezone.now())
    PatientFactory(therapist=therapist, status="archived")
    PatientFactory(therapist=TherapistFactory(clinic=therapist.clinic))

    counts = therapist_client.get("/patients/counts").json()

    assert counts == {"all": 2, "attention": 1, "mine": 1, "archived": 1}
