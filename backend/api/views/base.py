from rest_framework.permissions import AllowAny
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.views import APIView


class PublicView(APIView):
    # Without authentication classes, a stale Bearer token cannot block a sign-in.
    authentication_classes = []
    permission_classes = [AllowAny]


class FileView(APIView):
    def perform_content_negotiation(self, request: Request, force: bool = False) -> tuple[BaseRenderer, str]:
        # The only renderer is for JSON errors, so an Accept header with the file's type would get 406.
        return super().perform_content_negotiation(request, force=True)


def get_creation_status(is_created: bool) -> int:
    """Return 201 for a new record, and 200 for one that a repeated id found."""
    return 201 if is_created else 200
