from uuid import UUID

from django.db.models import QuerySet

from accounts.models import Role, User
from core.errors import NotFoundError
from core.text import normalize_email


def list_therapists(*, caller: User) -> QuerySet[User]:
    return User.objects.filter(clinic_id=caller.clinic_id, role=Role.THERAPIST)


def get_therapist(*, caller: User, therapist_id: UUID) -> User:
    therapist = list_therapists(caller=caller).filter(id=therapist_id).first()
    if therapist is None:
        raise NotFoundError("therapist")
    return therapist


def find_active_therapist(email: str) -> User | None:
    return User.objects.filter(email=normalize_email(email), role=Role.THERAPIST, is_active=True).first()
