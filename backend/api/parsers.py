from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_JSON_DEPTH = 8


class BoundedJSONParser(JSONParser):
    """Refuses deep nesting, which would otherwise raise RecursionError here or in validation."""

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> dict[str, Any]:
        too_deep_error = ParseError(f"The body is nested more than {MAX_JSON_DEPTH} levels deep.")
        try:
            body = super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise too_deep_error from error
        if _exceeds_depth(body, MAX_JSON_DEPTH):
            raise too_deep_error
        return body


def _exceeds_depth(value: object, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(_exceeds_depth(child, max_depth - 1) for child in children)
