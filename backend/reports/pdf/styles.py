"""The report's page, colours and type. Lengths are in points."""

from pathlib import Path

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

PAGE_WIDTH_PT, PAGE_HEIGHT_PT = A4
MARGIN_PT = 50
CONTENT_WIDTH_PT = PAGE_WIDTH_PT - 2 * MARGIN_PT

TEXT_COLOR = HexColor("#1B1830")
SECONDARY_TEXT_COLOR = HexColor("#4F4B66")
PRIMARY_COLOR = HexColor("#5B34D6")
# Light enough to differ from PRIMARY_COLOR in a greyscale print.
ACCENT_COLOR = HexColor("#FFC24B")
TARGET_COLOR = HexColor("#12592D")
DIVIDER_COLOR = HexColor("#E4E1EE")
PANEL_COLOR = HexColor("#F6F5FA")

FONT_DIRECTORY = Path(__file__).with_name("fonts")
REGULAR_FONT_NAME = "Lexend-Regular"
BOLD_FONT_NAME = "Lexend-SemiBold"
REGULAR_FONT = TTFont(REGULAR_FONT_NAME, FONT_DIRECTORY / f"{REGULAR_FONT_NAME}.ttf")
registerFont(REGULAR_FONT)
registerFont(TTFont(BOLD_FONT_NAME, FONT_DIRECTORY / f"{BOLD_FONT_NAME}.ttf"))

BODY = ParagraphStyle("body", fontName=REGULAR_FONT_NAME, fontSize=9, leading=13, textColor=TEXT_COLOR)
LABEL = ParagraphStyle("label", BODY, fontSize=7.5, leading=11, textColor=SECONDARY_TEXT_COLOR)
NOTE = ParagraphStyle("note", LABEL, spaceAfter=5)
INTRODUCTION = ParagraphStyle("introduction", BODY, spaceAfter=5)
FIGURE = ParagraphStyle("figure", BODY, fontName=BOLD_FONT_NAME, fontSize=14, leading=18)
TITLE = ParagraphStyle("title", FIGURE, fontSize=19, leading=24, spaceBefore=4, spaceAfter=4)
HEADING = ParagraphStyle(
    "heading", FIGURE, fontSize=11.5, leading=15, textColor=PRIMARY_COLOR, spaceBefore=16, spaceAfter=5
)
