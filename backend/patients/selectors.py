from uuid import UUID

from django.db.models import Q, QuerySet

from accounts.models import User
from core.errors import InvalidFieldError, NotFoundError
from engine.types import Domain, DomainScore
from patients.models import Assessment, Patient


def list_patients(*, caller: User) -> QuerySet[Patient]:
    patients = Patient.objects.select_related("user", "therapist")
    if caller.is_therapist:
        return patients.filter(clinic_id=caller.clinic_id)
    return patients.filter(pk=caller.id)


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


def get_latest_domain_scores(patient: Patient) -> dict[Domain, DomainScore]:
    assessments = patient.assessments.order_by("created_at").values_list("scores", "created_at")
    return {
        Domain(domain): DomainScore(score=score, assessed_at=created_at)
        for scores, created_at in assessments
        for domain, score in scores.items()
    }
