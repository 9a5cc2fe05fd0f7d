from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from api.permissions import IsPatient
from api.requests import get_caller
from api.serializers.patients import PatientProfileSerializer
from patients.deletion_requests import request_deletion, withdraw_deletion_request


class DeletionRequestView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(operation_id="requestDeletion", request=None, responses=PatientProfileSerializer)
    def post(self, request: Request) -> Response:
        patient = request_deletion(patient_id=get_caller(request).id)
        return Response(PatientProfileSerializer(patient).data)

    @extend_schema(operation_id="withdrawDeletionRequest", responses={200: PatientProfileSerializer})
    def delete(self, request: Request) -> Response:
        patient = withdraw_deletion_request(patient_id=get_caller(request).id)
        return Response(PatientProfileSerializer(patient).data)
