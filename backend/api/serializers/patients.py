from datetime import date, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from accounts.models import Language
from api.pagination import PageQuerySerializer
from api.serializers.base import CamelCaseSerializer, FlatListSerializer
from exercises.catalogue import Discipline
from patients.models import AffectedSide, NeglectSide, PatientStatus


class PatientProfileSerializer(CamelCaseSerializer):
    """What a patient may see of their own record."""

    id = serializers.UUIDField()
    display_name = serializers.CharField()
    language = serializers.ChoiceField(Language.values)
    therapist_name = serializers.CharField()
    status = serializers.ChoiceField(PatientStatus.values)
    affected_side = serializers.ChoiceField(AffectedSide.values)
    neglect_side = serializers.ChoiceField(NeglectSide.values, allow_null=True)
    aphasia_support = serializers.BooleanField()
    goal = serializers.CharField()
    deletion_due_at = serializers.DateTimeField(allow_null=True)


class PatientSerializer(PatientProfileSerializer):
    """A patient as therapists see them. `recent` figures cover the last 168 hours."""

    therapist_id = serializers.UUIDField()
    birth_year = serializers.IntegerField()
    stroke_date = serializers.DateField()
    disciplines = serializers.ListField(child=serializers.ChoiceField(Discipline.values))
    medical_record_number = serializers.CharField()
    precautions = serializers.CharField()
    invite_code = serializers.CharField(allow_null=True)
    invite_expires_at = serializers.DateTimeField(allow_null=True)
    adherence_percent = serializers.IntegerField(allow_null=True, read_only=True)
    recent_duration_sec = serializers.IntegerField()
    recent_mean_effort = serializers.FloatField(allow_null=True)
    last_session_at = serializers.DateTimeField(allow_null=True)
    pending_recommendation_count = serializers.IntegerField()
    open_pain_alert_count = serializers.IntegerField()
    max_open_pain = serializers.IntegerField(allow_null=True)
    is_plan_new = serializers.BooleanField()
    is_inactive = serializers.BooleanField()
    has_low_mood = serializers.BooleanField()
    needs_attention = serializers.BooleanField()

    class Meta:
        list_serializer_class = FlatListSerializer


class PatientCountsSerializer(CamelCaseSerializer):
    all = serializers.IntegerField()
    attention = serializers.IntegerField()
    mine = serializers.IntegerField()
    archived = serializers.IntegerField()


class PatientIdsSerializer(CamelCaseSerializer):
    """Every patient of the clinic. A device erases its copy of any other patient."""

    ids = serializers.ListField(child=serializers.UUIDField())


class PatientQuerySerializer(PageQuerySerializer):
    id = serializers.UUIDField(source="patient_id", required=False)
    status = serializers.ChoiceField(PatientStatus.values, required=False)
    search = serializers.CharField(max_length=120, allow_blank=True, required=False)
    therapist_id = serializers.UUIDField(required=False)
    needs_attention = serializers.BooleanField(required=False)


class PatientUpdateSerializer(CamelCaseSerializer):
    display_name = serializers.CharField(max_length=120)
    birth_year = serializers.IntegerField(min_value=1900)
    stroke_date = serializers.DateField()
    affected_side = serializers.ChoiceField(AffectedSide.values)
    disciplines = serializers.ListField(
        child=serializers.ChoiceField(Discipline.values), min_length=1, max_length=len(Discipline)
    )
    language = serializers.ChoiceField(Language.values)
    goal = serializers.CharField(max_length=500, allow_blank=True, required=False)
    medical_record_number = serializers.CharField(max_length=40, allow_blank=True, required=False)
    precautions = serializers.CharField(max_length=500, allow_blank=True, required=False)
    neglect_side = serializers.ChoiceField(NeglectSide.values, allow_null=True, required=False)
    aphasia_support = serializers.BooleanField(required=False)
    therapist_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # The client's date can be one day ahead of UTC.
        latest_date = timezone.now().date() + timedelta(days=1)
        if attrs.get("birth_year", 0) > latest_date.year:
            raise serializers.ValidationError({"birthYear": "birthYear must not be in the future."})
        if attrs.get("stroke_date", date.min) > latest_date:
            raise serializers.ValidationError({"strokeDate": "strokeDate must not be in the future."})
        return attrs

    def validate_disciplines(self, disciplines: list[str]) -> list[str]:
        return list(dict.fromkeys(disciplines))


class NewPatientSerializer(PatientUpdateSerializer):
    id = serializers.UUIDField(required=False)


class NewInviteSerializer(CamelCaseSerializer):
    revoke_devices = serializers.BooleanField(default=False)
