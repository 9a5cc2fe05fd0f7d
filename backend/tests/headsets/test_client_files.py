import pytest


@pytest.fixture(autouse=True)
def build_directory(settings, tmp_path):
    (tmp_path / "assets").mkdir()
    (tmp_path / "assets/index-1a2b.js").write_text("")
    (tmp_path / "index.html").write_text("<title>Mendway</title>")
    settings.STATIC_ROOT = tmp_path


def test_path_without_a_trailing_slash_redirects(anonymous_client):
    assert anonymous_client.get("/headset")["Location"] == "headset/"


def test_client_is_served_without_a_token(anonymous_client):
    assert anonymous_client.get("/headset/").getvalue() == b"<title>Mendway</title>"


@pytest.mark.parametrize(
    ("path", "is_immutable"), [("/headset/", False), ("/headset/assets/index-1a2b.js", True)]
)
def test_only_hashed_files_are_immutable(anonymous_client, path, is_immutable):
    assert ("immutable" in anonymous_client.head(path)["Cache-Control"]) is is_immutable
