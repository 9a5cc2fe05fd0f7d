from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from accounts.models import Language, Role
from api.serializers.base import CamelCaseSerializer
from api.serializers.fields import CodeField

PIN_PATTERN = r"^[0-9]{4,6}$"


class ClinicSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    country = serializers.CharField()
    phone_number = serializers.CharField()
    emergency_number = serializers.CharField()


class UserSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    auth_uid = serializers.CharField()
    role = serializers.ChoiceField(Role.values)
    clinic_id = serializers.UUIDField()
    clinic = ClinicSerializer()
    is_admin = serializers.BooleanField()
    display_name = serializers.CharField()
    email = serializers.CharField()
    language = serializers.ChoiceField(Language.values)
    created_at = serializers.DateTimeField()


class UserUpdateSerializer(CamelCaseSerializer):
    language = serializers.ChoiceField(Language.values)


class CredentialsSerializer(CamelCaseSerializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()
    user = UserSerializer()


class LoginSerializer(CamelCaseSerializer):
    email = serializers.EmailField(max_length=254)
    password = serializers.CharField(max_length=256, trim_whitespace=False)


class PasswordCodeSerializer(CamelCaseSerializer):
    email = serializers.EmailField(max_length=254)


class NewPasswordSerializer(CamelCaseSerializer):
    email = serializers.EmailField(max_length=254)
    code = CodeField(max_length=40)
    password = serializers.CharField(max_length=256, trim_whitespace=False, validators=[validate_password])


class InviteCheckSerializer(CamelCaseSerializer):
    code = CodeField(max_length=40)
    device_secret = serializers.CharField(min_length=16, max_length=256, required=False)


class InviteRedemptionSerializer(InviteCheckSerializer):
    pin = serializers.RegexField(PIN_PATTERN)


class PinSignInSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField()
    device_secret = serializers.CharField(min_length=16, max_length=256)
    pin = serializers.RegexField(PIN_PATTERN)


class RefreshSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField(max_length=2048)
