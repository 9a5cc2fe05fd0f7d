"""Loads the demo clinics once, and renews the demo invite codes on each run."""

import json
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

from django.db import transaction
from django.utils import timezone

from accounts.models import Clinic, User
from accounts.services import create_clinic, create_therapist
from dev.demo_history import create_history
from dev.demo_patients import DEMO_PATIENTS, DemoPatient
from patients.models import Patient, PatientStatus
from patients.services import INVITE_LIFETIME, create_patient

ACCOUNTS = json.loads(Path(__file__).with_name("accounts.json").read_bytes())
ADMIN_EMAIL = ACCOUNTS["therapists"][0]["email"]


@transaction.atomic
def load_demo_data() -> None:
    if not User.objects.filter(email=ADMIN_EMAIL).exists():
        therapists = [_create_demo_therapist(account) for account in ACCOUNTS["therapists"]]
        for demo in DEMO_PATIENTS:
            _create_demo_patient(therapists[demo.therapist_index], demo)
    for account in ACCOUNTS["patients"]:
        _renew_invite_code(account)


def _create_demo_therapist(account: dict[str, Any]) -> User:
    name = account["clinicName"]
    # The phone number is in a range that is reserved for fiction.
    clinic = Clinic.objects.filter(name=name).first() or create_clinic(
        name=name, country="GB", phone_number="020 7946 0123"
    )
    therapist = create_therapist(
        clinic=clinic,
        email=account["email"],
        display_name=account["displayName"],
        language="en",
        is_admin=account["isAdmin"],
    )
    therapist.set_password(account["password"])
    therapist.save()
    return therapist


def _create_demo_patient(therapist: User, demo: DemoPatient) -> None:
    stroke_date = timezone.now().date() - timedelta(days=demo.days_since_stroke)
    fields = demo.fields | {"stroke_date": stroke_date}
    patient, _ = create_patient(created_by=therapist, patient_id=uuid4(), fields=fields)
    if demo.scores:
        create_history(patient, demo)


def _renew_invite_code(account: dict[str, str]) -> None:
    patients = Patient.objects.filter(clinic__users__email=ADMIN_EMAIL)
    patient = patients.filter(user__display_name=account["displayName"]).first()
    if patient and patient.status != PatientStatus.ARCHIVED:
        patient.invite_code = account["inviteCode"]
        patient.invite_expires_at = timezone.now() + INVITE_LIFETIME
        patient.save(update_fields=["invite_code", "invite_expires_at"])
