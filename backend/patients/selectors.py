from typing import Any
from uuid import UUID

from django.db.models import F, Q, QuerySet

from accounts.models import User
from core.errors import InvalidFieldError, NotFoundError
from patients.models import Assessment, Patient

PatientRow = dict[str, Any]


def list_patients(*, caller: User) -> QuerySet[Patient]:
    patients = Patient.objects.select_related("user", "therapist")
    if caller.is_therapist:
        return patients.filter(clinic_id=caller.clinic_id)
    return patients.filter(pk=caller.id)


def list_patient_rows(*, caller: User) -> QuerySet[Patient, PatientRow]:
    """Return each patient's columns with `id`, `display_name`, `language` and `therapist_name`."""
    patients: QuerySet[Any] = list_patients(caller=caller).annotate(
        id=F("pk"),
        display_name=F("user__display_name"),
        language=F("user__language"),
        therapist_name=F("therapist__display_name"),
    )
    return patients.values()


def get_own_profile(*, caller: User) -> PatientRow:
    profile = list_patient_rows(caller=caller).filter(pk=caller.id).first()
    if profile is None:
        raise NotFoundError("patient")
    return profile


def get_patient(*, caller: User, patient_id: UUID) -> Patient:
    patient = list_patients(caller=caller).filter(pk=patient_id).first()
    if patient is None:
        raise NotFoundError("patient")
    return patient


def resolve_patient_field(*, caller: User, patient_id: UUID) -> Patient:
    """Return the patient that a request body's `patientId` names, or raise a field error."""
    try:
        return get_patient(caller=caller, patient_id=patient_id)
    except NotFoundError as error:
        raise InvalidFieldError("patientId", error.detail) from error


def build_access_filter(caller: User, patient_path: str = "patient") -> Q:
    """Return the filter for rows whose patient, reached through `patient_path`, `caller` may see."""
    if caller.is_therapist:
        return Q(**{f"{patient_path}__clinic_id": caller.clinic_id})
    return Q(**{patient_path: caller.id})


def list_assessments(*, caller: User) -> QuerySet[Assessment]:
    return Assessment.objects.filter(build_access_filter(caller)).select_related("therapist")
