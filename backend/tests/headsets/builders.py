from headsets.job_creation import JobInput, create_job
from headsets.pairing import create_headset, pair_headset
from tests.factories import publish_item

RESULT = {"durationSec": 300, "metrics": {"score": 82, "repetitionCount": 40}, "isPainful": False}


def create_pairing(admin, label="Gym 1"):
    return pair_headset(pairing_code=create_headset(created_by=admin, label=label).pairing_code)


def publish_headset_item(patient):
    return publish_item(patient, exercise_id="reach-and-drag", device="either")


def queue_job(headset, plan_item):
    job_input = JobInput(headset_id=headset.id, plan_item_id=plan_item.id)
    return create_job(caller=plan_item.plan.patient.user, job_input=job_input)[0]


def build_job_body(headset, plan_item, **overrides):
    return {"headsetId": str(headset.id), "planItemId": str(plan_item.id)} | overrides


def patch_job(client, job, **body):
    return client.patch(f"/headset-jobs/{job.id}", body)


def fetch_job(client, job):
    return client.get(f"/headset-jobs/{job.id}").json()
