from engine.types import ProposalKind, RuleId
from tests.engine.builders import (
    build_decision,
    build_item,
    build_pain_report,
    build_three_sessions,
    get_time,
    list_proposals,
)


def test_pain_lowers_level():
    [proposal] = list_proposals(build_item(level=3), pain_reports=[build_pain_report()])

    assert (proposal.rule_id, proposal.proposed) == (RuleId.HIGH_PAIN, {"level": 2})


def test_pain_at_minimum_level_removes_5_minutes():
    [proposal] = list_proposals(build_item(level=1, minutes=15), pain_reports=[build_pain_report()])

    assert proposal.proposed == {"minutes": 10}


def test_minutes_are_clamped_to_5():
    [proposal] = list_proposals(build_item(level=1, minutes=7), pain_reports=[build_pain_report()])

    assert proposal.proposed == {"minutes": 5}


def test_pain_at_minimum_level_and_minutes_removes_item():
    [proposal] = list_proposals(build_item(level=1, minutes=5), pain_reports=[build_pain_report()])

    assert proposal.kind == ProposalKind.REMOVE


def test_pain_takes_precedence_over_reached_target():
    [proposal] = list_proposals(
        build_item(), sessions=build_three_sessions(), pain_reports=[build_pain_report()]
    )

    assert proposal.rule_id == RuleId.HIGH_PAIN


def test_pain_still_counts_after_a_raise():
    item = build_item(changed_at=get_time(2), reduced_at=get_time(0))

    [proposal] = list_proposals(item, pain_reports=[build_pain_report(day=1)])

    assert proposal.rule_id == RuleId.HIGH_PAIN


def test_pain_before_a_reduction_does_not_count():
    item = build_item(changed_at=get_time(2), reduced_at=get_time(2))

    assert list_proposals(item, pain_reports=[build_pain_report(day=1)]) == []


def test_pain_cited_by_a_decision_does_not_count():
    report = build_pain_report(day=1)
    decision = build_decision(day=2, rule_id=RuleId.HIGH_PAIN, cited_pain_report_ids=frozenset([report.id]))

    assert list_proposals(build_item(), pain_reports=[report], decisions=[decision]) == []


def test_pain_still_counts_after_a_decision_that_did_not_cite_it():
    [proposal] = list_proposals(
        build_item(), pain_reports=[build_pain_report(day=1)], decisions=[build_decision(day=2)]
    )

    assert proposal.rule_id == RuleId.HIGH_PAIN


def test_pain_in_another_exercise_does_not_count():
    assert list_proposals(build_item(), pain_reports=[build_pain_report(exercise_id="memory-cards")]) == []
