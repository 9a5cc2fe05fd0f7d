import pytest
from django.utils import timezone

from tests.clients import create_client
from tests.factories import PatientFactory, TherapistFactory


@pytest.fixture
def therapist(db):
    return TherapistFactory()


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
def patient_client(patient):
    return create_client(patient.user)


@pytest.fixture
def advance_clock(time_machine):
    return lambda duration: time_machine.move_to(timezone.now() + duration)
