from uuid import uuid4

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from api.pagination import PatientPageQuerySerializer, build_page_response, describe_page
from api.permissions import IsTherapist
from api.requests import get_caller, parse_body, parse_query
from api.serializers.assessments import (
    AssessmentResultSerializer,
    AssessmentSerializer,
    NewAssessmentSerializer,
)
from api.views.base import get_creation_status
from api.views.recommendations import serialize_engine_run
from patients.selectors import list_assessments, resolve_patient_field
from workflows.submit_assessment import submit_assessment


class AssessmentListView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(
        operation_id="listAssessments",
        parameters=[PatientPageQuerySerializer],
        responses=describe_page(AssessmentSerializer),
    )
    def get(self, request: Request) -> Response:
        filters = parse_query(request, PatientPageQuerySerializer)
        page = filters.pop("page")
        assessments = list_assessments(caller=get_caller(request)).filter(**filters)
        return build_page_response(
            request, assessments.order_by("-created_at", "id"), page, AssessmentSerializer
        )

    @extend_schema(
        operation_id="submitAssessment",
        request=NewAssessmentSerializer,
        responses={200: AssessmentResultSerializer, 201: AssessmentResultSerializer},
    )
    def post(self, request: Request) -> Response:
        caller = get_caller(request)
        body = parse_body(request, NewAssessmentSerializer)
        patient = resolve_patient_field(caller=caller, patient_id=body["patient_id"])
        assessment, is_created = submit_assessment(
            patient=patient,
            therapist=caller,
            assessment_id=body.get("id", uuid4()),
            scores=body["scores"],
            notes=body["notes"],
        )
        result = {**AssessmentSerializer(assessment).data, **serialize_engine_run(request, patient)}
        return Response(result, status=get_creation_status(is_created))
