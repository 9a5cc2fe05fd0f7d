"""The rules that change an existing plan item. The first rule that matches wins."""

from collections import Counter
from datetime import date
from statistics import fmean

from engine.evidence import list_evidence_sessions, list_undecided_pain_reports
from engine.types import (
    EngineInput,
    Evidence,
    ExerciseSpec,
    PlanItemState,
    Proposal,
    ProposalKind,
    RuleId,
    SessionRecord,
)

RECENT_SESSION_COUNT = 3
RECENT_DAY_COUNT = 3
HIGH_MEAN_EFFORT = 4
MAX_MEAN_EFFORT_FOR_RAISE = 3
TARGET_PERCENT_FOR_RAISE = 80
RECOVERED_DOMAIN_SCORE = 9
MIN_MINUTES = 5
MINUTES_STEP = 5


def evaluate_plan_item(item: PlanItemState, engine_input: EngineInput) -> Proposal | None:
    exercise = engine_input.catalogue[item.exercise_id]
    sessions = list_evidence_sessions(item, engine_input)
    recent_sessions = _list_recent_sessions(sessions, item)

    if pain_reports := list_undecided_pain_reports(item, engine_input):
        evidence = Evidence(sessions=recent_sessions, pain_reports=pain_reports)
        easier_item = _propose_easier_item(RuleId.HIGH_PAIN, item, exercise, evidence)
        return easier_item or _propose_removal(RuleId.HIGH_PAIN, item, evidence)

    if recent_sessions and _compute_mean_effort(recent_sessions) >= HIGH_MEAN_EFFORT:
        return _propose_easier_item(RuleId.HIGH_EFFORT, item, exercise, Evidence(sessions=recent_sessions))

    if _is_target_reached(recent_sessions, exercise):
        domain_score = engine_input.domain_scores.get(exercise.domain)
        evidence = Evidence(
            sessions=recent_sessions, domain_score=domain_score.score if domain_score else None
        )
        return _propose_progression(item, exercise, evidence)

    if short_sessions := _list_sessions_of_short_days(sessions, item):
        return _propose_fewer_minutes(RuleId.SHORT_SESSIONS, item, Evidence(sessions=short_sessions))

    return None


def needs_older_sessions(item: PlanItemState, engine_input: EngineInput, complete_after: date) -> bool:
    """Return whether sessions that started before those in `engine_input` could change the proposal.

    `engine_input` must hold every session whose `local_date` is later than `complete_after`.
    """
    sessions = list_evidence_sessions(item, engine_input)
    complete_dates = {session.local_date for session in sessions if session.local_date > complete_after}
    recent_sessions = _list_recent_sessions(sessions, item)
    return len(recent_sessions) < RECENT_SESSION_COUNT or len(complete_dates) < RECENT_DAY_COUNT


def _list_recent_sessions(sessions: list[SessionRecord], item: PlanItemState) -> list[SessionRecord]:
    return [session for session in sessions if session.level == item.level][-RECENT_SESSION_COUNT:]


def _compute_mean_effort(sessions: list[SessionRecord]) -> float:
    return fmean(session.effort for session in sessions)


def _is_target_reached(sessions: list[SessionRecord], exercise: ExerciseSpec) -> bool:
    min_score = exercise.target_score * TARGET_PERCENT_FOR_RAISE / 100
    return (
        len(sessions) == RECENT_SESSION_COUNT
        and all(session.score is not None and session.score >= min_score for session in sessions)
        and _compute_mean_effort(sessions) <= MAX_MEAN_EFFORT_FOR_RAISE
    )


def _list_sessions_of_short_days(sessions: list[SessionRecord], item: PlanItemState) -> list[SessionRecord]:
    """Return the sessions of the last 3 days practised if each day is under half of `item.minutes`."""
    duration_sec_by_date = Counter[date]()
    for session in sessions:
        duration_sec_by_date[session.local_date] += session.duration_sec
    recent_dates = sorted(duration_sec_by_date)[-RECENT_DAY_COUNT:]
    short_dates = [day for day in recent_dates if duration_sec_by_date[day] < item.minutes * 60 / 2]
    if len(short_dates) < RECENT_DAY_COUNT:
        return []
    return [session for session in sessions if session.local_date in short_dates]


def _propose_progression(item: PlanItemState, exercise: ExerciseSpec, evidence: Evidence) -> Proposal | None:
    if item.level < exercise.max_level:
        return _propose_level(RuleId.TARGET_REACHED, item, item.level + 1, evidence)
    if evidence.domain_score is not None and evidence.domain_score >= RECOVERED_DOMAIN_SCORE:
        return _propose_removal(RuleId.TARGET_REACHED, item, evidence)
    return None


def _propose_easier_item(
    rule_id: RuleId, item: PlanItemState, exercise: ExerciseSpec, evidence: Evidence
) -> Proposal | None:
    if item.level > exercise.min_level:
        return _propose_level(rule_id, item, item.level - 1, evidence)
    return _propose_fewer_minutes(rule_id, item, evidence)


def _propose_level(rule_id: RuleId, item: PlanItemState, level: int, evidence: Evidence) -> Proposal:
    return Proposal(
        rule_id=rule_id,
        kind=ProposalKind.LEVEL,
        exercise_id=item.exercise_id,
        proposed={"level": level},
        current={"level": item.level},
        evidence=evidence,
    )


def _propose_fewer_minutes(rule_id: RuleId, item: PlanItemState, evidence: Evidence) -> Proposal | None:
    if item.minutes <= MIN_MINUTES:
        return None
    return Proposal(
        rule_id=rule_id,
        kind=ProposalKind.DOSE,
        exercise_id=item.exercise_id,
        proposed={"minutes": max(MIN_MINUTES, item.minutes - MINUTES_STEP)},
        current={"minutes": item.minutes},
        evidence=evidence,
    )


def _propose_removal(rule_id: RuleId, item: PlanItemState, evidence: Evidence) -> Proposal:
    return Proposal(
        rule_id=rule_id, kind=ProposalKind.REMOVE, exercise_id=item.exercise_id, evidence=evidence
    )
