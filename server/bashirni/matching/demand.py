"""The reverse direction of the rule: the saved searches that one ad matches."""

from sqlalchemy import Select, func, select

from bashirni.matching.operands import AdOperands, SearchOperands
from bashirni.matching.rule import compare_search_with_ad
from bashirni.searches.models import SavedSearch


def select_matching_search_ids(ad: AdOperands) -> Select[int]:
    comparison = compare_search_with_ad(SearchOperands.from_columns(), ad)
    return select(SavedSearch.id).where(comparison.is_match).correlate_except(SavedSearch)


def select_matching_search_count(ad: AdOperands) -> Select[int]:
    """Build the count of searches that match `ad`; as a scalar subquery it correlates to `Ad`."""
    return select_matching_search_ids(ad).with_only_columns(
        func.count(), maintain_column_froms=True
    )
