import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Patient",
            fields=[
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="patient",
                        serialize=False,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[("invited", "Invited"), ("active", "Active"), ("archived", "Archived")],
                        default="invited",
                        max_length=10,
                    ),
                ),
                ("search_text", models.TextField()),
                ("birth_year", models.PositiveSmallIntegerField()),
                ("stroke_date", models.DateField()),
                (
                    "affected_side",
                    models.CharField(
                        choices=[("left", "Left"), ("right", "Right"), ("both", "Both")], max_length=5
                    ),
                ),
                ("disciplines", models.JSONField(default=list)),
                ("goal", models.CharField(blank=True, max_length=500)),
                ("medical_record_number", models.CharField(blank=True, max_length=40)),
                ("precautions", models.CharField(blank=True, max_length=500)),
                (
                    "neglect_side",
                    models.CharField(choices=[("left", "Left"), ("right", "Right")], max_length=5, null=True),
                ),
                ("aphasia_support", models.BooleanField(default=False)),
                ("invite_code", models.CharField(blank=True, max_length=8, null=True, unique=True)),
                ("invite_expires_at", models.DateTimeField(null=True)),
                ("activated_at", models.DateTimeField(null=True)),
                ("deletion_due_at", models.DateTimeField(null=True)),
                ("last_engine_run_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("first_plan_at", models.DateTimeField(null=True)),
                ("planned_weekly_minutes", models.PositiveIntegerField(default=0)),
                ("last_session_at", models.DateTimeField(null=True)),
                ("has_low_mood", models.BooleanField(default=False)),
                ("open_pain_alert_count", models.PositiveIntegerField(default=0)),
                ("max_open_pain", models.PositiveSmallIntegerField(null=True)),
                (
                    "clinic",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="patients",
                        to="accounts.clinic",
                    ),
                ),
                (
                    "therapist",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="assigned_patients",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Assessment",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("scores", models.JSONField()),
                ("notes", models.JSONField(default=dict)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "therapist",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "patient",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="assessments",
                        to="patients.patient",
                    ),
                ),
            ],
        ),
    ]
