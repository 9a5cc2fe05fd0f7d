"""One patient with a record of every kind, and a token for every kind of caller."""

from dataclasses import dataclass
from uuid import uuid4

from django.utils import timezone

from headsets.job_states import start_next_job
from headsets.services import lend_headset
from tests.clients import create_access_token
from tests.factories import PatientFactory, SessionFactory, TherapistFactory
from tests.headsets.builders import create_pairing, publish_headset_item, queue_job
from therapy_sessions.pain_alerts import acknowledge_pain_alert
from workflows.record_session import record_pain
from workflows.submit_assessment import submit_assessment

PATIENT_NAME = "Rosa Marin"
THERAPIST_ONLY_TEXT = "Only for therapists"
INVITE_CODE = "K7MR4WQ9"


@dataclass(frozen=True)
class Scenario:
    # The keys are the names of the routes' path parameters.
    ids: dict[str, str]
    tokens: dict[str, str | None]

    def list_forbidden_texts(self, caller):
        """Return what no response to `caller` may contain."""
        therapist_only = [THERAPIST_ONLY_TEXT, INVITE_CODE, self.ids["recommendation_id"]]
        match caller:
            case "therapist" | "admin":
                return []
            case "patient":
                return therapist_only
            case "headset":
                return [*therapist_only, PATIENT_NAME, self.ids["patient_id"]]
            case _:
                return [*therapist_only, PATIENT_NAME, *self.ids.values()]


def create_scenario():
    patient = PatientFactory(
        user__display_name=PATIENT_NAME,
        precautions=THERAPIST_ONLY_TEXT,
        invite_code=INVITE_CODE,
        invite_expires_at=timezone.now(),
        deletion_due_at=timezone.now(),
    )
    admin = TherapistFactory(clinic=patient.clinic, is_admin=True)
    plan_item = publish_headset_item(patient)
    pairing = create_pairing(admin)
    lend_headset(headset=pairing.headset, patient=patient)
    queue_job(pairing.headset, plan_item)

    ids = {
        "patient_id": patient.pk,
        "admin_id": admin.id,
        "therapist_id": TherapistFactory(clinic=patient.clinic, password=None).id,
        "plan_item_id": plan_item.id,
        "headset_id": pairing.headset.id,
        "job_id": start_next_job(headset=pairing.headset).id,
        **_create_clinical_records(patient, plan_item),
    }
    tokens = {
        "anonymous": None,
        "patient": create_access_token(patient.user),
        "other_patient": create_access_token(PatientFactory(therapist=patient.therapist).user),
        "therapist": create_access_token(patient.therapist),
        "admin": create_access_token(admin),
        "other_clinic": create_access_token(TherapistFactory(is_admin=True)),
        "headset": pairing.headset_token,
        "other_headset": create_pairing(admin, label="Gym 2").headset_token,
    }
    return Scenario(ids={name: str(value) for name, value in ids.items()}, tokens=tokens)


def _create_clinical_records(patient, plan_item):
    """Return the ids of a new session, pain alert, assessment and recommendation."""
    session = SessionFactory(plan_item=plan_item, therapist_note=THERAPIST_ONLY_TEXT)
    alert, _ = record_pain(caller=patient.user, alert_id=uuid4(), plan_item_id=plan_item.id, pain=8)
    acknowledge_pain_alert(alert=alert, acknowledged_by=patient.therapist, note=THERAPIST_ONLY_TEXT)
    assessment, _ = submit_assessment(
        patient=patient,
        therapist=patient.therapist,
        assessment_id=uuid4(),
        scores={"memory": 8},
        notes={"memory": THERAPIST_ONLY_TEXT},
    )
    return {
        "session_id": session.id,
        "alert_id": alert.id,
        "assessment_id": assessment.id,
        "recommendation_id": patient.recommendations.get().id,
    }
