from typing import Any

from django.db.models import Func, IntegerField, QuerySet, Subquery


def build_count_subquery(rows: QuerySet[Any]) -> Subquery:
    """Return the number of `rows`. Unlike Count, Func adds no GROUP BY, so no rows give 0, not NULL."""
    return Subquery(rows.order_by().values(count=Func("pk", function="COUNT", output_field=IntegerField())))
