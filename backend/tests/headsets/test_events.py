from headsets.job_states import start_next_job
from headsets.pairing import create_headset, pair_headset


def test_pairing_notifies_the_clinic(admin, capture_events):
    headset = create_headset(created_by=admin, label="Gym 1")

    events = capture_events(lambda: pair_headset(pairing_code=headset.pairing_code))

    assert events == [([f"clinic.{admin.clinic_id}"], "headset.changed", str(headset.id))]


def test_pickup_notifies_the_clinic_and_the_patient(headset, patient, queued_job, capture_events):
    events = capture_events(lambda: start_next_job(headset=headset))

    expected_groups = [f"clinic.{patient.clinic_id}", f"user.{patient.pk}"]
    assert events == [(expected_groups, "headsetJob.changed", str(queued_job.id))]
