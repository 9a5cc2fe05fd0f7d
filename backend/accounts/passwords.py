"""A therapist's password: sign-in, and one code flow for set-up and reset."""

from datetime import timedelta

from django.contrib.auth.hashers import check_password, make_password
from django.db import transaction
from django.utils import timezone

from accounts.devices import revoke_devices
from accounts.lockout import AttemptLimit, limit_attempts
from accounts.mail import queue_password_code_mail
from accounts.models import Device, PasswordCode, User
from accounts.selectors import find_active_therapist
from accounts.tokens import Credentials, issue_credentials
from core.codes import generate_code
from core.errors import InvalidCredentialsError
from core.hashing import hash_code
from core.text import normalize_email

SETUP_CODE_LIFETIME = timedelta(hours=72)
RESET_CODE_LIFETIME = timedelta(hours=1)
# The last code that was sent stays valid for as long as further requests are refused.
CODE_REQUEST_WINDOW = RESET_CODE_LIFETIME


class InvalidPasswordError(InvalidCredentialsError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__("invalid_credentials", "email and password do not match an active therapist.")


def sign_in_with_password(*, email: str, password: str, client_address: str) -> Credentials:
    with limit_attempts(*_build_attempt_limits("password", email, client_address)):
        therapist = find_active_therapist(email)
        # An unusable hash costs as much as a real one, so timing does not reveal which accounts exist.
        is_match = check_password(password, therapist.password if therapist else make_password(None))
        if therapist is None or not is_match:
            raise InvalidPasswordError
        return issue_credentials(Device.objects.create(user=therapist))


@transaction.atomic
def send_password_code(therapist: User) -> str:
    """Replace the code of `therapist`, e-mail it and return it."""
    code = generate_code()
    lifetime = RESET_CODE_LIFETIME if therapist.has_usable_password() else SETUP_CODE_LIFETIME
    PasswordCode.objects.update_or_create(
        user=therapist, defaults={"code_hash": hash_code(code), "expires_at": timezone.now() + lifetime}
    )
    queue_password_code_mail(therapist=therapist, code=code, lifetime=lifetime)
    return code


def set_password_with_code(*, email: str, code: str, password: str, client_address: str) -> Credentials:
    """Set the password, revoke every existing token and sign the therapist in."""
    with limit_attempts(*_build_attempt_limits("password-code", email, client_address)):
        therapist = find_active_therapist(email)
        deleted_count, _ = PasswordCode.objects.filter(
            user=therapist, code_hash=hash_code(code), expires_at__gt=timezone.now()
        ).delete()
        if therapist is None or deleted_count == 0:
            raise InvalidCredentialsError("invalid_code", "code is unknown, used or expired.")
        therapist.set_password(password)
        therapist.save(update_fields=["password"])
        revoke_devices(therapist)
        return issue_credentials(Device.objects.create(user=therapist))


def _build_attempt_limits(scope: str, email: str, client_address: str) -> list[AttemptLimit]:
    return [
        AttemptLimit(f"{scope}:account:{normalize_email(email)}"),
        AttemptLimit(f"{scope}:address:{client_address}", is_shared=True),
    ]
