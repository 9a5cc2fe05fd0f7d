from uuid import UUID

from django.db.models import Q
from django.db.models.functions import Lower
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from api.pagination import build_page_response, describe_page
from api.permissions import IsAdmin, IsAdminOrReadingUser, IsTherapist
from api.requests import get_caller, parse_body, parse_query
from api.serializers.headsets import (
    AvailableHeadsetSerializer,
    ClinicHeadsetSerializer,
    HeadsetLabelSerializer,
    HeadsetQuerySerializer,
    HeadsetSerializer,
    LoanSerializer,
    PairingCodeSerializer,
    PairingSerializer,
)
from api.views.base import PublicView
from headsets.models import HeadsetStatus
from headsets.pairing import create_headset, pair_headset, renew_pairing_code
from headsets.selectors import build_availability_filter, get_headset, list_headsets
from headsets.services import lend_headset, rename_headset, return_headset, revoke_headset
from patients.selectors import resolve_patient_field


class HeadsetListView(APIView):
    permission_classes = [IsAdminOrReadingUser]

    @extend_schema(
        operation_id="listHeadsets",
        parameters=[HeadsetQuerySerializer],
        responses=describe_page(HeadsetSerializer),
    )
    def get(self, request: Request) -> Response:
        """Lists headsets by label, with revoked ones last."""
        caller = get_caller(request)
        query = parse_query(request, HeadsetQuerySerializer)
        headsets = list_headsets(caller=caller).alias(is_revoked=Q(status=HeadsetStatus.REVOKED))
        if "available_to" in query:
            headsets = headsets.filter(build_availability_filter(query["available_to"]))
        ordered_headsets = headsets.order_by("is_revoked", Lower("label"), "id")
        return build_page_response(request, ordered_headsets, query["page"], _get_serializer_class(caller))

    @extend_schema(
        operation_id="createHeadset", request=HeadsetLabelSerializer, responses={201: HeadsetSerializer}
    )
    def post(self, request: Request) -> Response:
        caller = get_caller(request)
        headset = create_headset(created_by=caller, **parse_body(request, HeadsetLabelSerializer))
        return _build_response(caller, headset.id, status=201)


class HeadsetDetailView(APIView):
    permission_classes = [IsAdminOrReadingUser]

    @extend_schema(operation_id="getHeadset", responses=HeadsetSerializer)
    def get(self, request: Request, headset_id: UUID) -> Response:
        return _build_response(get_caller(request), headset_id)

    @extend_schema(operation_id="renameHeadset", request=HeadsetLabelSerializer, responses=HeadsetSerializer)
    def patch(self, request: Request, headset_id: UUID) -> Response:
        caller = get_caller(request)
        headset = get_headset(caller=caller, headset_id=headset_id)
        if body := parse_body(request, HeadsetLabelSerializer):
            rename_headset(headset=headset, **body)
        return _build_response(caller, headset_id)


class PairingView(PublicView):
    @extend_schema(operation_id="pairHeadset", request=PairingCodeSerializer, responses=PairingSerializer)
    def post(self, request: Request) -> Response:
        return Response(PairingSerializer(pair_headset(**parse_body(request, PairingCodeSerializer))).data)


class PairingCodeView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="renewPairingCode", request=None, responses=HeadsetSerializer)
    def post(self, request: Request, headset_id: UUID) -> Response:
        caller = get_caller(request)
        renew_pairing_code(headset=get_headset(caller=caller, headset_id=headset_id))
        return _build_response(caller, headset_id)


class HeadsetRevokeView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="revokeHeadset", request=None, responses=HeadsetSerializer)
    def post(self, request: Request, headset_id: UUID) -> Response:
        caller = get_caller(request)
        revoke_headset(headset=get_headset(caller=caller, headset_id=headset_id))
        return _build_response(caller, headset_id)


class HeadsetLendView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(operation_id="lendHeadset", request=LoanSerializer, responses=HeadsetSerializer)
    def post(self, request: Request, headset_id: UUID) -> Response:
        caller = get_caller(request)
        headset = get_headset(caller=caller, headset_id=headset_id)
        patient = resolve_patient_field(caller=caller, **parse_body(request, LoanSerializer))
        lend_headset(headset=headset, patient=patient)
        return _build_response(caller, headset_id)


class HeadsetReturnView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(operation_id="returnHeadset", request=None, responses=HeadsetSerializer)
    def post(self, request: Request, headset_id: UUID) -> Response:
        caller = get_caller(request)
        return_headset(headset=get_headset(caller=caller, headset_id=headset_id))
        return _build_response(caller, headset_id)


def _build_response(caller: User, headset_id: UUID, status: int = 200) -> Response:
    headset = get_headset(caller=caller, headset_id=headset_id)
    return Response(_get_serializer_class(caller)(headset).data, status=status)


def _get_serializer_class(caller: User) -> type[AvailableHeadsetSerializer]:
    if caller.is_admin:
        return HeadsetSerializer
    return ClinicHeadsetSerializer if caller.is_therapist else AvailableHeadsetSerializer
