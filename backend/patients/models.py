import uuid

from django.db import models
from django.utils import timezone

from accounts.models import Clinic, User


class PatientStatus(models.TextChoices):
    INVITED = "invited"
    ACTIVE = "active"
    ARCHIVED = "archived"


class AffectedSide(models.TextChoices):
    LEFT = "left"
    RIGHT = "right"
    BOTH = "both"


class NeglectSide(models.TextChoices):
    LEFT = "left"
    RIGHT = "right"


class Patient(models.Model):
    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE, related_name="patient")
    clinic = models.ForeignKey(Clinic, on_delete=models.PROTECT, related_name="patients")
    therapist = models.ForeignKey(User, on_delete=models.PROTECT, related_name="assigned_patients")
    status = models.CharField(max_length=10, choices=PatientStatus.choices, default=PatientStatus.INVITED)
    # The normalized name and record number, for search and ordering.
    search_text = models.TextField()
    birth_year = models.PositiveSmallIntegerField()
    stroke_date = models.DateField()
    affected_side = models.CharField(max_length=5, choices=AffectedSide.choices)
    disciplines = models.JSONField(default=list)
    goal = models.CharField(max_length=500, blank=True)
    medical_record_number = models.CharField(max_length=40, blank=True)
    precautions = models.CharField(max_length=500, blank=True)
    neglect_side = models.CharField(max_length=5, choices=NeglectSide.choices, null=True)  # noqa: DJ001
    aphasia_support = models.BooleanField(default=False)
    invite_code = models.CharField(max_length=8, null=True, blank=True, unique=True)
    invite_expires_at = models.DateTimeField(null=True)
    activated_at = models.DateTimeField(null=True)
    deletion_due_at = models.DateTimeField(null=True)
    last_engine_run_at = models.DateTimeField(default=timezone.now)

    # Summaries by which a whole clinic is sorted and counted. Each is written in the same
    # transaction as its source rows, by plans.services or therapy_sessions.patient_summary.
    first_plan_at = models.DateTimeField(null=True)
    planned_weekly_minutes = models.PositiveIntegerField(default=0)
    last_session_at = models.DateTimeField(null=True)
    has_low_mood = models.BooleanField(default=False)
    open_pain_alert_count = models.PositiveIntegerField(default=0)
    max_open_pain = models.PositiveSmallIntegerField(null=True)


class Assessment(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="assessments")
    therapist = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    # Both are keyed by domain. A domain that was not assessed has no score.
    scores = models.JSONField()
    notes = models.JSONField(default=dict)
    created_at = models.DateTimeField(default=timezone.now)
