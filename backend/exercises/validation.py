from core.errors import InvalidFieldError
from exercises.catalogue import Exercise


def validate_metrics(*, exercise: Exercise, metrics: dict[str, float], field_name: str) -> None:
    if not metrics.keys() <= set(exercise.metrics):
        raise InvalidFieldError(field_name, f"{exercise.id} records only {', '.join(exercise.metrics)}.")
    if not 0 <= metrics.get("score", 0) <= 100:
        raise InvalidFieldError(field_name, "score must be from 0 to 100.")
    if metrics.get("repetitionCount", 0) < 0:
        raise InvalidFieldError(field_name, "repetitionCount must not be negative.")


def validate_level(*, exercise: Exercise, level: int) -> None:
    if not exercise.has_level(level):
        raise InvalidFieldError(
            "level", f"{exercise.id} has levels {exercise.min_level}-{exercise.max_level}."
        )
