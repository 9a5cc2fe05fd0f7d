from headsets.models import Headset, HeadsetJob
from notifications.services import get_clinic_group_name, get_user_group_name, publish_live_event


def publish_headset_change(headset: Headset) -> None:
    group_names = [get_clinic_group_name(headset.clinic_id)]
    if headset.lent_to_id is not None:
        group_names.append(get_user_group_name(headset.lent_to_id))
    publish_live_event(group_names=group_names, event_type="headset.changed", record_id=headset.id)


def publish_job_change(job: HeadsetJob) -> None:
    group_names = [get_clinic_group_name(job.headset.clinic_id), get_user_group_name(job.patient_id)]
    publish_live_event(group_names=group_names, event_type="headsetJob.changed", record_id=job.id)
