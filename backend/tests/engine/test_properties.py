from collections.abc import Mapping
from copy import deepcopy
from dataclasses import replace
from datetime import timedelta

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from engine.proposals import compute_proposals
from engine.types import EngineInput, ProposalKind, RuleId
from exercises.catalogue import CATALOGUE
from tests.engine.strategies import generate_engine_inputs, generate_pain_reports

deterministic_settings = settings(
    derandomize=True, max_examples=150, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)


def shuffle_collection(collection, random):
    if isinstance(collection, Mapping):
        return dict(shuffle_collection(list(collection.items()), random))
    return random.sample(collection, len(collection))


@deterministic_settings
@given(generate_engine_inputs())
def test_equal_inputs_give_equal_proposals(engine_input):
    input_copy = deepcopy(engine_input)

    assert compute_proposals(engine_input) == compute_proposals(input_copy) == compute_proposals(engine_input)


@deterministic_settings
@given(generate_engine_inputs(), st.randoms(use_true_random=True))
def test_input_order_is_irrelevant(engine_input, random):
    shuffled_input = EngineInput(
        **{name: shuffle_collection(collection, random) for name, collection in vars(engine_input).items()}
    )

    assert compute_proposals(shuffled_input) == compute_proposals(engine_input)


@deterministic_settings
@given(generate_engine_inputs())
def test_proposed_values_stay_in_range(engine_input):
    for proposal in compute_proposals(engine_input):
        exercise = CATALOGUE[proposal.exercise_id]
        ranges = {
            "level": range(exercise.min_level, exercise.max_level + 1),
            "minutes": range(5, 61),
            "sessionsPerWeek": range(1, 15),
        }
        assert all(value in ranges[name] for name, value in proposal.proposed.items())


@deterministic_settings
@given(generate_engine_inputs())
def test_exercise_gets_at_most_one_proposal(engine_input):
    exercise_ids = [proposal.exercise_id for proposal in compute_proposals(engine_input)]

    assert len(exercise_ids) == len(set(exercise_ids))


@deterministic_settings
@given(generate_engine_inputs(min_item_count=1), st.data())
def test_undecided_pain_always_gives_a_reduction_and_never_a_raise(engine_input, data):
    item = engine_input.plan_items[0]
    received_at = st.just(item.reduced_at + timedelta(seconds=1))
    pain_report = data.draw(generate_pain_reports(item.exercise_id, received_at))

    proposals = compute_proposals(
        replace(engine_input, pain_reports=[*engine_input.pain_reports, pain_report])
    )

    [proposal] = [proposal for proposal in proposals if proposal.exercise_id == item.exercise_id]
    assert proposal.rule_id == RuleId.HIGH_PAIN
    assert proposal.proposed or proposal.kind == ProposalKind.REMOVE
    assert all(value < getattr(item, name) for name, value in proposal.proposed.items())
