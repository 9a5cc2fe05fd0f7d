import uuid
from datetime import timedelta

from django.db import models
from django.utils import timezone

from accounts.models import Clinic, User
from core.constraints import build_range_constraint
from patients.models import Patient
from plans.models import PlanItem

PAIRING_CODE_LENGTH = 6
ONLINE_TIMEOUT = timedelta(seconds=45)
HEARTBEAT_TIMEOUT = timedelta(minutes=2)
# The names of pictures that the app and the headset client both bundle.
JOB_SYMBOLS = [
    "sunflower",
    "tropical-fish",
    "balloon",
    "tangerine",
    "butterfly",
    "maple-leaf",
    "key",
    "teapot",
]


class HeadsetStatus(models.TextChoices):
    PAIRING = "pairing"
    PAIRED = "paired"
    REVOKED = "revoked"


class JobState(models.TextChoices):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"
    CANCELLED = "cancelled"


class FailureCode(models.TextChoices):
    DECLINED = "declined"
    HEADSET_ERROR = "headset_error"
    HEADSET_REVOKED = "headset_revoked"
    TIMEOUT = "timeout"


OPEN_JOB_STATES = [JobState.QUEUED, JobState.RUNNING]


class Headset(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    clinic = models.ForeignKey(Clinic, on_delete=models.PROTECT, related_name="headsets")
    label = models.CharField(max_length=60)
    status = models.CharField(max_length=10, choices=HeadsetStatus.choices, default=HeadsetStatus.PAIRING)
    pairing_code = models.CharField(max_length=PAIRING_CODE_LENGTH, null=True, blank=True, unique=True)
    pairing_expires_at = models.DateTimeField(null=True)
    token_hash = models.CharField(max_length=64, blank=True, db_index=True)
    last_seen = models.DateTimeField(null=True)
    lent_to = models.ForeignKey(Patient, null=True, on_delete=models.SET_NULL, related_name="lent_headsets")
    created_at = models.DateTimeField(default=timezone.now)

    @property
    def is_online(self) -> bool:
        if self.status != HeadsetStatus.PAIRED or self.last_seen is None:
            return False
        return timezone.now() - self.last_seen < ONLINE_TIMEOUT

    @property
    def unexpired_pairing_code(self) -> str | None:
        if self.pairing_expires_at is None or self.pairing_expires_at <= timezone.now():
            return None
        return self.pairing_code


class HeadsetJob(models.Model):
    # Also the id of the session that the result becomes.
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    headset = models.ForeignKey(Headset, on_delete=models.PROTECT, related_name="jobs", db_index=False)
    patient = models.ForeignKey(Patient, on_delete=models.CASCADE, related_name="headset_jobs")
    plan_item = models.ForeignKey(PlanItem, on_delete=models.CASCADE, related_name="+")
    # CASCADE, because the creator can be the patient's user, whose deletion PROTECT would block.
    created_by = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    state = models.CharField(max_length=10, choices=JobState.choices, default=JobState.QUEUED)
    failure_code = models.CharField(max_length=20, choices=FailureCode.choices, null=True)  # noqa: DJ001
    symbol = models.CharField(max_length=20)
    level = models.PositiveSmallIntegerField()
    duration_sec = models.PositiveIntegerField()
    result = models.JSONField(null=True)
    # Set once `result` needs no rating any more.
    is_acknowledged = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    started_at = models.DateTimeField(null=True)
    last_heartbeat_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["headset", "state"])]
        constraints = [
            models.UniqueConstraint(
                fields=["headset"], condition=models.Q(state="running"), name="headsetjob_one_running"
            ),
            build_range_constraint("level", 1, 10),
        ]

    @property
    def age_sec(self) -> int:
        return int((timezone.now() - self.created_at).total_seconds())
