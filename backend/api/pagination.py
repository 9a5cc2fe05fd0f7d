"""Lists are {results, next}, where `next` is the address of the following page or null."""

from collections.abc import Callable
from functools import cache
from typing import Any

from django.db.models import QuerySet
from drf_spectacular.utils import inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from api.serializers.base import CamelCaseSerializer

PAGE_SIZE = 50


class PageQuerySerializer(CamelCaseSerializer):
    page = serializers.IntegerField(min_value=1, max_value=100_000, default=1)


class PatientPageQuerySerializer(PageQuerySerializer):
    patient_id = serializers.UUIDField(required=False)


def build_page_response(
    request: Request,
    rows: QuerySet[Any, Any],
    page: int,
    serializer_class: type[CamelCaseSerializer],
    load_rows: Callable[[list[Any]], list[Any]] = list,
) -> Response:
    """Return one page of `rows`. If `rows` holds ids, `load_rows` returns the rows for the page's ids."""
    # One extra row shows whether another page exists, which saves a COUNT over all rows.
    page_rows = list(rows[(page - 1) * PAGE_SIZE : page * PAGE_SIZE + 1])
    has_next_page = len(page_rows) > PAGE_SIZE
    next_url = replace_query_param(request.build_absolute_uri(), "page", page + 1) if has_next_page else None
    serializer = serializer_class(load_rows(page_rows[:PAGE_SIZE]), many=True, context={"request": request})
    return Response({"results": serializer.data, "next": next_url})


@cache
def describe_page(serializer_class: type[CamelCaseSerializer]) -> serializers.Serializer[Any]:
    """Return the OpenAPI description of a page of `serializer_class`."""
    return inline_serializer(
        name=serializer_class.__name__.replace("Serializer", "Page"),
        fields={"results": serializer_class(many=True), "next": serializers.URLField(allow_null=True)},
    )
