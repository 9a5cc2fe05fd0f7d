"""An admin's changes to the clinic's therapists."""

from django.contrib.auth.hashers import UNUSABLE_PASSWORD_PREFIX
from django.db import transaction

from accounts.devices import revoke_devices
from accounts.lockout import AttemptLimit, count_attempt
from accounts.models import Clinic, PasswordCode, User
from accounts.passwords import CODE_REQUEST_WINDOW, send_password_code
from accounts.services import create_therapist
from accounts.tokens import publish_access_change
from core.errors import ConflictError
from notifications.services import get_clinic_group_name, publish_live_event


@transaction.atomic
def invite_therapist(*, clinic: Clinic, email: str, display_name: str, language: str, is_admin: bool) -> User:
    """Create a therapist and e-mail their set-up code."""
    therapist = create_therapist(
        clinic=clinic, email=email, display_name=display_name, language=language, is_admin=is_admin
    )
    send_password_code(therapist)
    _publish_therapist_change(therapist)
    return therapist


def resend_setup_code(therapist: User) -> None:
    _require_active_therapist(therapist)
    if therapist.has_usable_password():
        raise ConflictError("password_already_set", "The therapist has already set a password.")
    count_attempt(AttemptLimit(f"setup-code:{therapist.id}", duration=CODE_REQUEST_WINDOW))
    send_password_code(therapist)


@transaction.atomic
def set_admin_flag(*, therapist: User, is_admin: bool) -> None:
    therapist = lock_therapist(therapist)
    _require_active_therapist(therapist)
    therapist.is_admin = is_admin
    _save_flags(therapist)


def disable_account(therapist: User) -> None:
    """End the sign-in and the admin rights of the locked `therapist`."""
    PasswordCode.objects.filter(user=therapist).delete()
    publish_access_change(therapist)
    therapist.is_active = False
    therapist.is_admin = False
    _save_flags(therapist)


@transaction.atomic
def reactivate_therapist(therapist: User) -> None:
    therapist = lock_therapist(therapist)
    if therapist.is_active:
        return
    # The devices were kept so that they get `account_inactive`. Their tokens must not work again.
    revoke_devices(therapist)
    therapist.is_active = True
    _save_flags(therapist)
    if not therapist.has_usable_password():
        send_password_code(therapist)


def lock_therapist(therapist: User) -> User:
    """Return the current row of `therapist`, which no other admin can change until the transaction ends.

    The lock is on the clinic, because two admins who demote each other write different rows.
    """
    clinic = Clinic.objects.select_for_update(no_key=True).get(id=therapist.clinic_id)
    return clinic.users.get(id=therapist.id)


def _save_flags(therapist: User) -> None:
    therapist.save(update_fields=["is_active", "is_admin"])
    admins = User.objects.filter(clinic_id=therapist.clinic_id, is_admin=True, is_active=True)
    # An admin without a password does not count: a mistyped address would lock the clinic out.
    if not admins.exclude(password__startswith=UNUSABLE_PASSWORD_PREFIX).exists():
        raise ConflictError("last_admin", "The clinic must keep one active admin who has set a password.")
    _publish_therapist_change(therapist)


def _require_active_therapist(therapist: User) -> None:
    if not therapist.is_active:
        raise ConflictError("therapist_inactive", "The therapist is deactivated. Reactivate them first.")


def _publish_therapist_change(therapist: User) -> None:
    publish_live_event(
        group_names=[get_clinic_group_name(therapist.clinic_id)],
        event_type="therapist.changed",
        record_id=therapist.id,
    )
