from datetime import date
from uuid import UUID

from django.db import transaction

from accounts.models import User
from exercises.catalogue import ExerciseDevice
from headsets.job_states import acknowledge_result
from patients.services import publish_patient_change
from plans.services import lock_patient_by_plan_item
from therapy_sessions.models import MIN_ALERT_PAIN, PainAlert, Session
from therapy_sessions.pain_alerts import create_pain_alert
from therapy_sessions.services import SessionInput, create_session
from workflows.run_engine import refresh_recommendations


@transaction.atomic
def record_session(
    *, caller: User, session_input: SessionInput, device_id: UUID | None = None
) -> tuple[Session, bool]:
    """Store a session once, however often it is sent. Return it and whether its id was new.

    The uploading `device_id` gets no live event: it refreshes once, after its whole queue.
    """
    patient, plan_item = lock_patient_by_plan_item(caller=caller, plan_item_id=session_input.plan_item_id)
    session, is_created = create_session(
        patient=patient, plan_item=plan_item, recorded_by=caller, session_input=session_input
    )
    if not is_created:
        return session, False

    if session.device == ExerciseDevice.HEADSET:
        acknowledge_result(patient=patient, job_id=session.id)
    has_high_pain = session.pain >= MIN_ALERT_PAIN
    if has_high_pain:
        create_pain_alert(
            patient=patient,
            plan_item=plan_item,
            alert_id=session.id,
            pain=session.pain,
            local_date=session.local_date,
        )
    if has_high_pain or session.supervised:
        refresh_recommendations(patient)
    publish_patient_change(patient, excluded_device_id=device_id)
    return session, True


@transaction.atomic
def record_pain(
    *, caller: User, alert_id: UUID, plan_item_id: UUID, pain: int, local_date: date | None = None
) -> tuple[PainAlert, bool]:
    """Raise an alert for an exercise that ended too early to be a session. Idempotent on `alert_id`."""
    patient, plan_item = lock_patient_by_plan_item(caller=caller, plan_item_id=plan_item_id)
    alert, is_created = create_pain_alert(
        patient=patient, plan_item=plan_item, alert_id=alert_id, pain=pain, local_date=local_date
    )
    if is_created:
        acknowledge_result(patient=patient, job_id=alert.id)
        refresh_recommendations(patient)
        publish_patient_change(patient)
    return alert, is_created
