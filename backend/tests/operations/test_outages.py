from email import message_from_bytes

import pytest
from aiosmtpd.controller import Controller

from notifications.services import queue_mail
from notifications.tasks import send_pending_mail
from tests.bodies import build_session_body
from tests.operations.processes import ApiServer, find_free_port, run_python
from tests.operations.scenario import enrol_patient, get_therapy_record


class Mailbox:
    """An SMTP server that keeps the recipient and subject of each message."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.content)
        self.messages.append((message["To"], message["Subject"]))
        return "250 OK"


@pytest.fixture
def mailbox():
    handler = Mailbox()
    controller = Controller(handler, hostname="127.0.0.1", port=handler.port, server_hostname="localhost")
    controller.start()
    yield handler
    controller.stop()


@pytest.fixture(scope="module")
def redis_outage(environment):
    """The patient, and their record, after sign-ins, a plan and a painful session without Redis."""
    with ApiServer(environment | {"REDIS_URL": f"redis://127.0.0.1:{find_free_port()}"}) as api:
        patient = enrol_patient(api)
        body = build_session_body(patient.plan_item, pain=8)
        api.send_request("POST", "/sessions", body, access_token=patient.access_token)
        return patient, get_therapy_record(api, patient)


def test_plans_sessions_and_alerts_work_without_redis(redis_outage):
    _, record = redis_outage

    assert [len(record[name]) for name in ("plans", "sessions", "painAlerts")] == [1, 1, 1]


def test_mail_from_a_redis_outage_is_sent_later(environment, redis_outage, mailbox):
    patient, _ = redis_outage
    script = "from notifications.tasks import send_pending_mail; send_pending_mail()"

    run_python(
        environment | {"EMAIL_URL": f"smtp://127.0.0.1:{mailbox.port}"}, "manage.py", "shell", "-c", script
    )

    assert (patient.therapist_email, "Mendway: a patient needs your attention") in mailbox.messages


def test_mail_from_an_smtp_outage_is_sent_once_later(db, settings, mailbox):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = find_free_port()
    queue_mail(recipient="maya@example.org", subject="Subject", body="Body")
    with pytest.raises(ConnectionRefusedError):
        send_pending_mail()
    settings.EMAIL_PORT = mailbox.port

    send_pending_mail()
    send_pending_mail()

    assert mailbox.messages == [("maya@example.org", "Subject")]
