"""Hypothesis strategies for engine inputs. Ranges are narrow, so that ties and every rule are common."""

from hypothesis import strategies as st

from engine.types import Domain, DomainScore, EngineInput, PainReport, ProposalKind, RuleId
from exercises.catalogue import CATALOGUE
from tests.engine.builders import build_decision, build_item, build_session, get_time

exercise_ids = st.sampled_from(sorted(CATALOGUE))
change_times = st.integers(0, 2).map(get_time)
record_times = st.integers(2, 6).map(get_time)
record_dates = record_times.map(lambda time: time.date())


def generate_items(exercise_id):
    exercise = CATALOGUE[exercise_id]
    level_range = (exercise.min_level, exercise.max_level)
    return st.builds(
        build_item,
        exercise_id=st.just(exercise_id),
        level=st.sampled_from(level_range) | st.integers(*level_range),
        minutes=st.sampled_from([5, 6, 9, 10, 60]),
        changed_at=change_times,
        reduced_at=change_times,
    )


@st.composite
def generate_session_lists(draw, item):
    # Independent scores and efforts would seldom give three good sessions in a row.
    is_successful = draw(st.booleans())
    sessions = st.builds(
        build_session,
        id=st.uuids(),
        exercise_id=st.just(item.exercise_id),
        started_at=record_times,
        received_at=record_times,
        local_date=record_dates,
        level=st.just(item.level) if is_successful else st.sampled_from([item.level, 2]),
        duration_sec=st.sampled_from([30, 149, 600]),
        score=st.integers(80, 100) if is_successful else st.none() | st.integers(0, 100),
        effort=st.integers(1, 3 if is_successful else 5),
    )
    return draw(st.lists(sessions, min_size=4 if is_successful else 0, max_size=6))


def generate_pain_reports(exercise_id, received_at=record_times):
    return st.builds(
        PainReport,
        id=st.uuids(),
        exercise_id=st.just(exercise_id),
        received_at=received_at,
        local_date=record_dates,
        pain=st.integers(7, 10),
    )


def generate_decisions(exercise_id, pain_reports):
    return st.builds(
        build_decision,
        day=st.integers(0, 3),
        exercise_id=st.just(exercise_id),
        rule_id=st.sampled_from(RuleId),
        kind=st.sampled_from(ProposalKind),
        is_accepted=st.booleans(),
        cited_pain_report_ids=st.sampled_from([frozenset(), frozenset(report.id for report in pain_reports)]),
    )


@st.composite
def generate_engine_inputs(draw, min_item_count=0):
    item_ids = draw(st.lists(exercise_ids, min_size=min_item_count, max_size=3, unique=True))
    items = [draw(generate_items(exercise_id)) for exercise_id in item_ids]
    removed_count = draw(st.integers(0, min(1, len(items) - min_item_count)))
    sessions, pain_reports, decisions = [], [], []
    for item in items:
        item_reports = draw(st.just([]) | st.lists(generate_pain_reports(item.exercise_id), max_size=2))
        pain_reports += item_reports
        sessions += draw(generate_session_lists(item))
        decisions += draw(st.lists(generate_decisions(item.exercise_id, item_reports), max_size=2))
    domain_scores = st.builds(DomainScore, score=st.integers(0, 10), assessed_at=change_times)
    return EngineInput(
        catalogue=CATALOGUE,
        plan_items=items[removed_count:],
        removed_items=items[:removed_count],
        domain_scores=draw(st.dictionaries(st.sampled_from(Domain), domain_scores)),
        sessions=sessions,
        pain_reports=pain_reports,
        decisions=decisions,
    )
