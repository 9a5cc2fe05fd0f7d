from rest_framework import serializers

from api.pagination import PatientPageQuerySerializer
from api.serializers.base import CamelCaseSerializer, FlatListSerializer
from engine.types import ProposalKind, RuleId
from exercises.catalogue import CATALOGUE
from recommendations.models import Recommendation, RecommendationState
from recommendations.reasons import format_reason


class EvidenceSessionSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    local_date = serializers.DateField()
    level = serializers.IntegerField()
    duration_sec = serializers.IntegerField()
    score = serializers.FloatField(allow_null=True)
    effort = serializers.IntegerField()
    pain = serializers.IntegerField()

    class Meta:
        list_serializer_class = FlatListSerializer


class EvidencePainReportSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    local_date = serializers.DateField()
    pain = serializers.IntegerField()


class EvidenceSerializer(CamelCaseSerializer):
    sessions = EvidenceSessionSerializer(many=True)
    pain_reports = EvidencePainReportSerializer(many=True)
    domain_score = serializers.IntegerField(allow_null=True)


class RecommendationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    plan_version = serializers.IntegerField()
    rule_id = serializers.ChoiceField([rule_id.value for rule_id in RuleId])
    kind = serializers.ChoiceField([kind.value for kind in ProposalKind])
    exercise_id = serializers.CharField()
    proposed = serializers.DictField(child=serializers.IntegerField())
    current = serializers.DictField(child=serializers.IntegerField())
    reason = serializers.SerializerMethodField()
    evidence = EvidenceSerializer()
    caution_pain = serializers.IntegerField(
        allow_null=True, help_text="For a raise: the highest pain of the last 7 days, if it is 5 or more."
    )
    state = serializers.ChoiceField(RecommendationState.values)
    decided_by = serializers.UUIDField(source="decided_by_id", allow_null=True)
    reject_reason = serializers.CharField()
    created_at = serializers.DateTimeField()

    def get_reason(self, recommendation: Recommendation) -> str:
        return format_reason(recommendation, self.context["request"].user.language)


class EngineRunSerializer(CamelCaseSerializer):
    recommendations = RecommendationSerializer(many=True)


class RecommendationQuerySerializer(PatientPageQuerySerializer):
    state = serializers.ChoiceField(RecommendationState.values, required=False)


class AcceptanceSerializer(CamelCaseSerializer):
    ids = serializers.ListField(child=serializers.UUIDField(), min_length=1, max_length=len(CATALOGUE))


class RejectionSerializer(CamelCaseSerializer):
    reject_reason = serializers.CharField(max_length=500, allow_blank=True, default="")
