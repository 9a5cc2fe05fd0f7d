import logging
from itertools import islice
from uuid import UUID

from celery import shared_task

from accounts.lockout import delete_expired_counters
from recommendations.selectors import list_patients_due_for_nightly_run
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
