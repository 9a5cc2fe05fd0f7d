"""The exercise catalogue. It is a file, not a table, because every entry ships with code in the app."""

import json
from dataclasses import dataclass
from pathlib import Path

from django.db import models

from engine.types import Domain, ExerciseSpec


class Discipline(models.TextChoices):
    MOTOR = "motor"
    COGNITIVE = "cognitive"
    SPEECH = "speech"


class ExerciseDevice(models.TextChoices):
    TABLET = "tablet"
    HEADSET = "headset"


class BodySide(models.TextChoices):
    AFFECTED = "affected"
    BOTH = "both"
    NONE = "none"


@dataclass(frozen=True, kw_only=True)
class Exercise(ExerciseSpec):
    title: str
    discipline: str
    devices: list[str]
    body_side: str
    metrics: list[str]
    precautions: list[str]
    is_self_scored: bool = False
    is_standing: bool = False

    @property
    def video_path(self) -> str:
        return f"videos/{self.id}.mp4"

    @property
    def left_video_path(self) -> str:
        """The video for a left affected side: a mirrored copy for a motor exercise."""
        return f"videos/{self.id}-left.mp4" if self.discipline == Discipline.MOTOR else self.video_path

    @property
    def runs_on_headset(self) -> bool:
        return ExerciseDevice.HEADSET in self.devices

    def has_level(self, level: int) -> bool:
        return self.min_level <= level <= self.max_level


def _load_catalogue() -> dict[str, Exercise]:
    entries = json.loads(Path(__file__).with_name("catalogue.json").read_bytes())
    return {entry["id"]: Exercise(**(entry | {"domain": Domain(entry["domain"])})) for entry in entries}


CATALOGUE = _load_catalogue()
