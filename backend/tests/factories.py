from datetime import date
from uuid import uuid4

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory, Password

from accounts.models import Clinic, Role, User
from core.text import normalize_search_text
from patients.models import Patient, PatientStatus
from plans.selectors import get_active_plan_version
from plans.services import PlanItemInput
from therapy_sessions.models import Session
from therapy_sessions.patient_summary import add_session_to_summary
from workflows.publish_plan import publish_plan

PASSWORD = "correct horse battery"


class ClinicFactory(DjangoModelFactory):
    class Meta:
        model = Clinic

    name = factory.Sequence(lambda index: f"Clinic {index}")
    country = "DE"
    emergency_number = "112"


class TherapistFactory(DjangoModelFactory):
    class Meta:
        model = User

    role = Role.THERAPIST
    clinic = factory.SubFactory(ClinicFactory)
    display_name = factory.Sequence(lambda index: f"Therapist {index}")
    email = factory.Sequence(lambda index: f"therapist{index}@example.org")
    password = Password(PASSWORD)


class PatientUserFactory(DjangoModelFactory):
    class Meta:
        model = User

    role = Role.PATIENT
    display_name = factory.Sequence(lambda index: f"Patient {index}")


class PatientFactory(DjangoModelFactory):
    class Meta:
        model = Patient

    therapist = factory.SubFactory(TherapistFactory)
    clinic = factory.SelfAttribute("therapist.clinic")
    user = factory.SubFactory(PatientUserFactory, clinic=factory.SelfAttribute("..clinic"))
    search_text = factory.LazyAttribute(lambda patient: normalize_search_text(patient.user.display_name))
    status = PatientStatus.ACTIVE
    activated_at = factory.LazyFunction(timezone.now)
    birth_year = 1958
    stroke_date = date(2024, 10, 12)
    affected_side = "left"
    disciplines = ["motor"]


class SessionFactory(DjangoModelFactory):
    """Stores a session for `plan_item` without the alert and engine run that the API adds."""

    class Meta:
        model = Session
        skip_postgeneration_save = True

    id = factory.LazyFunction(uuid4)
    patient = factory.SelfAttribute("plan_item.plan.patient")
    exercise_id = factory.SelfAttribute("plan_item.exercise_id")
    level = factory.SelfAttribute("plan_item.level")
    device = "tablet"
    started_at = factory.LazyFunction(timezone.now)
    local_date = factory.LazyAttribute(lambda session: session.started_at.date())
    duration_sec = 600
    metrics = {"score": 85, "repetitionCount": 120}
    effort = 2
    pain = 0

    @factory.post_generation
    def update_patient_summary(self, create, extracted):
        add_session_to_summary(patient=Patient.objects.get(pk=self.patient_id), session=self)


def build_item_input(**overrides):
    defaults = {
        "exercise_id": "target-tapping",
        "sessions_per_week": 7,
        "minutes": 10,
        "level": 3,
        "device": "tablet",
    }
    return PlanItemInput(**(defaults | overrides))


def publish_items(patient, *item_inputs):
    """Publish the next plan version and return its items."""
    plan = publish_plan(
        patient=patient,
        created_by=patient.therapist,
        base_version=get_active_plan_version(patient),
        items=list(item_inputs),
    )
    return list(plan.items.all())


def publish_item(patient, **overrides):
    """Publish the next plan version with one item, and return the item."""
    return publish_items(patient, build_item_input(**overrides))[0]
