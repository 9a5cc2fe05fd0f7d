from datetime import timedelta
from uuid import UUID

from django.db.models import Case, Exists, OuterRef, Q, QuerySet, Subquery, When
from django.db.models.functions import Coalesce, Greatest, NullIf
from django.utils import timezone

from accounts.models import User
from core.errors import NotFoundError
from engine.types import ProposalKind, RuleId
from patients.models import Patient, PatientStatus
from recommendations.models import Recommendation, RecommendationState
from therapy_sessions.models import PainAlert, Session

CAUTION_WINDOW = timedelta(days=7)
MIN_CAUTION_PAIN = 5
NIGHTLY_RUN_SESSION_COUNT = 3


def list_recommendations(*, caller: User) -> QuerySet[Recommendation]:
    """Return the clinic's recommendations, newest first. A patient sees none."""
    if not caller.is_therapist:
        return Recommendation.objects.none()
    recommendations = Recommendation.objects.filter(patient__clinic_id=caller.clinic_id)
    return recommendations.annotate(caution_pain=_select_caution_pain()).order_by("-created_at", "id")


def list_pending_recommendations(*, caller: User, patient: Patient) -> QuerySet[Recommendation]:
    return list_recommendations(caller=caller).filter(patient=patient, state=RecommendationState.PENDING)


def get_recommendations(*, caller: User, recommendation_ids: list[UUID]) -> list[Recommendation]:
    recommendations = list(list_recommendations(caller=caller).filter(id__in=recommendation_ids))
    if len(recommendations) != len(set(recommendation_ids)):
        raise NotFoundError("recommendation")
    return recommendations


def list_patients_due_for_nightly_run() -> QuerySet[Patient]:
    """Return active patients with 3 new sessions, and unarchived ones with a newly expired `high_pain`."""
    last_run_at = OuterRef("last_engine_run_at")
    new_sessions = Session.objects.filter(patient=OuterRef("pk"), received_at__gt=last_run_at)
    expired_pain_recommendations = Recommendation.objects.filter(
        patient=OuterRef("pk"),
        rule_id=RuleId.HIGH_PAIN,
        state=RecommendationState.EXPIRED,
        closed_at__gt=last_run_at,
    )
    has_enough_sessions = Exists(new_sessions[NIGHTLY_RUN_SESSION_COUNT - 1 :])
    is_due = Q(has_enough_sessions, status=PatientStatus.ACTIVE) | Q(Exists(expired_pain_recommendations))
    return Patient.objects.filter(is_due).exclude(status=PatientStatus.ARCHIVED)


def _select_caution_pain() -> Case:
    """Return, for a raise, the patient's highest pain of 5 or more in the last 7 days. Otherwise NULL."""
    window_start = timezone.now() - CAUTION_WINDOW
    sessions = Session.objects.filter(
        patient=OuterRef("patient"), started_at__gte=window_start, pain__gte=MIN_CAUTION_PAIN
    )
    alerts = PainAlert.objects.filter(patient=OuterRef("patient"), local_date__gt=window_start.date())
    highest_pain = Greatest(
        Coalesce(Subquery(sessions.order_by("-pain").values("pain")[:1]), 0),
        Coalesce(Subquery(alerts.order_by("-pain").values("pain")[:1]), 0),
    )
    return Case(When(rule_id=RuleId.TARGET_REACHED, kind=ProposalKind.LEVEL, then=NullIf(highest_pain, 0)))
