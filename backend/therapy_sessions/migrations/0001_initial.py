import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("headsets", "0001_initial"),
        ("patients", "0001_initial"),
        ("plans", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="PainAlert",
            fields=[
                ("id", models.UUIDField(primary_key=True, serialize=False)),
                ("exercise_id", models.CharField(max_length=40)),
                ("pain", models.PositiveSmallIntegerField()),
                ("local_date", models.DateField()),
                ("received_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("acknowledged_at", models.DateTimeField(null=True)),
                ("note", models.CharField(blank=True, max_length=500)),
                (
                    "acknowledged_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "patient",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="pain_alerts",
                        to="patients.patient",
                    ),
                ),
                (
                    "plan_item",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="pain_alerts",
                        to="plans.planitem",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("pain__range", (7, 10))), name="painalert_pain_range"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Session",
            fields=[
                ("id", models.UUIDField(primary_key=True, serialize=False)),
                ("exercise_id", models.CharField(max_length=40)),
                ("level", models.PositiveSmallIntegerField()),
                (
                    "device",
                    models.CharField(choices=[("tablet", "Tablet"), ("headset", "Headset")], max_length=10),
                ),
                ("started_at", models.DateTimeField()),
                ("local_date", models.DateField()),
                ("duration_sec", models.PositiveIntegerField()),
                ("metrics", models.JSONField()),
                ("effort", models.PositiveSmallIntegerField()),
                ("pain", models.PositiveSmallIntegerField()),
                ("mood", models.PositiveSmallIntegerField(null=True)),
                ("therapist_note", models.CharField(blank=True, max_length=1000)),
                ("received_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "headset",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="headsets.headset",
                    ),
                ),
                (
                    "patient",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="sessions",
                        to="patients.patient",
                    ),
                ),
                (
                    "plan_item",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="sessions",
                        to="plans.planitem",
                    ),
                ),
                (
                    "supervised_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["patient", "-started_at"], name="therapy_ses_patient_517d65_idx"),
                    models.Index(fields=["patient", "received_at"], name="therapy_ses_patient_7c56d3_idx"),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("duration_sec__range", (30, 86400))),
                        name="session_duration_sec_range",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("level__range", (1, 10))), name="session_level_range"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("effort__range", (1, 5))), name="session_effort_range"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("pain__range", (0, 10))), name="session_pain_range"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("mood__range", (1, 5))), name="session_mood_range"
                    ),
                ],
            },
        ),
    ]
