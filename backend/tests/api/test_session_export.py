import csv
from datetime import date
from io import StringIO

import pytest

from tests.factories import SessionFactory, publish_item


def export_rows(client, patient, **query):
    response = client.get(f"/patients/{patient.pk}/sessions.csv", query, HTTP_ACCEPT="text/csv")
    assert response.status_code == 200
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline="")))


def test_row_holds_recorded_metrics_and_leaves_the_others_empty(patient, therapist_client):
    plan_item = publish_item(patient, exercise_id="reach-and-drag")
    SessionFactory(plan_item=plan_item, metrics={"score": 71.0, "smoothnessSparc": -1.85})

    [row] = export_rows(therapist_client, patient)

    assert (row["score"], row["smoothnessSparc"], row["movementTimeMs"]) == ("71", "-1.85", "")


def test_period_includes_both_of_its_dates(patient, therapist_client):
    plan_item = publish_item(patient)
    for day in (1, 2, 3, 4):
        SessionFactory(plan_item=plan_item, local_date=date(2026, 3, day))

    rows = export_rows(therapist_client, patient, startDate="2026-03-02", endDate="2026-03-03")

    assert [row["localDate"] for row in rows] == ["2026-03-02", "2026-03-03"]


@pytest.mark.parametrize(
    ("note", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+2 reps", "'+2 reps"),
        ("-2 reps", "'-2 reps"),
        ("@home", "'@home"),
        ("tired;=1+1", "tired;'=1+1"),
        ("tired\n=1+1", "tired\n'=1+1"),
        ('Müde, sagt "genug"\nB-Test', 'Müde, sagt "genug"\nB-Test'),
    ],
)
def test_note_never_becomes_a_formula(patient, therapist_client, note, expected):
    SessionFactory(plan_item=publish_item(patient), therapist_note=note)

    [row] = export_rows(therapist_client, patient)

    assert row["therapistNote"] == expected


def test_supervisor_name_never_becomes_a_formula(therapist, patient, therapist_client):
    therapist.display_name = "=Maya"
    therapist.save()
    SessionFactory(plan_item=publish_item(patient), supervised_by=therapist)

    [row] = export_rows(therapist_client, patient)

    assert row["supervisedByName"] == "'=Maya"


def test_query_count_is_independent_of_the_session_count(
    therapist, patient, therapist_client, django_assert_max_num_queries
):
    SessionFactory.create_batch(60, plan_item=publish_item(patient), supervised_by=therapist)

    with django_assert_max_num_queries(5):
        assert len(export_rows(therapist_client, patient)) == 60
