from django.db import DatabaseError, connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from api.views.base import PublicView


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses={200: None, 503: None})
    def get(self, request: Request) -> Response:
        try:
            # The pool checks that a connection answers before it hands it out.
            connection.ensure_connection()
        except DatabaseError:
            return Response(status=503)
        return Response(status=200)
