"""Loading of ads. One query loads any number of ads with their owners and media."""

from typing import Any

from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.orm import joinedload

from bashirni.accounts.models import User
from bashirni.ads.models import Ad, AdState
from bashirni.ads.visibility import build_visibility_condition
from bashirni.core.database import db
from bashirni.core.errors import NotFoundError
from bashirni.core.pagination import Page, fetch_page


def select_ads() -> Select[Ad]:
    """Select ads with everything that `AdSchema` renders. Call `unique()` on the result."""
    # SQLAlchemy applies a LIMIT in a subquery, so only the ads of the page are joined.
    return select(Ad).options(
        joinedload(Ad.owner).load_only(User.display_name, User.kind), joinedload(Ad.media)
    )


def fetch_ad_page(statement: Select[*tuple[Any, ...]], cursor: str | None) -> Page[Any]:
    """Return a page of published ads, newest first."""
    return fetch_page(statement, (Ad.published_at, Ad.id), cursor)


def get_visible_ad(ad_id: int, viewer_id: int | None) -> Ad:
    """Return the ad if it is active for the viewer, or raise `NotFoundError`."""
    return fetch_ad(select(Ad).where(build_visibility_condition(viewer_id)), ad_id)


def get_readable_ad(ad_id: int, viewer_id: int | None) -> Ad:
    """Like `get_visible_ad`, but the owner also gets a draft or a paused ad."""
    return fetch_ad(select_ads().where(build_readability_condition(viewer_id)), ad_id)


def get_own_ad(ad_id: int, owner_id: int) -> Ad:
    """Return the owner's ad unless it is removed, or raise `NotFoundError`."""
    return fetch_ad(select(Ad).where(build_ownership_condition(owner_id)), ad_id)


def lock_own_ad(ad_id: int, owner_id: int) -> Ad:
    """Like `get_own_ad`, and other changes of the ad or its media wait for this transaction."""
    return fetch_ad(select_ads_for_update().where(build_ownership_condition(owner_id)), ad_id)


def select_ads_for_update() -> Select[Ad]:
    # key_share gives FOR NO KEY UPDATE, which does not block inserts that reference the ad.
    return select(Ad).with_for_update(key_share=True).execution_options(populate_existing=True)


def build_readability_condition(viewer_id: int | None) -> ColumnElement[bool]:
    is_visible = build_visibility_condition(viewer_id)
    return is_visible if viewer_id is None else is_visible | build_ownership_condition(viewer_id)


def build_ownership_condition(owner_id: int) -> ColumnElement[bool]:
    return and_(Ad.owner_id == owner_id, Ad.state != AdState.REMOVED)


def build_my_ads_condition(owner_id: int) -> ColumnElement[bool]:
    """An ad that a moderator removed stays in My Ads until its owner deletes it."""
    is_listed = or_(Ad.state != AdState.REMOVED, Ad.removal_reason.is_not(None))
    return and_(Ad.owner_id == owner_id, is_listed)


def fetch_ad(statement: Select[Ad], ad_id: int) -> Ad:
    ad = db.session.scalars(statement.where(Ad.id == ad_id)).unique().one_or_none()
    if ad is None:
        raise NotFoundError("ad", ad_id)
    return ad
