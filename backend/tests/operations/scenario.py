from types import SimpleNamespace
from uuid import uuid4

from tests.bodies import build_item_body, build_patient_body
from tests.factories import PASSWORD
from tests.operations.processes import run_python


def enrol_patient(api):
    """Create a clinic and a signed-in patient with a plan, through the operator's command and the API."""
    email = f"{uuid4()}@example.org"
    options = ["--name=Riverside", "--country=GB", "--admin-name=Maya", f"--admin-email={email}"]
    code = run_python(api.environment, "manage.py", "create_clinic", *options).split()[-1]
    api.send_request("POST", "/auth/password", {"email": email, "code": code, "password": PASSWORD})
    access_token = api.send_request("POST", "/auth/login", {"email": email, "password": PASSWORD})[
        "accessToken"
    ]

    patient = api.send_request("POST", "/patients", build_patient_body(), access_token=access_token)
    plan_body = {"patientId": patient["id"], "baseVersion": 0, "items": [build_item_body()]}
    plan = api.send_request("POST", "/plans", plan_body, access_token=access_token)
    credentials = api.send_request("POST", "/auth/invite", {"code": patient["inviteCode"], "pin": "1234"})
    return SimpleNamespace(
        therapist_email=email,
        therapist_access_token=access_token,
        patient_id=patient["id"],
        access_token=credentials["accessToken"],
        plan_item=SimpleNamespace(**plan["items"][0]),
    )


def get_therapy_record(api, patient):
    return api.send_request("GET", "/me/therapy", access_token=patient.access_token)
