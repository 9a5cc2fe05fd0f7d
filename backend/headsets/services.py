"""A clinic's headsets: renaming, loans and revocation. The lock order is patient, headset, job."""

from uuid import UUID

from django.db import transaction

from core.errors import ConflictError
from headsets.events import publish_headset_change
from headsets.job_states import close_open_jobs
from headsets.models import FailureCode, Headset, HeadsetStatus, JobState
from patients.models import Patient
from patients.services import lock_unarchived_patient


def lock_headset(headset_id: UUID) -> Headset:
    return Headset.objects.select_for_update().get(id=headset_id)


def save_headset(headset: Headset) -> None:
    headset.save()
    publish_headset_change(headset)


@transaction.atomic
def rename_headset(*, headset: Headset, label: str) -> None:
    headset = lock_headset(headset.id)
    headset.label = label
    save_headset(headset)


@transaction.atomic
def lend_headset(*, headset: Headset, patient: Patient) -> None:
    patient = lock_unarchived_patient(patient.pk)
    headset = lock_headset(headset.id)
    if headset.status != HeadsetStatus.PAIRED:
        raise ConflictError("headset_not_paired", f"The headset's status is {headset.status}.")
    _save_loan(headset=headset, patient=patient)


@transaction.atomic
def return_headset(*, headset: Headset) -> None:
    _save_loan(headset=lock_headset(headset.id), patient=None)


def release_headsets(patient: Patient) -> None:
    """End the loans and cancel the open jobs of the locked `patient`."""
    for headset in patient.lent_headsets.select_for_update():
        _save_loan(headset=headset, patient=None)
    close_open_jobs(patient.headset_jobs.all(), state=JobState.CANCELLED)


@transaction.atomic
def revoke_headset(*, headset: Headset) -> None:
    headset = lock_headset(headset.id)
    invalidate_token(headset)
    headset.status = HeadsetStatus.REVOKED
    headset.pairing_code = None
    headset.pairing_expires_at = None
    headset.lent_to = None
    save_headset(headset)


def invalidate_token(headset: Headset) -> None:
    """Clear the token of the locked `headset` and fail its open jobs. The caller saves `headset`."""
    headset.token_hash = ""
    close_open_jobs(headset.jobs.all(), state=JobState.FAILED, failure_code=FailureCode.HEADSET_REVOKED)


def _save_loan(*, headset: Headset, patient: Patient | None) -> None:
    # A repeated request must not cancel a job that was sent since the first one.
    if headset.lent_to == patient:
        return
    headset.lent_to = patient
    save_headset(headset)
    close_open_jobs(headset.jobs.all(), state=JobState.CANCELLED)
