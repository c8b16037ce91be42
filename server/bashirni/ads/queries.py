"""Loading of ads. Any number takes two queries: the ads with their owners, and their media."""

from typing import Any

from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.orm import joinedload, selectinload

from bashirni.ads.models import Ad, AdState
from bashirni.ads.visibility import build_visibility_condition
from bashirni.core.database import db
from bashirni.core.errors import NotFoundError
from bashirni.core.pagination import Page, fetch_page

AD_LOAD_OPTIONS = (joinedload(Ad.owner), selectinload(Ad.media))


def select_ads() -> Select[Ad]:
    """Select ads together with everything that `AdSchema` renders."""
    return select(Ad).options(*AD_LOAD_OPTIONS)


def fetch_ad_page(statement: Select[*tuple[Any, ...]], cursor: str | None) -> Page[Any]:
    """Return a page of published ads, newest first."""
    return fetch_page(statement, (Ad.published_at, Ad.id), cursor)


def get_visible_ad(ad_id: int, viewer_id: int | None) -> Ad:
    """Return the ad if it is active for the viewer, or raise `NotFoundError`."""
    return fetch_ad(select(Ad).where(build_visibility_condition(viewer_id)), ad_id)


def get_readable_ad(ad_id: int, viewer_id: int | None) -> Ad:
    """Like `get_visible_ad`, but the owner also gets a draft or a paused ad."""
    is_readable = build_visibility_condition(viewer_id)
    if viewer_id is not None:
        is_readable = or_(is_readable, build_ownership_condition(viewer_id))
    return fetch_ad(select(Ad).where(is_readable), ad_id)


def get_own_ad(ad_id: int, owner_id: int) -> Ad:
    """Return the owner's ad unless it is removed, or raise `NotFoundError`."""
    return fetch_ad(select(Ad).where(build_ownership_condition(owner_id)), ad_id)


def lock_own_ad(ad_id: int, owner_id: int) -> Ad:
    """Like `get_own_ad`, and other changes of the ad or its media wait for this transaction."""
    return fetch_ad(select_ads_for_update().where(build_ownership_condition(owner_id)), ad_id)


def select_ads_for_update() -> Select[Ad]:
    # key_share gives FOR NO KEY UPDATE, which does not block inserts that reference the ad.
    return select(Ad).with_for_update(key_share=True).execution_options(populate_existing=True)


def build_ownership_condition(owner_id: int) -> ColumnElement[bool]:
    return and_(Ad.owner_id == owner_id, Ad.state != AdState.REMOVED)


def build_my_ads_condition(owner_id: int) -> ColumnElement[bool]:
    """An ad that a moderator removed stays in My Ads until its owner deletes it."""
    is_listed = or_(Ad.state != AdState.REMOVED, Ad.removal_reason.is_not(None))
    return and_(Ad.owner_id == owner_id, is_listed)


def fetch_ad(statement: Select[Ad], ad_id: int) -> Ad:
    ad = db.session.scalar(statement.where(Ad.id == ad_id))
    if ad is None:
        raise NotFoundError("ad", ad_id)
    return ad
