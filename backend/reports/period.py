from dataclasses import dataclass
from datetime import date, datetime, timedelta

from django.db.models import Max, Min, QuerySet
from django.utils import timezone

from patients.models import Patient
from therapy_sessions.models import Session


@dataclass(frozen=True, kw_only=True)
class Period:
    """The days from `start_date` to `end_date`, both included, for a reader at `utc_offset`."""

    start_date: date
    end_date: date
    utc_offset: timedelta

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    def list_dates(self, *, step_days: int) -> list[date]:
        return [self.start_date + timedelta(days=offset) for offset in range(0, self.day_count, step_days)]

    def get_local_date(self, instant: datetime) -> date:
        return (instant + self.utc_offset).date()


def resolve_period(
    patient: Patient, *, utc_offset_minutes: int, start_date: date | None = None, end_date: date | None = None
) -> Period:
    """Return the requested period. An omitted date extends it over the patient's whole record."""
    utc_offset = timedelta(minutes=utc_offset_minutes)
    first_assessed_at = patient.assessments.aggregate(first=Min("created_at"))["first"]
    instants = [patient.user.created_at, first_assessed_at, timezone.now()]
    session_dates = patient.sessions.aggregate(Min("local_date"), Max("local_date")).values()
    known_dates = [
        *((instant + utc_offset).date() for instant in instants if instant),
        *(day for day in (*session_dates, start_date, end_date) if day),
    ]
    return Period(
        start_date=start_date or min(known_dates),
        end_date=end_date or max(known_dates),
        utc_offset=utc_offset,
    )


def list_period_sessions(patient: Patient, period: Period) -> QuerySet[Session]:
    sessions = patient.sessions.filter(local_date__range=(period.start_date, period.end_date))
    return sessions.order_by("started_at", "id")
