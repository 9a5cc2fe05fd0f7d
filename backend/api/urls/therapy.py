from django.urls import path

from api.views import assessments, exercises, media, pain_alerts, plans, recommendations, sessions

urlpatterns = [
    path("exercises", exercises.ExerciseListView.as_view()),
    path("media/<path:video_path>", media.VideoView.as_view()),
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
