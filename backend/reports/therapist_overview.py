from django.db.models import Count, Q, QuerySet
from django.db.models.functions import Lower

from accounts.models import User
from accounts.selectors import list_therapists
from patients.models import PatientStatus


def list_therapist_overviews(*, caller: User) -> QuerySet[User]:
    """Return the clinic's therapists, active ones first. `patient_count` omits archived patients."""
    is_unarchived = Q(assigned_patients__status__in=[PatientStatus.INVITED, PatientStatus.ACTIVE])
    return (
        list_therapists(caller=caller)
        .annotate(patient_count=Count("assigned_patients", filter=is_unarchived))
        .order_by("-is_active", Lower("display_name"), "id")
    )
