from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from accounts.models import User
from core.errors import NotFoundError
from headsets.models import HEARTBEAT_TIMEOUT, OPEN_JOB_STATES, Headset, HeadsetJob, HeadsetStatus, JobState
from patients.selectors import build_access_filter


def build_availability_filter(patient_id: UUID) -> Q:
    """Return the filter for paired headsets that are in the clinic or lent to `patient_id`."""
    return Q(status=HeadsetStatus.PAIRED) & (Q(lent_to=None) | Q(lent_to=patient_id))


def list_headsets(*, caller: User) -> QuerySet[Headset]:
    running_jobs = HeadsetJob.objects.filter(
        headset=OuterRef("pk"),
        state=JobState.RUNNING,
        last_heartbeat_at__gt=timezone.now() - HEARTBEAT_TIMEOUT,
    )
    headsets = Headset.objects.filter(clinic_id=caller.clinic_id)
    if not caller.is_therapist:
        headsets = headsets.filter(build_availability_filter(caller.id))
    return headsets.select_related("lent_to__user").annotate(is_busy=Exists(running_jobs))


def get_headset(*, caller: User, headset_id: UUID) -> Headset:
    headset = list_headsets(caller=caller).filter(id=headset_id).first()
    if headset is None:
        raise NotFoundError("headset")
    return headset


def list_jobs(*, caller: User | Headset) -> QuerySet[HeadsetJob]:
    access_filter = Q(headset=caller) if isinstance(caller, Headset) else build_access_filter(caller)
    return HeadsetJob.objects.filter(access_filter).select_related("headset", "patient__user", "plan_item")


def list_pending_jobs(*, caller: User) -> QuerySet[HeadsetJob]:
    """Return the jobs that `caller` sent and that are open or have an unrated result."""
    is_pending = Q(state__in=OPEN_JOB_STATES) | Q(state=JobState.DONE, is_acknowledged=False)
    return list_jobs(caller=caller).filter(is_pending, created_by=caller)


def get_job(*, caller: User | Headset, job_id: UUID) -> HeadsetJob:
    job = list_jobs(caller=caller).filter(id=job_id).first()
    if job is None:
        raise NotFoundError("headset job")
    return job
