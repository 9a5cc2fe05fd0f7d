import pytest
from django.conf import settings

from exercises.videos import VIDEO_PATHS

MAX_VIDEO_SIZE_BYTES = 1_000_000


@pytest.mark.parametrize("video_path", sorted(VIDEO_PATHS))
def test_catalogue_video_exists_and_is_under_1_mb(video_path):
    assert (settings.MEDIA_ROOT / video_path).stat().st_size < MAX_VIDEO_SIZE_BYTES


@pytest.mark.parametrize("video_path", sorted(VIDEO_PATHS))
def test_catalogue_video_has_its_h264_header_before_its_frames(video_path):
    content = (settings.MEDIA_ROOT / video_path).read_bytes()

    assert content.index(b"avcC") < content.index(b"mdat")
