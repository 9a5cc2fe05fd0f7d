from engine.domain_rules import evaluate_domain
from engine.item_rules import evaluate_plan_item
from engine.types import Domain, EngineInput, Proposal


def compute_proposals(engine_input: EngineInput) -> list[Proposal]:
    """Return at most one proposal per exercise, ordered by exercise id."""
    proposals = [
        *(evaluate_plan_item(item, engine_input) for item in engine_input.plan_items),
        *(evaluate_domain(domain, engine_input) for domain in Domain),
    ]
    return sorted(filter(None, proposals), key=lambda proposal: proposal.exercise_id)
