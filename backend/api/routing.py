from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from api.consumers import LiveEventConsumer

# The stubs of path and re_path accept only HTTP views.
websocket_router = URLRouter(
    [
        path("events", LiveEventConsumer.as_asgi()),  # type: ignore[arg-type, list-item]
        # Without a match, URLRouter raises and the handshake gets a 500.
        re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type, list-item]
    ]
)
