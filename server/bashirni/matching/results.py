"""The forward direction of the rule: the ads that one search matches or nearly matches."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import func, select

from bashirni.ads.models import Ad
from bashirni.ads.queries import fetch_ad_page, select_ads
from bashirni.ads.visibility import build_visibility_condition
from bashirni.core.database import db, is_in_array
from bashirni.core.limits import MAX_RESULT_COUNT
from bashirni.core.pagination import Page
from bashirni.matching.badges import find_new_ad_ids
from bashirni.matching.operands import AdOperands, SearchOperands
from bashirni.matching.rule import Condition, MissedField, compare_search_with_ad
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


class ResultConditions:
    """The conditions on `Ad` that give the two sections of a search to one viewer."""

    def __init__(self, criteria: SearchCriteria, viewer_id: int | None) -> None:
        search = SearchOperands.from_values(criteria)
        self.comparison = compare_search_with_ad(search, AdOperands.from_columns())
        is_visible = build_visibility_condition(viewer_id)
        # A match implies this condition, which lets the index narrow by governorate.
        is_in_near_governorate = self.comparison.checks[MissedField.AREA].is_within_tolerance
        self.is_match = is_visible & self.comparison.is_match & is_in_near_governorate
        self.is_near_match = is_visible & self.comparison.is_near_match


def fetch_results(
    search: SavedSearch, match_cursor: str | None = None, near_match_cursor: str | None = None
) -> SearchResults:
    conditions = ResultConditions(search.get_criteria(), search.owner_id)
    # Selecting ids first keeps the filtering inside an index, and loads both sections at once.
    match_ids = fetch_ad_page(
        select(Ad.id).where(conditions.is_match), match_cursor, cursor_field="match_cursor"
    )
    misses = select(Ad.id, conditions.comparison.missed_field, conditions.comparison.missed_by)
    near_rows = fetch_ad_page(
        misses.where(conditions.is_near_match), near_match_cursor, cursor_field="near_match_cursor"
    )
    ads_by_id = load_ads([*match_ids.items, *(ad_id for ad_id, _, _ in near_rows.items)])
    matches = [ads_by_id[ad_id] for ad_id in match_ids.items if ad_id in ads_by_id]
    near_matches = [
        NearMatch(ads_by_id[ad_id], MissedField(missed_field), missed_by)
        for ad_id, missed_field, missed_by in near_rows.items
        if ad_id in ads_by_id
    ]
    return SearchResults(
        match_count=count_section(conditions.is_match, match_ids, match_cursor),
        near_match_count=count_section(conditions.is_near_match, near_rows, near_match_cursor),
        matches=Page(matches, match_ids.next_cursor),
        near_matches=Page(near_matches, near_rows.next_cursor),
        new_ad_ids=find_new_ad_ids(search.owner_id, [search.id]).get(search.id, []),
    )


def count_results(criteria: SearchCriteria, viewer_id: int | None) -> ResultCounts:
    """Count the results of criteria that the user may still be filling in."""
    criteria = criteria.normalize()
    validate_criteria(criteria, allow_incomplete=True)
    conditions = ResultConditions(criteria, viewer_id)
    return ResultCounts(count_ads(conditions.is_match), count_ads(conditions.is_near_match))


def load_ads(ad_ids: list[int]) -> dict[int, Ad]:
    """Omit an ad that was deleted after its id was selected."""
    return {ad.id: ad for ad in db.session.scalars(select_ads().where(is_in_array(Ad.id, ad_ids)))}


def count_section(condition: Condition, page: Page[Any], cursor: str | None) -> int:
    is_only_page = not cursor and page.next_cursor is None
    return len(page.items) if is_only_page else count_ads(condition)


def count_ads(condition: Condition) -> int:
    ad_ids = select(Ad.id).where(condition).limit(MAX_RESULT_COUNT).subquery()
    return db.session.scalars(select(func.count()).select_from(ad_ids)).one()
