"""The forward direction of the rule: the ads that one search matches or nearly matches."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import func, select

from bashirni.ads.models import Ad
from bashirni.ads.queries import fetch_ad_page, select_ads
from bashirni.ads.visibility import build_visibility_condition
from bashirni.core.database import db
from bashirni.core.limits import MAX_RESULT_COUNT
from bashirni.core.pagination import Page
from bashirni.matching.badges import find_new_ad_ids
from bashirni.matching.operands import AdOperands, SearchOperands
from bashirni.matching.rule import Comparison, Condition, MissedField, compare_search_with_ad
from bashirni.searches.criteria import SearchCriteria
from bashirni.searches.models import SavedSearch
from bashirni.searches.validation import validate_criteria


@dataclass(frozen=True)
class NearMatch:
    ad: Ad
    missed_field: MissedField
    missed_by: str


@dataclass(frozen=True)
class ResultCounts:
    match_count: int
    near_match_count: int


@dataclass(frozen=True)
class SearchResults(ResultCounts):
    matches: Page[Ad]
    near_matches: Page[NearMatch]
    new_ad_ids: list[int]


def fetch_results(
    search: SavedSearch, match_cursor: str | None = None, near_match_cursor: str | None = None
) -> SearchResults:
    comparison = compare_with_all_ads(search.get_criteria())
    is_visible = build_visibility_condition(search.owner_id)
    is_match = is_visible & comparison.is_match
    is_near_match = is_visible & comparison.is_near_match
    matches = fetch_ad_page(select_ads().where(is_match), match_cursor, cursor_field="match_cursor")
    near_matches = fetch_near_match_page(comparison, is_near_match, near_match_cursor)
    return SearchResults(
        match_count=count_section(is_match, matches, match_cursor),
        near_match_count=count_section(is_near_match, near_matches, near_match_cursor),
        matches=matches,
        near_matches=near_matches,
        new_ad_ids=find_new_ad_ids(search.owner_id, [search.id]).get(search.id, []),
    )


def count_results(criteria: SearchCriteria, viewer_id: int | None) -> ResultCounts:
    """Count the results of criteria that the user may still be filling in."""
    criteria = criteria.normalize()
    validate_criteria(criteria, allow_incomplete=True)
    comparison = compare_with_all_ads(criteria)
    is_visible = build_visibility_condition(viewer_id)
    return ResultCounts(
        match_count=count_ads(is_visible & comparison.is_match),
        near_match_count=count_ads(is_visible & comparison.is_near_match),
    )


def compare_with_all_ads(criteria: SearchCriteria) -> Comparison:
    return compare_search_with_ad(SearchOperands.from_values(criteria), AdOperands.from_columns())


def fetch_near_match_page(
    comparison: Comparison, condition: Condition, cursor: str | None
) -> Page[NearMatch]:
    statement = select_ads().add_columns(comparison.missed_field, comparison.missed_by)
    page = fetch_ad_page(statement.where(condition), cursor, cursor_field="near_match_cursor")
    items = [NearMatch(ad, MissedField(field), missed_by) for ad, field, missed_by in page.items]
    return Page(items, page.next_cursor)


def count_section(condition: Condition, page: Page[Any], cursor: str | None) -> int:
    # A query with few results is the slowest kind, and its only page already holds them all.
    is_only_page = not cursor and page.next_cursor is None
    return len(page.items) if is_only_page else count_ads(condition)


def count_ads(condition: Condition) -> int:
    ad_ids = select(Ad.id).where(condition).limit(MAX_RESULT_COUNT).subquery()
    return db.session.scalars(select(func.count()).select_from(ad_ids)).one()
