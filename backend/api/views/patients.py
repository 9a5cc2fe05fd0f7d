from functools import partial
from uuid import UUID, uuid4

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from api.pagination import build_page_response, describe_page
from api.permissions import IsTherapist
from api.requests import get_caller, parse_body, parse_query
from api.serializers.patients import (
    NewInviteSerializer,
    NewPatientSerializer,
    PatientCountsSerializer,
    PatientIdsSerializer,
    PatientQuerySerializer,
    PatientSerializer,
    PatientUpdateSerializer,
)
from api.views.base import get_creation_status
from patients.invites import regenerate_invite
from patients.selectors import get_patient, list_patients
from patients.services import create_patient, update_patient
from reports.patient_overview import (
    count_patients,
    get_patient_overview,
    list_patient_overviews,
    search_patient_ids,
)
from workflows.archive_patient import archive_patient, restore_patient
from workflows.delete_patient import delete_patient


class PatientListView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(
        operation_id="listPatients",
        parameters=[PatientQuerySerializer],
        responses=describe_page(PatientSerializer),
    )
    def get(self, request: Request) -> Response:
        filters = parse_query(request, PatientQuerySerializer)
        page = filters.pop("page")
        caller = get_caller(request)
        patient_ids = search_patient_ids(caller=caller, **filters)
        load_rows = partial(list_patient_overviews, caller=caller)
        return build_page_response(request, patient_ids, page, PatientSerializer, load_rows)

    @extend_schema(
        operation_id="createPatient",
        request=NewPatientSerializer,
        responses={200: PatientSerializer, 201: PatientSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = parse_body(request, NewPatientSerializer)
        patient, is_created = create_patient(
            created_by=get_caller(request), patient_id=fields.pop("id", uuid4()), fields=fields
        )
        return _build_patient_response(request, patient.pk, get_creation_status(is_created))


class PatientCountsView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(operation_id="countPatients", responses=PatientCountsSerializer)
    def get(self, request: Request) -> Response:
        return Response(PatientCountsSerializer(count_patients(caller=get_caller(request))).data)


class PatientIdsView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(operation_id="listPatientIds", responses=PatientIdsSerializer)
    def get(self, request: Request) -> Response:
        patient_ids = list_patients(caller=get_caller(request)).values_list("pk", flat=True)
        return Response(PatientIdsSerializer({"ids": patient_ids}).data)


class PatientDetailView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(operation_id="getPatient", responses=PatientSerializer)
    def get(self, request: Request, patient_id: UUID) -> Response:
        return _build_patient_response(request, patient_id)

    @extend_schema(operation_id="updatePatient", request=PatientUpdateSerializer, responses=PatientSerializer)
    def patch(self, request: Request, patient_id: UUID) -> Response:
        caller = get_caller(request)
        patient = get_patient(caller=caller, patient_id=patient_id)
        update_patient(
            patient=patient, changed_by=caller, fields=parse_body(request, PatientUpdateSerializer)
        )
        return _build_patient_response(request, patient_id)

    @extend_schema(operation_id="deletePatient", responses={204: None})
    def delete(self, request: Request, patient_id: UUID) -> Response:
        delete_patient(patient=get_patient(caller=get_caller(request), patient_id=patient_id))
        return Response(status=204)


class PatientInviteView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(operation_id="regenerateInvite", request=NewInviteSerializer, responses=PatientSerializer)
    def post(self, request: Request, patient_id: UUID) -> Response:
        patient = get_patient(caller=get_caller(request), patient_id=patient_id)
        body = parse_body(request, NewInviteSerializer)
        regenerate_invite(patient=patient, should_revoke_devices=body["revoke_devices"])
        return _build_patient_response(request, patient_id)


class PatientArchiveView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(operation_id="archivePatient", request=None, responses=PatientSerializer)
    def post(self, request: Request, patient_id: UUID) -> Response:
        archive_patient(patient=get_patient(caller=get_caller(request), patient_id=patient_id))
        return _build_patient_response(request, patient_id)


class PatientRestoreView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(operation_id="restorePatient", request=None, responses=PatientSerializer)
    def post(self, request: Request, patient_id: UUID) -> Response:
        restore_patient(patient=get_patient(caller=get_caller(request), patient_id=patient_id))
        return _build_patient_response(request, patient_id)


def _build_patient_response(request: Request, patient_id: UUID, status_code: int = 200) -> Response:
    patient = get_patient_overview(caller=get_caller(request), patient_id=patient_id)
    return Response(PatientSerializer(patient).data, status=status_code)
