import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils import timezone


class Role(models.TextChoices):
    THERAPIST = "therapist"
    PATIENT = "patient"


class Language(models.TextChoices):
    ENGLISH = "en"
    GERMAN = "de"
    SPANISH = "es"


class Clinic(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    name = models.CharField(max_length=120)
    country = models.CharField(max_length=2)
    phone_number = models.CharField(max_length=30, blank=True)
    emergency_number = models.CharField(max_length=30)
    created_at = models.DateTimeField(default=timezone.now)


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # The subject of tokens. A client may choose `id`, but never this value.
    auth_uid = models.UUIDField(unique=True, default=uuid.uuid4)
    role = models.CharField(max_length=10, choices=Role.choices)
    clinic = models.ForeignKey(Clinic, on_delete=models.PROTECT, related_name="users")
    is_admin = models.BooleanField(default=False)
    is_active = models.BooleanField(default=True)
    display_name = models.CharField(max_length=120)
    email = models.EmailField(blank=True)
    language = models.CharField(max_length=2, choices=Language.choices, default=Language.ENGLISH)
    created_at = models.DateTimeField(default=timezone.now)

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "auth_uid"

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["email"], condition=~models.Q(email=""), name="user_email_unique")
        ]

    @property
    def is_therapist(self) -> bool:
        return self.role == Role.THERAPIST


class Device(models.Model):
    """One signed-in installation of the app. Deleting the row revokes its tokens and its secret."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="devices")
    # Tokens carry this number. Sign-out increments it, which revokes them and keeps the PIN usable.
    token_version = models.PositiveIntegerField(default=1)
    secret_hash = models.CharField(max_length=64, blank=True, db_index=True)
    pin_hash = models.CharField(max_length=128, blank=True)
    # Set until the first authenticated request, so that a lost response does not use up the invite.
    invite_code_hash = models.CharField(max_length=64, blank=True)
    created_at = models.DateTimeField(default=timezone.now)


class PasswordCode(models.Model):
    """The e-mailed code with which a therapist sets or resets the password."""

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()


class AttemptCounter(models.Model):
    """Failed attempts for one key. The count is void after `expires_at`."""

    key_hash = models.CharField(primary_key=True, max_length=64)
    failure_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(default=timezone.now)
