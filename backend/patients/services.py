from datetime import timedelta
from typing import Any
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from accounts.models import Role, User
from accounts.selectors import list_therapists
from accounts.tokens import publish_access_change
from core.codes import generate_code
from core.errors import ConflictError, IdConflictError, InvalidFieldError, NotFoundError
from core.text import normalize_search_text
from notifications.services import get_clinic_group_name, get_user_group_name, publish_live_event
from patients.models import Patient, PatientStatus
from patients.selectors import list_patients

INVITE_LIFETIME = timedelta(days=14)
USER_FIELD_NAMES = ("display_name", "language")


def lock_patient(patient_id: UUID) -> Patient:
    """Return the patient's current row, locked until the transaction ends.

    Every write to a patient's records takes this lock first, so those writes run one at a time.
    """
    patient = Patient.objects.select_for_update().filter(pk=patient_id).first()
    if patient is None:
        raise NotFoundError("patient")
    return patient


def lock_unarchived_patient(patient_id: UUID) -> Patient:
    patient = lock_patient(patient_id)
    require_unarchived_patient(patient)
    return patient


def require_unarchived_patient(patient: Patient) -> None:
    if patient.status == PatientStatus.ARCHIVED:
        raise ConflictError(
            "patient_archived", "The patient's status is archived. Restore the patient first."
        )


def publish_patient_change(
    patient: Patient, *, is_visible_to_patient: bool = True, excluded_device_id: UUID | None = None
) -> None:
    group_names = [get_clinic_group_name(patient.clinic_id)]
    if is_visible_to_patient:
        group_names.append(get_user_group_name(patient.pk))
    publish_live_event(
        group_names=group_names,
        event_type="patient.changed",
        record_id=patient.pk,
        excluded_device_id=excluded_device_id,
    )


@transaction.atomic
def create_patient(*, created_by: User, patient_id: UUID, fields: dict[str, Any]) -> tuple[Patient, bool]:
    """Create an invited patient. Return the patient and whether `patient_id` was new."""
    user, is_created = User.objects.get_or_create(
        id=patient_id,
        defaults={"role": Role.PATIENT, "clinic_id": created_by.clinic_id, "password": make_password(None)},
    )
    if not is_created:
        stored_patient = list_patients(caller=created_by).filter(pk=patient_id).first()
        if stored_patient is None:
            raise IdConflictError
        return stored_patient, False

    patient = Patient(user=user, clinic_id=created_by.clinic_id)
    assign_invite_code(patient)
    _save_fields(patient=patient, changed_by=created_by, fields={"therapist_id": created_by.id} | fields)
    return patient, True


@transaction.atomic
def update_patient(*, patient: Patient, changed_by: User, fields: dict[str, Any]) -> None:
    _save_fields(patient=lock_patient(patient.pk), changed_by=changed_by, fields=fields)


def assign_invite_code(patient: Patient) -> None:
    patient.invite_code = generate_code()
    patient.invite_expires_at = timezone.now() + INVITE_LIFETIME


def clear_invite_code(patient: Patient) -> None:
    patient.invite_code = None
    patient.invite_expires_at = None


def save_patient_status(*, patient: Patient, status: PatientStatus) -> None:
    """Save the locked `patient` with `status`, and allow or end sign-in to match."""
    patient.status = status
    patient.save()
    patient.user.is_active = status != PatientStatus.ARCHIVED
    patient.user.save(update_fields=["is_active"])
    publish_access_change(patient.user)
    publish_patient_change(patient)


def _save_fields(*, patient: Patient, changed_by: User, fields: dict[str, Any]) -> None:
    if fields.get("therapist_id", patient.therapist_id) != patient.therapist_id:
        # The lock makes a concurrent deactivation wait, so that it reassigns this patient too.
        therapists = list_therapists(caller=changed_by).select_for_update(no_key=True)
        if not therapists.filter(id=fields["therapist_id"], is_active=True).exists():
            raise InvalidFieldError("therapistId", "No active therapist has this id.")
    for name, value in fields.items():
        setattr(patient.user if name in USER_FIELD_NAMES else patient, name, value)
    if patient.stroke_date.year < patient.birth_year:
        raise InvalidFieldError("strokeDate", "strokeDate must not be before birthYear.")
    patient.search_text = normalize_search_text(
        f"{patient.user.display_name} {patient.medical_record_number}"
    )
    patient.user.save(update_fields=USER_FIELD_NAMES)
    patient.save()
    publish_patient_change(patient)
