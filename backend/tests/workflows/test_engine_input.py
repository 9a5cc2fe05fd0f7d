from dataclasses import replace
from datetime import timedelta
from random import Random

import pytest
from django.db.models import F
from django.utils import timezone

from engine.proposals import compute_proposals
from engine.types import SessionRecord
from recommendations.engine_input import load_engine_input
from recommendations.engine_rows import list_field_names, load_engine_rows
from tests.factories import PatientFactory, SessionFactory, build_item_input, publish_item, publish_items


def load_input(patient):
    patient.refresh_from_db()
    return load_engine_input(patient, load_engine_rows([patient])[patient.pk])


def load_input_with_all_sessions(patient):
    rows = patient.sessions.annotate(score=F("metrics__score")).values(*list_field_names(SessionRecord))
    return replace(load_input(patient), sessions=[SessionRecord(**row) for row in rows])


def create_session(plan_item, *, age_days, date_offset_days=0, **fields):
    started_at = timezone.now() - timedelta(days=age_days)
    local_date = started_at.date() + timedelta(days=date_offset_days)
    SessionFactory(plan_item=plan_item, started_at=started_at, local_date=local_date, **fields)


@pytest.mark.parametrize("seed", range(25))
def test_proposals_equal_those_from_the_whole_history(patient, seed):
    random = Random(seed)
    exercise_ids = ["target-tapping", "memory-cards", "read-aloud"]
    for item in publish_items(patient, *(build_item_input(exercise_id=name) for name in exercise_ids)):
        min_age_days = random.choice([0, 0, 10, 20])
        for _ in range(random.randint(3, 16)):
            create_session(
                item,
                age_days=min_age_days + random.uniform(0, 25),
                date_offset_days=random.randint(-2, 2),
                level=random.choice([2, 3, 3]),
                duration_sec=random.choice([100, 160, 160, 160, 600]),
                effort=random.randint(2, 5),
            )

    assert compute_proposals(load_input(patient)) == compute_proposals(load_input_with_all_sessions(patient))


def test_day_that_straddles_the_window_counts_all_its_minutes(patient):
    item = publish_item(patient, minutes=10)
    for age_days, date_offset_days in [(14, 2), (12, 0), (1, 0), (0, 0)]:
        create_session(
            item, age_days=age_days, date_offset_days=date_offset_days, duration_sec=200, metrics={}
        )

    assert compute_proposals(load_input(patient)) == []


def test_regular_practice_loads_no_session_older_than_two_weeks(patient):
    item = publish_item(patient)
    for age_days in (40, 20, 2, 1, 0):
        create_session(item, age_days=age_days)

    assert len(load_input(patient).sessions) == 3


def test_rows_of_a_batch_are_grouped_by_patient(db):
    patients = PatientFactory.create_batch(2)
    publish_item(patients[0], level=2)
    publish_item(patients[1], level=5)

    rows_by_patient = load_engine_rows(patients)

    levels = [[item["level"] for item in rows_by_patient[patient.pk].plan_items] for patient in patients]
    assert levels == [[2], [5]]
