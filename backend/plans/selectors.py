from django.db.models import QuerySet

from accounts.models import User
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
