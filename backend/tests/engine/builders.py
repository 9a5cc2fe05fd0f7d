from datetime import UTC, datetime, timedelta
from uuid import uuid4

from engine.proposals import compute_proposals
from engine.types import (
    Decision,
    DomainScore,
    EngineInput,
    PainReport,
    PlanItemState,
    ProposalKind,
    RuleId,
    SessionRecord,
)
from exercises.catalogue import CATALOGUE

# Its levels are 1-10 and its target score is 90, so a raise needs 72.
EXERCISE_ID = "target-tapping"


def get_time(day):
    """Return the time `day` days after the plan item was added."""
    return datetime(2026, 3, 1, 9, tzinfo=UTC) + timedelta(days=day)


def build_item(**overrides):
    defaults = {
        "exercise_id": EXERCISE_ID,
        "level": 3,
        "minutes": 10,
        "changed_at": get_time(0),
        "reduced_at": get_time(0),
    }
    return PlanItemState(**(defaults | overrides))


def build_session(day=1, **overrides):
    defaults = {
        "id": uuid4(),
        "exercise_id": EXERCISE_ID,
        "started_at": get_time(day),
        "received_at": get_time(day),
        "local_date": get_time(day).date(),
        "level": 3,
        "duration_sec": 600,
        "score": 85,
        "effort": 2,
        "pain": 0,
    }
    return SessionRecord(**(defaults | overrides))


def build_three_sessions(**overrides):
    return [build_session(day, **overrides) for day in (1, 2, 3)]


def build_pain_report(day=1, exercise_id=EXERCISE_ID):
    time = get_time(day)
    return PainReport(id=uuid4(), exercise_id=exercise_id, received_at=time, local_date=time.date(), pain=8)


def build_decision(day, **overrides):
    defaults = {
        "exercise_id": EXERCISE_ID,
        "rule_id": RuleId.TARGET_REACHED,
        "kind": ProposalKind.LEVEL,
        "is_accepted": False,
        "decided_at": get_time(day),
    }
    return Decision(**(defaults | overrides))


def build_domain_scores(domain, score, day=0):
    return {domain: DomainScore(score=score, assessed_at=get_time(day))}


def list_proposals(*plan_items, **records):
    return compute_proposals(EngineInput(catalogue=CATALOGUE, plan_items=plan_items, **records))
