"""Pairing codes, and the tokens that a headset gets for them."""

import secrets
import string
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import get_random_string

from accounts.lockout import AttemptLimit, limit_attempts
from accounts.models import User
from core.errors import ConflictError, InvalidCredentialsError, UnauthenticatedError
from core.hashing import hash_secret
from headsets.events import publish_headset_change
from headsets.models import PAIRING_CODE_LENGTH, Headset, HeadsetStatus
from headsets.services import invalidate_token, lock_headset, save_headset

PAIRING_CODE_LIFETIME = timedelta(minutes=10)
# Distinguishes a headset's Bearer token from a user's JWT.
HEADSET_TOKEN_PREFIX = "headset_"
# A guess can match the code of any clinic, so the limit is server-wide.
PAIRING_ATTEMPT_LIMIT = AttemptLimit("pairing", is_shared=True)


@dataclass(frozen=True)
class Pairing:
    headset_token: str
    headset: Headset


@transaction.atomic
def create_headset(*, created_by: User, label: str) -> Headset:
    headset = Headset(clinic_id=created_by.clinic_id, label=label)
    _start_pairing(headset)
    return headset


@transaction.atomic
def renew_pairing_code(*, headset: Headset) -> None:
    """Replace the code or token of `headset` with a new code. Its label and loan are kept."""
    headset = lock_headset(headset.id)
    if headset.status == HeadsetStatus.REVOKED:
        raise ConflictError("headset_not_paired", "The headset's status is revoked.")
    invalidate_token(headset)
    _start_pairing(headset)


def pair_headset(*, pairing_code: str) -> Pairing:
    with limit_attempts(PAIRING_ATTEMPT_LIMIT):
        headsets = Headset.objects.select_for_update()
        headset = headsets.filter(pairing_code=pairing_code, pairing_expires_at__gt=timezone.now()).first()
        if headset is None:
            raise InvalidCredentialsError("invalid_code", "pairingCode is unknown, used or expired.")
        headset_token = HEADSET_TOKEN_PREFIX + secrets.token_urlsafe(32)
        headset.status = HeadsetStatus.PAIRED
        headset.token_hash = hash_secret(headset_token)
        headset.pairing_code = None
        headset.pairing_expires_at = None
        headset.last_seen = timezone.now()
        save_headset(headset)
        return Pairing(headset_token, headset)


def authenticate_headset_token(headset_token: str) -> Headset:
    """Return the headset that holds `headset_token`, and update its `last_seen`."""
    headset = Headset.objects.filter(token_hash=hash_secret(headset_token)).first()
    if headset is None:
        raise UnauthenticatedError("headset_revoked", "The headset token is unknown or revoked.")
    was_online = headset.is_online
    headset.last_seen = timezone.now()
    headset.save(update_fields=["last_seen"])
    if not was_online:
        publish_headset_change(headset)
    return headset


def _start_pairing(headset: Headset) -> None:
    headset.status = HeadsetStatus.PAIRING
    headset.pairing_code = _generate_unused_code()
    headset.pairing_expires_at = timezone.now() + PAIRING_CODE_LIFETIME
    save_headset(headset)


def _generate_unused_code() -> str:
    while True:
        code = get_random_string(PAIRING_CODE_LENGTH, string.digits)
        if not Headset.objects.filter(pairing_code=code).exists():
            return code
