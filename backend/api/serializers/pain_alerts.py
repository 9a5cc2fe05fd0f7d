from rest_framework import serializers

from api.pagination import PatientPageQuerySerializer
from api.serializers.base import CamelCaseSerializer
from therapy_sessions.models import MIN_ALERT_PAIN


class OwnPainAlertSerializer(CamelCaseSerializer):
    """A pain alert as its patient sees it."""

    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    plan_item_id = serializers.UUIDField()
    exercise_id = serializers.CharField()
    pain = serializers.IntegerField()
    local_date = serializers.DateField()
    acknowledged_at = serializers.DateTimeField(allow_null=True)


class PainAlertSerializer(OwnPainAlertSerializer):
    """A pain alert. Only therapists receive `note` and `acknowledgedByName`."""

    note = serializers.CharField(required=False)
    acknowledged_by_name = serializers.CharField(source="acknowledged_by.display_name", required=False)


class PainAlertQuerySerializer(PatientPageQuerySerializer):
    is_open = serializers.BooleanField(source="acknowledged_at__isnull", required=False)


class NewPainAlertSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="alert_id")
    plan_item_id = serializers.UUIDField()
    pain = serializers.IntegerField(min_value=MIN_ALERT_PAIN, max_value=10)
    local_date = serializers.DateField(required=False)


class AcknowledgementSerializer(CamelCaseSerializer):
    note = serializers.CharField(max_length=500, allow_blank=True, default="")
