from rest_framework.permissions import AllowAny
from rest_framework.views import APIView


class PublicView(APIView):
    # Without authentication classes, a stale Bearer token cannot block a sign-in.
    authentication_classes = []
    permission_classes = [AllowAny]


def get_creation_status(is_created: bool) -> int:
    """Return 201 for a new record, and 200 for one that a repeated id found."""
    return 201 if is_created else 200
