from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction

from accounts.models import Clinic, Role, User
from core.errors import ConflictError
from core.text import normalize_email
from notifications.services import get_all_users_group_name, publish_live_event

# 112 reaches the emergency services in the EU, and from mobile phones in many other countries.
DEFAULT_EMERGENCY_NUMBER = "112"
EMERGENCY_NUMBERS = {
    "AU": "000",
    "CA": "911",
    "CH": "144",
    "GB": "999",
    "MX": "911",
    "NZ": "111",
    "US": "911",
}


def create_clinic(*, name: str, country: str, phone_number: str = "") -> Clinic:
    return Clinic.objects.create(
        name=name,
        country=country,
        phone_number=phone_number,
        emergency_number=EMERGENCY_NUMBERS.get(country, DEFAULT_EMERGENCY_NUMBER),
    )


def update_clinic(*, clinic: Clinic, fields: dict[str, str]) -> Clinic:
    for name, value in fields.items():
        setattr(clinic, name, value)
    clinic.save(update_fields=list(fields))
    publish_live_event(
        group_names=[get_all_users_group_name(clinic.id)], event_type="clinic.changed", record_id=clinic.id
    )
    return clinic


def create_therapist(*, clinic: Clinic, email: str, display_name: str, language: str, is_admin: bool) -> User:
    """Create a therapist without a password. Raise ConflictError if `email` is taken."""
    try:
        with transaction.atomic():
            return User.objects.create(
                role=Role.THERAPIST,
                clinic=clinic,
                email=normalize_email(email),
                display_name=display_name,
                language=language,
                is_admin=is_admin,
                password=make_password(None),
            )
    except IntegrityError as error:
        raise ConflictError("email_taken", "An account with this email already exists.") from error


def set_user_language(*, user: User, language: str) -> User:
    user.language = language
    user.save(update_fields=["language"])
    return user
