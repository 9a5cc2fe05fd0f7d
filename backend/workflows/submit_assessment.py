from uuid import UUID

from django.db import transaction

from accounts.models import User
from core.errors import IdConflictError
from patients.models import Assessment, Patient
from patients.services import lock_unarchived_patient, publish_patient_change
from workflows.run_engine import refresh_recommendations


@transaction.atomic
def submit_assessment(
    *, patient: Patient, therapist: User, assessment_id: UUID, scores: dict[str, int], notes: dict[str, str]
) -> tuple[Assessment, bool]:
    """Store an assessment and run the engine. Return the assessment and whether its id was new."""
    patient = lock_unarchived_patient(patient.pk)
    assessment, is_created = Assessment.objects.get_or_create(
        id=assessment_id,
        defaults={"patient": patient, "therapist": therapist, "scores": scores, "notes": notes},
    )
    if assessment.patient_id != patient.pk:
        raise IdConflictError
    if is_created:
        refresh_recommendations(patient)
        publish_patient_change(patient, is_visible_to_patient=False)
    return assessment, is_created
