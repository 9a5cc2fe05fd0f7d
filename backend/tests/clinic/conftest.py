import pytest

from tests.clients import create_client
from tests.factories import TherapistFactory


@pytest.fixture
def admin(therapist):
    return TherapistFactory(clinic=therapist.clinic, is_admin=True)


@pytest.fixture
def admin_client(admin):
    return create_client(admin)


@pytest.fixture
def invited_therapist(therapist):
    return TherapistFactory(clinic=therapist.clinic, password=None)
