from django.urls import path

from api.views import clinic

urlpatterns = [
    path("clinic", clinic.ClinicView.as_view()),
    path("therapists", clinic.TherapistListView.as_view()),
    path("therapists/<uuid:therapist_id>", clinic.TherapistDetailView.as_view()),
    path("therapists/<uuid:therapist_id>/deactivate", clinic.TherapistDeactivationView.as_view()),
    path("therapists/<uuid:therapist_id>/reactivate", clinic.TherapistReactivationView.as_view()),
    path("therapists/<uuid:therapist_id>/setup-code", clinic.SetupCodeView.as_view()),
]
