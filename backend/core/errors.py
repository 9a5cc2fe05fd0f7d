"""Errors that a caller can cause. `code` is the stable identifier that the API returns."""


class ApplicationError(Exception):
    status_code = 400

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


class InvalidFieldError(ApplicationError):
    """A request field is invalid. `field_name` is its name in the API."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__("invalid_input", f"Invalid fields: {field_name}.")
        self.field_errors = {field_name: [message]}


class InvalidCredentialsError(ApplicationError):
    """A password, PIN or code is wrong. It counts toward a lockout."""


class UnauthenticatedError(ApplicationError):
    status_code = 401


class NotFoundError(ApplicationError):
    status_code = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"No {resource_name} has this id.")


class ConflictError(ApplicationError):
    status_code = 409


class IdConflictError(ConflictError):
    def __init__(self) -> None:
        super().__init__("id_conflict", "id already identifies a different record.")


class LockedOutError(ApplicationError):
    status_code = 429

    def __init__(self, retry_after_sec: int) -> None:
        super().__init__("locked_out", f"Too many failed attempts. Retry after {retry_after_sec} s.")
        self.retry_after_sec = retry_after_sec
