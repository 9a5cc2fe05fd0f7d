from django.urls import path

from api.views import patients, recommendations, reports

urlpatterns = [
    path("patients", patients.PatientListView.as_view()),
    path("patients/counts", patients.PatientCountsView.as_view()),
    path("patients/ids", patients.PatientIdsView.as_view()),
    path("patients/<uuid:patient_id>", patients.PatientDetailView.as_view()),
    path("patients/<uuid:patient_id>/archive", patients.PatientArchiveView.as_view()),
    path("patients/<uuid:patient_id>/engine-runs", recommendations.EngineRunView.as_view()),
    path("patients/<uuid:patient_id>/invite", patients.PatientInviteView.as_view()),
    path("patients/<uuid:patient_id>/report.pdf", reports.ProgressReportView.as_view()),
    path("patients/<uuid:patient_id>/restore", patients.PatientRestoreView.as_view()),
    path("patients/<uuid:patient_id>/sessions.csv", reports.SessionExportView.as_view()),
]
