from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from api.pagination import describe_page
from api.permissions import IsUser
from api.serializers.exercises import ExerciseSerializer
from exercises.catalogue import CATALOGUE


class ExerciseListView(APIView):
    permission_classes = [IsUser]

    @extend_schema(operation_id="listExercises", responses=describe_page(ExerciseSerializer))
    def get(self, request: Request) -> Response:
        return Response({"results": ExerciseSerializer(CATALOGUE.values(), many=True).data, "next": None})
