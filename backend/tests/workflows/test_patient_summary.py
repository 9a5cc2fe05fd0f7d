"""No writer may overwrite a patient's summary columns with values that it read before the lock."""

from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from django.utils import timezone

from patients.invites import regenerate_invite
from patients.services import update_patient
from tests.bodies import build_session_body
from tests.clients import create_client, send_concurrently
from tests.factories import SessionFactory, publish_item
from workflows.archive_patient import archive_patient
from workflows.record_session import record_pain
from workflows.run_engine import run_engine


def update_goal(patient):
    update_patient(patient=patient, changed_by=patient.therapist, fields={"goal": "Walk again"})


@pytest.mark.parametrize(
    "write_patient",
    [
        update_goal,
        partial(regenerate_invite, should_revoke_devices=False),
        archive_patient,
        run_engine,
        publish_item,
    ],
    ids=["update", "invite", "archive", "engine", "plan"],
)
def test_write_through_a_stale_instance_keeps_the_summary(patient, write_patient):
    item = publish_item(patient)
    sessions = SessionFactory.create_batch(3, plan_item=item, mood=1)
    record_pain(caller=patient.user, alert_id=uuid4(), plan_item_id=item.id, pain=8)

    write_patient(patient=patient)

    patient.refresh_from_db()
    assert (patient.first_plan_at, patient.planned_weekly_minutes) == (item.plan.created_at, 70)
    assert (patient.last_session_at, patient.has_low_mood) == (sessions[-1].started_at, True)
    assert (patient.open_pain_alert_count, patient.max_open_pain) == (1, 8)


@pytest.mark.django_db(transaction=True)
def test_summary_includes_every_concurrent_upload(patient):
    item = publish_item(patient)
    start_times = [timezone.now() - timedelta(days=age_days) for age_days in range(6)]
    bodies = [build_session_body(item, startedAt=time.isoformat(), pain=8, mood=1) for time in start_times]

    send_concurrently([partial(create_client(patient.user).post, "/sessions", body) for body in bodies])

    patient.refresh_from_db()
    assert (patient.last_session_at, patient.has_low_mood) == (start_times[0], True)
    assert patient.open_pain_alert_count == 6
