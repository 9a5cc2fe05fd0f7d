from rest_framework import serializers

from api.serializers.base import DOMAIN_NAMES, CamelCaseSerializer
from api.serializers.fields import KeyedDictField
from api.serializers.recommendations import EngineRunSerializer


class AssessmentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    therapist_id = serializers.UUIDField()
    therapist_name = serializers.CharField(source="therapist.display_name")
    scores = serializers.DictField(child=serializers.IntegerField())
    notes = serializers.DictField(child=serializers.CharField())
    created_at = serializers.DateTimeField()


class AssessmentResultSerializer(AssessmentSerializer, EngineRunSerializer):
    pass


class NewAssessmentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False)
    patient_id = serializers.UUIDField()
    scores = KeyedDictField(
        allowed_keys=DOMAIN_NAMES,
        child=serializers.IntegerField(min_value=0, max_value=10),
        allow_empty=False,
        help_text="Keyed by domain. Omit a domain that was not assessed.",
    )
    notes = KeyedDictField(
        allowed_keys=DOMAIN_NAMES,
        child=serializers.CharField(max_length=1000, allow_blank=True),
        default=dict,
    )
