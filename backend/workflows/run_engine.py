from django.db import transaction
from django.utils import timezone

from engine.proposals import compute_proposals
from patients.models import Patient
from patients.services import lock_unarchived_patient, publish_patient_change
from recommendations.engine_input import load_engine_input
from recommendations.services import store_proposals


@transaction.atomic
def run_engine(*, patient: Patient) -> None:
    patient = lock_unarchived_patient(patient.pk)
    refresh_recommendations(patient)
    publish_patient_change(patient, is_visible_to_patient=False)


def refresh_recommendations(patient: Patient) -> None:
    """Bring the pending recommendations of the locked `patient` up to date. The plan never changes."""
    store_proposals(patient=patient, proposals=compute_proposals(load_engine_input(patient)))
    patient.last_engine_run_at = timezone.now()
    patient.save(update_fields=["last_engine_run_at"])
