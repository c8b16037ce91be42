"""A search's two result sections, with their ads."""

from dataclasses import dataclass

from sqlalchemy import ARRAY, BigInteger, any_, bindparam

from bashirni.ads.models import Ad
from bashirni.ads.queries import select_ads
from bashirni.core.database import db
from bashirni.core.pagination import Item, Page
from bashirni.matching.badges import find_new_ad_ids
from bashirni.matching.rule import MissedField
from bashirni.matching.sections import COMPARISON, MATCHES, NEAR_MATCHES, build_parameters
from bashirni.searches.criteria import SearchCriteria
from bashirni.searches.models import SavedSearch
from bashirni.searches.validation import validate_criteria

SELECT_ADS_WITH_MISSES = (
    select_ads()
    .add_columns(COMPARISON.missed_field, COMPARISON.missed_by)
    .where(Ad.id == any_(bindparam("ad_ids", type_=ARRAY(BigInteger))))
)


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
    parameters = build_parameters(search.get_criteria(), search.owner_id)
    match_ids, match_count = MATCHES.fetch_id_page(parameters, match_cursor)
    near_ids, near_match_count = NEAR_MATCHES.fetch_id_page(parameters, near_match_cursor)

    # An ad that was deleted or changed section since its id was selected is left out.
    matches_by_id, near_matches_by_id = {}, {}
    parameters["ad_ids"] = match_ids.items + near_ids.items
    rows = db.session.execute(SELECT_ADS_WITH_MISSES, parameters).unique()
    for ad, missed_field, missed_by in rows:
        if missed_field:
            near_matches_by_id[ad.id] = NearMatch(ad, MissedField(missed_field), missed_by)
        else:
            matches_by_id[ad.id] = ad

    return SearchResults(
        match_count=match_count,
        near_match_count=near_match_count,
        matches=replace_ids_with_items(match_ids, matches_by_id),
        near_matches=replace_ids_with_items(near_ids, near_matches_by_id),
        new_ad_ids=find_new_ad_ids([search.id]).get(search.id, []),
    )


def count_results(criteria: SearchCriteria, viewer_id: int | None) -> ResultCounts:
    """Count the results of criteria that the user may still be filling in."""
    criteria = criteria.normalize()
    validate_criteria(criteria, allow_incomplete=True)
    parameters = build_parameters(criteria, viewer_id)
    return ResultCounts(MATCHES.count_ads(parameters), NEAR_MATCHES.count_ads(parameters))


def replace_ids_with_items(ids: Page[int], items_by_id: dict[int, Item]) -> Page[Item]:
    return Page([items_by_id[key] for key in ids.items if key in items_by_id], ids.next_cursor)
