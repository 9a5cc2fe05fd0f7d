import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()

# The consumer imports models, which get_asgi_application has to load first.
from api.routing import websocket_router  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_router})
