"""Finds the target of a report or a block."""

from sqlalchemy import exists, select

from bashirni.accounts.models import User
from bashirni.ads.models import Ad
from bashirni.core.database import db
from bashirni.core.errors import NotFoundError


def get_advertiser(user_id: int) -> User:
    """Return a user who has published an ad. Other users' names were never public."""
    has_published = exists().where(Ad.owner_id == User.id, Ad.published_at.is_not(None))
    advertiser = db.session.scalar(
        select(User).where(User.id == user_id, User.deleted_at.is_(None), has_published)
    )
    if advertiser is None:
        raise NotFoundError("advertiser", user_id)
    return advertiser


def get_published_ad(ad_id: int) -> Ad:
    """Return an ad that is or was public, so that a paused ad can be reported too."""
    ad = db.session.scalar(select(Ad).where(Ad.id == ad_id, Ad.published_at.is_not(None)))
    if ad is None:
        raise NotFoundError("ad", ad_id)
    return ad
