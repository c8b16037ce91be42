"""The forward direction of the rule: the ads that one search matches or nearly matches.

The statements are built once, because building them takes about as long as running them. They
select ids only, which keeps the filtering inside an index.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import BigInteger, Row, bindparam, func, select

from bashirni.ads.models import Ad
from bashirni.ads.visibility import build_visibility_condition
from bashirni.core.database import db
from bashirni.core.limits import MAX_RESULT_COUNT, PAGE_SIZE
from bashirni.core.pagination import Page, build_cursor_condition, encode_cursor
from bashirni.matching.operands import AdOperands, SearchOperands, get_search_parameters
from bashirni.matching.rule import Condition, MissedField, compare_search_with_ad
from bashirni.searches.criteria import SearchCriteria

Parameters = dict[str, object]

SORT_COLUMNS = (Ad.published_at, Ad.id)
COMPARISON = compare_search_with_ad(SearchOperands.from_parameters(), AdOperands.from_columns())


def build_parameters(criteria: SearchCriteria, viewer_id: int | None) -> Parameters:
    return get_search_parameters(criteria) | {"viewer_id": viewer_id}


class Section:
    def __init__(self, rule_condition: Condition, cursor_field: str) -> None:
        is_visible = build_visibility_condition(bindparam("viewer_id", type_=BigInteger))
        self.condition = is_visible & rule_condition
        self._cursor_field = cursor_field
        sort_keys = select(*SORT_COLUMNS).where(self.condition).limit(MAX_RESULT_COUNT)
        self._select_count = select(func.count()).select_from(sort_keys.subquery())
        self._select_sort_keys = sort_keys.order_by(*(column.desc() for column in SORT_COLUMNS))

    def count_ads(self, parameters: Parameters) -> int:
        """Count up to MAX_RESULT_COUNT."""
        return db.session.scalars(self._select_count, parameters).one()

    def fetch_id_page(self, parameters: Parameters, cursor: str | None) -> tuple[Page[int], int]:
        """Return a page of ad ids, newest first, and the capped count of the whole section."""
        statement = self._select_sort_keys
        if cursor:
            is_after_cursor = build_cursor_condition(SORT_COLUMNS, cursor, self._cursor_field)
            statement = statement.where(is_after_cursor)
        rows: Sequence[Row[Any, int]] = db.session.execute(statement, parameters).all()
        next_cursor = encode_cursor(rows[PAGE_SIZE - 1]) if len(rows) > PAGE_SIZE else None
        page = Page([row.id for row in rows[:PAGE_SIZE]], next_cursor)
        return page, self.count_ads(parameters) if cursor else len(rows)


# A match implies the second condition, which lets the index narrow by governorate.
MATCHES = Section(
    COMPARISON.is_match & COMPARISON.checks[MissedField.AREA].is_within_tolerance, "match_cursor"
)
NEAR_MATCHES = Section(COMPARISON.is_near_match, "near_match_cursor")
