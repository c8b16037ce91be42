"""New-match badges, computed on read so that they are right after any edit, pause or block."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import bindparam, func, select

from bashirni.ads.models import Ad
from bashirni.ads.visibility import build_visibility_condition
from bashirni.core.database import db
from bashirni.core.limits import MAX_RESULT_COUNT
from bashirni.matching.models import MatchRecord
from bashirni.matching.rule import ROW_IS_MATCH
from bashirni.searches.models import SavedSearch

NEW_AD_IDS = (
    select(MatchRecord.ad_id)
    .join(Ad)
    .where(
        MatchRecord.search_id == SavedSearch.id,
        MatchRecord.created_at > SavedSearch.last_opened_at,
        build_visibility_condition(SavedSearch.owner_id),
        ROW_IS_MATCH,
    )
    .order_by(MatchRecord.created_at.desc())
    .limit(MAX_RESULT_COUNT)
    .correlate(SavedSearch)
    .scalar_subquery()
)
SELECT_NEW_AD_IDS = select(SavedSearch.id, func.array(NEW_AD_IDS)).where(
    SavedSearch.id.in_(bindparam("search_ids"))
)


def find_new_ad_ids(search_ids: Sequence[int]) -> dict[int, list[int]]:
    """Map each search id to the ads that matched since it was opened and that still match."""
    return dict(db.session.execute(SELECT_NEW_AD_IDS, {"search_ids": search_ids}).all())


def attach_new_counts(searches: Sequence[SavedSearch]) -> list[dict[str, Any]]:
    """Return the fields of each search together with its `new_count`."""
    ad_ids_by_search_id = find_new_ad_ids([search.id for search in searches])
    return [
        {
            **vars(search.get_criteria()),
            "id": search.id,
            "alerts_on": search.alerts_on,
            "last_opened_at": search.last_opened_at,
            "created_at": search.created_at,
            "new_count": len(ad_ids_by_search_id.get(search.id, [])),
        }
        for search in searches
    ]
