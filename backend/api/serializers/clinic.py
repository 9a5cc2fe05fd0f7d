from rest_framework import serializers

from api.serializers.base import CamelCaseSerializer


class TherapistSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    email = serializers.CharField()
    is_admin = serializers.BooleanField()
    is_active = serializers.BooleanField()
    has_password = serializers.BooleanField(
        source="has_usable_password", help_text="False until the therapist has used a set-up code."
    )
    patient_count = serializers.IntegerField(help_text="Assigned patients who are not archived.")
