from datetime import UTC
from typing import Any, cast

from django.db.models import Manager
from rest_framework import serializers

from engine.types import Domain

DOMAIN_NAMES = [domain.value for domain in Domain]


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSerializer(serializers.Serializer[Any]):
    # Fields are declared in snake_case and appear in JSON in camelCase. The keys of maps stay unchanged.
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if json_name != name and field.source is None:
                field.source = name
            if isinstance(field, serializers.DateTimeField):
                # Otherwise the field looks up the current time zone for every value.
                field.timezone = UTC
            fields[json_name] = field
        return fields


class FlatListSerializer(serializers.ListSerializer[Any]):
    """Copies each field's value and leaves its formatting to the JSON renderer, which is much faster.

    It suits a child without nested serializers, method fields or dotted sources.
    """

    def to_representation(self, data: Any) -> list[Any]:
        fields = cast(CamelCaseSerializer, self.child).fields
        sources = {name: str(field.source) for name, field in fields.items()}

        def copy_values(row: Any) -> dict[str, Any]:
            if isinstance(row, dict):
                return {name: row[source] for name, source in sources.items()}
            return {name: getattr(row, source) for name, source in sources.items()}

        return [copy_values(row) for row in (data.all() if isinstance(data, Manager) else data)]
