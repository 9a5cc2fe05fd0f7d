from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from api.pagination import PageQuerySerializer, build_page_response, describe_page
from api.permissions import IsTherapist
from api.requests import get_caller, parse_query
from api.serializers.clinic import TherapistSerializer
from reports.therapist_overview import list_therapist_overviews


class TherapistListView(APIView):
    permission_classes = [IsTherapist]

    @extend_schema(
        operation_id="listTherapists",
        parameters=[PageQuerySerializer],
        responses=describe_page(TherapistSerializer),
    )
    def get(self, request: Request) -> Response:
        page = parse_query(request, PageQuerySerializer)["page"]
        therapists = list_therapist_overviews(caller=get_caller(request))
        return build_page_response(request, therapists, page, TherapistSerializer)
