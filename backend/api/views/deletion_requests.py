from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from api.permissions import IsPatient
from api.requests import get_caller
from api.serializers.patients import PatientProfileSerializer
from patients.deletion_requests import request_deletion, withdraw_deletion_request
from patients.selectors import get_own_profile


class DeletionRequestView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(operation_id="requestDeletion", request=None, responses=PatientProfileSerializer)
    def post(self, request: Request) -> Response:
        request_deletion(patient_id=get_caller(request).id)
        return Response(PatientProfileSerializer(get_own_profile(caller=get_caller(request))).data)

    @extend_schema(operation_id="withdrawDeletionRequest", responses={200: PatientProfileSerializer})
    def delete(self, request: Request) -> Response:
        withdraw_deletion_request(patient_id=get_caller(request).id)
        return Response(PatientProfileSerializer(get_own_profile(caller=get_caller(request))).data)
