import math
from itertools import pairwise
from typing import Any, Literal

from reportlab.graphics.charts.barcharts import VerticalBarChart
from reportlab.graphics.shapes import Circle, Drawing, Line, PolyLine, Rect, String

from reports.pdf import styles
from reports.pdf.translator import Translator
from reports.period import Period
from therapy_sessions.models import Session

FONT_SIZE_PT = 7
CHART_HEIGHT_PT = 116
PLOT_LEFT_PT = 26
PLOT_BOTTOM_PT = 18
PLOT_HEIGHT_PT = 70
TITLE_BASELINE_PT = 99
TREND_PLOT_WIDTH_PT = styles.CONTENT_WIDTH_PT / 2 - PLOT_LEFT_PT - 16
LEGEND_ITEM_WIDTH_PT = 70
LEVEL_LABEL_WIDTH_PT = 32
MAX_BAR_COUNT = 31
MAX_DATE_LABEL_COUNT = 7
MAX_SCORE = 100


def draw_minutes_chart(sessions: list[Session], period: Period, translator: Translator) -> Drawing:
    """Draw home and supervised minutes as stacked bars: of one day each, or of whole weeks."""
    is_daily = period.day_count <= MAX_BAR_COUNT
    days_per_bar = 1 if is_daily else 7 * math.ceil(period.day_count / (7 * MAX_BAR_COUNT))
    bar_dates = period.list_dates(step_days=days_per_bar)
    home_minutes = [0.0] * len(bar_dates)
    supervised_minutes = [0.0] * len(bar_dates)
    for session in sessions:
        minutes = supervised_minutes if session.supervised else home_minutes
        minutes[(session.local_date - period.start_date).days // days_per_bar] += session.duration_sec / 60

    label_interval = math.ceil(len(bar_dates) / MAX_DATE_LABEL_COUNT)
    labels = [
        "" if index % label_interval else translator.format_date(day) for index, day in enumerate(bar_dates)
    ]
    title = translator.get_text("daily_minutes" if is_daily else "interval_minutes", day_count=days_per_bar)
    if remaining_day_count := period.day_count % days_per_bar:
        title += " " + translator.get_text("partial_bar", part=remaining_day_count, total=days_per_bar)
    drawing = _create_drawing(title, styles.CONTENT_WIDTH_PT)
    drawing.add(_build_stacked_bars(home_minutes, supervised_minutes, labels))
    legend = [("supervised", styles.ACCENT_COLOR), ("home", styles.PRIMARY_COLOR)]
    for position, (key, color) in enumerate(legend, start=1):
        x = styles.CONTENT_WIDTH_PT - position * LEGEND_ITEM_WIDTH_PT
        drawing.add(Rect(x, TITLE_BASELINE_PT - 1, 7, 7, fillColor=color, strokeColor=None))
        drawing.add(_build_label(x + 11, TITLE_BASELINE_PT, translator.get_text(key)))
    return drawing


def draw_trend_chart(
    title: str, sessions: list[Session], target_score: int, translator: Translator
) -> Drawing:
    """Draw the scores of two or more `sessions` over time, with the target and each change of level."""
    first, last = sessions[0], sessions[-1]
    span_sec = max(1, (last.started_at - first.started_at).total_seconds())
    left, right = PLOT_LEFT_PT, PLOT_LEFT_PT + TREND_PLOT_WIDTH_PT

    def scale_time(session: Session) -> float:
        return left + TREND_PLOT_WIDTH_PT * (session.started_at - first.started_at).total_seconds() / span_sec

    drawing = _create_drawing(title, right)
    for score in (0, MAX_SCORE // 2, MAX_SCORE):
        y = _scale_score(score)
        drawing.add(Line(left, y, right, y, strokeColor=styles.DIVIDER_COLOR, strokeWidth=0.5))
        drawing.add(_build_label(left - 5, y - 2.5, str(score), "end"))
    y = _scale_score(target_score)
    drawing.add(
        Line(left, y, right, y, strokeColor=styles.TARGET_COLOR, strokeWidth=0.6, strokeDashArray=[3, 2])
    )
    drawing.add(_build_label(left, PLOT_BOTTOM_PT - 11, translator.format_date(first.local_date)))
    drawing.add(_build_label(right, PLOT_BOTTOM_PT - 11, translator.format_date(last.local_date), "end"))

    changes = [session for previous, session in pairwise(sessions) if session.level != previous.level]
    for session, (x, next_x) in zip(changes, pairwise([*map(scale_time, changes), right]), strict=True):
        drawing.add(_build_level_line(x))
        if next_x - x >= LEVEL_LABEL_WIDTH_PT:
            label = translator.get_text("level_marker", level=session.level)
            drawing.add(_build_label(x + 3, PLOT_BOTTOM_PT + 4, label))

    points = [(scale_time(session), _scale_score(session.metrics["score"])) for session in sessions]
    coordinates = [coordinate for point in points for coordinate in point]
    drawing.add(PolyLine(coordinates, strokeColor=styles.PRIMARY_COLOR, strokeWidth=1.4, strokeLineJoin=1))
    drawing.add(Circle(*points[-1], 2.4, fillColor=styles.PRIMARY_COLOR, strokeColor=None))
    return drawing


def _scale_score(score: float) -> float:
    return PLOT_BOTTOM_PT + PLOT_HEIGHT_PT * min(max(score / MAX_SCORE, 0), 1)


def _create_drawing(title: str, width: float) -> Drawing:
    drawing = Drawing(width, CHART_HEIGHT_PT, initialFontName=styles.REGULAR_FONT_NAME)
    drawing.add(
        String(
            0,
            TITLE_BASELINE_PT,
            title,
            fontName=styles.BOLD_FONT_NAME,
            fontSize=8.5,
            fillColor=styles.TEXT_COLOR,
        )
    )
    return drawing


def _build_label(x: float, y: float, text: str, anchor: Literal["start", "end"] = "start") -> String:
    return String(
        x,
        y,
        text,
        textAnchor=anchor,
        fontName=styles.REGULAR_FONT_NAME,
        fontSize=FONT_SIZE_PT,
        fillColor=styles.SECONDARY_TEXT_COLOR,
    )


def _build_level_line(x: float) -> Line:
    bottom, top = _scale_score(0), _scale_score(MAX_SCORE)
    return Line(x, bottom, x, top, strokeColor=styles.TEXT_COLOR, strokeWidth=0.5, strokeDashArray=[1, 2])


def _build_stacked_bars(lower_values: list[float], upper_values: list[float], labels: list[str]) -> Any:
    # The type stubs omit most attributes of a chart.
    chart: Any = VerticalBarChart()
    chart.x, chart.y = PLOT_LEFT_PT, PLOT_BOTTOM_PT
    chart.width, chart.height = styles.CONTENT_WIDTH_PT - PLOT_LEFT_PT, PLOT_HEIGHT_PT
    chart.data = [lower_values, upper_values]
    chart.bars.strokeColor = None
    chart.bars[0].fillColor = styles.PRIMARY_COLOR
    chart.bars[1].fillColor = styles.ACCENT_COLOR
    chart.categoryAxis.style = "stacked"
    chart.categoryAxis.categoryNames = labels
    chart.valueAxis.valueMin = 0
    chart.valueAxis.rangeRound = "ceiling"
    chart.valueAxis.maximumTicks = 4
    chart.valueAxis.visibleGrid = True
    chart.valueAxis.gridStrokeColor = styles.DIVIDER_COLOR
    for axis in (chart.categoryAxis, chart.valueAxis):
        axis.visibleAxis = axis.visibleTicks = False
        axis.labels.fontName = styles.REGULAR_FONT_NAME
        axis.labels.fontSize = FONT_SIZE_PT
        axis.labels.fillColor = styles.SECONDARY_TEXT_COLOR
    return chart
