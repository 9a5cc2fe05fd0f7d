from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.services import set_user_language
from api.permissions import IsPatient, IsUser
from api.requests import get_caller, parse_body
from api.serializers.accounts import UserSerializer, UserUpdateSerializer
from api.serializers.therapy_record import TherapyRecordSerializer
from reports.therapy_record import get_therapy_record


class MeView(APIView):
    permission_classes = [IsUser]

    @extend_schema(operation_id="getMe", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_caller(request)).data)

    @extend_schema(operation_id="updateMe", request=UserUpdateSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        caller = get_caller(request)
        language = parse_body(request, UserUpdateSerializer).get("language", caller.language)
        return Response(UserSerializer(set_user_language(user=caller, language=language)).data)


class TherapyRecordView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(operation_id="getTherapyRecord", responses=TherapyRecordSerializer)
    def get(self, request: Request) -> Response:
        return Response(TherapyRecordSerializer(get_therapy_record(caller=get_caller(request))).data)
