"""The rule that adds an exercise for a low-scoring domain without a plan item."""

from engine.evidence import list_undecided_pain_reports
from engine.types import Domain, EngineInput, Evidence, ExerciseSpec, Proposal, ProposalKind, RuleId

MAX_SCORE_NEEDING_EXERCISE = 4
MAX_SEVERE_SCORE = 2
MODERATE_START_LEVEL = 3
SEVERE_START_DOSE = {"sessionsPerWeek": 3, "minutes": 5}
MODERATE_START_DOSE = {"sessionsPerWeek": 5, "minutes": 10}


def evaluate_domain(domain: Domain, engine_input: EngineInput) -> Proposal | None:
    if not _needs_exercise(domain, engine_input):
        return None

    score = engine_input.domain_scores[domain].score
    is_severe = score <= MAX_SEVERE_SCORE
    candidates = _rank_exercises(domain, is_severe, engine_input)
    excluded_ids = _get_exercise_ids_removed_for_pain(engine_input)
    exercise = next((candidate for candidate in candidates if candidate.id not in excluded_ids), None)
    if exercise is None:
        return None

    replaces_painful_exercise = exercise != candidates[0]
    if is_severe or replaces_painful_exercise:
        level = exercise.min_level
    else:
        level = min(max(MODERATE_START_LEVEL, exercise.min_level), exercise.max_level)
    return Proposal(
        rule_id=RuleId.UNCOVERED_DOMAIN,
        kind=ProposalKind.ADD,
        exercise_id=exercise.id,
        proposed={"level": level, **(SEVERE_START_DOSE if is_severe else MODERATE_START_DOSE)},
        evidence=Evidence(domain_score=score),
    )


def _needs_exercise(domain: Domain, engine_input: EngineInput) -> bool:
    domain_score = engine_input.domain_scores.get(domain)
    if domain_score is None or domain_score.score > MAX_SCORE_NEEDING_EXERCISE:
        return False
    catalogue = engine_input.catalogue
    is_covered = any(catalogue[item.exercise_id].domain == domain for item in engine_input.plan_items)
    is_rejected_since_assessment = any(
        decision.kind == ProposalKind.ADD
        and not decision.is_accepted
        and catalogue[decision.exercise_id].domain == domain
        and decision.decided_at > domain_score.assessed_at
        for decision in engine_input.decisions
    )
    return not is_covered and not is_rejected_since_assessment


def _rank_exercises(domain: Domain, is_severe: bool, engine_input: EngineInput) -> list[ExerciseSpec]:
    """Return the exercises of `domain`, most preferred first."""

    def get_rank(exercise: ExerciseSpec) -> int:
        if exercise.is_severe_default:
            return 0 if is_severe else 2
        return 1 if exercise.is_domain_default else 3

    exercises = [exercise for exercise in engine_input.catalogue.values() if exercise.domain == domain]
    return sorted(exercises, key=lambda exercise: (get_rank(exercise), exercise.id))


def _get_exercise_ids_removed_for_pain(engine_input: EngineInput) -> set[str]:
    removed_by_recommendation = {
        decision.exercise_id
        for decision in engine_input.decisions
        if decision.is_accepted
        and decision.rule_id == RuleId.HIGH_PAIN
        and decision.kind == ProposalKind.REMOVE
    }
    removed_in_editor = {
        item.exercise_id
        for item in engine_input.removed_items
        if list_undecided_pain_reports(item, engine_input)
    }
    return removed_by_recommendation | removed_in_editor
