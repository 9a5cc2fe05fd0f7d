from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from api.pagination import build_page_response, describe_page
from api.permissions import IsTherapist, IsUser
from api.requests import get_caller, parse_body, parse_query
from api.serializers.pain_alerts import (
    AcknowledgementSerializer,
    NewPainAlertSerializer,
    OwnPainAlertSerializer,
    PainAlertQuerySerializer,
    PainAlertSerializer,
)
from api.views.base import get_creation_status
from therapy_sessions.pain_alerts import acknowledge_pain_alert
from therapy_sessions.selectors import get_pain_alert, list_pain_alerts
from workflows.record_session import record_pain


class PainAlertListView(APIView):
    permission_classes = [IsUser]

    @extend_schema(
        operation_id="listPainAlerts",
        parameters=[PainAlertQuerySerializer],
        responses=describe_page(PainAlertSerializer),
    )
    def get(self, request: Request) -> Response:
        caller = get_caller(request)
        filters = parse_query(request, PainAlertQuerySerializer)
        page = filters.pop("page")
        alerts = list_pain_alerts(caller=caller).filter(**filters).order_by("-received_at", "id")
        return build_page_response(request, alerts, page, _get_serializer_class(caller))

    @extend_schema(
        operation_id="recordPain",
        request=NewPainAlertSerializer,
        responses={200: PainAlertSerializer, 201: PainAlertSerializer},
    )
    def post(self, request: Request) -> Response:
        caller = get_caller(request)
        alert, is_created = record_pain(caller=caller, **parse_body(request, NewPainAlertSerializer))
        return Response(_get_serializer_class(caller)(alert).data, status=get_creation_status(is_created))


class PainAlertAcknowledgeView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(
        operation_id="acknowledgePainAlert", request=AcknowledgementSerializer, responses=PainAlertSerializer
    )
    def post(self, request: Request, alert_id: UUID) -> Response:
        caller = get_caller(request)
        alert = get_pain_alert(caller=caller, alert_id=alert_id)
        body = parse_body(request, AcknowledgementSerializer)
        return Response(
            PainAlertSerializer(acknowledge_pain_alert(alert=alert, acknowledged_by=caller, **body)).data
        )


def _get_serializer_class(caller: User) -> type[OwnPainAlertSerializer]:
    return PainAlertSerializer if caller.is_therapist else OwnPainAlertSerializer
