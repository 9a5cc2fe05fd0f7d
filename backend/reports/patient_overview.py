"""The therapist's view of patients: each with adherence, badges and the reasons for attention."""

from datetime import timedelta
from uuid import UUID

from django.db.models import Avg, Count, OuterRef, Q, QuerySet, Sum
from django.utils import timezone

from accounts.models import User
from core.errors import NotFoundError
from core.queries import build_count_subquery
from core.text import normalize_search_text
from patients.models import Patient, PatientStatus
from patients.selectors import PatientRow, list_patient_rows, list_patients
from recommendations.models import Recommendation, RecommendationState
from therapy_sessions.models import Session

ADHERENCE_WINDOW = timedelta(hours=168)


def search_patient_ids(
    *,
    caller: User,
    patient_id: UUID | None = None,
    status: str | None = None,
    search: str = "",
    therapist_id: UUID | None = None,
    needs_attention: bool | None = None,
) -> QuerySet[Patient, UUID]:
    """Return the ids that match every filter: patients in pain, others who need attention, the rest.

    Archived patients appear only when `patient_id` or `status` asks for them.
    """
    patients = list_patients(caller=caller).alias(
        is_in_pain=Q(open_pain_alert_count__gt=0), needs_attention=_build_attention_filter()
    )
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
    return patients.order_by("-is_in_pain", "-needs_attention", "search_text", "pk").values_list(
        "pk", flat=True
    )


def list_patient_overviews(patient_ids: list[UUID], *, caller: User) -> list[PatientRow]:
    """Return the overviews of those `patient_ids` that `caller` may see, in the same order."""
    pending = Recommendation.objects.filter(patient=OuterRef("pk"), state=RecommendationState.PENDING)
    rows = list_patient_rows(caller=caller).annotate(
        is_plan_new=_build_new_plan_filter(),
        is_inactive=_build_inactivity_filter(),
        needs_attention=_build_attention_filter(),
        pending_recommendation_count=build_count_subquery(pending),
    )
    practice_by_patient = _aggregate_recent_practice(patient_ids)
    overviews = {}
    for row in rows.filter(pk__in=patient_ids):
        duration_sec, mean_effort = practice_by_patient.get(row["id"], (0, None))
        overviews[row["id"]] = row | {
            "recent_duration_sec": duration_sec,
            "recent_mean_effort": mean_effort,
            "adherence_percent": _compute_adherence_percent(duration_sec, row["planned_weekly_minutes"]),
        }
    return [overviews[patient_id] for patient_id in patient_ids if patient_id in overviews]


def get_patient_overview(*, caller: User, patient_id: UUID) -> PatientRow:
    overviews = list_patient_overviews([patient_id], caller=caller)
    if not overviews:
        raise NotFoundError("patient")
    return overviews[0]


def count_patients(*, caller: User) -> dict[str, int]:
    """Return the number of patients behind each filter of the patient list."""
    is_archived = Q(status=PatientStatus.ARCHIVED)
    return list_patients(caller=caller).aggregate(
        all=Count("pk", filter=~is_archived),
        attention=Count("pk", filter=~is_archived & _build_attention_filter()),
        mine=Count("pk", filter=~is_archived & Q(therapist=caller)),
        archived=Count("pk", filter=is_archived),
    )


def _aggregate_recent_practice(patient_ids: list[UUID]) -> dict[UUID, tuple[int, float]]:
    """Return the total `duration_sec` and mean `effort` of each patient who has recent sessions."""
    window_start = timezone.now() - ADHERENCE_WINDOW
    sessions = Session.objects.filter(patient__in=patient_ids, started_at__gt=window_start)
    rows = sessions.values_list("patient").annotate(total=Sum("duration_sec"), mean=Avg("effort"))
    return {patient_id: (duration_sec, mean_effort) for patient_id, duration_sec, mean_effort in rows}


def _compute_adherence_percent(practised_sec: int, planned_minutes: int) -> int | None:
    """Return practised time as a share of planned time, rounded half up and capped at 100."""
    if not planned_minutes:
        return None
    return min(100, int(practised_sec * 100 / (planned_minutes * 60) + 0.5))


def _build_new_plan_filter() -> Q:
    # Without the null check, the annotation would be NULL for a patient who has no plan.
    return Q(first_plan_at__isnull=False, first_plan_at__gt=timezone.now() - ADHERENCE_WINDOW)


def _build_inactivity_filter() -> Q:
    window_start = timezone.now() - ADHERENCE_WINDOW
    has_no_recent_session = Q(last_session_at=None) | Q(last_session_at__lte=window_start)
    return Q(planned_weekly_minutes__gt=0, first_plan_at__lte=window_start) & has_no_recent_session


def _build_attention_filter() -> Q:
    return (
        Q(open_pain_alert_count__gt=0)
        | Q(deletion_due_at__isnull=False)
        | Q(has_low_mood=True)
        | _build_inactivity_filter()
    )
