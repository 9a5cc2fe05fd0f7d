"""Reads the instruction videos from the default storage."""

from dataclasses import dataclass

from django.core.files.storage import default_storage

from core.errors import NotFoundError
from exercises.catalogue import CATALOGUE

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


def read_video(video: Video, byte_range: range) -> bytes:
    with default_storage.open(video.path) as file:
        file.seek(byte_range.start)
        return bytes(file.read(len(byte_range)))
