from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID


class Domain(StrEnum):
    UPPER_LIMB = "upperLimb"
    LOWER_LIMB = "lowerLimb"
    FINE_MOTOR = "fineMotor"
    ATTENTION = "attention"
    MEMORY = "memory"
    SPEECH = "speech"


class RuleId(StrEnum):
    HIGH_PAIN = "high_pain"
    HIGH_EFFORT = "high_effort"
    TARGET_REACHED = "target_reached"
    SHORT_SESSIONS = "short_sessions"
    UNCOVERED_DOMAIN = "uncovered_domain"


class ProposalKind(StrEnum):
    ADD = "add"
    REMOVE = "remove"
    LEVEL = "level"
    DOSE = "dose"


@dataclass(frozen=True, kw_only=True)
class ExerciseSpec:
    """What the engine needs to know about a catalogue entry."""

    id: str
    domain: Domain
    min_level: int
    max_level: int
    target_score: int
    is_domain_default: bool = False
    is_severe_default: bool = False


@dataclass(frozen=True, kw_only=True)
class PlanItemState:
    exercise_id: str
    level: int
    minutes: int
    # When the level or dose last changed, and when either last decreased. Adding the item sets both.
    changed_at: datetime
    reduced_at: datetime


@dataclass(frozen=True, kw_only=True)
class DomainScore:
    score: int
    assessed_at: datetime


@dataclass(frozen=True, kw_only=True)
class SessionRecord:
    id: UUID
    exercise_id: str
    started_at: datetime
    received_at: datetime
    local_date: date
    level: int
    duration_sec: int
    score: float | None
    effort: int
    pain: int


@dataclass(frozen=True, kw_only=True)
class PainReport:
    """Pain of 7 or more, from a session or from an exercise that ended before it became one."""

    id: UUID
    exercise_id: str
    received_at: datetime
    local_date: date
    pain: int


@dataclass(frozen=True, kw_only=True)
class Decision:
    """A therapist's acceptance or rejection of an earlier recommendation."""

    exercise_id: str
    rule_id: RuleId
    kind: ProposalKind
    is_accepted: bool
    decided_at: datetime
    cited_pain_report_ids: frozenset[UUID] = frozenset()


@dataclass(frozen=True, kw_only=True)
class EngineInput:
    catalogue: Mapping[str, ExerciseSpec]
    plan_items: Sequence[PlanItemState] = ()
    # The last state of exercises that an earlier plan version held and the active one does not.
    removed_items: Sequence[PlanItemState] = ()
    domain_scores: Mapping[Domain, DomainScore] = field(default_factory=dict)
    sessions: Sequence[SessionRecord] = ()
    pain_reports: Sequence[PainReport] = ()
    decisions: Sequence[Decision] = ()


@dataclass(frozen=True, kw_only=True)
class Evidence:
    """The records that made a rule match, oldest first."""

    sessions: Sequence[SessionRecord] = ()
    pain_reports: Sequence[PainReport] = ()
    domain_score: int | None = None


@dataclass(frozen=True, kw_only=True)
class Proposal:
    rule_id: RuleId
    kind: ProposalKind
    exercise_id: str
    # The changed plan item fields under their API names, after and before the change.
    proposed: Mapping[str, int] = field(default_factory=dict)
    current: Mapping[str, int] = field(default_factory=dict)
    evidence: Evidence
