"""The figures of a progress report. reports.pdf lays them out."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date

from accounts.models import User
from patients.models import Patient
from plans.models import Plan, PlanStatus
from plans.selectors import list_plans
from reports.period import Period, list_period_sessions
from therapy_sessions.models import PainAlert, Session
from therapy_sessions.selectors import list_pain_alerts


@dataclass(frozen=True, kw_only=True)
class DatedScore:
    score: int
    local_date: date


@dataclass(frozen=True, kw_only=True)
class ExerciseSeries:
    """One exercise on one device, because scores from a tablet and a headset are not comparable."""

    exercise_id: str
    device: str
    sessions: list[Session]

    @property
    def scored_sessions(self) -> list[Session]:
        return [session for session in self.sessions if "score" in session.metrics]


@dataclass(frozen=True, kw_only=True)
class ProgressReport:
    """Each list is ordered oldest first."""

    patient: Patient
    author: User
    period: Period
    scores_by_domain: dict[str, list[DatedScore]]
    sessions: list[Session]
    exercise_series: list[ExerciseSeries]
    pain_alerts: list[PainAlert]
    active_plan: Plan | None


def get_progress_report(*, caller: User, patient: Patient, period: Period) -> ProgressReport:
    sessions = list(list_period_sessions(patient, period))
    pain_alerts = list_pain_alerts(caller=caller).filter(
        patient=patient, local_date__range=(period.start_date, period.end_date)
    )
    return ProgressReport(
        patient=patient,
        author=caller,
        period=period,
        scores_by_domain=_group_scores_by_domain(patient, period),
        sessions=sessions,
        exercise_series=_group_into_series(sessions),
        pain_alerts=list(pain_alerts.order_by("local_date", "received_at")),
        active_plan=list_plans(caller=caller).filter(patient=patient, status=PlanStatus.ACTIVE).first(),
    )


def sum_minutes(sessions: list[Session]) -> int:
    """Return whole minutes, rounded half up as in the app."""
    return (sum(session.duration_sec for session in sessions) + 30) // 60


def sum_repetitions(sessions: list[Session]) -> int:
    return int(sum(session.metrics.get("repetitionCount", 0) for session in sessions))


def _group_scores_by_domain(patient: Patient, period: Period) -> dict[str, list[DatedScore]]:
    """Return each domain's scores in `period`, after its last earlier score as the baseline."""
    scores_by_domain: dict[str, list[DatedScore]] = {}
    for scores, created_at in patient.assessments.order_by("created_at").values_list("scores", "created_at"):
        local_date = period.get_local_date(created_at)
        for domain, score in scores.items():
            dated_score = DatedScore(score=score, local_date=local_date)
            if local_date < period.start_date:
                scores_by_domain[domain] = [dated_score]
            elif local_date <= period.end_date:
                scores_by_domain.setdefault(domain, []).append(dated_score)
    return scores_by_domain


def _group_into_series(sessions: list[Session]) -> list[ExerciseSeries]:
    groups = defaultdict(list)
    for session in sessions:
        groups[session.exercise_id, session.device].append(session)
    return [
        ExerciseSeries(exercise_id=exercise_id, device=device, sessions=groups[exercise_id, device])
        for exercise_id, device in sorted(groups)
    ]
