from django.db.models import OuterRef, QuerySet
from django.db.models.functions import Lower

from accounts.models import User
from accounts.selectors import list_therapists
from core.queries import build_count_subquery
from patients.models import Patient, PatientStatus


def list_therapist_overviews(*, caller: User) -> QuerySet[User]:
    """Return the clinic's therapists, active ones first. `patient_count` omits archived patients."""
    patients = Patient.objects.filter(therapist=OuterRef("pk")).exclude(status=PatientStatus.ARCHIVED)
    return (
        list_therapists(caller=caller)
        .annotate(patient_count=build_count_subquery(patients))
        .order_by("-is_active", Lower("display_name"), "id")
    )
