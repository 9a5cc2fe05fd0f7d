import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("patients", "0001_initial"),
        ("plans", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Headset",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("label", models.CharField(max_length=60)),
                (
                    "status",
                    models.CharField(
                        choices=[("pairing", "Pairing"), ("paired", "Paired"), ("revoked", "Revoked")],
                        default="pairing",
                        max_length=10,
                    ),
                ),
                ("pairing_code", models.CharField(blank=True, max_length=6, null=True, unique=True)),
                ("pairing_expires_at", models.DateTimeField(null=True)),
                ("token_hash", models.CharField(blank=True, db_index=True, max_length=64)),
                ("last_seen", models.DateTimeField(null=True)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "clinic",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="headsets",
                        to="accounts.clinic",
                    ),
                ),
                (
                    "lent_to",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="lent_headsets",
                        to="patients.patient",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="HeadsetJob",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("queued", "Queued"),
                            ("running", "Running"),
                            ("done", "Done"),
                            ("failed", "Failed"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="queued",
                        max_length=10,
                    ),
                ),
                (
                    "failure_code",
                    models.CharField(
                        choices=[
                            ("declined", "Declined"),
                            ("headset_error", "Headset Error"),
                            ("headset_revoked", "Headset Revoked"),
                            ("timeout", "Timeout"),
                        ],
                        max_length=20,
                        null=True,
                    ),
                ),
                ("symbol", models.CharField(max_length=20)),
                ("level", models.PositiveSmallIntegerField()),
                ("duration_sec", models.PositiveIntegerField()),
                ("result", models.JSONField(null=True)),
                ("is_acknowledged", models.BooleanField(default=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("started_at", models.DateTimeField(null=True)),
                ("last_heartbeat_at", models.DateTimeField(null=True)),
                (
                    "created_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "headset",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="jobs",
                        to="headsets.headset",
                    ),
                ),
                (
                    "patient",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="headset_jobs",
                        to="patients.patient",
                    ),
                ),
                (
                    "plan_item",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="plans.planitem"
                    ),
                ),
            ],
            options={
                "indexes": [models.Index(fields=["headset", "state"], name="headsets_he_headset_97563c_idx")],
                "constraints": [
                    models.UniqueConstraint(
                        condition=models.Q(("state", "running")),
                        fields=("headset",),
                        name="headsetjob_one_running",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("level__range", (1, 10))), name="headsetjob_level_range"
                    ),
                ],
            },
        ),
    ]
