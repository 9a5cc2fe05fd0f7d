from typing import Any

from rest_framework import serializers

from api.pagination import PatientPageQuerySerializer
from api.serializers.base import CamelCaseSerializer, FlatListSerializer
from exercises.catalogue import CATALOGUE
from plans.models import PlanItemDevice, PlanStatus
from plans.services import PlanItemInput


class PlanItemSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    plan_id = serializers.UUIDField()
    exercise_id = serializers.CharField()
    sessions_per_week = serializers.IntegerField()
    minutes = serializers.IntegerField()
    level = serializers.IntegerField()
    device = serializers.ChoiceField(PlanItemDevice.values)
    patient_instructions = serializers.CharField()
    requires_assistance = serializers.BooleanField()

    class Meta:
        list_serializer_class = FlatListSerializer


class PlanSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    version = serializers.IntegerField()
    status = serializers.ChoiceField(PlanStatus.values)
    created_by = serializers.UUIDField(source="created_by_id")
    created_by_name = serializers.CharField(source="created_by.display_name")
    created_at = serializers.DateTimeField()
    items = PlanItemSerializer(many=True)


class PlanQuerySerializer(PatientPageQuerySerializer):
    status = serializers.ChoiceField(PlanStatus.values, required=False)


class NewPlanItemSerializer(CamelCaseSerializer):
    exercise_id = serializers.ChoiceField(list(CATALOGUE))
    sessions_per_week = serializers.IntegerField(min_value=1, max_value=14)
    minutes = serializers.IntegerField(min_value=5, max_value=60)
    level = serializers.IntegerField(min_value=1, max_value=10)
    device = serializers.ChoiceField(PlanItemDevice.values)
    patient_instructions = serializers.CharField(max_length=300, allow_blank=True, required=False)
    requires_assistance = serializers.BooleanField(
        required=False, help_text="Defaults to true for a standing exercise."
    )

    def validate(self, attrs: dict[str, Any]) -> PlanItemInput:
        exercise = CATALOGUE[attrs["exercise_id"]]
        if not exercise.has_level(attrs["level"]):
            message = f"{exercise.id} has levels {exercise.min_level}-{exercise.max_level}."
            raise serializers.ValidationError({"level": message})
        if attrs["device"] not in [*exercise.devices, PlanItemDevice.EITHER]:
            raise serializers.ValidationError(
                {"device": f"{exercise.id} does not run on a {attrs['device']}."}
            )
        attrs.setdefault("requires_assistance", exercise.is_standing)
        return PlanItemInput(**attrs)


class NewPlanSerializer(CamelCaseSerializer):
    patient_id = serializers.UUIDField()
    base_version = serializers.IntegerField(min_value=0, help_text="The active version, or 0 for none.")
    items = serializers.ListField(child=NewPlanItemSerializer(), max_length=len(CATALOGUE))

    def validate_items(self, items: list[PlanItemInput]) -> list[PlanItemInput]:
        if len({item.exercise_id for item in items}) != len(items):
            raise serializers.ValidationError("Each exerciseId may appear only once.")
        return items
