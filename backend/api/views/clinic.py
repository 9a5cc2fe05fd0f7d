from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.selectors import get_therapist
from accounts.services import update_clinic
from accounts.therapists import invite_therapist, reactivate_therapist, resend_setup_code, set_admin_flag
from api.pagination import PageQuerySerializer, build_page_response, describe_page
from api.permissions import IsAdmin, IsTherapist
from api.requests import get_caller, parse_body, parse_query
from api.serializers.accounts import ClinicSerializer
from api.serializers.clinic import (
    ClinicUpdateSerializer,
    DeactivationSerializer,
    NewTherapistSerializer,
    TherapistSerializer,
    TherapistUpdateSerializer,
)
from reports.therapist_overview import list_therapist_overviews
from workflows.deactivate_therapist import deactivate_therapist


class ClinicView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="updateClinic", request=ClinicUpdateSerializer, responses=ClinicSerializer)
    def patch(self, request: Request) -> Response:
        fields = parse_body(request, ClinicUpdateSerializer)
        clinic = update_clinic(clinic=get_caller(request).clinic, fields=fields)
        return Response(ClinicSerializer(clinic).data)


class TherapistListView(APIView):
    def get_permissions(self) -> list[BasePermission]:
        return [IsTherapist() if self.request.method in SAFE_METHODS else IsAdmin()]

    @extend_schema(
        operation_id="listTherapists",
        parameters=[PageQuerySerializer],
        responses=describe_page(TherapistSerializer),
    )
    def get(self, request: Request) -> Response:
        page = parse_query(request, PageQuerySerializer)["page"]
        therapists = list_therapist_overviews(caller=get_caller(request))
        return build_page_response(request, therapists, page, TherapistSerializer)

    @extend_schema(
        operation_id="inviteTherapist", request=NewTherapistSerializer, responses={201: TherapistSerializer}
    )
    def post(self, request: Request) -> Response:
        fields = parse_body(request, NewTherapistSerializer)
        therapist = invite_therapist(clinic=get_caller(request).clinic, **fields)
        return _build_therapist_response(request, therapist.id, 201)


class TherapistDetailView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="updateTherapist", request=TherapistUpdateSerializer, responses=TherapistSerializer
    )
    def patch(self, request: Request, therapist_id: UUID) -> Response:
        therapist = get_therapist(caller=get_caller(request), therapist_id=therapist_id)
        fields = parse_body(request, TherapistUpdateSerializer)
        if "is_admin" in fields:
            set_admin_flag(therapist=therapist, is_admin=fields["is_admin"])
        return _build_therapist_response(request, therapist_id)


class TherapistDeactivationView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="deactivateTherapist", request=DeactivationSerializer, responses=TherapistSerializer
    )
    def post(self, request: Request, therapist_id: UUID) -> Response:
        therapist = get_therapist(caller=get_caller(request), therapist_id=therapist_id)
        deactivate_therapist(therapist=therapist, **parse_body(request, DeactivationSerializer))
        return _build_therapist_response(request, therapist_id)


class TherapistReactivationView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="reactivateTherapist", request=None, responses=TherapistSerializer)
    def post(self, request: Request, therapist_id: UUID) -> Response:
        reactivate_therapist(get_therapist(caller=get_caller(request), therapist_id=therapist_id))
        return _build_therapist_response(request, therapist_id)


class SetupCodeView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="resendSetupCode", request=None, responses={204: None})
    def post(self, request: Request, therapist_id: UUID) -> Response:
        resend_setup_code(get_therapist(caller=get_caller(request), therapist_id=therapist_id))
        return Response(status=204)


def _build_therapist_response(request: Request, therapist_id: UUID, status_code: int = 200) -> Response:
    therapist = list_therapist_overviews(caller=get_caller(request)).get(id=therapist_id)
    return Response(TherapistSerializer(therapist).data, status=status_code)
