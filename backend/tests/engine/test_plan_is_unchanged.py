from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from engine.types import Domain
from plans.models import PlanItem
from tests.bodies import build_session_body
from tests.clients import create_client
from tests.factories import PatientFactory, publish_item
from workflows.run_engine import run_engine
from workflows.submit_assessment import submit_assessment
from workflows.tasks import run_nightly_engine

session_fields = st.fixed_dictionaries(
    {
        "durationSec": st.integers(30, 900),
        "metrics": st.fixed_dictionaries({"score": st.integers(60, 100)}),
        "effort": st.integers(1, 5),
        "pain": st.integers(0, 10),
    }
)


def list_plan_rows(patient):
    return [*patient.plans.values(), *PlanItem.objects.filter(plan__patient=patient).values()]


@pytest.mark.django_db
@settings(derandomize=True, max_examples=15, deadline=None)
@given(
    level=st.integers(1, 10),
    sessions=st.lists(session_fields, min_size=3, max_size=4),
    is_supervised=st.booleans(),
    scores=st.dictionaries(st.sampled_from(Domain), st.integers(0, 10), min_size=1),
)
def test_no_engine_run_changes_the_plan(level, sessions, is_supervised, scores):
    patient = PatientFactory()
    plan_item = publish_item(patient, level=level)
    client = create_client(patient.therapist if is_supervised else patient.user)
    expected_rows = list_plan_rows(patient)

    for fields in sessions:
        assert client.post("/sessions", build_session_body(plan_item, **fields)).status_code == 201
    run_nightly_engine()
    submit_assessment(
        patient=patient, therapist=patient.therapist, assessment_id=uuid4(), scores=scores, notes={}
    )
    run_engine(patient=patient)

    assert list_plan_rows(patient) == expected_rows
