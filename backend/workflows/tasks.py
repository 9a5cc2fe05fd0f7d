import logging
from itertools import islice
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from accounts.lockout import delete_expired_counters
from patients.models import Patient
from recommendations.selectors import list_patients_due_for_nightly_run
from workflows.delete_patient import delete_patient_if_overdue
from workflows.run_engine import run_engine_for_patients

logger = logging.getLogger(__name__)

# A write to a patient waits for their whole batch.
NIGHTLY_BATCH_SIZE = 50


@shared_task
def run_nightly_engine() -> None:
    """Spread the patients who are due over the workers, in batches."""
    patient_ids = list_patients_due_for_nightly_run().values_list("pk", flat=True).iterator()
    while batch := list(islice(patient_ids, NIGHTLY_BATCH_SIZE)):
        run_engine_batch.delay(batch)


@shared_task
def run_engine_batch(patient_ids: list[UUID]) -> None:
    """Run the engine for those of `patient_ids` who are still due, so a repeated batch does nothing."""
    run_engine_for_patients(list_patients_due_for_nightly_run().filter(pk__in=patient_ids))


@shared_task
def delete_expired_attempt_counters() -> None:
    delete_expired_counters()


@shared_task
def delete_overdue_patients() -> None:
    for patient in Patient.objects.filter(deletion_due_at__lte=timezone.now()):
        try:
            delete_patient_if_overdue(patient=patient)
        except Exception:
            # The patient stays overdue for the next run, and the others are still deleted.
            logger.exception("Deletion failed for patient_id=%s", patient.pk)
