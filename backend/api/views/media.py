from django.http import HttpResponse, HttpResponseBase
from django.utils.cache import get_conditional_response
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from api.byte_ranges import parse_byte_range
from api.permissions import IsUser
from api.views.base import FileView
from exercises.videos import Video, get_video, read_video

VIDEO_CONTENT_TYPE = "video/mp4"


class VideoView(FileView):
    permission_classes = [IsUser]

    @extend_schema(
        operation_id="getVideo",
        responses={
            (200, VIDEO_CONTENT_TYPE): OpenApiTypes.BINARY,
            (206, VIDEO_CONTENT_TYPE): OpenApiTypes.BINARY,
            304: None,
        },
    )
    def get(self, request: Request, video_path: str) -> HttpResponseBase:
        """Return an exercise's video. Supports Range, If-Range and If-None-Match."""
        video = get_video(video_path)
        response = get_conditional_response(request, etag=video.etag) or _build_response(request, video)
        response["ETag"] = video.etag
        response["Accept-Ranges"] = "bytes"
        response["Cache-Control"] = "private, no-cache"
        return response


def _build_response(request: Request, video: Video) -> HttpResponseBase:
    byte_range = parse_byte_range(request.headers.get("Range", ""), video.size_bytes)
    if byte_range is None or request.headers.get("If-Range", video.etag) != video.etag:
        return _build_content_response(video, range(video.size_bytes), status=200)
    if len(byte_range) == 0:
        return Response(
            {"code": "range_not_satisfiable", "detail": f"Range selects none of {video.size_bytes} bytes."},
            status=416,
            headers={"Content-Range": f"bytes */{video.size_bytes}"},
        )
    response = _build_content_response(video, byte_range, status=206)
    response["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{video.size_bytes}"
    return response


def _build_content_response(video: Video, byte_range: range, *, status: int) -> HttpResponse:
    # A video is under 1 MB, and no iterator streams under both WSGI and ASGI.
    return HttpResponse(
        read_video(video, byte_range),
        status=status,
        content_type=VIDEO_CONTENT_TYPE,
        headers={"Content-Length": len(byte_range)},
    )
