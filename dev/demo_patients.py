"""The fictional patients of the demo clinic."""

from dataclasses import dataclass
from typing import Any


@dataclass(frozen=True, kw_only=True)
class DemoPatient:
    fields: dict[str, Any]
    therapist_index: int = 0
    days_since_stroke: int
    scores: dict[str, int]
    # Practice runs from `first_day_offset` days ago to `last_day_offset` days ago.
    first_day_offset: int = 0
    last_day_offset: int = 0
    attendance_rate: float = 1.0
    ends_with_pain: bool = False


DEMO_PATIENTS = [
    DemoPatient(
        fields={
            "display_name": "Rosa Marín",
            "birth_year": 1958,
            "affected_side": "left",
            "disciplines": ["motor", "cognitive"],
            "goal": "cook for my family again",
            "precautions": "Left shoulder subluxation. No reaching above shoulder height.",
        },
        days_since_stroke=89,
        scores={"upperLimb": 4, "lowerLimb": 7, "fineMotor": 3, "memory": 4, "speech": 8},
        first_day_offset=32,
        ends_with_pain=True,
    ),
    DemoPatient(
        fields={
            "display_name": "Henrik Berg",
            "birth_year": 1951,
            "affected_side": "right",
            "disciplines": ["speech", "motor"],
            "goal": "read a story to my grandson",
            "aphasia_support": True,
        },
        days_since_stroke=67,
        scores={"lowerLimb": 4, "upperLimb": 6, "speech": 3},
        first_day_offset=25,
    ),
    DemoPatient(
        fields={
            "display_name": "Amara Okafor",
            "birth_year": 1969,
            "affected_side": "right",
            "disciplines": ["motor"],
            "goal": "go back to work",
        },
        therapist_index=1,
        days_since_stroke=141,
        scores={"fineMotor": 4, "upperLimb": 6},
        first_day_offset=23,
        last_day_offset=9,
        attendance_rate=0.7,
    ),
    DemoPatient(
        fields={
            "display_name": "Jonas Weber",
            "birth_year": 1962,
            "affected_side": "left",
            "disciplines": ["cognitive", "motor"],
            "language": "de",
            "goal": "wieder allein einkaufen",
            "neglect_side": "left",
        },
        therapist_index=1,
        days_since_stroke=122,
        scores={"attention": 3, "upperLimb": 2, "memory": 6},
        first_day_offset=22,
        attendance_rate=0.7,
    ),
    DemoPatient(
        fields={
            "display_name": "Lena Tan",
            "birth_year": 1975,
            "affected_side": "right",
            "disciplines": ["motor", "speech"],
        },
        days_since_stroke=12,
        scores={},
    ),
]
