"""A patient's registered devices, and sign-in by PIN."""

from uuid import UUID

from django.contrib.auth.hashers import check_password, make_password

from accounts.lockout import AttemptLimit, limit_attempts
from accounts.models import Device, User
from accounts.tokens import (
    AccountDeletedError,
    Credentials,
    issue_credentials,
    publish_access_change,
    require_active_user,
)
from core.errors import InvalidCredentialsError, UnauthenticatedError
from core.hashing import hash_code, hash_secret


def register_device(*, user: User, invite_code: str, device_secret: str) -> Device:
    """Create a device for `user`. With an empty `device_secret` it cannot retry or sign in by PIN."""
    if not device_secret:
        return Device.objects.create(user=user)
    return Device.objects.create(
        user=user, secret_hash=hash_secret(device_secret), invite_code_hash=hash_code(invite_code)
    )


def find_unconfirmed_device(*, invite_code: str, device_secret: str) -> Device | None:
    """Return the device that redeemed `invite_code` and has made no authenticated request since."""
    return Device.objects.filter(
        secret_hash=hash_secret(device_secret), invite_code_hash=hash_code(invite_code), user__is_active=True
    ).first()


def set_device_pin(*, device: Device, pin: str) -> None:
    device.pin_hash = make_password(pin)
    device.save(update_fields=["pin_hash"])


def revoke_devices(user: User) -> None:
    user.devices.all().delete()
    publish_access_change(user)


def sign_in_with_pin(*, user_id: UUID, device_secret: str, pin: str) -> Credentials:
    devices = Device.objects.filter(user_id=user_id, secret_hash=hash_secret(device_secret))
    device = devices.order_by("created_at").last()
    if device is None and not User.objects.filter(id=user_id).exists():
        raise AccountDeletedError
    if device is None:
        raise UnauthenticatedError("device_revoked", "deviceSecret is not registered for userId.")
    with limit_attempts(AttemptLimit(f"pin:{device.id}")):
        if not check_password(pin, device.pin_hash):
            raise InvalidCredentialsError("invalid_pin", "pin does not match.")
    require_active_user(device.user)
    return issue_credentials(device)
