from celery import shared_task

from accounts.passwords import send_password_code
from accounts.selectors import find_active_therapist


@shared_task
def send_requested_password_code(email: str) -> None:
    therapist = find_active_therapist(email)
    if therapist is not None:
        send_password_code(therapist)
