"""The sections that summarize sessions."""

from reportlab.platypus import Flowable

from exercises.catalogue import CATALOGUE, ExerciseDevice
from reports.pdf import styles
from reports.pdf.charts import draw_minutes_chart, draw_trend_chart
from reports.pdf.flowables import NO_VALUE, build_panel, build_paragraph, build_table, build_two_columns
from reports.pdf.translator import Translator
from reports.progress_report import ExerciseSeries, ProgressReport, sum_minutes, sum_repetitions
from therapy_sessions.models import Session


def build_practice_section(report: ProgressReport, translator: Translator) -> list[Flowable]:
    heading = build_paragraph(translator.get_text("practice"), styles.HEADING)
    sessions = report.sessions
    if not sessions:
        return [heading, build_paragraph(translator.get_text("no_sessions"))]
    totals = {
        "home_minutes": sum_minutes([session for session in sessions if not session.supervised]),
        "supervised_minutes": sum_minutes([session for session in sessions if session.supervised]),
        "sessions": len(sessions),
        "repetitions": sum_repetitions(sessions),
    }
    figures = {translator.get_text(key): translator.format_number(total) for key, total in totals.items()}
    figures[translator.get_text("practice_days")] = translator.get_text(
        "share", part=len({session.local_date for session in sessions}), total=report.period.day_count
    )
    return [
        heading,
        build_panel(figures, styles.FIGURE),
        draw_minutes_chart(sessions, report.period, translator),
    ]


def build_exercise_section(report: ProgressReport, translator: Translator) -> list[Flowable]:
    if not report.exercise_series:
        return []
    notes = [translator.get_text("exercise_note")]
    if any(CATALOGUE[series.exercise_id].is_self_scored for series in report.exercise_series):
        notes.append(translator.get_text("self_reported_note"))
    return [
        build_paragraph(translator.get_text("exercises"), styles.HEADING),
        build_paragraph(" ".join(notes), styles.NOTE),
        build_table(
            translator.get_texts(
                "exercise", "sessions", "minutes", "repetitions", "first_score", "latest_score"
            ),
            [_build_exercise_row(series, translator) for series in report.exercise_series],
            column_weights=[31, 11, 10, 16, 16, 16],
        ),
    ]


def build_trend_section(report: ProgressReport, translator: Translator) -> list[Flowable]:
    charts = [
        draw_trend_chart(
            _format_series_title(series, translator),
            series.scored_sessions,
            CATALOGUE[series.exercise_id].target_score,
            translator,
        )
        for series in report.exercise_series
        if len(series.scored_sessions) > 1
    ]
    if not charts:
        return []
    return [
        build_paragraph(translator.get_text("trends"), styles.HEADING),
        build_paragraph(translator.get_text("trend_note"), styles.NOTE),
        *(build_two_columns(charts[index : index + 2]) for index in range(0, len(charts), 2)),
    ]


def _build_exercise_row(series: ExerciseSeries, translator: Translator) -> list[str]:
    scored_sessions = series.scored_sessions
    return [
        _format_series_title(series, translator),
        translator.format_number(len(series.sessions)),
        translator.format_number(sum_minutes(series.sessions)),
        translator.format_number(sum_repetitions(series.sessions)),
        _format_score(scored_sessions[0], translator) if scored_sessions else NO_VALUE,
        _format_score(scored_sessions[-1], translator) if len(scored_sessions) > 1 else NO_VALUE,
    ]


def _format_series_title(series: ExerciseSeries, translator: Translator) -> str:
    title = translator.get_exercise_title(series.exercise_id)
    if series.device == ExerciseDevice.HEADSET:
        title += f" ({translator.get_text('device_headset')})"
    return f"{title} *" if CATALOGUE[series.exercise_id].is_self_scored else title


def _format_score(session: Session, translator: Translator) -> str:
    score = translator.format_number(session.metrics["score"])
    return translator.get_text("score_at_level", score=score, level=session.level)
