from django.db import transaction

from accounts.models import User
from patients.models import Patient
from patients.services import lock_unarchived_patient, publish_patient_change
from plans.models import Plan
from plans.services import PlanItemInput, create_plan_version
from recommendations.services import expire_pending_recommendations


@transaction.atomic
def publish_plan(
    *, patient: Patient, created_by: User, base_version: int, items: list[PlanItemInput]
) -> Plan:
    """Publish `items` as the next plan version. Raise ConflictError if `base_version` is not current."""
    patient = lock_unarchived_patient(patient.pk)
    plan = create_plan_version(patient=patient, created_by=created_by, base_version=base_version, items=items)
    expire_pending_recommendations(patient)
    publish_patient_change(patient)
    return plan
