from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from rest_framework.test import APIClient

from accounts.models import Device
from accounts.tokens import issue_credentials


def create_access_token(user):
    return issue_credentials(Device.objects.create(user=user)).access_token


def create_client(user=None, *, access_token=None):
    """Return a JSON client that is signed in as `user` on a new device, or with `access_token`."""
    client = APIClient()
    client.default_format = "json"
    if user is not None:
        access_token = create_access_token(user)
    if access_token is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")
    return client


def post_text(client, path, text):
    return client.post(path, text, content_type="application/json")


def send_concurrently(request_senders):
    """Call every function of `request_senders` at once, and return the sorted status codes."""
    barrier = Barrier(len(request_senders))

    def get_status_code(send_request):
        barrier.wait()
        try:
            return send_request().status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(len(request_senders)) as executor:
        return sorted(executor.map(get_status_code, request_senders))
