"""Invite codes: checking, redeeming and regenerating them."""

from dataclasses import dataclass

from django.db import transaction
from django.utils import timezone

from accounts.devices import find_unconfirmed_device, register_device, revoke_devices, set_device_pin
from accounts.lockout import AttemptLimit, limit_attempts
from accounts.tokens import Credentials, issue_credentials
from core.errors import InvalidCredentialsError
from patients.models import Patient, PatientStatus
from patients.services import (
    assign_invite_code,
    clear_invite_code,
    lock_unarchived_patient,
    publish_patient_change,
    save_patient_status,
)


@dataclass(frozen=True, kw_only=True)
class InviteAttempt:
    code: str
    device_secret: str
    device_id: str
    client_address: str

    @property
    def limits(self) -> list[AttemptLimit]:
        # A caller can invent device ids, so the address has a limit too. A whole clinic shares it.
        return [
            AttemptLimit(f"invite:device:{self.device_id or self.client_address}"),
            AttemptLimit(f"invite:address:{self.client_address}", is_shared=True),
        ]


def check_invite(attempt: InviteAttempt) -> None:
    """Raise InvalidCredentialsError unless `redeem_invite` would accept `attempt`."""
    with limit_attempts(*attempt.limits):
        if not find_unconfirmed_device(invite_code=attempt.code, device_secret=attempt.device_secret):
            _lock_invited_patient(attempt.code)


def redeem_invite(attempt: InviteAttempt, *, pin: str) -> Credentials:
    with limit_attempts(*attempt.limits):
        device = find_unconfirmed_device(invite_code=attempt.code, device_secret=attempt.device_secret)
        if device is None:
            patient = _lock_invited_patient(attempt.code)
            clear_invite_code(patient)
            patient.activated_at = patient.activated_at or timezone.now()
            save_patient_status(patient=patient, status=PatientStatus.ACTIVE)
            device = register_device(
                user=patient.user, invite_code=attempt.code, device_secret=attempt.device_secret
            )
        set_device_pin(device=device, pin=pin)
        return issue_credentials(device)


@transaction.atomic
def regenerate_invite(*, patient: Patient, should_revoke_devices: bool) -> None:
    patient = lock_unarchived_patient(patient.pk)
    assign_invite_code(patient)
    patient.save()
    # The previous code must not work as a retry either.
    patient.user.devices.update(invite_code_hash="")
    if should_revoke_devices:
        revoke_devices(patient.user)
    publish_patient_change(patient, is_visible_to_patient=False)


def _lock_invited_patient(code: str) -> Patient:
    patients = Patient.objects.select_for_update()
    patient = patients.filter(invite_code=code, invite_expires_at__gt=timezone.now()).first()
    if patient is None:
        raise InvalidCredentialsError("invalid_code", "code is unknown, used or expired.")
    return patient
