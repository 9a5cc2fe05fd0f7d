from rest_framework import serializers

from api.serializers.base import CamelCaseSerializer
from api.serializers.pain_alerts import OwnPainAlertSerializer
from api.serializers.patients import PatientProfileSerializer
from api.serializers.plans import PlanSerializer
from api.serializers.sessions import OwnSessionSerializer


class TherapyRecordSerializer(CamelCaseSerializer):
    profile = PatientProfileSerializer()
    plans = PlanSerializer(many=True, help_text="Every version, oldest first.")
    sessions = OwnSessionSerializer(many=True, help_text="The last 9 weeks, oldest first.")
    practice_dates = serializers.ListField(
        child=serializers.DateField(), help_text="Every date with a session."
    )
    pain_alerts = OwnPainAlertSerializer(many=True)
