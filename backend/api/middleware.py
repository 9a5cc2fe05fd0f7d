from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase

RequestHandler = Callable[[HttpRequest], HttpResponseBase]


def forbid_caching(get_response: RequestHandler) -> RequestHandler:
    """Keep patient data out of the phone's HTTP cache, where it would outlive sign-out and deletion."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request
