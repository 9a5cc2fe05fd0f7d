from io import BytesIO
from threading import Lock

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Frame, KeepTogether, PageTemplate

from reports.pdf import clinical_sections, practice_sections, styles
from reports.pdf.flowables import build_paragraph
from reports.pdf.translator import Translator
from reports.progress_report import ProgressReport

SECTION_BUILDERS = [
    clinical_sections.build_patient_section,
    clinical_sections.build_assessment_section,
    practice_sections.build_practice_section,
    practice_sections.build_exercise_section,
    practice_sections.build_trend_section,
    clinical_sections.build_pain_section,
    clinical_sections.build_plan_section,
    clinical_sections.build_signature_section,
]
FOOTER_TOP_PT = 42
PAGE_NUMBER_WIDTH_PT = 80

# Documents share each registered font, whose parser keeps a read position while it builds a subset.
_render_lock = Lock()


def render_progress_report(report: ProgressReport) -> bytes:
    """Return `report` as a PDF in the language of its author."""
    with _render_lock:
        # Each footer names the page count, which only a finished layout gives.
        _, page_count = _render_pages(report, page_count=0)
        content, _ = _render_pages(report, page_count)
    return content


def _render_pages(report: ProgressReport, page_count: int) -> tuple[bytes, int]:
    """Return the PDF with `page_count` in its footers, and its actual page count."""
    translator = Translator(report.author.language)
    frame = Frame(
        0,
        0,
        styles.PAGE_WIDTH_PT,
        styles.PAGE_HEIGHT_PT,
        leftPadding=styles.MARGIN_PT,
        bottomPadding=styles.MARGIN_PT,
        rightPadding=styles.MARGIN_PT,
        topPadding=styles.MARGIN_PT,
    )
    page_template = PageTemplate(
        frames=[frame], onPage=lambda canvas, _: _draw_footer(canvas, report, translator, page_count)
    )
    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=(styles.PAGE_WIDTH_PT, styles.PAGE_HEIGHT_PT),
        pageTemplates=[page_template],
        title=translator.get_text("title"),
        subject=report.patient.user.display_name,
        author=report.author.display_name,
        creator="Mendway",
        lang=translator.language,
        initialFontName=styles.REGULAR_FONT_NAME,
    )
    sections = [build_section(report, translator) for build_section in SECTION_BUILDERS]
    document.build([KeepTogether(section) for section in sections if section])
    return output.getvalue(), document.page


def _draw_footer(canvas: Canvas, report: ProgressReport, translator: Translator, page_count: int) -> None:
    """Name the patient on every page, so that a loose sheet can be filed."""
    patient = report.patient
    identifiers = [
        patient.user.display_name,
        translator.get_text("born", year=patient.birth_year),
        patient.medical_record_number,
    ]
    paragraph = build_paragraph(" · ".join(filter(None, identifiers)), styles.LABEL)
    _, height = paragraph.wrap(styles.CONTENT_WIDTH_PT - PAGE_NUMBER_WIDTH_PT, FOOTER_TOP_PT)
    paragraph.drawOn(canvas, styles.MARGIN_PT, FOOTER_TOP_PT - height)

    canvas.setFont(styles.LABEL.fontName, styles.LABEL.fontSize)
    canvas.setFillColor(styles.LABEL.textColor)
    canvas.drawRightString(
        styles.PAGE_WIDTH_PT - styles.MARGIN_PT,
        FOOTER_TOP_PT - styles.LABEL.fontSize,
        translator.get_text("page", number=canvas.getPageNumber(), count=page_count),
    )
