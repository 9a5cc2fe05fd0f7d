import logging
from smtplib import SMTPDataError, SMTPRecipientsRefused

from asgiref.sync import async_to_sync
from celery import shared_task
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.core.mail import send_mail
from django.db import transaction

from notifications.models import PendingMail

logger = logging.getLogger(__name__)


@shared_task
def send_pending_mail() -> None:
    """Send every pending message. One that fails stays pending for the next scheduled run."""
    for mail_id in PendingMail.objects.order_by("id").values_list("id", flat=True):
        try:
            _send_and_delete_mail(mail_id)
        except (SMTPRecipientsRefused, SMTPDataError) as error:
            logger.warning("SMTP server refused PendingMail id=%s: %s", mail_id, type(error).__name__)


@transaction.atomic
def _send_and_delete_mail(mail_id: int) -> None:
    # A locked row is being sent by another worker.
    mail = PendingMail.objects.select_for_update(skip_locked=True).filter(id=mail_id).first()
    if mail is not None:
        send_mail(mail.subject, mail.body, from_email=None, recipient_list=[mail.recipient])
        mail.delete()


@shared_task
def send_live_event(
    group_names: list[str], event_type: str, record_id: str, excluded_device_id: str | None = None
) -> None:
    message = {
        "type": "send.event",
        "event": {"type": event_type, "id": record_id},
        "excluded_device_id": excluded_device_id,
    }
    for group_name in group_names:
        async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)(group_name, message)
