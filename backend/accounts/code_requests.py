"""A request for a password code, which anybody can make for any address."""

from django.db import transaction

from accounts.lockout import AttemptLimit, count_attempt
from accounts.passwords import CODE_REQUEST_WINDOW
from accounts.tasks import send_requested_password_code
from core.text import normalize_email


def request_password_code(*, email: str, client_address: str) -> None:
    """E-mail a code if `email` belongs to an active therapist.

    A task looks the account up, so neither the response nor its timing shows whether one exists.
    """
    count_attempt(
        AttemptLimit(f"code-request:account:{normalize_email(email)}", duration=CODE_REQUEST_WINDOW),
        AttemptLimit(f"code-request:address:{client_address}", duration=CODE_REQUEST_WINDOW, is_shared=True),
    )
    transaction.on_commit(lambda: send_requested_password_code.delay(email), robust=True)
