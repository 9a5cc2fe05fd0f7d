from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers

from api.serializers.base import CamelCaseSerializer


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    detail = serializers.CharField()
    field_errors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()), required=False
    )
    retry_after = serializers.IntegerField(required=False, help_text="Seconds until a lockout ends.")


class ErrorAwareSchema(AutoSchema):
    """Adds the error body to the responses of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_schema = self.resolve_serializer(ErrorSerializer, "response").ref
            operation["responses"]["4XX"] = {
                "description": "The request was refused.",
                "content": {"application/json": {"schema": error_schema}},
            }
        return operation
