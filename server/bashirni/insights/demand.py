"""How many saved searches an ad matches, at its price and at lower ones."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from sqlalchemy import func, literal, select

from bashirni.ads.models import Ad, AdState
from bashirni.core.database import db
from bashirni.matching.demand import select_matching_search_count
from bashirni.matching.operands import AdOperands
from bashirni.searches.models import SavedSearch

MAX_PRICE_CUT_PERCENT = 20
MAX_SUGGESTED_PRICE_COUNT = 3


@dataclass(frozen=True)
class PriceDemand:
    price: int
    additional_search_count: int


def count_matching_searches_by_ad(ad_ids: Sequence[int]) -> dict[int, int]:
    """Count in one query. An ad that is not active matches nothing."""
    search_count = select_matching_search_count(AdOperands.from_columns()).scalar_subquery()
    rows = db.session.execute(
        select(Ad.id, search_count).where(Ad.id.in_(ad_ids), Ad.state == AdState.ACTIVE)
    )
    return dict.fromkeys(ad_ids, 0) | dict(rows.all())


def compute_demand_by_price(ad: Ad) -> list[PriceDemand]:
    """Suggest the lower prices at which the most searches set their limit, highest first."""
    counts_by_limit = count_missed_searches_by_price_limit(ad)
    common_limits = sorted(
        counts_by_limit, key=lambda limit: (counts_by_limit[limit], limit), reverse=True
    )[:MAX_SUGGESTED_PRICE_COUNT]
    return [
        PriceDemand(price, sum(count for limit, count in counts_by_limit.items() if limit >= price))
        for price in sorted(common_limits, reverse=True)
    ]


def count_missed_searches_by_price_limit(ad: Ad) -> dict[int, int]:
    """Count the searches that `ad` would match only after a price cut."""
    if ad.state != AdState.ACTIVE or ad.price is None:
        return {}
    lowest_price = ad.price - ad.price * MAX_PRICE_CUT_PERCENT // 100
    discounted_ad = replace(AdOperands.from_values(ad), price=literal(lowest_price))
    rows = db.session.execute(
        select_matching_search_count(discounted_ad)
        .with_only_columns(SavedSearch.max_price, func.count())
        .where(SavedSearch.max_price < ad.price)
        .group_by(SavedSearch.max_price)
    )
    return {limit: count for limit, count in rows if limit is not None}
