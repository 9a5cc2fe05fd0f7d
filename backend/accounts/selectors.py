from django.db.models import QuerySet

from accounts.models import Role, User


def list_therapists(*, caller: User) -> QuerySet[User]:
    return User.objects.filter(clinic_id=caller.clinic_id, role=Role.THERAPIST)
