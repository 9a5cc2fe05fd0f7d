"""Keeps the summary columns of a locked patient equal to their sessions and pain alerts."""

from patients.models import Patient
from therapy_sessions.models import Session

MAX_LOW_MOOD = 2
LOW_MOOD_RATING_COUNT = 3


def add_session_to_summary(*, patient: Patient, session: Session) -> None:
    # A session from an offline device can arrive after later ones.
    patient.last_session_at = max(session.started_at, patient.last_session_at or session.started_at)
    # A low mood cannot end a series of low moods, and no other mood can complete one.
    if session.mood is not None and (session.mood <= MAX_LOW_MOOD) != patient.has_low_mood:
        patient.has_low_mood = _are_latest_moods_low(patient)
    patient.save(update_fields=["last_session_at", "has_low_mood"])


def refresh_pain_summary(patient: Patient) -> None:
    open_pains = list(patient.pain_alerts.filter(acknowledged_at=None).values_list("pain", flat=True))
    patient.open_pain_alert_count = len(open_pains)
    patient.max_open_pain = max(open_pains, default=None)
    patient.save(update_fields=["open_pain_alert_count", "max_open_pain"])


def _are_latest_moods_low(patient: Patient) -> bool:
    latest_rated = patient.sessions.exclude(mood=None).order_by("-started_at")[:LOW_MOOD_RATING_COUNT]
    low_mood_count = Session.objects.filter(id__in=latest_rated, mood__lte=MAX_LOW_MOOD).count()
    return low_mood_count == LOW_MOOD_RATING_COUNT
