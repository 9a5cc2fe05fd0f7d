from rest_framework import serializers

from accounts.models import Language
from api.serializers.base import CamelCaseSerializer

# At least two digits, with an optional leading plus and the usual separators.
PHONE_NUMBER_PATTERN = r"^\+?[ (]*([0-9][ ()./-]*){2,}$"


class ClinicUpdateSerializer(CamelCaseSerializer):
    phone_number = serializers.RegexField(PHONE_NUMBER_PATTERN, max_length=30, allow_blank=True)
    emergency_number = serializers.RegexField(PHONE_NUMBER_PATTERN, max_length=30)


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


class NewTherapistSerializer(CamelCaseSerializer):
    display_name = serializers.CharField(max_length=120)
    email = serializers.EmailField(max_length=254)
    language = serializers.ChoiceField(Language.values, default=Language.ENGLISH.value)
    is_admin = serializers.BooleanField(default=False)


class TherapistUpdateSerializer(CamelCaseSerializer):
    is_admin = serializers.BooleanField()


class DeactivationSerializer(CamelCaseSerializer):
    successor_id = serializers.UUIDField(help_text="The active therapist who takes over the patients.")
