from collections.abc import Collection
from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

from core.codes import normalize_code


class KeyedDictField(serializers.DictField):
    """A map that accepts only `allowed_keys`."""

    def __init__(self, *, allowed_keys: Collection[str], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.allowed_keys = allowed_keys

    def run_child_validation(self, data: Any) -> Any:
        if not set(data) <= set(self.allowed_keys):
            raise serializers.ValidationError(f"Keys must be among: {', '.join(self.allowed_keys)}.")
        return super().run_child_validation(data)


class CodeField(serializers.CharField):
    """A typed code. Case, spaces and hyphens are ignored."""

    def to_internal_value(self, data: Any) -> str:
        return normalize_code(super().to_internal_value(data))


class NumberField(serializers.FloatField):
    """A JSON number. FloatField would also convert `true` and numeric strings."""

    def to_internal_value(self, data: Any) -> float:
        if isinstance(data, bool | str):
            self.fail("invalid")
        return super().to_internal_value(data)


class OffsetDateTimeField(serializers.DateTimeField):
    """Keeps the sender's UTC offset, so that the value's date is the sender's local date."""

    def enforce_timezone(self, value: datetime) -> datetime:
        return value if value.tzinfo else value.replace(tzinfo=UTC)
