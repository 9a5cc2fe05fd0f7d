"""Each count includes the query that authenticates the request."""

import pytest

from tests.bodies import build_pain_alert_body
from tests.factories import PatientFactory, SessionFactory, publish_item


@pytest.mark.parametrize(
    ("path", "expected_query_count"),
    [
        ("/plans", 3),
        ("/sessions", 2),
        ("/assessments", 2),
        ("/recommendations", 2),
        ("/pain-alerts", 2),
    ],
)
def test_list_makes_no_query_per_row(
    therapist, therapist_client, django_assert_num_queries, path, expected_query_count
):
    for patient in PatientFactory.create_batch(5, therapist=therapist):
        item = publish_item(patient)
        SessionFactory(plan_item=item)
        therapist_client.post("/pain-alerts", build_pain_alert_body(item))
        therapist_client.post("/assessments", {"patientId": str(patient.pk), "scores": {"memory": 8}})

    with django_assert_num_queries(expected_query_count):
        assert len(therapist_client.get(path).json()["results"]) == 5
