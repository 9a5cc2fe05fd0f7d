from django.db import transaction

from headsets.services import release_headsets
from patients.models import Patient, PatientStatus
from patients.services import assign_invite_code, clear_invite_code, lock_patient, save_patient_status


@transaction.atomic
def archive_patient(*, patient: Patient) -> None:
    """End the patient's sign-in, headset jobs and loans, and keep the records."""
    patient = lock_patient(patient.pk)
    release_headsets(patient)
    clear_invite_code(patient)
    save_patient_status(patient=patient, status=PatientStatus.ARCHIVED)


@transaction.atomic
def restore_patient(*, patient: Patient) -> None:
    """Undo archiving. A patient who never signed in gets a new invite code."""
    patient = lock_patient(patient.pk)
    if patient.status != PatientStatus.ARCHIVED:
        return
    if patient.activated_at is None:
        assign_invite_code(patient)
        save_patient_status(patient=patient, status=PatientStatus.INVITED)
    else:
        save_patient_status(patient=patient, status=PatientStatus.ACTIVE)
