from django.urls import path

from api.views import headset_jobs, headsets

urlpatterns = [
    path("headsets", headsets.HeadsetListView.as_view()),
    path("headsets/pair", headsets.PairingView.as_view()),
    path("headsets/<uuid:headset_id>", headsets.HeadsetDetailView.as_view()),
    path("headsets/<uuid:headset_id>/pairing-code", headsets.PairingCodeView.as_view()),
    path("headsets/<uuid:headset_id>/lend", headsets.HeadsetLendView.as_view()),
    path("headsets/<uuid:headset_id>/return", headsets.HeadsetReturnView.as_view()),
    path("headsets/<uuid:headset_id>/revoke", headsets.HeadsetRevokeView.as_view()),
    path("headset-jobs", headset_jobs.JobListView.as_view()),
    path("headset-jobs/next", headset_jobs.NextJobView.as_view()),
    path("headset-jobs/pending", headset_jobs.PendingJobListView.as_view()),
    path("headset-jobs/<uuid:job_id>", headset_jobs.JobDetailView.as_view()),
    path("headset-jobs/<uuid:job_id>/acknowledge", headset_jobs.JobAcknowledgeView.as_view()),
]
