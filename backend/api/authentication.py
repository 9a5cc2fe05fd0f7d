from django.contrib.auth.models import AnonymousUser
from rest_framework.authentication import TokenAuthentication

from accounts.models import Device, User
from accounts.tokens import authenticate_access_token
from headsets.models import Headset
from headsets.pairing import HEADSET_TOKEN_PREFIX, authenticate_headset_token


class DeviceTokenAuthentication(TokenAuthentication):
    """Sets `request.auth` to the Device or Headset that holds the Bearer token. A headset has no user."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Device] | tuple[AnonymousUser, Headset]:
        if key.startswith(HEADSET_TOKEN_PREFIX):
            return AnonymousUser(), authenticate_headset_token(key)
        device = authenticate_access_token(key)
        return device.user, device
