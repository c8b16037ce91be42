from datetime import timedelta

from celery import shared_task

from bashirni.media import purging, transcoding

PERIODIC_TASKS = {
    "media.enqueue_due_transcodes": timedelta(minutes=5),
    "media.purge_unused_files": timedelta(minutes=10),
}
# A transcode takes minutes, so it must never occupy a worker that delivers alerts.
TASK_QUEUES = {"media.transcode_video": "transcoding"}


@shared_task(name="media.transcode_video")
def transcode_video(media_id: int) -> None:
    transcoding.transcode_media(media_id)


@shared_task(name="media.enqueue_due_transcodes")
def enqueue_due_transcodes() -> None:
    transcoding.enqueue_due_transcodes()


@shared_task(name="media.purge_ad_files")
def purge_ad_files(ad_id: int) -> None:
    purging.purge_removed_ad(ad_id)


@shared_task(name="media.purge_unused_files")
def purge_unused_files() -> None:
    purging.purge_removed_ads()
    purging.purge_abandoned_uploads()
