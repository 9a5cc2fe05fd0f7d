from rest_framework import serializers

from api.pagination import PageQuerySerializer
from api.serializers.base import CamelCaseSerializer
from api.serializers.fields import CodeField
from headsets.models import HeadsetStatus


class AvailableHeadsetSerializer(CamelCaseSerializer):
    """A headset as a patient sees it."""

    id = serializers.UUIDField()
    clinic_id = serializers.UUIDField()
    label = serializers.CharField()  # type: ignore[assignment]
    status = serializers.ChoiceField(HeadsetStatus.values)
    last_seen = serializers.DateTimeField(allow_null=True)
    is_online = serializers.BooleanField()
    is_busy = serializers.BooleanField()
    lent_to_id = serializers.UUIDField(allow_null=True)


class ClinicHeadsetSerializer(AvailableHeadsetSerializer):
    """A headset as a therapist sees it."""

    lent_to_name = serializers.CharField(source="lent_to.user.display_name", allow_null=True, required=False)


class HeadsetSerializer(ClinicHeadsetSerializer):
    """A headset. Only therapists receive `lentToName`, and only admins the pairing fields."""

    pairing_code = serializers.CharField(source="unexpired_pairing_code", allow_null=True, required=False)
    pairing_expires_at = serializers.DateTimeField(allow_null=True, required=False)


class HeadsetQuerySerializer(PageQuerySerializer):
    available_to = serializers.UUIDField(required=False, help_text="Only headsets that this patient may use.")


class HeadsetLabelSerializer(CamelCaseSerializer):
    label = serializers.CharField(max_length=60)  # type: ignore[assignment]


class LoanSerializer(CamelCaseSerializer):
    patient_id = serializers.UUIDField()


class PairingCodeSerializer(CamelCaseSerializer):
    pairing_code = CodeField(max_length=20)


class PairingSerializer(CamelCaseSerializer):
    headset_token = serializers.CharField()
    label = serializers.CharField(source="headset.label")  # type: ignore[assignment]
    clinic_name = serializers.CharField(source="headset.clinic.name")
