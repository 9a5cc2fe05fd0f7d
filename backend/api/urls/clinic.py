from django.urls import path

from api.views import clinic

urlpatterns = [
    path("therapists", clinic.TherapistListView.as_view()),
]
