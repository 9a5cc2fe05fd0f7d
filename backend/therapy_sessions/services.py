from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from accounts.models import User
from core.errors import IdConflictError, InvalidFieldError
from exercises.catalogue import CATALOGUE, Exercise, ExerciseDevice
from exercises.validation import validate_level, validate_metrics
from headsets.models import Headset
from patients.models import Patient
from plans.models import PlanItem
from therapy_sessions.models import Session
from therapy_sessions.patient_summary import add_session_to_summary

MAX_SESSION_AGE = timedelta(days=365)
# How far `local_date` can be ahead of the UTC date of `started_at`: a day for the sender's UTC
# offset, and the day that _resolve_start tolerates.
MAX_LOCAL_DATE_OFFSET = timedelta(days=2)


@dataclass(frozen=True, kw_only=True)
class SessionInput:
    id: UUID
    plan_item_id: UUID
    device: str
    started_at: datetime
    duration_sec: int
    metrics: dict[str, float]
    effort: int
    pain: int
    patient_id: UUID | None = None
    headset_id: UUID | None = None
    local_date: date | None = None
    level: int | None = None
    mood: int | None = None
    therapist_note: str = ""


def create_session(
    *, patient: Patient, plan_item: PlanItem, recorded_by: User, session_input: SessionInput
) -> tuple[Session, bool]:
    """Store a session of the locked `patient`. Return the stored session and whether its id was new.

    A session that a therapist records is supervised.
    """
    if session_input.patient_id not in (None, patient.pk):
        raise InvalidFieldError("patientId", "planItemId does not belong to this patientId.")
    _validate_against_exercise(session_input, CATALOGUE[plan_item.exercise_id])
    _validate_headset(session_input, patient)
    started_at, local_date = _resolve_start(session_input)
    session = Session(
        id=session_input.id,
        patient=patient,
        plan_item=plan_item,
        exercise_id=plan_item.exercise_id,
        level=session_input.level or plan_item.level,
        device=session_input.device,
        headset_id=session_input.headset_id,
        supervised_by=recorded_by if recorded_by.is_therapist else None,
        therapist_note=session_input.therapist_note if recorded_by.is_therapist else "",
        started_at=started_at.astimezone(UTC),
        local_date=local_date,
        duration_sec=session_input.duration_sec,
        metrics=session_input.metrics,
        effort=session_input.effort,
        pain=session_input.pain,
        mood=session_input.mood,
    )
    # Nearly every id is new, so inserting first saves the query that get_or_create starts with.
    try:
        with transaction.atomic():
            session.save(force_insert=True)
    except IntegrityError as error:
        stored_session = Session.objects.get(id=session.id)
        if stored_session.patient_id != patient.pk:
            raise IdConflictError from error
        return stored_session, False
    add_session_to_summary(patient=patient, session=session)
    return session, True


def _validate_against_exercise(session_input: SessionInput, exercise: Exercise) -> None:
    validate_metrics(exercise=exercise, metrics=session_input.metrics, field_name="metrics")
    if session_input.level is not None:
        validate_level(exercise=exercise, level=session_input.level)
    if session_input.device not in exercise.devices:
        raise InvalidFieldError("device", f"{exercise.id} does not run on a {session_input.device}.")


def _validate_headset(session_input: SessionInput, patient: Patient) -> None:
    if session_input.headset_id is None:
        return
    if session_input.device != ExerciseDevice.HEADSET:
        raise InvalidFieldError("headsetId", "headsetId requires device to be headset.")
    # Any status and loan is accepted: both can change while the session waits in the upload queue.
    if not Headset.objects.filter(id=session_input.headset_id, clinic_id=patient.clinic_id).exists():
        raise InvalidFieldError("headsetId", "No headset has this id.")


def _resolve_start(session_input: SessionInput) -> tuple[datetime, date]:
    """Return `started_at` and `local_date`, corrected if the device's clock was evidently wrong."""
    now = timezone.now()
    started_at, local_date = session_input.started_at, session_input.local_date
    if not now - MAX_SESSION_AGE <= started_at <= now:
        received_at = now.astimezone(started_at.tzinfo)
        return received_at, received_at.date()
    # No time zone is more than one calendar day away from another's date at the same instant.
    if local_date is None or abs((local_date - started_at.date()).days) > 1:
        return started_at, started_at.date()
    return started_at, local_date
