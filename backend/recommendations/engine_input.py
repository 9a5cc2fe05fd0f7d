"""Converts a patient's records into the engine's dataclasses."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from django.db.models import F, Q, QuerySet

from engine.evidence import get_evidence_start
from engine.item_rules import needs_older_sessions
from engine.types import (
    Decision,
    Domain,
    DomainScore,
    EngineInput,
    PainReport,
    PlanItemState,
    ProposalKind,
    RuleId,
    SessionRecord,
)
from exercises.catalogue import CATALOGUE
from patients.models import Patient
from plans.models import PlanItem
from recommendations.engine_rows import EngineRows, Row, list_field_names
from recommendations.models import RecommendationState
from therapy_sessions.models import Session
from therapy_sessions.services import MAX_LOCAL_DATE_OFFSET

SESSION_WINDOW = timedelta(weeks=2)


def load_engine_input(patient: Patient, rows: EngineRows) -> EngineInput:
    """Convert `rows`, and add the removed items and sessions, whose selection depends on them."""
    plan_items = [PlanItemState(**row) for row in rows.plan_items]
    pain_reports = [PainReport(**row) for row in rows.pain_alerts]
    engine_input = EngineInput(
        catalogue=CATALOGUE,
        plan_items=plan_items,
        removed_items=_load_removed_items(patient, plan_items, pain_reports),
        domain_scores=_get_latest_domain_scores(rows.assessments),
        pain_reports=pain_reports,
        decisions=[_build_decision(row) for row in rows.decided_recommendations],
    )
    return _add_sessions(patient, engine_input)


def _get_latest_domain_scores(assessments: list[Row]) -> dict[Domain, DomainScore]:
    return {
        Domain(domain): DomainScore(score=score, assessed_at=assessment["created_at"])
        for assessment in assessments
        for domain, score in assessment["scores"].items()
    }


def _build_decision(row: Row) -> Decision:
    return Decision(
        exercise_id=row["exercise_id"],
        rule_id=RuleId(row["rule_id"]),
        kind=ProposalKind(row["kind"]),
        is_accepted=row["state"] == RecommendationState.ACCEPTED,
        decided_at=row["closed_at"],
        cited_pain_report_ids=frozenset(UUID(report["id"]) for report in row["evidence__pain_reports"]),
    )


def _load_removed_items(
    patient: Patient, plan_items: list[PlanItemState], pain_reports: list[PainReport]
) -> list[PlanItemState]:
    """Return the last state of each removed exercise. Only those with a pain report affect a rule."""
    exercise_ids = {report.exercise_id for report in pain_reports} - {item.exercise_id for item in plan_items}
    if not exercise_ids:
        return []
    history = PlanItem.objects.filter(plan__patient=patient, exercise_id__in=exercise_ids)
    rows = history.order_by("plan__version").values(*list_field_names(PlanItemState))
    last_states = {row["exercise_id"]: PlanItemState(**row) for row in rows}
    return list(last_states.values())


def _add_sessions(patient: Patient, engine_input: EngineInput) -> EngineInput:
    """Add the last two weeks of practice, and the older evidence of only those items that need it."""
    if patient.last_session_at is None:
        return engine_input
    window_start = patient.last_session_at - SESSION_WINDOW
    recent_sessions = _load_session_records(patient.sessions.filter(started_at__gt=window_start))

    recent_input = replace(engine_input, sessions=recent_sessions)
    # A session that started before `window_start` can have a `local_date` up to this day.
    complete_after = window_start.date() + MAX_LOCAL_DATE_OFFSET
    older_evidence_filter = Q()
    for item in engine_input.plan_items:
        if needs_older_sessions(item, recent_input, complete_after):
            evidence_start = get_evidence_start(item, engine_input.decisions)
            older_evidence_filter |= Q(exercise_id=item.exercise_id, received_at__gt=evidence_start)
    if not older_evidence_filter:
        return recent_input
    older_sessions = _load_session_records(
        patient.sessions.filter(older_evidence_filter, started_at__lte=window_start)
    )
    return replace(engine_input, sessions=older_sessions + recent_sessions)


def _load_session_records(sessions: QuerySet[Session]) -> list[SessionRecord]:
    rows = sessions.annotate(score=F("metrics__score")).values(*list_field_names(SessionRecord))
    return [SessionRecord(**row) for row in rows]
