"""The report's building blocks. Each takes plain text, never markup."""

import unicodedata
from collections.abc import Sequence
from html import escape

from anyascii import anyascii
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Paragraph, Table

from reports.pdf import styles

NO_VALUE = "–"
# A table otherwise refers to Helvetica, which is not embedded.
TABLE_FONT = ("FONTNAME", (0, 0), (-1, -1), styles.REGULAR_FONT_NAME)


def build_paragraph(text: str, style: ParagraphStyle = styles.BODY) -> Paragraph:
    # Paragraph parses markup. Escaping comes last, because a transliteration can contain "<".
    return Paragraph(escape(_transliterate_missing_glyphs(" ".join(text.split()))), style)


def build_table(header: list[str], rows: list[list[str]], column_weights: list[int]) -> Table:
    """Return a full-width table that repeats `header` on each page."""
    return Table(
        [
            [build_paragraph(text, styles.LABEL) for text in header],
            *([build_paragraph(text) for text in row] for row in rows),
        ],
        colWidths=_compute_column_widths(column_weights),
        repeatRows=1,
        style=[
            TABLE_FONT,
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("BACKGROUND", (0, 0), (-1, 0), styles.PANEL_COLOR),
            ("LINEBELOW", (0, 0), (-1, -1), 0.5, styles.DIVIDER_COLOR),
        ],
    )


def build_panel(
    values_by_label: dict[str, str],
    value_style: ParagraphStyle = styles.BODY,
    column_weights: list[int] | None = None,
) -> Table:
    """Return a tinted row of values, each below its label."""
    cells = [
        [build_paragraph(label, styles.LABEL), build_paragraph(value, value_style)]
        for label, value in values_by_label.items()
    ]
    return Table(
        [cells],
        colWidths=_compute_column_widths(column_weights or [1] * len(cells)),
        style=[
            TABLE_FONT,
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("BACKGROUND", (0, 0), (-1, -1), styles.PANEL_COLOR),
            ("TOPPADDING", (0, 0), (-1, -1), 5),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 5),
        ],
    )


def build_two_columns(cells: Sequence[Flowable | list[Flowable]]) -> Table:
    """Return one or two `cells` side by side, each half as wide as the page's content."""
    return Table(
        [list(cells)],
        colWidths=styles.CONTENT_WIDTH_PT / 2,
        hAlign="LEFT",
        style=[TABLE_FONT, ("LEFTPADDING", (0, 0), (-1, -1), 0)],
    )


def _compute_column_widths(weights: list[int]) -> list[float]:
    return [styles.CONTENT_WIDTH_PT * weight / sum(weights) for weight in weights]


def _transliterate_missing_glyphs(text: str) -> str:
    """The font covers the Latin alphabets. Any other character would print as an empty box."""
    glyphs = styles.REGULAR_FONT.face.charToGlyph
    return "".join(
        character if ord(character) in glyphs else anyascii(character)
        for character in unicodedata.normalize("NFC", text)
    )
