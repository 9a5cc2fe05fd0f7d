"""WebSocket clients of the real ASGI application, whose channel layer is on Redis."""

import json
from contextlib import asynccontextmanager

from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application

RECEIVE_TIMEOUT_SEC = 10
UNAUTHENTICATED_CLOSE = {"type": "websocket.close", "code": 4401}


async def call_in_thread(function, *args, **kwargs):
    return await database_sync_to_async(function)(*args, **kwargs)


async def receive_output(socket):
    """Return the next event, or the ASGI message that closes `socket`."""
    message = await socket.receive_output(RECEIVE_TIMEOUT_SEC)
    return json.loads(message["text"]) if "text" in message else message


@asynccontextmanager
async def open_socket():
    socket = WebsocketCommunicator(application, "/events")
    await socket.connect(RECEIVE_TIMEOUT_SEC)
    try:
        yield socket
    finally:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SEC)


@asynccontextmanager
async def open_authenticated_socket(access_token):
    async with open_socket() as socket:
        await socket.send_to(access_token)
        assert (await receive_output(socket))["type"] == "connection.ready"
        yield socket
