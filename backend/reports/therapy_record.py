"""Everything that a patient's device needs offline, in one response."""

from dataclasses import dataclass
from datetime import date, timedelta

from django.utils import timezone

from accounts.models import User
from patients.selectors import PatientRow, get_own_profile
from plans.models import Plan
from plans.selectors import list_plans
from therapy_sessions.models import PainAlert, Session
from therapy_sessions.selectors import list_pain_alerts, list_sessions

# Nine weeks cover eight whole calendar weeks in every time zone.
SESSION_WINDOW = timedelta(weeks=9)


@dataclass(frozen=True, kw_only=True)
class TherapyRecord:
    """Each list is ordered oldest first. Only `sessions` is limited to a window."""

    profile: PatientRow
    plans: list[Plan]
    sessions: list[Session]
    practice_dates: list[date]
    pain_alerts: list[PainAlert]


def get_therapy_record(*, caller: User) -> TherapyRecord:
    sessions = list_sessions(caller=caller)
    return TherapyRecord(
        profile=get_own_profile(caller=caller),
        plans=list(list_plans(caller=caller).order_by("version")),
        sessions=list(sessions.filter(started_at__gt=timezone.now() - SESSION_WINDOW).order_by("started_at")),
        practice_dates=list(sessions.order_by("local_date").values_list("local_date", flat=True).distinct()),
        pain_alerts=list(list_pain_alerts(caller=caller).order_by("received_at")),
    )
