"""Mail and live events. Both leave after commit, and a failure to send never fails the request."""

from uuid import UUID

from django.db import transaction

from notifications.models import PendingMail
from notifications.tasks import send_live_event, send_pending_mail


def queue_mail(*, recipient: str, subject: str, body: str) -> None:
    PendingMail.objects.create(recipient=recipient, subject=subject, body=body)
    transaction.on_commit(send_pending_mail.delay, robust=True)


def get_clinic_group_name(clinic_id: UUID) -> str:
    """Return the group of the clinic's therapists."""
    return f"clinic.{clinic_id}"


def get_all_users_group_name(clinic_id: UUID) -> str:
    """Return the group of the clinic's therapists and patients."""
    return f"all-users.{clinic_id}"


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_live_event(
    *, group_names: list[str], event_type: str, record_id: UUID, excluded_device_id: UUID | None = None
) -> None:
    """Tell the sockets in `group_names` that a record changed. The event holds only its type and id."""
    device_id = str(excluded_device_id) if excluded_device_id else None
    transaction.on_commit(
        lambda: send_live_event.delay(group_names, event_type, str(record_id), excluded_device_id=device_id),
        robust=True,
    )
