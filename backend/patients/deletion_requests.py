from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from patients.services import lock_patient, publish_patient_change

DELETION_GRACE_PERIOD = timedelta(days=30)


@transaction.atomic
def request_deletion(*, patient_id: UUID) -> None:
    """Set `deletion_due_at`. A repeated request keeps the first date."""
    patient = lock_patient(patient_id)
    if patient.deletion_due_at is None:
        patient.deletion_due_at = timezone.now() + DELETION_GRACE_PERIOD
        patient.save(update_fields=["deletion_due_at"])
        publish_patient_change(patient)


@transaction.atomic
def withdraw_deletion_request(*, patient_id: UUID) -> None:
    patient = lock_patient(patient_id)
    if patient.deletion_due_at is not None:
        patient.deletion_due_at = None
        patient.save(update_fields=["deletion_due_at"])
        publish_patient_change(patient)
