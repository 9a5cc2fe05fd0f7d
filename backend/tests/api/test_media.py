import pytest

VIDEO_URL = "/media/videos/target-tapping.mp4"
CONTENT = bytes(range(250)) * 600


@pytest.fixture(autouse=True)
def video_file(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    path = tmp_path / "videos" / "target-tapping.mp4"
    path.parent.mkdir()
    path.write_bytes(CONTENT)
    return path


def test_patient_downloads_the_whole_video(patient_client):
    response = patient_client.get(VIDEO_URL, headers={"Accept": "video/*"})

    assert (response.status_code, response["Content-Type"]) == (200, "video/mp4")
    assert response["Content-Length"] == "150000"
    assert response.content == CONTENT


def test_therapist_downloads_a_video(therapist_client):
    assert therapist_client.get(VIDEO_URL).content == CONTENT


def test_motor_exercise_has_a_video_for_the_left_side(patient_client, video_file):
    video_file.with_name("target-tapping-left.mp4").write_bytes(b"mirrored")
    exercise = patient_client.get("/exercises").json()["results"][0]

    assert patient_client.get(f"/media/{exercise['leftVideoPath']}").content == b"mirrored"


def test_video_requires_sign_in(anonymous_client):
    assert anonymous_client.get(VIDEO_URL).status_code == 401


@pytest.mark.parametrize("path", ["videos/notes.txt", "videos/../videos/target-tapping.mp4", "videos", "%00"])
def test_path_outside_the_catalogue_gets_404(patient_client, video_file, path):
    video_file.with_name("notes.txt").write_text("private")

    assert patient_client.get(f"/media/{path}").status_code == 404


def test_video_that_the_storage_lacks_gets_404(patient_client):
    assert patient_client.get("/media/videos/memory-cards.mp4").status_code == 404


@pytest.mark.parametrize(
    ("header", "first_offset", "last_offset"),
    [
        ("bytes=0-0", 0, 0),
        ("bytes=10-70000", 10, 70_000),
        ("bytes=149990-", 149_990, 149_999),
        ("bytes=149990-999999", 149_990, 149_999),
        ("bytes=-5", 149_995, 149_999),
        ("bytes=-999999", 0, 149_999),
    ],
)
def test_range_gets_206(patient_client, header, first_offset, last_offset):
    response = patient_client.get(VIDEO_URL, headers={"Range": header})

    assert response.status_code == 206
    assert response["Content-Range"] == f"bytes {first_offset}-{last_offset}/150000"
    assert response.content == CONTENT[first_offset : last_offset + 1]


@pytest.mark.parametrize("header", ["bytes=150000-", "bytes=200000-300000", "bytes=-0"])
def test_unsatisfiable_range_gets_416(patient_client, header):
    response = patient_client.get(VIDEO_URL, headers={"Range": header})

    assert (response.status_code, response["Content-Range"]) == (416, "bytes */150000")


@pytest.mark.parametrize("header", ["bytes=9-1", "bytes=-", "bytes=0-1,5-6", f"bytes={'9' * 5000}-"], ids=len)
def test_unsupported_range_is_ignored(patient_client, header):
    assert patient_client.get(VIDEO_URL, headers={"Range": header}).status_code == 200


def test_current_etag_gets_304(patient_client):
    etag = patient_client.get(VIDEO_URL)["ETag"]

    assert patient_client.get(VIDEO_URL, headers={"If-None-Match": etag}).status_code == 304


def test_range_of_a_replaced_video_gets_the_whole_file(patient_client, video_file):
    etag = patient_client.get(VIDEO_URL)["ETag"]
    video_file.write_bytes(b"new video")

    response = patient_client.get(VIDEO_URL, headers={"Range": "bytes=4-", "If-Range": etag})

    assert (response.status_code, response.content) == (200, b"new video")
