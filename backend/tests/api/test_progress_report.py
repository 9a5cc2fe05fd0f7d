from datetime import UTC, datetime
from io import BytesIO

import pytest
from pypdf import PdfReader

from patients.models import Assessment
from tests.bodies import build_pain_alert_body
from tests.clients import create_client
from tests.factories import PatientFactory, SessionFactory, TherapistFactory, publish_item

MARCH = {"startDate": "2026-03-01", "endDate": "2026-03-31"}


def read_pages(client, patient, **query):
    response = client.get(f"/patients/{patient.pk}/report.pdf", query)
    assert response["Content-Type"] == "application/pdf"
    return [" ".join(page.extract_text().split()) for page in PdfReader(BytesIO(response.content)).pages]


def read_text(client, patient, **query):
    return " ".join(read_pages(client, patient, **query))


def build_instant(month, day, hour=12):
    return datetime(2026, month, day, hour, tzinfo=UTC)


def create_assessment(patient, created_at, **scores):
    Assessment.objects.create(
        patient=patient, therapist=patient.therapist, scores=scores, created_at=created_at
    )


def test_report_without_records_says_so_on_one_page(patient, therapist_client):
    [text] = read_pages(therapist_client, patient)

    assert "No sessions in this period." in text
    assert "No exercises are planned." in text


def test_totals_cover_only_the_period(patient, therapist_client):
    plan_item = publish_item(patient)
    for month, day in [(2, 28), (3, 1), (3, 31), (4, 1)]:
        SessionFactory(plan_item=plan_item, started_at=build_instant(month, day))

    text = read_text(therapist_client, patient, **MARCH)

    assert "Minutes at home 20 Minutes supervised 0 Sessions 2 Repetitions 240 Days practised 2 of 31" in text


def test_totals_separate_supervised_minutes(therapist, patient, therapist_client):
    plan_item = publish_item(patient)
    SessionFactory(plan_item=plan_item, duration_sec=420)
    SessionFactory(plan_item=plan_item, duration_sec=600, supervised_by=therapist)

    text = read_text(therapist_client, patient)

    assert "Minutes at home 7 Minutes supervised 10 Sessions 2 Repetitions 240" in text


def test_first_and_latest_scores_name_their_levels(patient, therapist_client):
    plan_item = publish_item(patient)
    SessionFactory(plan_item=plan_item, started_at=build_instant(3, 9), level=4, metrics={"score": 70})
    SessionFactory(plan_item=plan_item, started_at=build_instant(3, 2), level=3, metrics={"score": 88})

    assert "88 (level 3) 70 (level 4)" in read_text(therapist_client, patient)


def test_headset_sessions_have_their_own_row(patient, therapist_client):
    plan_item = publish_item(patient, exercise_id="reach-and-drag", device="either")
    SessionFactory.create_batch(2, plan_item=plan_item)
    SessionFactory(plan_item=plan_item, device="headset")

    text = read_text(therapist_client, patient)

    assert "Reach and place 2 20 240" in text
    assert "Reach and place (Headset) 1 10 120" in text


def test_assessment_change_runs_from_the_baseline_to_the_end_of_the_period(patient, therapist_client):
    for month, score in [(1, 1), (2, 3), (3, 5), (4, 9)]:
        create_assessment(patient, build_instant(month, 10), memory=score)

    assert "Memory 3 (10 Feb 2026) 5 (10 Mar 2026) +2" in read_text(therapist_client, patient, **MARCH)


def test_assessment_is_dated_at_the_utc_offset_of_the_reader(patient, therapist_client):
    create_assessment(patient, build_instant(4, 1, hour=1), speech=0)

    assert "Speech 0 (31 Mar 2026)" in read_text(therapist_client, patient, **MARCH, utcOffsetMinutes=-420)


def test_pain_alert_shows_its_note(patient, patient_client, therapist_client):
    alert = patient_client.post("/pain-alerts", build_pain_alert_body(publish_item(patient))).json()
    therapist_client.post(f"/pain-alerts/{alert['id']}/acknowledge", {"note": "Phoned her."})

    assert f"{patient.therapist.display_name}: Phoned her." in read_text(therapist_client, patient)


@pytest.mark.parametrize(
    ("goal", "expected"),
    [
        ("<b>cook</b> &amp; <para {name}", "<b>cook</b> &amp; <para {name}"),
        ("Łucja Nguyễn-Şahin, Jose\u0301", "Łucja Nguyễn-Şahin, José"),
        ("Иван", "Ivan"),
        ("＜b＞cook", "<b>cook"),
        ("cook" + "\n" * 400 + "walk", "cook walk"),
    ],
    ids=["markup", "accents", "other script", "transliterated markup", "line breaks"],
)
def test_typed_text_stays_text(therapist, therapist_client, goal, expected):
    assert expected in read_text(therapist_client, PatientFactory(therapist=therapist, goal=goal))


def test_every_page_names_the_patient_and_its_number(patient, patient_client, therapist_client):
    plan_item = publish_item(patient)
    for _ in range(40):
        patient_client.post("/pain-alerts", build_pain_alert_body(plan_item))

    pages = read_pages(therapist_client, patient)

    assert len(pages) > 1
    for number, text in enumerate(pages, start=1):
        assert f"{patient.user.display_name} · born 1958 Page {number} of {len(pages)}" in text


@pytest.mark.parametrize(("language", "title"), [("de", "Verlaufsbericht"), ("es", "Informe de evolución")])
def test_report_uses_the_language_of_the_caller(patient, language, title):
    colleague = TherapistFactory(clinic=patient.clinic, language=language)

    assert title in read_text(create_client(colleague), patient)


def test_widest_period_is_rendered(patient, therapist_client):
    SessionFactory(plan_item=publish_item(patient))

    assert "Sessions 1" in read_text(therapist_client, patient, startDate="0001-01-01", endDate="9999-12-31")


def test_end_before_start_is_a_field_error(patient, therapist_client):
    query = {"startDate": "2026-03-02", "endDate": "2026-03-01"}

    response = therapist_client.get(f"/patients/{patient.pk}/report.pdf", query)

    assert list(response.json()["fieldErrors"]) == ["endDate"]


@pytest.mark.parametrize("file_name", ["report.pdf", "sessions.csv"])
def test_file_is_forbidden_to_the_patient(patient, patient_client, file_name):
    assert patient_client.get(f"/patients/{patient.pk}/{file_name}").status_code == 403


@pytest.mark.parametrize("file_name", ["report.pdf", "sessions.csv"])
def test_file_is_unknown_to_another_clinic(patient, file_name):
    assert create_client(TherapistFactory()).get(f"/patients/{patient.pk}/{file_name}").status_code == 404


def test_query_count_is_independent_of_the_session_count(
    therapist, patient, therapist_client, django_assert_max_num_queries
):
    SessionFactory.create_batch(60, plan_item=publish_item(patient), supervised_by=therapist)

    with django_assert_max_num_queries(10):
        assert "Sessions 60" in read_text(therapist_client, patient)
