from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, and_, delete, select
from sqlalchemy.dialects.postgresql import insert

from bashirni.ads.models import Ad
from bashirni.ads.queries import get_visible_ad, select_ads
from bashirni.ads.visibility import build_block_condition, build_visibility_condition
from bashirni.core.database import db
from bashirni.core.pagination import Page, fetch_page
from bashirni.favourites.models import Favourite


@dataclass(frozen=True)
class FavouriteAd:
    ad: Ad
    is_available: bool
    saved_price: int
    saved_at: datetime


def add_favourite(user_id: int, ad_id: int) -> None:
    """Save a visible ad. Saving it again keeps the first price and time."""
    ad = get_visible_ad(ad_id, user_id)
    db.session.execute(
        insert(Favourite)
        .values(user_id=user_id, ad_id=ad.id, saved_price=ad.price)
        .on_conflict_do_nothing()
    )
    db.session.commit()


def remove_favourite(user_id: int, ad_id: int) -> None:
    db.session.execute(
        delete(Favourite).where(Favourite.user_id == user_id, Favourite.ad_id == ad_id)
    )
    db.session.commit()


def list_favourites(user_id: int, cursor: str | None) -> Page[FavouriteAd]:
    is_available = build_visibility_condition(user_id).label("is_available")
    statement = (
        select_ads()
        .add_columns(is_available, Favourite.saved_price, Favourite.created_at)
        .join(Favourite, build_favourite_condition(user_id))
    )
    page = fetch_page(statement, (Favourite.created_at, Favourite.ad_id), cursor)
    return Page([FavouriteAd(*row) for row in page.items], page.next_cursor)


def list_favourite_ad_ids(user_id: int) -> list[int]:
    statement = select(Ad.id).join(Favourite, build_favourite_condition(user_id))
    return list(db.session.scalars(statement.order_by(Favourite.created_at.desc())))


def build_favourite_condition(user_id: int) -> ColumnElement[bool]:
    """A paused or removed ad stays listed as unavailable; a blocked advertiser's ad does not."""
    return and_(
        Favourite.ad_id == Ad.id, Favourite.user_id == user_id, ~build_block_condition(user_id)
    )
