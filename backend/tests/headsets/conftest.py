import pytest

from headsets.job_states import start_next_job
from tests.clients import create_client
from tests.headsets.builders import create_pairing, publish_headset_item, queue_job


@pytest.fixture
def pairing(admin):
    return create_pairing(admin)


@pytest.fixture
def headset(pairing):
    return pairing.headset


@pytest.fixture
def headset_client(pairing):
    return create_client(access_token=pairing.headset_token)


@pytest.fixture
def plan_item(patient):
    return publish_headset_item(patient)


@pytest.fixture
def queued_job(headset, plan_item):
    return queue_job(headset, plan_item)


@pytest.fixture
def running_job(headset, queued_job):
    return start_next_job(headset=headset)
