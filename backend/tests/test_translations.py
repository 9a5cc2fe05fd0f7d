import json
from string import Formatter

import pytest
from django.conf import settings

from exercises.labels import DOMAIN_LABELS, EXERCISE_TITLES
from reports.pdf.translator import TEMPLATES


@pytest.mark.parametrize("language", ["de", "es"])
def test_translation_has_the_english_keys_and_placeholders(language):
    def list_placeholders(templates):
        return {
            key: {name for _, name, *_ in Formatter().parse(text) if name} for key, text in templates.items()
        }

    assert list_placeholders(TEMPLATES[language]) == list_placeholders(TEMPLATES["en"])


@pytest.mark.parametrize("language", ["en", "de", "es"])
def test_labels_equal_those_of_the_app(language):
    path = settings.BASE_DIR.parent / "mobile/src/locales" / language / "catalogue.json"
    catalogue = json.loads(path.read_bytes())

    assert (EXERCISE_TITLES[language], DOMAIN_LABELS[language]) == (catalogue["titles"], catalogue["domains"])
