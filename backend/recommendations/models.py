import uuid

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone

from accounts.models import User
from patients.models import Patient


class RecommendationState(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    EXPIRED = "expired"


class Recommendation(models.Model):
    """A stored engine.types.Proposal and what became of it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="recommendations")
    plan_version = models.PositiveIntegerField()
    rule_id = models.CharField(max_length=20)
    kind = models.CharField(max_length=10)
    exercise_id = models.CharField(max_length=40)
    proposed = models.JSONField()
    current = models.JSONField()
    evidence = models.JSONField(encoder=DjangoJSONEncoder)
    state = models.CharField(
        max_length=10, choices=RecommendationState.choices, default=RecommendationState.PENDING
    )
    decided_by = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    reject_reason = models.CharField(max_length=500, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    # When it was accepted, rejected or expired.
    closed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["patient", "exercise_id"],
                condition=models.Q(state="pending"),
                name="recommendation_one_pending_per_exercise",
            )
        ]
