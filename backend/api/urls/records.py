from django.urls import path

from api.views import records

urlpatterns = [
    path("patients/ids", records.PatientIdsView.as_view()),
    path("patients/<uuid:patient_id>/report.pdf", records.ProgressReportView.as_view()),
    path("patients/<uuid:patient_id>/sessions.csv", records.SessionExportView.as_view()),
]
