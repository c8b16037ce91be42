"""Views of an ad: one per viewer per Kuwait calendar day, and none for the owner."""

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from bashirni.ads.activity_models import AdView
from bashirni.ads.models import Ad
from bashirni.ads.queries import build_readability_condition, fetch_ad
from bashirni.core.clock import get_kuwait_date
from bashirni.core.database import db
from bashirni.core.hashing import compute_keyed_hash


def record_view(ad_id: int, viewer_id: int | None, device_id: str | None) -> None:
    """A signed-in view replaces that day's guest view from the same device.

    A guest without a `device_id` cannot be distinguished from other guests, and is not counted.
    """
    ad = fetch_ad(select(Ad).where(build_readability_condition(viewer_id)), ad_id)
    device_key = f"device:{compute_keyed_hash('device', device_id)}" if device_id else None
    count_change = 0
    if viewer_id is None and device_key:
        count_change += insert_view(ad_id, device_key, None)
    if viewer_id is not None and viewer_id != ad.owner_id:
        count_change += insert_view(ad_id, f"user:{viewer_id}", viewer_id)
    if viewer_id is not None and device_key:
        count_change -= delete_view(ad_id, device_key)
    if count_change:
        # updated_at is indexed. Leaving it unchanged allows a heap-only (HOT) update.
        db.session.execute(
            update(Ad)
            .where(Ad.id == ad_id)
            .values(view_count=Ad.view_count + count_change, updated_at=Ad.updated_at)
        )
    db.session.commit()


def insert_view(ad_id: int, viewer_key: str, user_id: int | None) -> bool:
    """Return whether this is the viewer's first view of the ad today."""
    statement = (
        insert(AdView)
        .values(ad_id=ad_id, day=get_kuwait_date(), viewer_key=viewer_key, user_id=user_id)
        .on_conflict_do_nothing()
    )
    return db.session.scalar(statement.returning(AdView.ad_id)) is not None


def delete_view(ad_id: int, viewer_key: str) -> bool:
    """Return whether the viewer had a view of the ad today."""
    statement = delete(AdView).where(
        AdView.ad_id == ad_id, AdView.day == get_kuwait_date(), AdView.viewer_key == viewer_key
    )
    return db.session.scalar(statement.returning(AdView.ad_id)) is not None
