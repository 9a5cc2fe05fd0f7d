"""Which of a patient's records count as evidence for a plan item."""

from collections.abc import Sequence
from datetime import datetime

from engine.types import Decision, EngineInput, PainReport, PlanItemState, SessionRecord


def get_evidence_start(item: PlanItemState, decisions: Sequence[Decision]) -> datetime:
    """Return the later of the item's last change and the last decision about its exercise."""
    decision_times = [
        decision.decided_at for decision in decisions if decision.exercise_id == item.exercise_id
    ]
    return max([item.changed_at, *decision_times])


def list_evidence_sessions(item: PlanItemState, engine_input: EngineInput) -> list[SessionRecord]:
    """Return the item's sessions received since its evidence start, ordered by `started_at`."""
    evidence_start = get_evidence_start(item, engine_input.decisions)
    sessions = [
        session
        for session in engine_input.sessions
        if session.exercise_id == item.exercise_id and session.received_at > evidence_start
    ]
    return sorted(sessions, key=lambda session: (session.started_at, session.received_at, session.id))


def list_undecided_pain_reports(item: PlanItemState, engine_input: EngineInput) -> list[PainReport]:
    """Return the item's pain reports that no reduction followed and no decided recommendation cited."""
    decided_ids = {
        report_id for decision in engine_input.decisions for report_id in decision.cited_pain_report_ids
    }
    reports = [
        report
        for report in engine_input.pain_reports
        if report.exercise_id == item.exercise_id
        and report.received_at > item.reduced_at
        and report.id not in decided_ids
    ]
    return sorted(reports, key=lambda report: (report.local_date, report.received_at, report.id))
