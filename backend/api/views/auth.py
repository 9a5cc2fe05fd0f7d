from typing import Any, cast

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.code_requests import request_password_code
from accounts.devices import sign_in_with_pin
from accounts.models import Device
from accounts.passwords import set_password_with_code, sign_in_with_password
from accounts.tokens import refresh_credentials, revoke_tokens
from api.permissions import IsUser
from api.requests import get_client_address, parse_body
from api.serializers.accounts import (
    CredentialsSerializer,
    InviteCheckSerializer,
    InviteRedemptionSerializer,
    LoginSerializer,
    NewPasswordSerializer,
    PasswordCodeSerializer,
    PinSignInSerializer,
    RefreshSerializer,
)
from api.views.base import PublicView
from patients.invites import InviteAttempt, check_invite, redeem_invite

DEVICE_ID_HEADER = OpenApiParameter(
    "X-Device-Id", location=OpenApiParameter.HEADER, description="Wrong codes count against this id."
)


class LoginView(PublicView):
    @extend_schema(
        operation_id="signInWithPassword", request=LoginSerializer, responses=CredentialsSerializer
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, LoginSerializer)
        credentials = sign_in_with_password(**body, client_address=get_client_address(request))
        return Response(CredentialsSerializer(credentials).data)


class PasswordCodeView(PublicView):
    @extend_schema(operation_id="requestPasswordCode", request=PasswordCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = parse_body(request, PasswordCodeSerializer)
        request_password_code(**body, client_address=get_client_address(request))
        return Response(status=204)


class PasswordView(PublicView):
    @extend_schema(operation_id="setPassword", request=NewPasswordSerializer, responses=CredentialsSerializer)
    def post(self, request: Request) -> Response:
        body = parse_body(request, NewPasswordSerializer)
        credentials = set_password_with_code(**body, client_address=get_client_address(request))
        return Response(CredentialsSerializer(credentials).data)


class InviteCheckView(PublicView):
    @extend_schema(
        operation_id="checkInvite",
        parameters=[DEVICE_ID_HEADER],
        request=InviteCheckSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        check_invite(_build_invite_attempt(request, parse_body(request, InviteCheckSerializer)))
        return Response(status=204)


class InviteRedemptionView(PublicView):
    @extend_schema(
        operation_id="redeemInvite",
        parameters=[DEVICE_ID_HEADER],
        request=InviteRedemptionSerializer,
        responses=CredentialsSerializer,
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, InviteRedemptionSerializer)
        credentials = redeem_invite(_build_invite_attempt(request, body), pin=body["pin"])
        return Response(CredentialsSerializer(credentials).data)


class PinSignInView(PublicView):
    @extend_schema(operation_id="signInWithPin", request=PinSignInSerializer, responses=CredentialsSerializer)
    def post(self, request: Request) -> Response:
        credentials = sign_in_with_pin(**parse_body(request, PinSignInSerializer))
        return Response(CredentialsSerializer(credentials).data)


class RefreshView(PublicView):
    @extend_schema(operation_id="refreshTokens", request=RefreshSerializer, responses=CredentialsSerializer)
    def post(self, request: Request) -> Response:
        credentials = refresh_credentials(**parse_body(request, RefreshSerializer))
        return Response(CredentialsSerializer(credentials).data)


class LogoutView(APIView):
    permission_classes = [IsUser]

    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_tokens(cast(Device, request.auth))
        return Response(status=204)


def _build_invite_attempt(request: Request, body: dict[str, Any]) -> InviteAttempt:
    return InviteAttempt(
        code=body["code"],
        device_secret=body.get("device_secret", ""),
        device_id=request.headers.get(DEVICE_ID_HEADER.name, ""),
        client_address=get_client_address(request),
    )
