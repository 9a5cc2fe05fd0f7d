from api.urls import clinic, headsets, records, self_service, therapy

urlpatterns = [
    *therapy.urlpatterns,
    *clinic.urlpatterns,
    *headsets.urlpatterns,
    *records.urlpatterns,
    *self_service.urlpatterns,
]

handler400 = "api.errors.handle_bad_request"
handler404 = "api.errors.handle_unknown_path"
handler500 = "api.errors.handle_server_error"
