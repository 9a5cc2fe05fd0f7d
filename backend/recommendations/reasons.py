"""Words a recommendation's stored evidence in the reader's language."""

import math
from collections import Counter
from datetime import datetime
from statistics import fmean
from typing import Any

from babel.dates import format_skeleton
from babel.lists import format_list
from babel.numbers import format_decimal, parse_pattern

from core.locales import LOCALES
from engine.item_rules import TARGET_PERCENT_FOR_RAISE
from engine.types import RuleId
from exercises.catalogue import CATALOGUE
from exercises.labels import DOMAIN_LABELS
from recommendations.models import Recommendation
from recommendations.reason_templates import CONCLUSION_TEMPLATES, FINDING_TEMPLATES

NUMBER_PATTERN = parse_pattern("0.#")


def format_reason(recommendation: Recommendation, language: str) -> str:
    finding = FINDING_TEMPLATES[language][recommendation.rule_id]
    conclusion = CONCLUSION_TEMPLATES[language].get((recommendation.rule_id, recommendation.kind), "")
    return f"{finding} {conclusion}".strip().format(**_compute_figures(recommendation, language))


def _compute_figures(recommendation: Recommendation, language: str) -> dict[str, Any]:
    locale = LOCALES[language]
    evidence = recommendation.evidence
    exercise = CATALOGUE[recommendation.exercise_id]

    def format_number(value: float) -> str:
        return format_decimal(value, format=NUMBER_PATTERN, locale=locale)

    if recommendation.rule_id == RuleId.UNCOVERED_DOMAIN:
        return {"domain": DOMAIN_LABELS[language][exercise.domain], "domain_score": evidence["domain_score"]}

    if recommendation.rule_id == RuleId.HIGH_PAIN:
        report = max(evidence["pain_reports"], key=lambda report: (report["pain"], report["local_date"]))
        report_date = format_skeleton("MMMMd", datetime.fromisoformat(report["local_date"]), locale=locale)
        return {"pain": report["pain"], "date": report_date}

    sessions = evidence["sessions"]
    if recommendation.rule_id == RuleId.SHORT_SESSIONS:
        duration_sec_by_date = Counter[str]()
        for session in sessions:
            duration_sec_by_date[session["local_date"]] += session["duration_sec"]
        # Rounding up would show 299 s as 5 minutes, which is not "under half of the planned 10".
        daily_minutes = [
            format_number(math.floor(duration_sec * 10 / 60) / 10)
            for duration_sec in duration_sec_by_date.values()
        ]
        return {
            "daily_minutes": format_list(daily_minutes, locale=locale),
            "planned_minutes": recommendation.current["minutes"],
        }

    scores = [format_number(session["score"]) for session in sessions if session["score"] is not None]
    return {
        "efforts": format_list([str(session["effort"]) for session in sessions], locale=locale),
        "mean_effort": format_number(fmean(session["effort"] for session in sessions)),
        "scores": format_list(scores, locale=locale),
        "target_percent": TARGET_PERCENT_FOR_RAISE,
        "target_score": exercise.target_score,
        "domain_score": evidence["domain_score"],
    }
