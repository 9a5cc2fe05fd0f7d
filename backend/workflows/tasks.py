import logging
from itertools import islice
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from accounts.lockout import delete_expired_counters
from patients.models import Patient
from recommendations.selectors import list_patients_due_for_nightly_run
from workflows.delete_patient import delete_patient_if_overdue
from workflows.run_engine import run_engine

logger = logging.getLogger(__name__)

NIGHTLY_BATCH_SIZE = 100


@shared_task
def run_nightly_engine() -> None:
    """Spread the patients who are due over the workers, in batches."""
    patient_ids = list_patients_due_for_nightly_run().values_list("pk", flat=True).iterator()
    while batch := list(islice(patient_ids, NIGHTLY_BATCH_SIZE)):
        run_engine_batch.delay(batch)


@shared_task
def run_engine_batch(patient_ids: list[UUID]) -> None:
    """Run the engine for those of `patient_ids` who are still due, so a repeated batch does nothing."""
    for patient in list_patients_due_for_nightly_run().filter(pk__in=patient_ids):
        try:
            run_engine(patient=patient)
        except Exception:
            # The patient stays due for the next night, and the rest of the batch still runs.
            logger.exception("Engine run failed for patient_id=%s", patient.pk)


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
