from typing import Any

from rest_framework import serializers

from api.serializers.base import CamelCaseSerializer

MAX_UTC_OFFSET_MINUTES = 14 * 60


class PeriodQuerySerializer(CamelCaseSerializer):
    start_date = serializers.DateField(required=False, help_text="Defaults to the start of the record.")
    end_date = serializers.DateField(required=False, help_text="Included. Defaults to today.")
    utc_offset_minutes = serializers.IntegerField(
        min_value=-MAX_UTC_OFFSET_MINUTES,
        max_value=MAX_UTC_OFFSET_MINUTES,
        default=0,
        help_text="The reader's offset, which decides the date of an assessment.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "start_date" in attrs and "end_date" in attrs and attrs["end_date"] < attrs["start_date"]:
            raise serializers.ValidationError({"endDate": "endDate must not be before startDate."})
        return attrs
