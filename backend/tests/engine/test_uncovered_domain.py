import pytest

from engine.types import Domain, ProposalKind, RuleId
from tests.engine.builders import (
    build_decision,
    build_domain_scores,
    build_item,
    build_pain_report,
    list_proposals,
)


@pytest.mark.parametrize(
    ("domain", "score", "expected_exercise_id"),
    [
        (Domain.FINE_MOTOR, 0, "target-tapping"),
        (Domain.UPPER_LIMB, 2, "table-slides"),
        (Domain.UPPER_LIMB, 3, "reach-and-drag"),
        (Domain.LOWER_LIMB, 4, "seated-marching"),
        (Domain.ATTENTION, 4, "visual-scanning"),
        (Domain.MEMORY, 4, "memory-cards"),
        (Domain.SPEECH, 2, "word-picture-matching"),
        (Domain.SPEECH, 3, "read-aloud"),
    ],
)
def test_low_score_adds_the_default_exercise(domain, score, expected_exercise_id):
    [proposal] = list_proposals(domain_scores=build_domain_scores(domain, score))

    assert (proposal.kind, proposal.exercise_id) == (ProposalKind.ADD, expected_exercise_id)


@pytest.mark.parametrize(
    ("score", "expected"),
    [
        (2, {"level": 1, "sessionsPerWeek": 3, "minutes": 5}),
        (3, {"level": 3, "sessionsPerWeek": 5, "minutes": 10}),
    ],
)
def test_level_and_dose_follow_the_score(score, expected):
    [proposal] = list_proposals(domain_scores=build_domain_scores(Domain.MEMORY, score))

    assert proposal.proposed == expected


def test_score_of_5_adds_nothing():
    assert list_proposals(domain_scores=build_domain_scores(Domain.MEMORY, 5)) == []


def test_unassessed_domains_add_nothing():
    assert list_proposals(domain_scores={}) == []


def test_any_exercise_of_the_domain_covers_it():
    item = build_item(exercise_id="path-tracing")

    assert list_proposals(item, domain_scores=build_domain_scores(Domain.FINE_MOTOR, 3)) == []


@pytest.mark.parametrize(("assessment_day", "expected_count"), [(0, 0), (2, 1)])
def test_rejected_addition_returns_only_after_a_new_assessment(assessment_day, expected_count):
    rejection = build_decision(day=1, rule_id=RuleId.UNCOVERED_DOMAIN, kind=ProposalKind.ADD)
    domain_scores = build_domain_scores(Domain.FINE_MOTOR, 3, day=assessment_day)

    assert len(list_proposals(domain_scores=domain_scores, decisions=[rejection])) == expected_count


def test_exercise_removed_for_pain_is_replaced_at_minimum_level():
    removal = build_decision(day=1, rule_id=RuleId.HIGH_PAIN, kind=ProposalKind.REMOVE, is_accepted=True)

    [proposal] = list_proposals(domain_scores=build_domain_scores(Domain.FINE_MOTOR, 4), decisions=[removal])

    assert (proposal.exercise_id, proposal.proposed["level"]) == ("path-tracing", 1)


def test_exercise_removed_in_the_editor_with_undecided_pain_is_replaced():
    [proposal] = list_proposals(
        domain_scores=build_domain_scores(Domain.FINE_MOTOR, 4),
        removed_items=[build_item()],
        pain_reports=[build_pain_report()],
    )

    assert proposal.exercise_id == "path-tracing"
