from typing import Any

from rest_framework import serializers

from accounts.models import Language
from api.pagination import PatientPageQuerySerializer
from api.serializers.base import CamelCaseSerializer
from api.serializers.sessions import build_metrics_field
from exercises.catalogue import CATALOGUE
from headsets.models import JOB_SYMBOLS, FailureCode, JobState
from patients.models import AffectedSide, NeglectSide
from therapy_sessions.models import MAX_SESSION_DURATION_SEC, MIN_SESSION_DURATION_SEC

MAX_JOB_DURATION_SEC = 60 * 60


class JobResultSerializer(CamelCaseSerializer):
    duration_sec = serializers.IntegerField(min_value=0, max_value=MAX_SESSION_DURATION_SEC)
    metrics = build_metrics_field()
    is_painful = serializers.BooleanField(default=False)


class AnonymousJobSerializer(CamelCaseSerializer):
    """A job as its headset sees it: nothing identifies the patient."""

    id = serializers.UUIDField()
    headset_id = serializers.UUIDField()
    plan_item_id = serializers.UUIDField()
    state = serializers.ChoiceField(JobState.values)
    symbol = serializers.ChoiceField(JOB_SYMBOLS)
    exercise_id = serializers.CharField(source="plan_item.exercise_id")
    level = serializers.IntegerField()
    duration_sec = serializers.IntegerField()
    language = serializers.ChoiceField(Language.values, source="patient.user.language")
    affected_side = serializers.ChoiceField(AffectedSide.values, source="patient.affected_side")
    neglect_side = serializers.ChoiceField(NeglectSide.values, source="patient.neglect_side", allow_null=True)
    created_at = serializers.DateTimeField()
    result = JobResultSerializer(allow_null=True)
    failure_code = serializers.ChoiceField(FailureCode.values, allow_null=True)


class HeadsetJobSerializer(AnonymousJobSerializer):
    """A job. Only users receive the optional fields."""

    patient_id = serializers.UUIDField(required=False)
    headset_label = serializers.CharField(source="headset.label", required=False)
    started_at = serializers.DateTimeField(allow_null=True, required=False)
    age_sec = serializers.IntegerField(
        required=False, help_text="Seconds since createdAt, by the server's clock."
    )


class JobQuerySerializer(PatientPageQuerySerializer):
    exercise_id = serializers.ChoiceField(list(CATALOGUE), source="plan_item__exercise_id", required=False)


class NewJobSerializer(CamelCaseSerializer):
    """`durationSec` and `level` default to the plan item's. Only a therapist may vary `level`."""

    id = serializers.UUIDField(required=False)
    headset_id = serializers.UUIDField()
    plan_item_id = serializers.UUIDField()
    duration_sec = serializers.IntegerField(
        min_value=MIN_SESSION_DURATION_SEC, max_value=MAX_JOB_DURATION_SEC, required=False
    )
    level = serializers.IntegerField(min_value=1, max_value=10, required=False)


class JobTransitionSerializer(CamelCaseSerializer):
    """A user sends `cancelled`. A headset sends `running` as its heartbeat, `done` or `failed`."""

    state = serializers.ChoiceField([state for state in JobState.values if state != JobState.QUEUED])
    result = JobResultSerializer(required=False)
    failure_code = serializers.ChoiceField(
        [FailureCode.DECLINED.value, FailureCode.HEADSET_ERROR.value], default=FailureCode.HEADSET_ERROR.value
    )
    expected_state = serializers.ChoiceField(
        [JobState.QUEUED.value, JobState.RUNNING.value],
        default=JobState.QUEUED.value,
        help_text="Cancelling a job in any other state gets 409.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["state"] == JobState.DONE and "result" not in attrs:
            raise serializers.ValidationError({"result": "result is required when state is done."})
        return attrs
