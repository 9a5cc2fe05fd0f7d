from typing import TYPE_CHECKING

from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request

from accounts.models import User
from headsets.models import Headset

if TYPE_CHECKING:
    # rest_framework.views imports this module to resolve DEFAULT_PERMISSION_CLASSES.
    from rest_framework.views import APIView


class DenyAll(BasePermission):
    """The default, so that a view without `permission_classes` is unreachable."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        return False


class IsUser(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return isinstance(request.user, User)


class IsPatient(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return isinstance(request.user, User) and not request.user.is_therapist


class IsTherapist(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return isinstance(request.user, User) and request.user.is_therapist


class IsAdmin(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return isinstance(request.user, User) and request.user.is_admin


class IsHeadset(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return isinstance(request.auth, Headset)


class IsAdminOrReadingUser(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return isinstance(request.user, User) and (request.user.is_admin or request.method in SAFE_METHODS)


class IsTherapistOrReadingPatient(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return isinstance(request.user, User) and (
            request.user.is_therapist or request.method in SAFE_METHODS
        )
