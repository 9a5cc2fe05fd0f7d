from django.db import transaction
from django.utils import timezone

from accounts.tokens import publish_access_change
from core.errors import ConflictError
from patients.models import Patient
from patients.services import lock_patient, publish_patient_change


@transaction.atomic
def delete_patient(*, patient: Patient) -> None:
    """Remove every row of the patient. Raise ConflictError unless they have requested it."""
    patient = lock_patient(patient.pk)
    if patient.deletion_due_at is None:
        raise ConflictError("deletion_not_requested", "The patient has no open deletion request.")
    # The events leave after commit, but need the ids, which delete() clears.
    publish_access_change(patient.user)
    publish_patient_change(patient, is_visible_to_patient=False)
    patient.user.delete()


@transaction.atomic
def delete_patient_if_overdue(*, patient: Patient) -> None:
    """Check the due date under the lock, because the patient may just have withdrawn the request."""
    due_at = lock_patient(patient.pk).deletion_due_at
    if due_at is not None and due_at <= timezone.now():
        delete_patient(patient=patient)
