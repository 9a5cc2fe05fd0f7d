from unittest.mock import patch

import pytest
from django.utils import timezone

from tests.clients import create_client
from tests.factories import PatientFactory, TherapistFactory


@pytest.fixture
def therapist(db):
    return TherapistFactory()


@pytest.fixture
def admin(therapist):
    return TherapistFactory(clinic=therapist.clinic, is_admin=True)


@pytest.fixture
def patient(therapist):
    return PatientFactory(therapist=therapist)


@pytest.fixture
def anonymous_client(db):
    return create_client()


@pytest.fixture
def therapist_client(therapist):
    return create_client(therapist)


@pytest.fixture
def admin_client(admin):
    return create_client(admin)


@pytest.fixture
def patient_client(patient):
    return create_client(patient.user)


@pytest.fixture
def advance_clock(time_machine):
    return lambda duration: time_machine.move_to(timezone.now() + duration)


@pytest.fixture
def capture_events(django_capture_on_commit_callbacks):
    def run_action(action):
        with (
            patch("notifications.services.send_live_event") as task,
            django_capture_on_commit_callbacks(execute=True),
        ):
            action()
        return [call.args for call in task.delay.call_args_list]

    return run_action
