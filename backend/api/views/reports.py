from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from api.permissions import IsTherapist
from api.requests import get_caller, parse_query
from api.serializers.reports import PeriodQuerySerializer
from api.views.base import FileView
from patients.selectors import get_patient
from reports.pdf.document import render_progress_report
from reports.period import resolve_period
from reports.progress_report import get_progress_report
from reports.session_export import export_sessions


class ProgressReportView(FileView):
    permission_classes = [IsTherapist]

    @extend_schema(
        operation_id="getProgressReport",
        parameters=[PeriodQuerySerializer],
        responses={(200, "application/pdf"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, patient_id: UUID) -> HttpResponse:
        caller = get_caller(request)
        patient = get_patient(caller=caller, patient_id=patient_id)
        period = resolve_period(patient, **parse_query(request, PeriodQuerySerializer))
        content = render_progress_report(get_progress_report(caller=caller, patient=patient, period=period))
        return _build_file_response(content, "application/pdf", "report.pdf")


class SessionExportView(FileView):
    permission_classes = [IsTherapist]

    @extend_schema(
        operation_id="exportSessions",
        parameters=[PeriodQuerySerializer],
        responses={(200, "text/csv"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, patient_id: UUID) -> HttpResponse:
        caller = get_caller(request)
        patient = get_patient(caller=caller, patient_id=patient_id)
        period = resolve_period(patient, **parse_query(request, PeriodQuerySerializer))
        content = export_sessions(patient=patient, period=period, language=caller.language)
        return _build_file_response(content, "text/csv; charset=utf-8", "sessions.csv")


def _build_file_response(content: bytes, content_type: str, file_name: str) -> HttpResponse:
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return HttpResponse(content, content_type=content_type, headers=headers)
