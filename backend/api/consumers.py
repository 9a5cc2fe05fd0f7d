import asyncio
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from accounts.models import User
from accounts.tokens import authenticate_access_token, get_remaining_lifetime_sec
from core.errors import UnauthenticatedError
from notifications.services import get_all_users_group_name, get_clinic_group_name, get_user_group_name

AUTHENTICATION_TIMEOUT_SEC = 10.0
UNAUTHENTICATED_CLOSE_CODE = 4401
TIMEOUT_CLOSE_CODE = 4408


class LiveEventConsumer(AsyncJsonWebsocketConsumer):
    """Sends {type, id} for each changed record that the user may see.

    The client's first message is its access token as plain text, because a browser cannot set a header and
    a URL ends up in logs. The answer is a `connection.ready` event. Later messages are ignored.
    """

    access_token: str | None = None
    device_id = ""
    is_closed = False

    async def connect(self) -> None:
        self._schedule_close(AUTHENTICATION_TIMEOUT_SEC, TIMEOUT_CLOSE_CODE)
        await self.accept()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.access_token is not None:
            return
        self.access_token = text_data or ""
        user = await self._authenticate_or_close()
        if user is None:
            return
        self.close_task.cancel()
        self._schedule_close(get_remaining_lifetime_sec(self.access_token), UNAUTHENTICATED_CLOSE_CODE)
        # The base class leaves `groups` on disconnect.
        self.groups = _list_group_names(user)
        for group_name in self.groups:
            await self.channel_layer.group_add(group_name, self.channel_name)
        # A revocation between the first check and group_add sent its event to nobody.
        await self._authenticate_or_close()
        await self.send_event({"event": {"type": "connection.ready", "id": str(user.id)}})

    async def send_event(self, message: dict[str, Any]) -> None:
        if message["event"]["type"] == "access.changed":
            await self._authenticate_or_close()
        elif not self.is_closed and message.get("excluded_device_id") != self.device_id:
            await self.send_json(message["event"])

    async def disconnect(self, code: int) -> None:
        self.close_task.cancel()

    async def _authenticate_or_close(self) -> User | None:
        try:
            device = await database_sync_to_async(authenticate_access_token)(self.access_token or "")
        except UnauthenticatedError:
            await self._close_once(UNAUTHENTICATED_CLOSE_CODE)
            return None
        self.device_id = str(device.id)
        return device.user

    def _schedule_close(self, delay_sec: float, code: int) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_sec)
            await self._close_once(code)

        self.close_task = asyncio.create_task(close_after_delay())

    async def _close_once(self, code: int) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code)


def _list_group_names(user: User) -> list[str]:
    group_names = [get_user_group_name(user.id), get_all_users_group_name(user.clinic_id)]
    if user.is_therapist:
        group_names.append(get_clinic_group_name(user.clinic_id))
    return group_names
