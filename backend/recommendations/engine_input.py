"""Loads a patient's records into the engine's dataclasses."""

from dataclasses import fields
from uuid import UUID

from django.db.models import F, Q, QuerySet

from engine.evidence import get_evidence_start
from engine.types import Decision, EngineInput, PainReport, PlanItemState, ProposalKind, RuleId, SessionRecord
from exercises.catalogue import CATALOGUE
from patients.models import Patient
from patients.selectors import get_latest_domain_scores
from plans.models import PlanItem
from plans.selectors import list_active_plan_items
from recommendations.models import RecommendationState


def load_engine_input(patient: Patient) -> EngineInput:
    plan_items = _load_item_states(list_active_plan_items(patient))
    decisions = _load_decisions(patient)
    pain_reports = _load_pain_reports(patient)
    return EngineInput(
        catalogue=CATALOGUE,
        plan_items=plan_items,
        removed_items=_load_removed_items(patient, plan_items, pain_reports),
        domain_scores=get_latest_domain_scores(patient),
        sessions=_load_sessions(patient, plan_items, decisions),
        pain_reports=pain_reports,
        decisions=decisions,
    )


def _load_item_states(plan_items: QuerySet[PlanItem]) -> list[PlanItemState]:
    field_names = [field.name for field in fields(PlanItemState)]
    return [PlanItemState(**row) for row in plan_items.values(*field_names)]


def _load_removed_items(
    patient: Patient, plan_items: list[PlanItemState], pain_reports: list[PainReport]
) -> list[PlanItemState]:
    """Return the last state of each removed exercise. Only those with a pain report affect a rule."""
    exercise_ids = {report.exercise_id for report in pain_reports} - {item.exercise_id for item in plan_items}
    history = PlanItem.objects.filter(plan__patient=patient, exercise_id__in=exercise_ids)
    last_states = {item.exercise_id: item for item in _load_item_states(history.order_by("plan__version"))}
    return list(last_states.values())


def _load_pain_reports(patient: Patient) -> list[PainReport]:
    field_names = [field.name for field in fields(PainReport)]
    return [PainReport(**row) for row in patient.pain_alerts.values(*field_names)]


def _load_decisions(patient: Patient) -> list[Decision]:
    decided_states = [RecommendationState.ACCEPTED, RecommendationState.REJECTED]
    rows = patient.recommendations.filter(state__in=decided_states).values(
        "exercise_id",
        "rule_id",
        "kind",
        "state",
        decided_at=F("closed_at"),
        pain_reports=F("evidence__pain_reports"),
    )
    return [
        Decision(
            exercise_id=row["exercise_id"],
            rule_id=RuleId(row["rule_id"]),
            kind=ProposalKind(row["kind"]),
            is_accepted=row["state"] == RecommendationState.ACCEPTED,
            decided_at=row["decided_at"],
            cited_pain_report_ids=frozenset(UUID(report["id"]) for report in row["pain_reports"]),
        )
        for row in rows
    ]


def _load_sessions(
    patient: Patient, plan_items: list[PlanItemState], decisions: list[Decision]
) -> list[SessionRecord]:
    if not plan_items:
        return []
    is_evidence = Q()
    for item in plan_items:
        is_evidence |= Q(exercise_id=item.exercise_id, received_at__gt=get_evidence_start(item, decisions))
    field_names = [field.name for field in fields(SessionRecord)]
    rows = patient.sessions.filter(is_evidence).annotate(score=F("metrics__score")).values(*field_names)
    return [SessionRecord(**row) for row in rows]
