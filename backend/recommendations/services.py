"""Writes to recommendations. Each function expects its patient to be locked."""

from dataclasses import asdict

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from core.errors import ConflictError
from engine.types import Proposal
from patients.models import Patient
from plans.selectors import get_active_plan_version
from recommendations.models import Recommendation, RecommendationState


def store_proposals(*, patient: Patient, proposals: list[Proposal]) -> None:
    """Make `proposals` the pending recommendations. One that still holds keeps its id."""
    outdated_by_exercise = {pending.exercise_id: pending for pending in _list_pending(patient)}
    new_proposals = []
    for proposal in proposals:
        pending = outdated_by_exercise.get(proposal.exercise_id)
        if pending and (pending.rule_id, pending.proposed) == (proposal.rule_id, proposal.proposed):
            del outdated_by_exercise[proposal.exercise_id]
            pending.evidence = asdict(proposal.evidence)
            pending.save(update_fields=["evidence"])
        else:
            new_proposals.append(proposal)

    if outdated_by_exercise:
        _expire_recommendations(_list_pending(patient).filter(exercise_id__in=outdated_by_exercise))
    if new_proposals:
        plan_version = get_active_plan_version(patient)
        Recommendation.objects.bulk_create(
            Recommendation(patient=patient, plan_version=plan_version, **asdict(proposal))
            for proposal in new_proposals
        )


def expire_pending_recommendations(patient: Patient) -> None:
    _expire_recommendations(_list_pending(patient))


def decide_recommendation(
    *, recommendation: Recommendation, state: RecommendationState, decided_by: User, reject_reason: str = ""
) -> None:
    """Move `recommendation` to `state`. Raise ConflictError if it is no longer pending."""
    recommendation.refresh_from_db()
    if recommendation.state != RecommendationState.PENDING:
        raise ConflictError(
            "recommendation_not_pending",
            f"The recommendation's state is {recommendation.state}, not pending.",
        )
    recommendation.state = state
    recommendation.decided_by = decided_by
    recommendation.reject_reason = reject_reason
    recommendation.closed_at = timezone.now()
    recommendation.save()


def _list_pending(patient: Patient) -> QuerySet[Recommendation]:
    return patient.recommendations.filter(state=RecommendationState.PENDING)


def _expire_recommendations(recommendations: QuerySet[Recommendation]) -> None:
    recommendations.update(state=RecommendationState.EXPIRED, closed_at=timezone.now())
