from django.db import models


def build_range_constraint(field_name: str, minimum: int, maximum: int) -> models.CheckConstraint:
    return models.CheckConstraint(
        condition=models.Q(**{f"{field_name}__range": (minimum, maximum)}),
        name=f"%(class)s_{field_name}_range",
    )
