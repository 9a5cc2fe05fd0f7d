import pytest

from engine.types import Domain, ProposalKind, RuleId
from tests.engine.builders import (
    build_decision,
    build_domain_scores,
    build_item,
    build_session,
    build_three_sessions,
    get_time,
    list_proposals,
)


def build_sessions_with_efforts(efforts):
    return [build_session(day, effort=effort) for day, effort in enumerate(efforts, start=1)]


@pytest.mark.parametrize("efforts", [[4], [3, 5], [3, 4, 5], [1, 4, 4, 4]])
def test_mean_effort_of_4_lowers_level(efforts):
    [proposal] = list_proposals(build_item(level=3), sessions=build_sessions_with_efforts(efforts))

    assert (proposal.rule_id, proposal.proposed) == (RuleId.HIGH_EFFORT, {"level": 2})


def test_mean_effort_between_3_and_4_changes_nothing():
    assert list_proposals(build_item(), sessions=build_sessions_with_efforts([3, 3, 4])) == []


def test_high_effort_at_minimum_level_removes_5_minutes():
    [proposal] = list_proposals(build_item(level=1, minutes=10), sessions=[build_session(level=1, effort=5)])

    assert proposal.proposed == {"minutes": 5}


def test_high_effort_at_minimum_level_and_minutes_changes_nothing():
    assert list_proposals(build_item(level=1, minutes=5), sessions=[build_session(level=1, effort=5)]) == []


def test_three_sessions_at_80_percent_of_target_with_effort_3_raise_level():
    [proposal] = list_proposals(build_item(level=3), sessions=build_three_sessions(score=72, effort=3))

    assert (proposal.rule_id, proposal.proposed) == (RuleId.TARGET_REACHED, {"level": 4})


@pytest.mark.parametrize("score", [71.9, None])
def test_one_session_without_80_percent_of_target_prevents_raise(score):
    sessions = [build_session(1), build_session(2, score=score), build_session(3)]

    assert list_proposals(build_item(), sessions=sessions) == []


def test_two_sessions_do_not_raise_level():
    assert list_proposals(build_item(), sessions=[build_session(1), build_session(2)]) == []


def test_sessions_at_another_level_do_not_raise_level():
    assert list_proposals(build_item(level=3), sessions=build_three_sessions(level=2)) == []


def test_last_three_sessions_are_chosen_by_start_time():
    late_upload = build_session(day=0.5, score=10, received_at=get_time(4))

    [proposal] = list_proposals(build_item(), sessions=[*build_three_sessions(), late_upload])

    assert proposal.rule_id == RuleId.TARGET_REACHED


def test_sessions_received_before_the_last_change_do_not_count():
    assert list_proposals(build_item(changed_at=get_time(1.5)), sessions=build_three_sessions()) == []


def test_sessions_received_before_the_last_decision_do_not_count():
    decisions = [build_decision(day=1.5)]

    assert list_proposals(build_item(), sessions=build_three_sessions(), decisions=decisions) == []


@pytest.mark.parametrize(("domain_score", "expected_kinds"), [(9, [ProposalKind.REMOVE]), (8, [])])
def test_reached_target_at_maximum_level_removes_item_from_domain_score_9(domain_score, expected_kinds):
    proposals = list_proposals(
        build_item(level=10),
        sessions=build_three_sessions(level=10),
        domain_scores=build_domain_scores(Domain.FINE_MOTOR, domain_score),
    )

    assert [proposal.kind for proposal in proposals] == expected_kinds


def test_three_days_under_half_of_the_minutes_remove_5_minutes():
    sessions = build_three_sessions(duration_sec=299, score=50)

    [proposal] = list_proposals(build_item(minutes=10), sessions=sessions)

    assert (proposal.rule_id, proposal.proposed) == (RuleId.SHORT_SESSIONS, {"minutes": 5})


def test_short_sessions_of_one_day_add_up():
    sessions = [build_session(day, duration_sec=150, score=50) for day in (1, 2, 3, 3.1)]

    assert list_proposals(build_item(minutes=10), sessions=sessions) == []
