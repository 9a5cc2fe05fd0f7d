"""The therapist's view of patients: each with adherence, badges and the reasons for attention."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import (
    Aggregate,
    Avg,
    Count,
    Exists,
    F,
    Max,
    OuterRef,
    Q,
    QuerySet,
    Subquery,
    Sum,
)
from django.db.models.functions import Coalesce
from django.db.models.lookups import Exact
from django.utils import timezone

from accounts.models import User
from core.errors import NotFoundError
from core.text import normalize_search_text
from patients.models import Patient, PatientStatus
from patients.selectors import list_patients
from plans.models import Plan, PlanItem, PlanStatus
from recommendations.models import Recommendation, RecommendationState
from therapy_sessions.models import PainAlert, Session

ADHERENCE_WINDOW = timedelta(hours=168)
LOW_MOOD = 2
LOW_MOOD_RATING_COUNT = 3


def list_patient_overviews(
    *,
    caller: User,
    patient_id: UUID | None = None,
    status: str | None = None,
    search: str = "",
    therapist_id: UUID | None = None,
    needs_attention: bool | None = None,
) -> QuerySet[Patient]:
    """Return the patients that match every filter: those in pain, others who need attention, the rest.

    Archived patients appear only when `patient_id` or `status` asks for them.
    """
    patients = _annotate_figures(_annotate_attention(list_patients(caller=caller)))
    filters = {
        "pk": patient_id,
        "status": status,
        "therapist": therapist_id,
        "needs_attention": needs_attention,
    }
    patients = patients.filter(**{name: value for name, value in filters.items() if value is not None})
    if patient_id is None and status is None:
        patients = patients.exclude(status=PatientStatus.ARCHIVED)
    for word in normalize_search_text(search).split():
        patients = patients.filter(search_text__contains=word)
    return patients.order_by(
        Exists(_select_open_alerts()).desc(), F("needs_attention").desc(), "search_text", "pk"
    )


def get_patient_overview(*, caller: User, patient_id: UUID) -> Patient:
    patient = list_patient_overviews(caller=caller, patient_id=patient_id).first()
    if patient is None:
        raise NotFoundError("patient")
    return patient


def count_patients(*, caller: User) -> dict[str, int]:
    """Return the number of patients behind each filter of the patient list."""
    is_archived = Q(status=PatientStatus.ARCHIVED)
    return _annotate_attention(list_patients(caller=caller)).aggregate(
        all=Count("pk", filter=~is_archived),
        attention=Count("pk", filter=~is_archived & Q(needs_attention=True)),
        mine=Count("pk", filter=~is_archived & Q(therapist=caller)),
        archived=Count("pk", filter=is_archived),
    )


def compute_adherence_percent(*, practised_sec: int, planned_minutes: int | None) -> int | None:
    """Return practised time as a share of planned time, rounded half up and capped at 100."""
    if not planned_minutes:
        return None
    return min(100, int(practised_sec * 100 / (planned_minutes * 60) + 0.5))


def _annotate_attention(patients: QuerySet[Patient]) -> QuerySet[Patient]:
    window_start = timezone.now() - ADHERENCE_WINDOW
    is_plan_new = Exists(Plan.objects.filter(patient=OuterRef("pk"), version=1, created_at__gt=window_start))
    rated_sessions = Session.objects.filter(patient=OuterRef(OuterRef("pk")), mood__isnull=False)
    latest_low_moods = Session.objects.filter(
        id__in=rated_sessions.order_by("-started_at").values("id")[:LOW_MOOD_RATING_COUNT], mood__lte=LOW_MOOD
    )
    return patients.annotate(
        is_plan_new=is_plan_new,
        is_inactive=Q(Exists(_select_active_items()), ~is_plan_new, ~Exists(_select_recent_sessions())),
        has_low_mood=Exact(
            Coalesce(_aggregate_rows(latest_low_moods, Count("id")), 0), LOW_MOOD_RATING_COUNT
        ),
        needs_attention=(
            Exists(_select_open_alerts())
            | Q(deletion_due_at__isnull=False)
            | Q(is_inactive=True)
            | Q(has_low_mood=True)
        ),
    )


def _annotate_figures(patients: QuerySet[Patient]) -> QuerySet[Patient]:
    sessions = Session.objects.filter(patient=OuterRef("pk"))
    pending = Recommendation.objects.filter(patient=OuterRef("pk"), state=RecommendationState.PENDING)
    weekly_minutes = Sum(F("sessions_per_week") * F("minutes"))
    return patients.annotate(
        planned_weekly_minutes=_aggregate_rows(_select_active_items(), weekly_minutes, group_by="plan"),
        recent_duration_sec=Coalesce(_aggregate_rows(_select_recent_sessions(), Sum("duration_sec")), 0),
        recent_mean_effort=_aggregate_rows(_select_recent_sessions(), Avg("effort")),
        last_session_at=Subquery(sessions.order_by("-started_at").values("started_at")[:1]),
        pending_recommendation_count=Coalesce(_aggregate_rows(pending, Count("id")), 0),
        open_pain_alert_count=Coalesce(_aggregate_rows(_select_open_alerts(), Count("id")), 0),
        max_open_pain=_aggregate_rows(_select_open_alerts(), Max("pain")),
    )


def _select_recent_sessions() -> QuerySet[Session]:
    return Session.objects.filter(patient=OuterRef("pk"), started_at__gt=timezone.now() - ADHERENCE_WINDOW)


def _select_open_alerts() -> QuerySet[PainAlert]:
    return PainAlert.objects.filter(patient=OuterRef("pk"), acknowledged_at=None)


def _select_active_items() -> QuerySet[PlanItem]:
    return PlanItem.objects.filter(plan__patient=OuterRef("pk"), plan__status=PlanStatus.ACTIVE)


def _aggregate_rows(rows: QuerySet[Any], aggregate: Aggregate, group_by: str = "patient") -> Subquery:
    """Return `aggregate` over one patient's `rows` as a subquery. It is NULL when there are no rows."""
    return Subquery(rows.order_by().values(group_by).annotate(result=aggregate).values("result"))
