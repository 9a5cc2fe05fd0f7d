"""A job's state transitions. Each locks the job's row, so concurrent ones have one winner."""

from typing import TypedDict
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone

from core.errors import ConflictError, NotFoundError
from exercises.catalogue import CATALOGUE
from exercises.validation import validate_metrics
from headsets.events import publish_job_change
from headsets.models import HEARTBEAT_TIMEOUT, OPEN_JOB_STATES, FailureCode, Headset, HeadsetJob, JobState
from patients.models import Patient


class JobResult(TypedDict):
    duration_sec: int
    metrics: dict[str, float]
    is_painful: bool


class JobStateError(ConflictError):
    def __init__(self, job: HeadsetJob) -> None:
        super().__init__("job_state_changed", f"The job's state is {job.state}.")


@transaction.atomic
def start_next_job(*, headset: Headset) -> HeadsetJob | None:
    """Return the running job of `headset`. If it has none, start the oldest queued job."""
    open_jobs = headset.jobs.select_for_update().filter(state__in=OPEN_JOB_STATES)
    job = open_jobs.order_by(F("started_at").asc(nulls_last=True), "created_at").first()
    if job is not None and job.state == JobState.QUEUED:
        job.started_at = job.last_heartbeat_at = timezone.now()
        _save_state(job, JobState.RUNNING)
    return job


def record_heartbeat(*, job: HeadsetJob) -> None:
    HeadsetJob.objects.filter(id=job.id, state=JobState.RUNNING).update(last_heartbeat_at=timezone.now())


@transaction.atomic
def complete_job(*, job: HeadsetJob, result: JobResult) -> None:
    """Store the first `result` of a job that is running or has timed out."""
    exercise = CATALOGUE[job.plan_item.exercise_id]
    validate_metrics(exercise=exercise, metrics=result["metrics"], field_name="result.metrics")
    job = _lock_job(job.id)
    if job.state == JobState.DONE:
        return
    if job.state != JobState.RUNNING and job.failure_code != FailureCode.TIMEOUT:
        raise JobStateError(job)
    job.result = result
    _save_state(job, JobState.DONE)


@transaction.atomic
def cancel_job(*, job: HeadsetJob, expected_state: str) -> None:
    """Cancel `job`. Raise JobStateError if it has left `expected_state`, as after a pickup."""
    job = _lock_job(job.id)
    if job.state == JobState.CANCELLED:
        return
    if job.state != expected_state:
        raise JobStateError(job)
    _save_state(job, JobState.CANCELLED)


def fail_job(*, job: HeadsetJob, failure_code: str) -> None:
    close_open_jobs(HeadsetJob.objects.filter(id=job.id), state=JobState.FAILED, failure_code=failure_code)


def fail_timed_out_jobs(jobs: QuerySet[HeadsetJob]) -> None:
    timed_out_jobs = jobs.filter(last_heartbeat_at__lte=timezone.now() - HEARTBEAT_TIMEOUT)
    close_open_jobs(timed_out_jobs, state=JobState.FAILED, failure_code=FailureCode.TIMEOUT)


@transaction.atomic
def close_open_jobs(jobs: QuerySet[HeadsetJob], *, state: JobState, failure_code: str | None = None) -> None:
    for job in jobs.select_for_update(of=["self"]).filter(state__in=OPEN_JOB_STATES).order_by("created_at"):
        _save_state(job, state, failure_code)


@transaction.atomic
def acknowledge_result(*, patient: Patient, job_id: UUID) -> None:
    """Mark the result of `job_id` as needing no rating. Do nothing if `patient` has no such result."""
    job = patient.headset_jobs.select_for_update().filter(id=job_id, state=JobState.DONE).first()
    if job is not None:
        job.is_acknowledged = True
        job.save(update_fields=["is_acknowledged"])
        publish_job_change(job)


def _lock_job(job_id: UUID) -> HeadsetJob:
    job = HeadsetJob.objects.select_for_update().filter(id=job_id).first()
    if job is None:
        raise NotFoundError("headset job")
    return job


def _save_state(job: HeadsetJob, state: JobState, failure_code: str | None = None) -> None:
    job.state = state
    job.failure_code = failure_code
    job.save()
    publish_job_change(job)
