from django.urls import path

from api.urls import accounts, clinic, headsets, patients, therapy
from api.views.health import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    *accounts.urlpatterns,
    *clinic.urlpatterns,
    *headsets.urlpatterns,
    *patients.urlpatterns,
    *therapy.urlpatterns,
]

handler400 = "api.errors.handle_bad_request"
handler404 = "api.errors.handle_unknown_path"
handler500 = "api.errors.handle_server_error"
