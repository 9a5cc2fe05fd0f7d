from django.urls import path

from api.views import auth, deletion_requests, me

urlpatterns = [
    path("auth/invite", auth.InviteRedemptionView.as_view()),
    path("auth/invite/check", auth.InviteCheckView.as_view()),
    path("auth/login", auth.LoginView.as_view()),
    path("auth/logout", auth.LogoutView.as_view()),
    path("auth/password", auth.PasswordView.as_view()),
    path("auth/password/code", auth.PasswordCodeView.as_view()),
    path("auth/pin", auth.PinSignInView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("me", me.MeView.as_view()),
    path("me/deletion-request", deletion_requests.DeletionRequestView.as_view()),
    path("me/therapy", me.TherapyRecordView.as_view()),
]
