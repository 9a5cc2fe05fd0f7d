from django.urls import path

from api.views import deletion_requests, media

urlpatterns = [
    path("me/deletion-request", deletion_requests.DeletionRequestView.as_view()),
    path("media/<path:video_path>", media.VideoView.as_view()),
]
