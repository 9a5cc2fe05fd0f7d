"""Reads the rows that every engine run needs, with four queries for any number of patients."""

from collections import defaultdict
from dataclasses import dataclass, fields
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from engine.types import PainReport, PlanItemState
from patients.models import Assessment, Patient
from plans.models import PlanItem, PlanStatus
from recommendations.models import Recommendation, RecommendationState
from therapy_sessions.models import PainAlert

DECIDED_STATES = [RecommendationState.ACCEPTED, RecommendationState.REJECTED]
DECISION_FIELD_NAMES = ["exercise_id", "rule_id", "kind", "state", "closed_at", "evidence__pain_reports"]

Row = dict[str, Any]


@dataclass(frozen=True, kw_only=True)
class EngineRows:
    """One patient's rows. `assessments` is ordered oldest first."""

    plan_items: list[Row]
    assessments: list[Row]
    pain_alerts: list[Row]
    decided_recommendations: list[Row]


def load_engine_rows(patients: list[Patient]) -> dict[UUID, EngineRows]:
    patient_ids = [patient.pk for patient in patients]

    def group_rows(
        records: QuerySet[Any], field_names: list[str], patient_path: str = "patient"
    ) -> defaultdict[UUID, list[Row]]:
        rows_by_patient = defaultdict(list)
        for row in records.filter(**{f"{patient_path}__in": patient_ids}).values(patient_path, *field_names):
            rows_by_patient[row.pop(patient_path)].append(row)
        return rows_by_patient

    active_items = PlanItem.objects.filter(plan__status=PlanStatus.ACTIVE)
    plan_items = group_rows(active_items, list_field_names(PlanItemState), "plan__patient")
    assessments = group_rows(Assessment.objects.order_by("created_at"), ["scores", "created_at"])
    pain_alerts = group_rows(PainAlert.objects.all(), list_field_names(PainReport))
    decided = group_rows(Recommendation.objects.filter(state__in=DECIDED_STATES), DECISION_FIELD_NAMES)
    return {
        patient_id: EngineRows(
            plan_items=plan_items[patient_id],
            assessments=assessments[patient_id],
            pain_alerts=pain_alerts[patient_id],
            decided_recommendations=decided[patient_id],
        )
        for patient_id in patient_ids
    }


def list_field_names(record_class: type) -> list[str]:
    return [field.name for field in fields(record_class)]
