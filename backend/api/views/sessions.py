from typing import cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import Device, User
from api.pagination import build_page_response, describe_page
from api.permissions import IsUser
from api.requests import get_caller, parse_body, parse_query
from api.serializers.sessions import (
    NewSessionSerializer,
    OwnSessionSerializer,
    SessionQuerySerializer,
    SessionSerializer,
)
from api.views.base import get_creation_status
from therapy_sessions.selectors import get_session, list_sessions
from therapy_sessions.services import SessionInput
from workflows.record_session import record_session


class SessionListView(APIView):
    permission_classes = [IsUser]

    @extend_schema(
        operation_id="listSessions",
        parameters=[SessionQuerySerializer],
        responses=describe_page(SessionSerializer),
    )
    def get(self, request: Request) -> Response:
        caller = get_caller(request)
        filters = parse_query(request, SessionQuerySerializer)
        page = filters.pop("page")
        sessions = list_sessions(caller=caller).filter(**filters).order_by("-started_at", "id")
        return build_page_response(request, sessions, page, _get_serializer_class(caller))

    @extend_schema(
        operation_id="recordSession",
        request=NewSessionSerializer,
        responses={200: SessionSerializer, 201: SessionSerializer},
    )
    def post(self, request: Request) -> Response:
        caller = get_caller(request)
        session_input = SessionInput(**parse_body(request, NewSessionSerializer))
        session, is_created = record_session(
            caller=caller, session_input=session_input, device_id=cast(Device, request.auth).id
        )
        return Response(_get_serializer_class(caller)(session).data, status=get_creation_status(is_created))


class SessionDetailView(APIView):
    permission_classes = [IsUser]

    @extend_schema(operation_id="getSession", responses=SessionSerializer)
    def get(self, request: Request, session_id: UUID) -> Response:
        caller = get_caller(request)
        return Response(_get_serializer_class(caller)(get_session(caller=caller, session_id=session_id)).data)


def _get_serializer_class(caller: User) -> type[OwnSessionSerializer]:
    return SessionSerializer if caller.is_therapist else OwnSessionSerializer
