from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from core.errors import NotFoundError
from patients.selectors import build_access_filter
from therapy_sessions.models import PainAlert, Session


def list_sessions(*, caller: User) -> QuerySet[Session]:
    return Session.objects.filter(build_access_filter(caller))


def get_session(*, caller: User, session_id: UUID) -> Session:
    session = list_sessions(caller=caller).filter(id=session_id).first()
    if session is None:
        raise NotFoundError("session")
    return session


def list_pain_alerts(*, caller: User) -> QuerySet[PainAlert]:
    return PainAlert.objects.filter(build_access_filter(caller)).select_related("acknowledged_by")


def get_pain_alert(*, caller: User, alert_id: UUID) -> PainAlert:
    alert = list_pain_alerts(caller=caller).filter(id=alert_id).first()
    if alert is None:
        raise NotFoundError("pain alert")
    return alert
