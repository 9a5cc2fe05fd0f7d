from dataclasses import asdict, dataclass, fields
from uuid import UUID

from accounts.models import User
from core.errors import ConflictError, InvalidFieldError
from patients.models import Patient
from patients.selectors import build_access_filter
from plans.models import Plan, PlanItem, PlanStatus
from plans.selectors import get_active_plan_version, list_active_plan_items


@dataclass(frozen=True, kw_only=True)
class PlanItemInput:
    exercise_id: str
    sessions_per_week: int
    minutes: int
    level: int
    device: str
    patient_instructions: str = ""
    requires_assistance: bool = False


def lock_patient_by_plan_item(*, caller: User, plan_item_id: UUID) -> tuple[Patient, PlanItem]:
    """Lock the patient who owns `plan_item_id`, in any plan version. Return the patient and the item."""
    plan_items = PlanItem.objects.select_related("plan__patient").select_for_update(of=["plan__patient"])
    try:
        plan_item = plan_items.get(build_access_filter(caller, "plan__patient"), id=plan_item_id)
    except PlanItem.DoesNotExist as error:
        raise InvalidFieldError("planItemId", "No plan item has this id.") from error
    return plan_item.plan.patient, plan_item


def list_active_item_inputs(patient: Patient) -> list[PlanItemInput]:
    """Return the items of the active plan in the form that a new version takes."""
    field_names = [field.name for field in fields(PlanItemInput)]
    return [PlanItemInput(**row) for row in list_active_plan_items(patient).values(*field_names)]


def create_plan_version(
    *, patient: Patient, created_by: User, base_version: int, items: list[PlanItemInput]
) -> Plan:
    """Supersede the active plan of the locked `patient`. Raise ConflictError if `base_version` is stale."""
    active_version = get_active_plan_version(patient)
    if base_version != active_version:
        raise ConflictError(
            "stale_plan", f"baseVersion is {base_version}, but the active version is {active_version}."
        )

    previous_items = {item.exercise_id: item for item in list_active_plan_items(patient)}
    patient.plans.filter(status=PlanStatus.ACTIVE).update(status=PlanStatus.SUPERSEDED)
    plan = Plan.objects.create(patient=patient, version=active_version + 1, created_by=created_by)
    plan_items = PlanItem.objects.bulk_create(
        _build_plan_item(plan, position, item, previous_items.get(item.exercise_id))
        for position, item in enumerate(items)
    )
    patient.first_plan_at = patient.first_plan_at or plan.created_at
    patient.planned_weekly_minutes = sum(item.weekly_minutes for item in plan_items)
    patient.save(update_fields=["first_plan_at", "planned_weekly_minutes"])
    return plan


def _build_plan_item(
    plan: Plan, position: int, item_input: PlanItemInput, previous: PlanItem | None
) -> PlanItem:
    item = PlanItem(
        plan=plan,
        position=position,
        changed_at=plan.created_at,
        reduced_at=plan.created_at,
        **asdict(item_input),
    )
    if previous is None:
        return item
    has_same_dose = (item.sessions_per_week, item.minutes) == (previous.sessions_per_week, previous.minutes)
    if item.level == previous.level and has_same_dose:
        item.changed_at = previous.changed_at
    if item.level >= previous.level and item.weekly_minutes >= previous.weekly_minutes:
        item.reduced_at = previous.reduced_at
    return item
