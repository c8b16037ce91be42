"""An ad's statistics. They are counts only, and identify no viewer or seeker."""

from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import func, select

from bashirni.ads.activity_models import AdContact, AdView
from bashirni.ads.queries import get_own_ad
from bashirni.core.clock import get_kuwait_date
from bashirni.core.database import db
from bashirni.insights.demand import (
    PriceDemand,
    compute_demand_by_price,
    count_matching_searches_by_ad,
)

RECENT_DAY_COUNT = 7


@dataclass(frozen=True)
class DailyViews:
    day: date
    view_count: int


@dataclass(frozen=True)
class AdStats:
    view_count: int
    view_count_last_7_days: int
    daily_views: list[DailyViews]
    contact_count: int
    matching_search_count: int
    demand_by_price: list[PriceDemand]


def compute_ad_stats(ad_id: int, owner_id: int) -> AdStats:
    ad = get_own_ad(ad_id, owner_id)
    daily_views = count_daily_views(ad_id)
    return AdStats(
        view_count=ad.view_count,
        view_count_last_7_days=sum(entry.view_count for entry in daily_views),
        daily_views=daily_views,
        contact_count=count_contacts(ad_id),
        matching_search_count=count_matching_searches_by_ad([ad_id])[ad_id],
        demand_by_price=compute_demand_by_price(ad),
    )


def count_daily_views(ad_id: int) -> list[DailyViews]:
    """Return today and the six Kuwait calendar days before it, oldest first."""
    today = get_kuwait_date()
    days = [today - timedelta(days=age) for age in reversed(range(RECENT_DAY_COUNT))]
    rows = db.session.execute(
        select(AdView.day, func.count())
        .where(AdView.ad_id == ad_id, AdView.day >= days[0])
        .group_by(AdView.day)
    )
    counts_by_day = dict(rows.all())
    return [DailyViews(day, counts_by_day.get(day, 0)) for day in days]


def count_contacts(ad_id: int) -> int:
    return db.session.scalars(select(func.count()).where(AdContact.ad_id == ad_id)).one()
