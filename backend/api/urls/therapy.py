from django.urls import path

from api.views import (
    assessments,
    auth,
    exercises,
    health,
    me,
    pain_alerts,
    patients,
    plans,
    recommendations,
    sessions,
)

urlpatterns = [
    path("health", health.HealthView.as_view()),
    path("auth/login", auth.LoginView.as_view()),
    path("auth/password", auth.PasswordView.as_view()),
    path("auth/invite", auth.InviteRedemptionView.as_view()),
    path("auth/invite/check", auth.InviteCheckView.as_view()),
    path("auth/pin", auth.PinSignInView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/logout", auth.LogoutView.as_view()),
    path("me", me.MeView.as_view()),
    path("me/therapy", me.TherapyRecordView.as_view()),
    path("exercises", exercises.ExerciseListView.as_view()),
    path("patients", patients.PatientListView.as_view()),
    path("patients/counts", patients.PatientCountsView.as_view()),
    path("patients/<uuid:patient_id>", patients.PatientDetailView.as_view()),
    path("patients/<uuid:patient_id>/invite", patients.PatientInviteView.as_view()),
    path("patients/<uuid:patient_id>/archive", patients.PatientArchiveView.as_view()),
    path("patients/<uuid:patient_id>/restore", patients.PatientRestoreView.as_view()),
    path("patients/<uuid:patient_id>/engine-runs", recommendations.EngineRunView.as_view()),
    path("assessments", assessments.AssessmentListView.as_view()),
    path("plans", plans.PlanListView.as_view()),
    path("recommendations", recommendations.RecommendationListView.as_view()),
    path("recommendations/accept", recommendations.RecommendationBatchAcceptView.as_view()),
    path(
        "recommendations/<uuid:recommendation_id>/accept", recommendations.RecommendationAcceptView.as_view()
    ),
    path(
        "recommendations/<uuid:recommendation_id>/reject", recommendations.RecommendationRejectView.as_view()
    ),
    path("sessions", sessions.SessionListView.as_view()),
    path("sessions/<uuid:session_id>", sessions.SessionDetailView.as_view()),
    path("pain-alerts", pain_alerts.PainAlertListView.as_view()),
    path("pain-alerts/<uuid:alert_id>/acknowledge", pain_alerts.PainAlertAcknowledgeView.as_view()),
]
