from datetime import timedelta

import pytest
from django.utils import timezone

from tests.bodies import build_pain_alert_body, build_session_body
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


def upload_session(client, plan_item, *, age_days, **fields):
    started_at = timezone.now() - timedelta(days=age_days)
    return client.post(
        "/sessions", build_session_body(plan_item, startedAt=started_at.isoformat(), **fields)
    ).json()


def test_late_upload_keeps_the_time_of_the_latest_session(patient, patient_client):
    item = publish_item(patient)
    latest_session = upload_session(patient_client, item, age_days=1)

    upload_session(patient_client, item, age_days=5)

    assert get_overview(patient)["lastSessionAt"] == latest_session["startedAt"]


@pytest.mark.parametrize(("age_days", "expected"), [(2, False), (6, True)])
def test_late_good_mood_counts_at_the_time_of_its_session(patient, patient_client, age_days, expected):
    item = publish_item(patient)
    for low_mood_age_days in (5, 3, 1):
        upload_session(patient_client, item, age_days=low_mood_age_days, mood=1)

    upload_session(patient_client, item, age_days=age_days, mood=5)

    assert get_overview(patient)["hasLowMood"] is expected


def test_acknowledgement_leaves_the_other_alerts_in_the_badge(patient, therapist_client):
    item = publish_item(patient)
    therapist_client.post("/pain-alerts", build_pain_alert_body(item, pain=7))
    alert = therapist_client.post("/pain-alerts", build_pain_alert_body(item, pain=9)).json()

    therapist_client.post(f"/pain-alerts/{alert['id']}/acknowledge", {})

    overview = get_overview(patient)
    assert (overview["openPainAlertCount"], overview["maxOpenPain"]) == (1, 7)


def test_later_plan_version_is_not_a_new_plan(patient, advance_clock):
    publish_item(patient)
    advance_clock(timedelta(days=8))

    publish_item(patient)

    assert get_overview(patient)["isPlanNew"] is False


def test_emptied_plan_ends_inactivity(patient, advance_clock):
    publish_item(patient)
    advance_clock(timedelta(days=8))

    publish_items(patient)

    assert get_overview(patient)["isInactive"] is False


@pytest.mark.parametrize("flag_name", ["isPlanNew", "isInactive", "hasLowMood", "needsAttention"])
def test_flag_is_false_without_a_plan(patient, flag_name):
    assert get_overview(patient)[flag_name] is False


def test_listed_patient_equals_the_single_one(patient, therapist_client):
    SessionFactory(plan_item=publish_item(patient))

    assert therapist_client.get("/patients").json()["results"] == [get_overview(patient)]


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
