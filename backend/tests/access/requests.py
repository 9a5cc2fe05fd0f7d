from django.db import transaction

from plans.models import PlanItem
from tests.bodies import build_item_body, build_pain_alert_body, build_patient_body, build_session_body
from tests.clients import create_client

VIDEO_PATH = "videos/target-tapping.mp4"
UNKNOWN_EMAIL = "nobody@example.org"
UNKNOWN_CODE = "AAAA2222"


def send_request(scenario, caller, method, path):
    """Send a well-formed request as `caller`, and roll it back so that the next finds the same state."""
    client = create_client(access_token=scenario.tokens[caller])
    url = path.format(**scenario.ids, video_path=VIDEO_PATH)
    body = _build_bodies(scenario.ids, caller).get(f"{method} {path}")
    with transaction.atomic():
        response = getattr(client, method.lower())(url, body)
        transaction.set_rollback(True)
    return response


def _build_bodies(ids, caller):
    plan_item = PlanItem(id=ids["plan_item_id"])
    patient_field = {"patientId": ids["patient_id"]}
    return {
        "POST /auth/login": {"email": UNKNOWN_EMAIL, "password": "a long password"},
        "POST /auth/password": {"email": UNKNOWN_EMAIL, "code": UNKNOWN_CODE, "password": "a long password"},
        "POST /auth/password/code": {"email": UNKNOWN_EMAIL},
        "POST /auth/invite": {"code": UNKNOWN_CODE, "pin": "1234"},
        "POST /auth/invite/check": {"code": UNKNOWN_CODE},
        "POST /auth/pin": {"userId": ids["patient_id"], "deviceSecret": "an unknown secret", "pin": "1234"},
        "POST /auth/refresh": {"refreshToken": "unknown"},
        "POST /headsets/pair": {"pairingCode": "000000"},
        "PATCH /me": {"language": "de"},
        "PATCH /clinic": {"phoneNumber": "030 123"},
        "POST /therapists": {"displayName": "Jonas Weber", "email": UNKNOWN_EMAIL},
        "PATCH /therapists/{therapist_id}": {"isAdmin": True},
        "POST /therapists/{therapist_id}/deactivate": {"successorId": ids["admin_id"]},
        "POST /patients": build_patient_body(displayName="Lena Tan"),
        "PATCH /patients/{patient_id}": {"goal": "Walk again"},
        "POST /assessments": {**patient_field, "scores": {"memory": 3}},
        "POST /plans": {**patient_field, "baseVersion": 1, "items": [build_item_body()]},
        "POST /recommendations/accept": {"ids": [ids["recommendation_id"]]},
        "POST /sessions": build_session_body(plan_item),
        "POST /pain-alerts": build_pain_alert_body(plan_item),
        "POST /headsets": {"label": "Gym 3"},
        "PATCH /headsets/{headset_id}": {"label": "Gym 3"},
        "POST /headsets/{headset_id}/lend": patient_field,
        "POST /headset-jobs": {"headsetId": ids["headset_id"], "planItemId": plan_item.id},
        "PATCH /headset-jobs/{job_id}": {
            "state": "running" if caller in ("headset", "other_headset") else "cancelled",
            "expectedState": "running",
        },
    }
