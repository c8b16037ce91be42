import io
from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
import time_machine

from bashirni.core.clock import get_current_time
from bashirni.core.limits import MAX_PHOTO_SIZE_BYTES, MAX_VIDEO_SIZE_BYTES
from tests.ads.builders import create_property_ad
from tests.media.builders import build_exif, encode_photo, encode_video
from tests.media.upload_steps import send_file, start_upload, upload_media
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_status_and_code, sort_status_codes


def put_chunked_body(client, url, content):
    """Send `content` as gunicorn passes on a chunked body: without a length."""
    return client.put(
        url,
        input_stream=io.BytesIO(content),
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )


def test_completed_photo_is_ready(owner, draft_id):
    media = upload_media(owner, draft_id, encode_photo()).json

    assert (media["status"], media["width"], media["height"]) == ("ready", 320, 240)


def test_completion_deletes_the_original(owner, draft_id, list_stored_files):
    upload_media(owner, draft_id, encode_photo())

    assert list_stored_files() == [".jpg", ".webp"]


def test_heic_declared_as_jpeg_is_accepted_upright(owner, client, draft_id):
    content = encode_photo(None, "HEIF", exif=build_exif(6))
    upload = start_upload(owner, draft_id, size_bytes=len(content)).json
    client.put(upload["uploadUrl"], data=content, content_type="image/jpeg")

    media = owner.post(f"/media/{upload['id']}/complete").json

    assert (media["width"], media["height"]) == (240, 320)


def test_video_of_90_seconds_is_ready_at_once(owner, draft_id):
    media = upload_media(owner, draft_id, encode_video(frame_count=90, frame_rate=1), "video").json

    assert (media["status"], media["durationSec"]) == ("ready", 90)


def test_video_of_130_seconds_is_refused(owner, draft_id, list_stored_files):
    response = upload_media(owner, draft_id, encode_video(frame_count=130, frame_rate=1), "video")

    assert get_status_and_code(response) == (422, "video_too_long")
    assert list_stored_files() == []


def test_video_shorter_than_a_second_has_a_poster(owner, draft_id):
    media = upload_media(owner, draft_id, encode_video(frame_count=1), "video").json

    assert media["durationSec"] == 1
    assert owner.get(media["thumbnailUrl"]).mimetype == "image/webp"


def test_refused_file_frees_its_slot(owner, draft_id):
    upload_media(owner, draft_id, b"not a video", "video")

    assert start_upload(owner, draft_id, "video").status_code == 201


def test_concurrent_completions_return_the_same_item(owner, draft_id, list_stored_files):
    path = f"/media/{send_file(owner, draft_id, encode_photo())}/complete"

    first, second = run_concurrently([partial(owner.post, path)] * 2)

    assert first.json == second.json
    assert list_stored_files() == [".jpg", ".webp"]


def test_completion_without_a_file_leaves_the_upload_open(owner, draft_id):
    upload = start_upload(owner, draft_id).json

    response = owner.post(f"/media/{upload['id']}/complete")

    assert get_status_and_code(response) == (422, "upload_missing")
    assert owner.put(upload["uploadUrl"], data=b"file").status_code == 204


@pytest.mark.parametrize(
    ("kind", "limit"), [("photo", MAX_PHOTO_SIZE_BYTES), ("video", MAX_VIDEO_SIZE_BYTES)]
)
def test_declared_size_is_limited(owner, draft_id, kind, limit):
    assert get_status_and_code(start_upload(owner, draft_id, kind, limit + 1)) == (
        413,
        "media_too_large",
    )
    assert start_upload(owner, draft_id, kind, limit).status_code == 201


def test_body_above_the_declared_size_is_refused(owner, draft_id, list_stored_files):
    url = start_upload(owner, draft_id, size_bytes=1000).json["uploadUrl"]

    assert owner.put(url, data=bytes(1001)).status_code == 413
    assert list_stored_files() == []


@pytest.mark.parametrize(
    ("size_bytes", "expected"), [(100_000, (204, ["original"])), (100_001, (413, []))]
)
def test_chunked_body_is_limited(owner, draft_id, list_stored_files, size_bytes, expected):
    url = start_upload(owner, draft_id, size_bytes=100_000).json["uploadUrl"]

    response = put_chunked_body(owner, url, bytes(size_bytes))

    assert (response.status_code, list_stored_files()) == expected


def test_interrupted_body_leaves_no_file(owner, draft_id, list_stored_files):
    url = start_upload(owner, draft_id, size_bytes=1000).json["uploadUrl"]

    response = owner.put(url, data=bytes(400), environ_overrides={"CONTENT_LENGTH": "1000"})

    assert (response.status_code, list_stored_files()) == (400, [])


def test_item_deleted_during_its_upload_leaves_no_file(owner, draft_id, list_stored_files):
    upload = start_upload(owner, draft_id).json

    class DeletingStream(io.BytesIO):
        def readinto(self, buffer):
            owner.delete(f"/media/{upload['id']}")
            return super().readinto(buffer)

    response = owner.put(upload["uploadUrl"], input_stream=DeletingStream(b"file"))

    assert (response.status_code, list_stored_files()) == (404, [])


def test_altered_upload_url_is_refused(owner, draft_id):
    url = start_upload(owner, draft_id).json["uploadUrl"]

    assert get_status_and_code(owner.put(f"{url}x", data=b"file")) == (404, "upload_url_invalid")


def test_expired_upload_loses_its_url_and_its_slot(owner, draft_id):
    upload = start_upload(owner, draft_id, "video").json

    with time_machine.travel(get_current_time() + timedelta(minutes=61)):
        assert owner.put(upload["uploadUrl"], data=b"file").status_code == 404
        assert start_upload(owner, draft_id, "video").status_code == 201
        assert get_status_and_code(owner.post(f"/media/{upload['id']}/complete")) == (
            409,
            "upload_closed",
        )


def test_ready_item_cannot_be_overwritten(owner, draft_id):
    content = encode_photo()
    upload = start_upload(owner, draft_id, size_bytes=len(content)).json
    owner.put(upload["uploadUrl"], data=content)
    owner.post(f"/media/{upload['id']}/complete")

    assert get_status_and_code(owner.put(upload["uploadUrl"], data=b"other")) == (
        409,
        "upload_closed",
    )


@pytest.mark.parametrize(("kind", "limit"), [("photo", 10), ("video", 1)])
def test_concurrent_requests_cannot_exceed_the_item_limit(owner, draft_id, kind, limit):
    responses = run_concurrently([partial(start_upload, owner, draft_id, kind)] * 13)

    codes = Counter(response.json.get("code") for response in responses)
    assert codes == {None: limit, f"{kind}_limit_reached": 13 - limit}


def test_another_user_cannot_change_the_media_of_an_ad(owner, sign_in, draft_id):
    media_id = send_file(owner, draft_id, encode_photo())
    other_user = sign_in()

    assert start_upload(other_user, draft_id).status_code == 404
    assert other_user.post(f"/media/{media_id}/complete").status_code == 404
    assert other_user.delete(f"/media/{media_id}").status_code == 404


def test_deletion_removes_the_files(owner, draft_id, list_stored_files):
    media_id = upload_media(owner, draft_id, encode_photo()).json["id"]

    assert owner.delete(f"/media/{media_id}").status_code == 204
    assert list_stored_files() == []


def test_concurrent_deletions_leave_a_published_ad_one_item(owner):
    paths = [f"/media/{media.id}" for media in create_property_ad(owner.user, photo_count=2).media]

    responses = run_concurrently([partial(owner.delete, path) for path in paths])

    assert sort_status_codes(responses) == [204, 409]
