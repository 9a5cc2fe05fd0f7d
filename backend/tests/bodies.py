"""Valid request bodies. A test overrides the fields that it is about."""

from uuid import uuid4

from django.utils import timezone

# No field of any body accepts these.
INVALID_VALUES = [None, [[]], {"\x00": {}}, "\x00", "\ud800", "x" * 5000]


def build_patient_body(**overrides):
    return {
        "displayName": "Rosa Marín",
        "birthYear": 1958,
        "strokeDate": "2024-10-12",
        "affectedSide": "left",
        "disciplines": ["motor"],
        "language": "en",
        "goal": "Cook again",
    } | overrides


def build_item_body(**overrides):
    return {
        "exerciseId": "target-tapping",
        "sessionsPerWeek": 7,
        "minutes": 10,
        "level": 3,
        "device": "tablet",
    } | overrides


def build_plan_body(patient, **overrides):
    return {"patientId": str(patient.pk), "baseVersion": 0, "items": [build_item_body()]} | overrides


def build_session_body(plan_item, **overrides):
    return {
        "id": str(uuid4()),
        "planItemId": str(plan_item.id),
        "device": "tablet",
        "startedAt": timezone.now().isoformat(),
        "durationSec": 600,
        "metrics": {"score": 85, "repetitionCount": 120},
        "effort": 2,
        "pain": 0,
    } | overrides


def build_pain_alert_body(plan_item, **overrides):
    return {"id": str(uuid4()), "planItemId": str(plan_item.id), "pain": 8} | overrides
