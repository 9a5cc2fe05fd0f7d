"""Maps every refusal to one body: {code, detail, fieldErrors?, retryAfter?}."""

from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.http import HttpRequest, JsonResponse
from rest_framework.exceptions import APIException, ValidationError

from core.errors import ApplicationError, InvalidFieldError, LockedOutError


def handle_exception(error: Exception, context: dict[str, Any]) -> JsonResponse | None:
    match error:
        case ValidationError():
            return _build_field_error_response(_flatten_field_errors(error.detail))
        case InvalidFieldError():
            return _build_field_error_response(error.field_errors)
        case LockedOutError():
            response = _build_response(429, error.code, error.detail, retryAfter=error.retry_after_sec)
            response["Retry-After"] = error.retry_after_sec
            return response
        case ApplicationError():
            return _build_response(error.status_code, error.code, error.detail)
        case APIException():
            return _build_response(error.status_code, error.default_code, str(error.detail))
        case RequestDataTooBig():
            detail = f"The body exceeds {settings.DATA_UPLOAD_MAX_MEMORY_SIZE} bytes."
            return _build_response(413, "body_too_large", detail)
    return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_response(400, "bad_request", "The request's host, headers or query string are invalid.")


def handle_unknown_path(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_response(404, "not_found", "No route matches this path.")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _build_response(500, "server_error", "The server failed to handle the request.")


def _build_response(status_code: int, code: str, detail: str, **extra_fields: object) -> JsonResponse:
    headers = {"WWW-Authenticate": "Bearer"} if status_code == 401 else None
    return JsonResponse({"code": code, "detail": detail, **extra_fields}, status=status_code, headers=headers)


def _build_field_error_response(field_errors: dict[str, list[str]]) -> JsonResponse:
    detail = f"Invalid fields: {', '.join(field_errors)}."
    return _build_response(400, "invalid_input", detail, fieldErrors=field_errors)


def _flatten_field_errors(detail: Any, path: tuple[str, ...] = ()) -> dict[str, list[str]]:
    """Return the nested `detail` keyed by dotted paths, such as `items.0.level`."""
    if isinstance(detail, list) and all(isinstance(message, str) for message in detail):
        return {".".join(path) or "body": detail}
    field_errors: dict[str, list[str]] = {}
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        # `body` is NON_FIELD_ERRORS_KEY: such an error belongs to the enclosing field.
        field_errors |= _flatten_field_errors(child, path if key == "body" else (*path, str(key)))
    return field_errors
