"""Deletes the files of removed ads and of abandoned uploads.

Files are deleted before the commit, so a failure leaves the rows that lead to a retry.
"""

from datetime import timedelta

from sqlalchemy import delete, select

from bashirni.ads.media_models import Media, MediaStatus
from bashirni.ads.models import Ad, AdState
from bashirni.core.clock import get_current_time
from bashirni.core.database import db
from bashirni.gateways.container import get_gateways
from bashirni.media.keys import build_ad_prefix, build_media_prefix

ABANDONED_UPLOAD_AGE = timedelta(days=1)


def delete_ad_files(ad_id: int) -> None:
    """Delete the media rows and every file of `ad_id`. Idempotent; does not commit."""
    # This waits for any item in processing, whose files then exist and are deleted too.
    db.session.execute(delete(Media).filter_by(ad_id=ad_id))
    get_gateways().storage.delete_directory(build_ad_prefix(ad_id))


def purge_removed_ad(ad_id: int) -> None:
    delete_ad_files(ad_id)
    db.session.commit()


def purge_removed_ads() -> None:
    """Purge the removed ads whose own task was lost."""
    statement = select(Ad.id).where(Ad.state == AdState.REMOVED, Ad.id.in_(select(Media.ad_id)))
    for ad_id in db.session.scalars(statement).all():
        purge_removed_ad(ad_id)


def purge_abandoned_uploads() -> None:
    cutoff = get_current_time() - ABANDONED_UPLOAD_AGE
    statement = delete(Media).where(Media.status != MediaStatus.READY, Media.created_at < cutoff)
    for media in db.session.scalars(statement.returning(Media)).all():
        get_gateways().storage.delete_directory(build_media_prefix(media))
    db.session.commit()
