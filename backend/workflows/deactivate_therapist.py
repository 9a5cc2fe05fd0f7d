from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.selectors import list_therapists
from accounts.therapists import disable_account, lock_therapist
from core.errors import InvalidFieldError
from patients.services import publish_patient_change


@transaction.atomic
def deactivate_therapist(*, therapist: User, successor_id: UUID) -> None:
    """End the therapist's sign-in, and assign their patients, archived ones too, to `successor_id`."""
    therapist = lock_therapist(therapist)
    disable_account(therapist)
    if not list_therapists(caller=therapist).filter(id=successor_id, is_active=True).exists():
        raise InvalidFieldError("successorId", "No other active therapist has this id.")

    for patient in therapist.assigned_patients.select_for_update().order_by("pk"):
        patient.therapist_id = successor_id
        patient.save(update_fields=["therapist"])
        publish_patient_change(patient)
