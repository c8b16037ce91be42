"""Replaces a remuxed video with H.264 at 720p. The earlier file stays, so its URL still works."""

from datetime import timedelta

import structlog
from sqlalchemy import ColumnElement, and_, select, update

from bashirni.ads.media_models import Media
from bashirni.core.clock import get_current_time
from bashirni.core.database import db
from bashirni.core.task_queue import enqueue_task
from bashirni.gateways.container import get_gateways
from bashirni.media.errors import InvalidMediaError
from bashirni.media.renditions import create_temporary_video_path, save_video_rendition
from bashirni.media.videos import transcode_video

logger = structlog.get_logger(__name__)

# Longer than two minutes of 4K take on one core.
TRANSCODE_LEASE = timedelta(minutes=30)
MAX_TRANSCODE_ATTEMPTS = 3


def enqueue_due_transcodes() -> None:
    for media_id in db.session.scalars(select(Media.id).where(build_due_condition())):
        enqueue_task("media.transcode_video", media_id)


def transcode_media(media_id: int) -> None:
    """Transcode `media_id` if it is due. After a failure it is due again when the lease ends."""
    source_key = claim_transcode(media_id)
    if source_key is None:
        return
    with create_temporary_video_path() as output_path:
        try:
            with get_gateways().storage.open_file(source_key) as source:
                width, height = transcode_video(source, output_path)
        except (InvalidMediaError, FileNotFoundError) as error:
            logger.warning("transcode_failed", media_id=media_id, error=repr(error))
            return
        # The lock keeps a concurrent deletion from missing the new file.
        if media := db.session.get(Media, media_id, with_for_update=True):
            media.storage_key = save_video_rendition(media, output_path)
            media.width, media.height, media.transcode_due_at = width, height, None
        db.session.commit()


def claim_transcode(media_id: int) -> str | None:
    source_key = db.session.scalar(
        update(Media)
        .where(Media.id == media_id, build_due_condition())
        .values(
            transcode_due_at=get_current_time() + TRANSCODE_LEASE,
            transcode_attempt_count=Media.transcode_attempt_count + 1,
        )
        .returning(Media.storage_key)
    )
    db.session.commit()
    return source_key


def build_due_condition() -> ColumnElement[bool]:
    return and_(
        Media.transcode_due_at <= get_current_time(),
        Media.transcode_attempt_count < MAX_TRANSCODE_ATTEMPTS,
    )
