from django.db import models
from django.utils import timezone

from accounts.models import User
from core.constraints import build_range_constraint
from exercises.catalogue import ExerciseDevice
from headsets.models import Headset
from patients.models import Patient
from plans.models import PlanItem

MIN_SESSION_DURATION_SEC = 30
MAX_SESSION_DURATION_SEC = 86_400
MIN_ALERT_PAIN = 7


class Session(models.Model):
    # The device creates the id, which makes a repeated upload idempotent.
    id = models.UUIDField(primary_key=True)
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="sessions", db_index=False)
    plan_item = models.ForeignKey(PlanItem, on_delete=models.CASCADE, related_name="sessions")
    exercise_id = models.CharField(max_length=40)
    level = models.PositiveSmallIntegerField()
    device = models.CharField(max_length=10, choices=ExerciseDevice.choices)
    headset = models.ForeignKey(Headset, null=True, on_delete=models.PROTECT, related_name="+")
    supervised_by = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    started_at = models.DateTimeField()
    local_date = models.DateField()
    duration_sec = models.PositiveIntegerField()
    metrics = models.JSONField()
    effort = models.PositiveSmallIntegerField()
    pain = models.PositiveSmallIntegerField()
    mood = models.PositiveSmallIntegerField(null=True)
    therapist_note = models.CharField(max_length=1000, blank=True)
    received_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["patient", "-started_at"]),
            models.Index(fields=["patient", "received_at"]),
        ]
        constraints = [
            build_range_constraint("duration_sec", MIN_SESSION_DURATION_SEC, MAX_SESSION_DURATION_SEC),
            build_range_constraint("level", 1, 10),
            build_range_constraint("effort", 1, 5),
            build_range_constraint("pain", 0, 10),
            build_range_constraint("mood", 1, 5),
        ]

    @property
    def supervised(self) -> bool:
        return self.supervised_by_id is not None


class PainAlert(models.Model):
    # The id of the session, also when the exercise ended too early to be saved as one.
    id = models.UUIDField(primary_key=True)
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="pain_alerts")
    plan_item = models.ForeignKey(PlanItem, on_delete=models.CASCADE, related_name="pain_alerts")
    exercise_id = models.CharField(max_length=40)
    pain = models.PositiveSmallIntegerField()
    local_date = models.DateField()
    received_at = models.DateTimeField(default=timezone.now)
    acknowledged_at = models.DateTimeField(null=True)
    acknowledged_by = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    note = models.CharField(max_length=500, blank=True)

    class Meta:
        constraints = [build_range_constraint("pain", MIN_ALERT_PAIN, 10)]
