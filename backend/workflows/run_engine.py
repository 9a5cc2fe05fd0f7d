import logging

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from engine.proposals import compute_proposals
from patients.models import Patient
from patients.services import lock_unarchived_patient, publish_patient_change
from recommendations.engine_input import load_engine_input
from recommendations.engine_rows import EngineRows, load_engine_rows
from recommendations.services import store_proposals

logger = logging.getLogger(__name__)


@transaction.atomic
def run_engine(*, patient: Patient) -> None:
    patient = lock_unarchived_patient(patient.pk)
    refresh_recommendations(patient)
    publish_patient_change(patient, is_visible_to_patient=False)


@transaction.atomic
def run_engine_for_patients(patients: QuerySet[Patient]) -> None:
    """Run the engine for a few `patients`, who all stay locked until the last one is done."""
    locked_patients = list(patients.select_for_update().order_by("pk"))
    rows_by_patient = load_engine_rows(locked_patients)
    for patient in locked_patients:
        try:
            with transaction.atomic():
                _store_engine_run(patient, rows_by_patient[patient.pk])
                publish_patient_change(patient, is_visible_to_patient=False)
        except Exception:
            # `last_engine_run_at` is rolled back, so the patient stays due for the next night.
            logger.exception("Engine run failed for patient_id=%s", patient.pk)


def refresh_recommendations(patient: Patient) -> None:
    """Bring the pending recommendations of the locked `patient` up to date. The plan never changes."""
    _store_engine_run(patient, load_engine_rows([patient])[patient.pk])


def _store_engine_run(patient: Patient, rows: EngineRows) -> None:
    store_proposals(patient=patient, proposals=compute_proposals(load_engine_input(patient, rows)))
    patient.last_engine_run_at = timezone.now()
    patient.save(update_fields=["last_engine_run_at"])
