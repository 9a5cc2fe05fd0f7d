from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from api.pagination import build_page_response, describe_page
from api.permissions import IsTherapist
from api.requests import get_caller, parse_body, parse_query
from api.serializers.plans import PlanSerializer
from api.serializers.recommendations import (
    AcceptanceSerializer,
    EngineRunSerializer,
    RecommendationQuerySerializer,
    RecommendationSerializer,
    RejectionSerializer,
)
from patients.models import Patient
from patients.selectors import get_patient
from recommendations.selectors import get_recommendations, list_pending_recommendations, list_recommendations
from workflows.decide_recommendations import accept_recommendations, reject_recommendation
from workflows.run_engine import run_engine


class RecommendationListView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(
        operation_id="listRecommendations",
        parameters=[RecommendationQuerySerializer],
        responses=describe_page(RecommendationSerializer),
    )
    def get(self, request: Request) -> Response:
        filters = parse_query(request, RecommendationQuerySerializer)
        page = filters.pop("page")
        recommendations = list_recommendations(caller=get_caller(request)).filter(**filters)
        return build_page_response(request, recommendations, page, RecommendationSerializer)


class EngineRunView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(operation_id="runEngine", request=None, responses=EngineRunSerializer)
    def post(self, request: Request, patient_id: UUID) -> Response:
        patient = get_patient(caller=get_caller(request), patient_id=patient_id)
        run_engine(patient=patient)
        return Response(serialize_engine_run(request, patient))


class RecommendationAcceptView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(operation_id="acceptRecommendation", request=None, responses=PlanSerializer)
    def post(self, request: Request, recommendation_id: UUID) -> Response:
        return _accept_by_ids(request, [recommendation_id])


class RecommendationBatchAcceptView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(
        operation_id="acceptRecommendations", request=AcceptanceSerializer, responses=PlanSerializer
    )
    def post(self, request: Request) -> Response:
        return _accept_by_ids(request, parse_body(request, AcceptanceSerializer)["ids"])


class RecommendationRejectView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(
        operation_id="rejectRecommendation", request=RejectionSerializer, responses=RecommendationSerializer
    )
    def post(self, request: Request, recommendation_id: UUID) -> Response:
        caller = get_caller(request)
        [recommendation] = get_recommendations(caller=caller, recommendation_ids=[recommendation_id])
        body = parse_body(request, RejectionSerializer)
        reject_recommendation(recommendation=recommendation, decided_by=caller, **body)
        return Response(RecommendationSerializer(recommendation, context={"request": request}).data)


def serialize_engine_run(request: Request, patient: Patient) -> dict[str, Any]:
    recommendations = list_pending_recommendations(caller=get_caller(request), patient=patient)
    return EngineRunSerializer({"recommendations": recommendations}, context={"request": request}).data


def _accept_by_ids(request: Request, recommendation_ids: list[UUID]) -> Response:
    caller = get_caller(request)
    recommendations = get_recommendations(caller=caller, recommendation_ids=recommendation_ids)
    plan = accept_recommendations(recommendations=recommendations, decided_by=caller)
    return Response(PlanSerializer(plan).data)
