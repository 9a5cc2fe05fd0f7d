from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("patients", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="patient",
            name="first_plan_at",
            field=models.DateTimeField(null=True),
        ),
        migrations.AddField(
            model_name="patient",
            name="has_low_mood",
            field=models.BooleanField(default=False),
        ),
        migrations.AddField(
            model_name="patient",
            name="last_session_at",
            field=models.DateTimeField(null=True),
        ),
        migrations.AddField(
            model_name="patient",
            name="max_open_pain",
            field=models.PositiveSmallIntegerField(null=True),
        ),
        migrations.AddField(
            model_name="patient",
            name="open_pain_alert_count",
            field=models.PositiveIntegerField(default=0),
        ),
        migrations.AddField(
            model_name="patient",
            name="planned_weekly_minutes",
            field=models.PositiveIntegerField(default=0),
        ),
    ]
