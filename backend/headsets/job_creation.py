import secrets
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from django.db import transaction

from accounts.models import User
from core.errors import IdConflictError, InvalidFieldError
from exercises.catalogue import CATALOGUE
from exercises.validation import validate_level
from headsets.events import publish_job_change
from headsets.models import JOB_SYMBOLS, OPEN_JOB_STATES, Headset, HeadsetJob
from headsets.selectors import build_availability_filter
from patients.models import Patient
from patients.services import require_unarchived_patient
from plans.models import PlanItem, PlanItemDevice
from plans.services import lock_patient_by_plan_item


@dataclass(frozen=True, kw_only=True)
class JobInput:
    headset_id: UUID
    plan_item_id: UUID
    id: UUID = field(default_factory=uuid4)
    duration_sec: int | None = None
    level: int | None = None


@transaction.atomic
def create_job(*, caller: User, job_input: JobInput) -> tuple[HeadsetJob, bool]:
    """Queue a job once, however often it is sent. Return the stored job and whether its id was new."""
    patient, plan_item = lock_patient_by_plan_item(caller=caller, plan_item_id=job_input.plan_item_id)
    _validate_device(plan_item)
    require_unarchived_patient(patient)
    # A repeated request finds its job even if the headset has become unavailable since.
    if stored_job := patient.headset_jobs.filter(id=job_input.id).first():
        return stored_job, False

    headset = _lock_available_headset(patient, job_input.headset_id)
    job, is_created = HeadsetJob.objects.get_or_create(
        id=job_input.id,
        defaults={
            "headset": headset,
            "symbol": _choose_symbol(headset),
            "patient": patient,
            "plan_item": plan_item,
            "created_by": caller,
            "level": _resolve_level(caller, plan_item, job_input.level),
            "duration_sec": job_input.duration_sec or plan_item.minutes * 60,
        },
    )
    if not is_created:
        raise IdConflictError
    publish_job_change(job)
    return job, True


def _validate_device(plan_item: PlanItem) -> None:
    if not CATALOGUE[plan_item.exercise_id].runs_on_headset or plan_item.device == PlanItemDevice.TABLET:
        raise InvalidFieldError("planItemId", "The plan item runs only on a tablet.")


def _resolve_level(caller: User, plan_item: PlanItem, requested_level: int | None) -> int:
    if requested_level is None or requested_level == plan_item.level:
        return plan_item.level
    if not caller.is_therapist:
        raise InvalidFieldError("level", "Only a therapist may differ from the plan item's level.")
    validate_level(exercise=CATALOGUE[plan_item.exercise_id], level=requested_level)
    return requested_level


def _lock_available_headset(patient: Patient, headset_id: UUID) -> Headset:
    headsets = Headset.objects.filter(build_availability_filter(patient.pk), clinic_id=patient.clinic_id)
    headset = headsets.select_for_update().filter(id=headset_id).first()
    if headset is None:
        raise InvalidFieldError("headsetId", "No headset that is available to the patient has this id.")
    return headset


def _choose_symbol(headset: Headset) -> str:
    """Return a symbol that no open job of `headset` has, or any symbol if all are in use."""
    open_jobs = headset.jobs.filter(state__in=OPEN_JOB_STATES)
    used_symbols = set(open_jobs.values_list("symbol", flat=True))
    return secrets.choice([symbol for symbol in JOB_SYMBOLS if symbol not in used_symbols] or JOB_SYMBOLS)
