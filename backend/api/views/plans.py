from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from api.pagination import build_page_response, describe_page
from api.permissions import IsTherapistOrReadingPatient
from api.requests import get_caller, parse_body, parse_query
from api.serializers.plans import NewPlanSerializer, PlanQuerySerializer, PlanSerializer
from patients.selectors import resolve_patient_field
from plans.selectors import list_plans
from workflows.publish_plan import publish_plan


class PlanListView(APIView):
    permission_classes = [IsTherapistOrReadingPatient]

    @extend_schema(
        operation_id="listPlans", parameters=[PlanQuerySerializer], responses=describe_page(PlanSerializer)
    )
    def get(self, request: Request) -> Response:
        filters = parse_query(request, PlanQuerySerializer)
        page = filters.pop("page")
        plans = list_plans(caller=get_caller(request)).filter(**filters)
        return build_page_response(request, plans.order_by("-created_at", "id"), page, PlanSerializer)

    @extend_schema(operation_id="publishPlan", request=NewPlanSerializer, responses={201: PlanSerializer})
    def post(self, request: Request) -> Response:
        caller = get_caller(request)
        body = parse_body(request, NewPlanSerializer)
        patient = resolve_patient_field(caller=caller, patient_id=body.pop("patient_id"))
        plan = publish_plan(patient=patient, created_by=caller, **body)
        return Response(PlanSerializer(plan).data, status=201)
