"""Reads the instruction videos from the default storage."""

from collections.abc import AsyncIterator
from dataclasses import dataclass

from asgiref.sync import sync_to_async
from django.core.files.storage import default_storage

from core.errors import NotFoundError
from exercises.catalogue import CATALOGUE

CHUNK_SIZE_BYTES = 64 * 1024
VIDEO_PATHS = frozenset(
    path for exercise in CATALOGUE.values() for path in (exercise.video_path, exercise.left_video_path)
)


@dataclass(frozen=True, kw_only=True)
class Video:
    path: str
    size_bytes: int
    etag: str


def get_video(video_path: str) -> Video:
    """Raise NotFoundError unless `video_path` is in both the catalogue and the storage."""
    if video_path not in VIDEO_PATHS or not default_storage.exists(video_path):
        raise NotFoundError("video")
    size_bytes = default_storage.size(video_path)
    modified_at = default_storage.get_modified_time(video_path)
    return Video(path=video_path, size_bytes=size_bytes, etag=f'"{modified_at.timestamp():.0f}-{size_bytes}"')


async def stream_video(video: Video, byte_range: range) -> AsyncIterator[bytes]:
    """Yield `byte_range` of `video`. Under ASGI, Django would buffer a synchronous iterator whole."""
    with await sync_to_async(default_storage.open)(video.path) as file:
        await sync_to_async(file.seek)(byte_range.start)
        for offset in byte_range[::CHUNK_SIZE_BYTES]:
            yield await sync_to_async(file.read)(min(CHUNK_SIZE_BYTES, byte_range.stop - offset))
