from datetime import timedelta

import pytest
import time_machine

from bashirni.ads.media_models import Media
from bashirni.ads.models import Ad, AdState
from bashirni.core.clock import get_current_time
from bashirni.core.database import db
from tests.media.builders import encode_photo, encode_video
from tests.media.upload_steps import send_file, upload_media


@pytest.fixture
def hevc_video(owner, draft_id):
    return upload_media(owner, draft_id, encode_video(codec="hevc"), "video").json


def run_sweep_after(tasks, task_name, **duration):
    with time_machine.travel(get_current_time() + timedelta(**duration)):
        tasks.run(task_name)
        tasks.run_queued()


def test_transcoding_has_its_own_queue(tasks):
    route = tasks.celery.amqp.router.route({}, "media.transcode_video")

    assert route["queue"].name == "transcoding"


def test_h264_at_720p_is_not_transcoded(owner, draft_id, tasks):
    upload_media(owner, draft_id, encode_video(), "video")

    assert tasks.list_queued() == []


def test_transcode_changes_the_url_and_the_earlier_url_keeps_working(owner, hevc_video, tasks):
    tasks.run_queued()

    new_url = owner.post(f"/media/{hevc_video['id']}/complete").json["url"]
    assert b"avcC" in owner.get(new_url).data
    assert b"hvcC" in owner.get(hevc_video["url"]).data


def test_repeated_transcode_task_writes_one_file(hevc_video, tasks, list_stored_files):
    tasks.run_queued()
    tasks.run("media.transcode_video", int(hevc_video["id"]))

    assert list_stored_files() == [".mp4", ".mp4", ".webp"]


def test_sweep_recovers_a_lost_transcode_task(hevc_video, tasks, list_stored_files):
    tasks.discard_queued()

    run_sweep_after(tasks, "media.enqueue_due_transcodes", minutes=5)

    assert list_stored_files() == [".mp4", ".mp4", ".webp"]


def test_failing_transcode_stops_after_three_attempts(hevc_video, tasks, gateways):
    media = db.session.get(Media, int(hevc_video["id"]))
    gateways.storage.delete_file(media.storage_key)

    for hours in range(5):
        run_sweep_after(tasks, "media.enqueue_due_transcodes", hours=hours)

    assert media.transcode_attempt_count == 3


def test_transcode_of_a_deleted_item_writes_nothing(owner, hevc_video, tasks, list_stored_files):
    owner.delete(f"/media/{hevc_video['id']}")

    tasks.run_queued()

    assert list_stored_files() == []


def test_purge_deletes_ready_and_unfinished_files(owner, draft_id, tasks, list_stored_files):
    upload_media(owner, draft_id, encode_photo())
    send_file(owner, draft_id, encode_photo())

    tasks.run("media.purge_ad_files", draft_id)

    assert list_stored_files() == []


def test_sweep_purges_a_removed_ad_whose_task_was_lost(owner, draft_id, tasks, list_stored_files):
    upload_media(owner, draft_id, encode_photo())
    db.session.get(Ad, draft_id).state = AdState.REMOVED

    tasks.run("media.purge_unused_files")

    assert list_stored_files() == []


@pytest.mark.parametrize(
    ("hours", "expected_files"), [(23, [".jpg", ".webp", "original"]), (25, [".jpg", ".webp"])]
)
def test_unfinished_upload_is_purged_after_a_day(
    owner, draft_id, tasks, list_stored_files, hours, expected_files
):
    upload_media(owner, draft_id, encode_photo())
    send_file(owner, draft_id, encode_photo())

    run_sweep_after(tasks, "media.purge_unused_files", hours=hours)

    assert list_stored_files() == expected_files
