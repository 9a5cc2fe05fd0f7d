import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User
from core.constraints import build_range_constraint
from patients.models import Patient


class PlanStatus(models.TextChoices):
    """The states of a published plan. A draft exists only on the therapist's device."""

    ACTIVE = "active"
    SUPERSEDED = "superseded"


class PlanItemDevice(models.TextChoices):
    TABLET = "tablet"
    HEADSET = "headset"
    EITHER = "either"


class Plan(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="plans")
    version = models.PositiveIntegerField()
    status = models.CharField(max_length=10, choices=PlanStatus.choices, default=PlanStatus.ACTIVE)
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["patient", "version"], name="plan_version_unique"),
            models.UniqueConstraint(
                fields=["patient"], condition=models.Q(status="active"), name="plan_one_active_per_patient"
            ),
        ]


class PlanItem(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    plan = models.ForeignKey(Plan, on_delete=models.CASCADE, related_name="items")
    position = models.PositiveSmallIntegerField()
    exercise_id = models.CharField(max_length=40)
    sessions_per_week = models.PositiveSmallIntegerField()
    minutes = models.PositiveSmallIntegerField()
    level = models.PositiveSmallIntegerField()
    device = models.CharField(max_length=10, choices=PlanItemDevice.choices)
    patient_instructions = models.CharField(max_length=300, blank=True)
    requires_assistance = models.BooleanField()
    # When the level or dose last changed and last decreased. Both carry over between versions.
    changed_at = models.DateTimeField()
    reduced_at = models.DateTimeField()

    class Meta:
        ordering = ["position"]
        constraints = [
            models.UniqueConstraint(fields=["plan", "exercise_id"], name="planitem_exercise_unique"),
            build_range_constraint("sessions_per_week", 1, 14),
            build_range_constraint("minutes", 5, 60),
            build_range_constraint("level", 1, 10),
        ]

    @property
    def weekly_minutes(self) -> int:
        return self.sessions_per_week * self.minutes
