import pytest

from tests.media.builders import encode_photo, encode_video
from tests.media.upload_steps import send_file, upload_media


@pytest.fixture
def video_url(owner, draft_id):
    return upload_media(owner, draft_id, encode_video(), "video").json["url"]


def test_card_image_is_cached_as_immutable(owner, client, draft_id):
    response = client.get(upload_media(owner, draft_id, encode_photo()).json["thumbnailUrl"])

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_range_request_returns_those_bytes(client, video_url):
    content = client.get(video_url).data

    response = client.get(video_url, headers={"Range": "bytes=100-199"})

    assert (response.status_code, response.data) == (206, content[100:200])
    assert response.headers["Content-Range"] == f"bytes 100-199/{len(content)}"


def test_range_beyond_the_file_is_refused(client, video_url):
    assert client.get(video_url, headers={"Range": "bytes=9999999-"}).status_code == 416


def test_original_is_not_served(owner, client, draft_id):
    media_id = send_file(owner, draft_id, encode_photo())

    assert client.get(f"/media/files/{draft_id}/{media_id}/original").status_code == 404


@pytest.mark.parametrize("key", ["1", "1/2/%00.jpg", "..%2Fother.jpg", f"1/2/{'0' * 32}.jpg"])
def test_unknown_key_is_not_found(client, key):
    assert client.get(f"/media/files/{key}").status_code == 404
