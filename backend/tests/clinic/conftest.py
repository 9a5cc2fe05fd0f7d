import pytest

from tests.factories import TherapistFactory


@pytest.fixture
def invited_therapist(therapist):
    return TherapistFactory(clinic=therapist.clinic, password=None)
