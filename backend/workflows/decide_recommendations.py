from dataclasses import replace

from django.db import transaction

from accounts.models import User
from core.errors import InvalidFieldError
from engine.types import ProposalKind
from exercises.catalogue import CATALOGUE
from patients.services import lock_unarchived_patient, publish_patient_change
from plans.models import Plan, PlanItemDevice
from plans.services import PlanItemInput, list_active_item_inputs
from recommendations.models import Recommendation, RecommendationState
from recommendations.services import decide_recommendation
from workflows.publish_plan import publish_plan


@transaction.atomic
def accept_recommendations(*, recommendations: list[Recommendation], decided_by: User) -> Plan:
    """Publish one plan version with every change in `recommendations`. Other pending ones expire."""
    if len({recommendation.patient_id for recommendation in recommendations}) != 1:
        raise InvalidFieldError("ids", "All recommendations must belong to one patient.")
    patient = lock_unarchived_patient(recommendations[0].patient_id)

    items_by_exercise = {item.exercise_id: item for item in list_active_item_inputs(patient)}
    for recommendation in recommendations:
        decide_recommendation(
            recommendation=recommendation, state=RecommendationState.ACCEPTED, decided_by=decided_by
        )
        _apply_recommendation(recommendation, items_by_exercise)
    return publish_plan(
        patient=patient,
        created_by=decided_by,
        base_version=recommendations[0].plan_version,
        items=list(items_by_exercise.values()),
    )


@transaction.atomic
def reject_recommendation(*, recommendation: Recommendation, decided_by: User, reject_reason: str) -> None:
    patient = lock_unarchived_patient(recommendation.patient_id)
    decide_recommendation(
        recommendation=recommendation,
        state=RecommendationState.REJECTED,
        decided_by=decided_by,
        reject_reason=reject_reason,
    )
    publish_patient_change(patient, is_visible_to_patient=False)


def _apply_recommendation(recommendation: Recommendation, items: dict[str, PlanItemInput]) -> None:
    exercise = CATALOGUE[recommendation.exercise_id]
    proposed = recommendation.proposed
    match recommendation.kind:
        case ProposalKind.ADD:
            items[exercise.id] = PlanItemInput(
                exercise_id=exercise.id,
                sessions_per_week=proposed["sessionsPerWeek"],
                minutes=proposed["minutes"],
                level=proposed["level"],
                device=PlanItemDevice.EITHER if exercise.runs_on_headset else PlanItemDevice.TABLET,
                requires_assistance=exercise.is_standing,
            )
        case ProposalKind.REMOVE:
            del items[exercise.id]
        case ProposalKind.LEVEL:
            items[exercise.id] = replace(items[exercise.id], level=proposed["level"])
        case ProposalKind.DOSE:
            items[exercise.id] = replace(items[exercise.id], minutes=proposed["minutes"])
