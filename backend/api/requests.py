"""Reads validated input and the caller from a request."""

from typing import Any, cast

from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from accounts.models import User
from api.serializers.base import CamelCaseSerializer


def get_caller(request: Request) -> User:
    """Return the user of a request that has passed one of the user permissions."""
    return cast(User, request.user)


def get_client_address(request: Request) -> str:
    # get_ident reads X-Forwarded-For only as far as NUM_PROXIES allows.
    return BaseThrottle().get_ident(request)


def parse_body(request: Request, serializer_class: type[CamelCaseSerializer]) -> dict[str, Any]:
    return _validate_input(serializer_class(data=request.data, partial=request.method == "PATCH"))


def parse_query(request: Request, serializer_class: type[CamelCaseSerializer]) -> dict[str, Any]:
    return _validate_input(serializer_class(data=request.query_params.dict()))


def _validate_input(serializer: CamelCaseSerializer) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
