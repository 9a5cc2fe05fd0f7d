"""The sections about the patient, their assessments, their pain and their plan."""

from statistics import fmean

from django.utils import timezone
from reportlab.platypus import Flowable, HRFlowable, Spacer

from engine.types import Domain
from plans.models import PlanItem
from reports.pdf import styles
from reports.pdf.flowables import NO_VALUE, build_panel, build_paragraph, build_table, build_two_columns
from reports.pdf.translator import Translator
from reports.period import Period
from reports.progress_report import DatedScore, ProgressReport
from therapy_sessions.models import MIN_ALERT_PAIN, PainAlert


def build_patient_section(report: ProgressReport, translator: Translator) -> list[Flowable]:
    patient = report.patient
    period = translator.get_text(
        "period",
        start=translator.format_date(report.period.start_date),
        end=translator.format_date(report.period.end_date),
    )
    details = {
        "birth_year": str(patient.birth_year),
        "record_number": patient.medical_record_number or NO_VALUE,
        "stroke_date": translator.format_date(patient.stroke_date),
        "affected_side": translator.get_text(f"side_{patient.affected_side}"),
        "therapist": patient.therapist.display_name,
    }
    optional_texts = {"goal": patient.goal, "precautions": patient.precautions}
    return [
        build_paragraph(f"{translator.get_text('title')} · {patient.clinic.name}", styles.HEADING),
        build_paragraph(patient.user.display_name, styles.TITLE),
        build_paragraph(period),
        Spacer(0, 10),
        build_panel(
            {translator.get_text(key): value for key, value in details.items()},
            column_weights=[17, 26, 15, 16, 26],
        ),
        *(build_panel({translator.get_text(key): text}) for key, text in optional_texts.items() if text),
    ]


def build_assessment_section(report: ProgressReport, translator: Translator) -> list[Flowable]:
    heading = build_paragraph(translator.get_text("assessments"), styles.HEADING)
    if not report.scores_by_domain:
        return [heading, build_paragraph(translator.get_text("no_assessments"))]
    return [
        heading,
        build_paragraph(translator.get_text("assessment_note"), styles.NOTE),
        build_table(
            translator.get_texts("domain", "first_score", "latest_score", "change"),
            [
                _build_domain_row(domain, report.scores_by_domain.get(domain, []), translator)
                for domain in Domain
            ],
            column_weights=[31, 26, 27, 16],
        ),
    ]


def build_pain_section(report: ProgressReport, translator: Translator) -> list[Flowable]:
    flowables: list[Flowable] = [build_paragraph(translator.get_text("pain_and_effort"), styles.HEADING)]
    if report.sessions:
        summary = translator.get_text(
            "rating_summary",
            mean_pain=translator.format_number(fmean(session.pain for session in report.sessions)),
            max_pain=max(session.pain for session in report.sessions),
            mean_effort=translator.format_number(fmean(session.effort for session in report.sessions)),
        )
        flowables.append(build_paragraph(summary, styles.INTRODUCTION))
    if not report.pain_alerts:
        return [*flowables, build_paragraph(translator.get_text("no_alerts", pain=MIN_ALERT_PAIN))]
    table = build_table(
        translator.get_texts("alert_date", "exercise", "pain", "acknowledgement"),
        [_build_alert_row(alert, report.period, translator) for alert in report.pain_alerts],
        column_weights=[17, 22, 12, 49],
    )
    return [*flowables, table]


def build_plan_section(report: ProgressReport, translator: Translator) -> list[Flowable]:
    heading = build_paragraph(translator.get_text("plan"), styles.HEADING)
    plan = report.active_plan
    if plan is None or not plan.items.all():
        return [heading, build_paragraph(translator.get_text("no_plan"))]
    summary = translator.get_text(
        "plan_summary",
        version=plan.version,
        date=translator.format_date(report.period.get_local_date(plan.created_at)),
        name=plan.created_by.display_name,
        minutes=translator.format_number(sum(item.weekly_minutes for item in plan.items.all())),
    )
    table = build_table(
        translator.get_texts("exercise", "level", "weekly_dose", "device", "instructions"),
        [_build_plan_item_row(item, translator) for item in plan.items.all()],
        column_weights=[23, 8, 16, 14, 39],
    )
    return [heading, build_paragraph(summary, styles.INTRODUCTION), table]


def build_signature_section(report: ProgressReport, translator: Translator) -> list[Flowable]:
    today = translator.format_date(report.period.get_local_date(timezone.now()))
    origin = translator.get_text("created", date=today, name=report.author.display_name)
    signature_field = [
        HRFlowable(width="100%", thickness=0.5, color=styles.SECONDARY_TEXT_COLOR),
        build_paragraph(translator.get_text("signature"), styles.LABEL),
    ]
    return [Spacer(0, 36), build_two_columns([build_paragraph(origin, styles.LABEL), signature_field])]


def _build_domain_row(domain: str, scores: list[DatedScore], translator: Translator) -> list[str]:
    label = translator.get_domain_label(domain)

    def format_score(dated_score: DatedScore) -> str:
        return f"{dated_score.score} ({translator.format_date(dated_score.local_date)})"

    if not scores:
        return [label, translator.get_text("not_assessed"), NO_VALUE, NO_VALUE]
    if len(scores) == 1:
        return [label, format_score(scores[0]), NO_VALUE, NO_VALUE]
    change = scores[-1].score - scores[0].score
    return [label, format_score(scores[0]), format_score(scores[-1]), f"{change:+}" if change else "0"]


def _build_alert_row(alert: PainAlert, period: Period, translator: Translator) -> list[str]:
    acknowledgement = translator.get_text("not_acknowledged")
    if alert.acknowledged_at and alert.acknowledged_by:
        date = translator.format_date(period.get_local_date(alert.acknowledged_at))
        acknowledgement = f"{date}, {alert.acknowledged_by.display_name}"
    return [
        translator.format_date(alert.local_date),
        translator.get_exercise_title(alert.exercise_id),
        translator.get_text("share", part=alert.pain, total=10),
        f"{acknowledgement}: {alert.note}" if alert.note else acknowledgement,
    ]


def _build_plan_item_row(item: PlanItem, translator: Translator) -> list[str]:
    assistance = translator.get_text("requires_assistance") if item.requires_assistance else ""
    return [
        translator.get_exercise_title(item.exercise_id),
        str(item.level),
        translator.get_text("dose", session_count=item.sessions_per_week, minutes=item.minutes),
        translator.get_text(f"device_{item.device}"),
        f"{assistance} {item.patient_instructions}".strip() or NO_VALUE,
    ]
