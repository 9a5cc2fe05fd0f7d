"""A patient's sessions as CSV. Column names and units are those of the API."""

import csv
import re
from io import StringIO

from exercises.catalogue import CATALOGUE
from exercises.labels import EXERCISE_TITLES
from patients.models import Patient
from reports.period import Period, list_period_sessions
from therapy_sessions.models import Session

SESSION_COLUMNS = [
    "id",
    "localDate",
    "startedAt",
    "exerciseId",
    "exerciseTitle",
    "level",
    "device",
    "supervisedByName",
    "durationSec",
    "effort",
    "pain",
    "mood",
    "therapistNote",
    "isSelfScored",
]
METRIC_COLUMNS = list(dict.fromkeys(name for exercise in CATALOGUE.values() for name in exercise.metrics))

# Depending on its locale, a spreadsheet also starts a cell after a semicolon, a tab or a line break.
FORMULA_START_PATTERN = re.compile(r'(^|[;\t\r\n])(?=[ "]*[=+\-@＝＋－＠])')


def export_sessions(*, patient: Patient, period: Period, language: str) -> bytes:
    """Return one row for each session in `period`, oldest first."""
    output = StringIO()
    writer = csv.DictWriter(output, SESSION_COLUMNS + METRIC_COLUMNS)
    writer.writeheader()
    for session in list_period_sessions(patient, period).select_related("supervised_by").iterator():
        writer.writerow(_build_row(session, language))
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def _build_row(session: Session, language: str) -> dict[str, object]:
    supervisor_name = session.supervised_by.display_name if session.supervised_by else ""
    return {
        "id": session.id,
        "localDate": session.local_date,
        "startedAt": session.started_at.isoformat(timespec="seconds"),
        "exerciseId": session.exercise_id,
        "exerciseTitle": EXERCISE_TITLES[language][session.exercise_id],
        "level": session.level,
        "device": session.device,
        "supervisedByName": _escape_formulas(supervisor_name),
        "durationSec": session.duration_sec,
        "effort": session.effort,
        "pain": session.pain,
        "mood": session.mood,
        "therapistNote": _escape_formulas(session.therapist_note),
        "isSelfScored": CATALOGUE[session.exercise_id].is_self_scored,
        **{name: f"{value:.15g}" for name, value in session.metrics.items()},
    }


def _escape_formulas(text: str) -> str:
    return FORMULA_START_PATTERN.sub(r"\1'", text)
