from rest_framework import serializers

from api.pagination import PatientPageQuerySerializer
from api.serializers.base import CamelCaseSerializer, FlatListSerializer
from api.serializers.fields import KeyedDictField, NumberField, OffsetDateTimeField
from exercises.catalogue import CATALOGUE, ExerciseDevice
from therapy_sessions.models import MAX_SESSION_DURATION_SEC, MIN_SESSION_DURATION_SEC

METRIC_NAMES = sorted({name for exercise in CATALOGUE.values() for name in exercise.metrics})
MAX_METRIC_MAGNITUDE = 1e9


def build_metrics_field() -> KeyedDictField:
    return KeyedDictField(
        allowed_keys=METRIC_NAMES,
        child=NumberField(min_value=-MAX_METRIC_MAGNITUDE, max_value=MAX_METRIC_MAGNITUDE),
    )


class OwnSessionSerializer(CamelCaseSerializer):
    """A session as its patient sees it."""

    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    plan_item_id = serializers.UUIDField()
    exercise_id = serializers.CharField()
    level = serializers.IntegerField()
    device = serializers.ChoiceField(ExerciseDevice.values)
    headset_id = serializers.UUIDField(allow_null=True)
    supervised = serializers.BooleanField()
    supervised_by = serializers.UUIDField(source="supervised_by_id", allow_null=True)
    started_at = serializers.DateTimeField()
    local_date = serializers.DateField()
    duration_sec = serializers.IntegerField()
    metrics = serializers.DictField(child=serializers.FloatField())
    effort = serializers.IntegerField()
    pain = serializers.IntegerField()
    mood = serializers.IntegerField(allow_null=True)

    class Meta:
        list_serializer_class = FlatListSerializer


class SessionSerializer(OwnSessionSerializer):
    """A session. Only therapists receive `therapistNote`."""

    therapist_note = serializers.CharField(required=False)


class SessionQuerySerializer(PatientPageQuerySerializer):
    exercise_id = serializers.ChoiceField(list(CATALOGUE), required=False)


class NewSessionSerializer(CamelCaseSerializer):
    """The patient follows from `planItemId`, and `supervised` from the caller's role."""

    id = serializers.UUIDField()
    patient_id = serializers.UUIDField(required=False)
    plan_item_id = serializers.UUIDField()
    device = serializers.ChoiceField(ExerciseDevice.values)
    headset_id = serializers.UUIDField(allow_null=True, required=False)
    started_at = OffsetDateTimeField()
    local_date = serializers.DateField(required=False)
    duration_sec = serializers.IntegerField(
        min_value=MIN_SESSION_DURATION_SEC, max_value=MAX_SESSION_DURATION_SEC
    )
    level = serializers.IntegerField(min_value=1, max_value=10, required=False)
    metrics = build_metrics_field()
    effort = serializers.IntegerField(min_value=1, max_value=5)
    pain = serializers.IntegerField(min_value=0, max_value=10)
    mood = serializers.IntegerField(min_value=1, max_value=5, allow_null=True, required=False)
    therapist_note = serializers.CharField(max_length=1000, allow_blank=True, required=False)
