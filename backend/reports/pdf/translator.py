import json
from datetime import date
from pathlib import Path

from babel.dates import format_date
from babel.numbers import format_decimal

from core.locales import LOCALES
from exercises.labels import DOMAIN_LABELS, EXERCISE_TITLES

LOCALE_DIRECTORY = Path(__file__).with_name("locales")
TEMPLATES: dict[str, dict[str, str]] = {
    language: json.loads((LOCALE_DIRECTORY / f"{language}.json").read_bytes()) for language in LOCALES
}


class Translator:
    """The report's text, dates and numbers in one language."""

    def __init__(self, language: str) -> None:
        self.language = language

    def get_text(self, key: str, **values: object) -> str:
        return TEMPLATES[self.language][key].format(**values)

    def get_texts(self, *keys: str) -> list[str]:
        return [self.get_text(key) for key in keys]

    def get_exercise_title(self, exercise_id: str) -> str:
        return EXERCISE_TITLES[self.language][exercise_id]

    def get_domain_label(self, domain: str) -> str:
        return DOMAIN_LABELS[self.language][domain]

    def format_date(self, value: date) -> str:
        return format_date(value, locale=LOCALES[self.language])

    def format_number(self, value: float) -> str:
        return format_decimal(value, format="#,##0.#", locale=LOCALES[self.language])
