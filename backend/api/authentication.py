from rest_framework.authentication import TokenAuthentication

from accounts.models import Device, User
from accounts.tokens import authenticate_access_token


class DeviceTokenAuthentication(TokenAuthentication):
    """Sets `request.user` and, as `request.auth`, the Device that the Bearer token is bound to."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Device]:
        device = authenticate_access_token(key)
        return device.user, device
