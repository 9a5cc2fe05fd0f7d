from typing import Any, cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from api.pagination import build_page_response, describe_page
from api.permissions import IsHeadset, IsUser
from api.requests import get_caller, parse_body, parse_query
from api.serializers.headset_jobs import (
    AnonymousJobSerializer,
    HeadsetJobSerializer,
    JobQuerySerializer,
    JobTransitionSerializer,
    NewJobSerializer,
)
from api.views.base import get_creation_status
from headsets import job_states
from headsets.job_creation import JobInput, create_job
from headsets.models import Headset, JobState
from headsets.selectors import get_job, list_jobs, list_pending_jobs


class JobView(APIView):
    # Timeouts apply at the start of each request, so a job's state does not depend on a periodic task.
    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        job_states.fail_timed_out_jobs(list_jobs(caller=_get_user_or_headset(request)))


class JobListView(JobView):
    permission_classes = [IsUser]

    @extend_schema(
        operation_id="createHeadsetJob",
        request=NewJobSerializer,
        responses={200: HeadsetJobSerializer, 201: HeadsetJobSerializer},
    )
    def post(self, request: Request) -> Response:
        job_input = JobInput(**parse_body(request, NewJobSerializer))
        job, is_created = create_job(caller=get_caller(request), job_input=job_input)
        return Response(HeadsetJobSerializer(job).data, status=get_creation_status(is_created))


class PendingJobListView(JobView):
    permission_classes = [IsUser]

    @extend_schema(
        operation_id="listPendingHeadsetJobs",
        parameters=[JobQuerySerializer],
        responses=describe_page(HeadsetJobSerializer),
    )
    def get(self, request: Request) -> Response:
        """Lists the jobs that the caller sent and that are open or have an unrated result."""
        filters = parse_query(request, JobQuerySerializer)
        page = filters.pop("page")
        jobs = list_pending_jobs(caller=get_caller(request)).filter(**filters).order_by("-created_at", "id")
        return build_page_response(request, jobs, page, HeadsetJobSerializer)


class NextJobView(JobView):
    permission_classes = [IsHeadset]

    @extend_schema(operation_id="startNextHeadsetJob", responses={200: AnonymousJobSerializer, 204: None})
    def get(self, request: Request) -> Response:
        job = job_states.start_next_job(headset=cast(Headset, request.auth))
        return Response(status=204) if job is None else Response(AnonymousJobSerializer(job).data)


class JobDetailView(JobView):
    permission_classes = [IsUser | IsHeadset]

    @extend_schema(operation_id="getHeadsetJob", responses=HeadsetJobSerializer)
    def get(self, request: Request, job_id: UUID) -> Response:
        return _build_response(_get_user_or_headset(request), job_id)

    @extend_schema(
        operation_id="updateHeadsetJob", request=JobTransitionSerializer, responses=HeadsetJobSerializer
    )
    def patch(self, request: Request, job_id: UUID) -> Response:
        caller = _get_user_or_headset(request)
        job = get_job(caller=caller, job_id=job_id)
        # parse_body would validate a PATCH as partial, and accept a result without its fields.
        serializer = JobTransitionSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        body = serializer.validated_data
        match caller, body["state"]:
            case User(), JobState.CANCELLED:
                job_states.cancel_job(job=job, expected_state=body["expected_state"])
            case Headset(), JobState.RUNNING:
                job_states.record_heartbeat(job=job)
            case Headset(), JobState.DONE:
                job_states.complete_job(job=job, result=body["result"])
            case Headset(), JobState.FAILED:
                job_states.fail_job(job=job, failure_code=body["failure_code"])
            case _:
                raise PermissionDenied(f"The caller may not set state to {body['state']}.")
        return _build_response(caller, job_id)


class JobAcknowledgeView(JobView):
    permission_classes = [IsUser]

    @extend_schema(operation_id="acknowledgeHeadsetResult", request=None, responses=HeadsetJobSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        """Removes a result that becomes no session from the pending jobs. Saving a session does so too."""
        caller = get_caller(request)
        job = get_job(caller=caller, job_id=job_id)
        job_states.acknowledge_result(patient=job.patient, job_id=job.id)
        return _build_response(caller, job_id)


def _get_user_or_headset(request: Request) -> User | Headset:
    return request.auth if isinstance(request.auth, Headset) else get_caller(request)


def _build_response(caller: User | Headset, job_id: UUID) -> Response:
    serializer_class = AnonymousJobSerializer if isinstance(caller, Headset) else HeadsetJobSerializer
    return Response(serializer_class(get_job(caller=caller, job_id=job_id)).data)
