"""Tokens bound to a Device row. A refresh revokes nothing, so a lost response signs nobody out."""

import time
from dataclasses import dataclass
from typing import cast

from django.db.models import F
from rest_framework_simplejwt.exceptions import ExpiredTokenError, TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from accounts.models import Device, User
from core.errors import UnauthenticatedError
from notifications.services import get_user_group_name, publish_live_event


@dataclass(frozen=True)
class Credentials:
    access_token: str
    refresh_token: str
    user: User


class AccountDeletedError(UnauthenticatedError):
    def __init__(self) -> None:
        super().__init__("account_deleted", "The account does not exist.")


def issue_credentials(device: Device) -> Credentials:
    refresh_token = RefreshToken.for_user(device.user)
    refresh_token["device_id"] = str(device.id)
    refresh_token["token_version"] = device.token_version
    return Credentials(str(refresh_token.access_token), str(refresh_token), device.user)


def refresh_credentials(*, refresh_token: str) -> Credentials:
    return issue_credentials(_authenticate_token(RefreshToken, refresh_token))


def authenticate_access_token(access_token: str) -> Device:
    return _authenticate_token(AccessToken, access_token)


def get_remaining_lifetime_sec(access_token: str) -> float:
    """Return the time until an already authenticated `access_token` expires."""
    return float(AccessToken(cast(Token, access_token), verify=False)["exp"]) - time.time()


def revoke_tokens(device: Device) -> None:
    Device.objects.filter(id=device.id).update(token_version=F("token_version") + 1)
    publish_access_change(device.user)


def publish_access_change(user: User) -> None:
    """Make the open sockets of `user` check their tokens again."""
    publish_live_event(
        group_names=[get_user_group_name(user.id)], event_type="access.changed", record_id=user.id
    )


def require_active_user(user: User) -> None:
    if not user.is_active:
        raise UnauthenticatedError("account_inactive", "The account is archived or deactivated.")


def _authenticate_token(token_class: type[Token], encoded_token: str) -> Device:
    try:
        # simplejwt annotates this parameter as Token, but takes the encoded string.
        token = token_class(cast(Token, encoded_token))
    except ExpiredTokenError as error:
        raise UnauthenticatedError("token_expired", "The token is expired.") from error
    except TokenError as error:
        raise UnauthenticatedError("invalid_token", "The token is malformed.") from error

    device = Device.objects.select_related("user__clinic").filter(id=token["device_id"]).first()
    if device is None and not User.objects.filter(auth_uid=token["sub"]).exists():
        raise AccountDeletedError
    if device is None or device.token_version != token["token_version"]:
        raise UnauthenticatedError("invalid_token", "The token is revoked.")
    require_active_user(device.user)
    if device.invite_code_hash:
        Device.objects.filter(id=device.id).update(invite_code_hash="")
    return device
