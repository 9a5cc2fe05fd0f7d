from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from core.errors import InvalidFieldError
from patients.models import Patient
from patients.selectors import build_access_filter
from plans.models import Plan, PlanItem, PlanStatus


def list_plans(*, caller: User) -> QuerySet[Plan]:
    plans = Plan.objects.filter(build_access_filter(caller))
    return plans.select_related("created_by").prefetch_related("items")


def list_active_plan_items(patient: Patient) -> QuerySet[PlanItem]:
    return PlanItem.objects.filter(plan__patient=patient, plan__status=PlanStatus.ACTIVE)


def get_active_plan_version(patient: Patient) -> int:
    """Return the version of the active plan, or 0 if the patient has none."""
    return patient.plans.filter(status=PlanStatus.ACTIVE).values_list("version", flat=True).first() or 0


def resolve_plan_item_field(*, caller: User, plan_item_id: UUID) -> PlanItem:
    """Return the item, of any plan version, that a body's `planItemId` names, or raise a field error."""
    plan_items = PlanItem.objects.filter(build_access_filter(caller, "plan__patient")).select_related("plan")
    plan_item = plan_items.filter(id=plan_item_id).first()
    if plan_item is None:
        raise InvalidFieldError("planItemId", "No plan item has this id.")
    return plan_item
