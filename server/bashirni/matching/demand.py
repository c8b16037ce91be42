"""The reverse direction of the rule: the saved searches that one ad matches."""

from dataclasses import replace

from sqlalchemy import Select, func, literal, select

from bashirni.ads.models import Ad
from bashirni.core.database import db
from bashirni.matching.operands import AdOperands, SearchOperands
from bashirni.matching.rule import compare_search_with_ad
from bashirni.searches.models import SavedSearch


def select_matching_search_count(ad: AdOperands) -> Select[int]:
    """Build the count of searches that match `ad`; as a scalar subquery it correlates to `Ad`."""
    comparison = compare_search_with_ad(SearchOperands.from_columns(), ad)
    return select(func.count()).select_from(SavedSearch).where(comparison.is_match)


def count_matching_searches(ad: Ad, price: int | None = None) -> int:
    """Count the searches, with alerts on or off, that match `ad` at `price` (default: its own)."""
    operands = AdOperands.from_values(ad)
    if price is not None:
        operands = replace(operands, price=literal(price))
    return db.session.scalars(select_matching_search_count(operands)).one()
