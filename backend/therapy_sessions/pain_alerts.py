from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from core.errors import ConflictError, IdConflictError
from notifications.services import queue_mail
from patients.models import Patient
from patients.services import lock_patient, publish_patient_change
from plans.models import PlanItem
from therapy_sessions.models import PainAlert
from therapy_sessions.patient_summary import refresh_pain_summary
from therapy_sessions.services import MAX_SESSION_AGE

# Mail leaves the clinic's systems, so it holds no name and no health data.
ALERT_MAIL_TEMPLATES = {
    "en": ("Mendway: a patient needs your attention", "Open Mendway and choose “Needs attention”."),
    "de": (
        "Mendway: Jemand braucht Ihre Aufmerksamkeit",
        "Öffnen Sie Mendway und wählen Sie „Handlungsbedarf“.",
    ),
    "es": ("Mendway: un paciente necesita su atención", "Abra Mendway y elija «Requiere atención»."),
}


def create_pain_alert(
    *, patient: Patient, plan_item: PlanItem, alert_id: UUID, pain: int, local_date: date | None
) -> tuple[PainAlert, bool]:
    """Raise an alert for the locked `patient`. Return the stored alert and whether `alert_id` was new."""
    today = timezone.now().date()
    if local_date is None or not today - MAX_SESSION_AGE <= local_date <= today + timedelta(days=1):
        local_date = today
    alert, is_created = PainAlert.objects.get_or_create(
        id=alert_id,
        defaults={
            "patient": patient,
            "plan_item": plan_item,
            "exercise_id": plan_item.exercise_id,
            "pain": pain,
            "local_date": local_date,
        },
    )
    if alert.patient_id != patient.pk:
        raise IdConflictError
    if is_created:
        refresh_pain_summary(patient)
        subject, body = ALERT_MAIL_TEMPLATES[patient.therapist.language]
        queue_mail(recipient=patient.therapist.email, subject=subject, body=body)
    return alert, is_created


@transaction.atomic
def acknowledge_pain_alert(*, alert: PainAlert, acknowledged_by: User, note: str) -> PainAlert:
    """Close `alert`. Raise ConflictError if that would discard `note` because it is already closed."""
    patient = lock_patient(alert.patient_id)
    alert.refresh_from_db()
    if alert.acknowledged_at is not None:
        if note and note != alert.note:
            raise ConflictError(
                "alert_acknowledged", "The alert is already acknowledged; note was not saved."
            )
        return alert
    alert.acknowledged_at = timezone.now()
    alert.acknowledged_by = acknowledged_by
    alert.note = note
    alert.save()
    refresh_pain_summary(patient)
    publish_patient_change(patient)
    return alert
