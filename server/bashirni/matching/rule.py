"""The matching rule, as SQL expressions.

Callers bind one side and pass the other as columns. PostgreSQL folds the bound side's constants
before planning, so the same expressions use the search index in one direction and the ad indexes
in the other.
"""

from dataclasses import dataclass
from enum import StrEnum
from functools import reduce
from operator import add

from sqlalchemy import ColumnElement, Integer, String, and_, any_, case, cast, func, not_, or_

from bashirni.matching.operands import AdOperands, Operand, SearchOperands
from bashirni.searches.wildcards import ANY_PRICE, ANY_ROOMS, ANY_TEXT

PRICE_TOLERANCE_PERCENT = 10
MILEAGE_TOLERANCE_PERCENT = 15
ROOMS_TOLERANCE = 1
YEAR_TOLERANCE = 1

Condition = ColumnElement[bool]


class MissedField(StrEnum):
    PRICE = "price"
    ROOMS = "rooms"
    YEAR = "year"
    MILEAGE = "mileage"
    AREA = "area"


@dataclass(frozen=True)
class CriterionCheck:
    """A criterion that has a tolerance. `missed_by` is meaningful only when it is not met."""

    is_met: Condition
    is_within_tolerance: Condition
    missed_by: ColumnElement[str]


@dataclass(frozen=True)
class Comparison:
    """The result of comparing a search with an ad that has every field of its category."""

    is_same_kind: Condition
    checks: dict[MissedField, CriterionCheck]

    @property
    def is_match(self) -> Condition:
        return and_(self.is_same_kind, *(check.is_met for check in self.checks.values()))

    @property
    def is_near_match(self) -> Condition:
        checks = self.checks.values()
        miss_count = reduce(add, (cast(not_(check.is_met), Integer) for check in checks))
        # Equivalent to miss_count = 1. The planner assumes that = passes few rows and <> most, and
        # a low estimate makes it abandon the ordered index scan.
        has_one_miss = cast(miss_count == 1, Integer) != 0
        return and_(
            self.is_same_kind, *(check.is_within_tolerance for check in checks), has_one_miss
        )

    @property
    def missed_field(self) -> ColumnElement[str]:
        return case(*((not_(check.is_met), field.value) for field, check in self.checks.items()))

    @property
    def missed_by(self) -> ColumnElement[str]:
        return case(*((not_(check.is_met), check.missed_by) for check in self.checks.values()))


def compare_search_with_ad(search: SearchOperands, ad: AdOperands) -> Comparison:
    return Comparison(
        is_same_kind=and_(
            search.category == ad.category,
            build_wildcard_equality(search.property_type, ad.property_type, ANY_TEXT),
            build_wildcard_equality(search.make_id, ad.make_id, ANY_TEXT),
            build_wildcard_equality(search.model_id, ad.model_id, ANY_TEXT),
        ),
        checks={
            MissedField.PRICE: check_price(search, ad),
            MissedField.ROOMS: check_rooms(search, ad),
            MissedField.YEAR: check_year(search, ad),
            MissedField.MILEAGE: check_mileage(search, ad),
            MissedField.AREA: check_area(search, ad),
        },
    )


def check_price(search: SearchOperands, ad: AdOperands) -> CriterionCheck:
    limit = func.coalesce(search.max_price, ANY_PRICE)
    return CriterionCheck(
        is_met=ad.price <= limit,
        is_within_tolerance=ad.price <= add_percent(limit, PRICE_TOLERANCE_PERCENT),
        missed_by=format_gap(ad.price - limit),
    )


def check_rooms(search: SearchOperands, ad: AdOperands) -> CriterionCheck:
    lowest, highest = search.rooms - ROOMS_TOLERANCE, search.rooms + ROOMS_TOLERANCE
    return CriterionCheck(
        is_met=build_wildcard_equality(search.rooms, ad.rooms, ANY_ROOMS),
        is_within_tolerance=build_range_condition(ad.rooms, lowest, highest),
        missed_by=format_gap(ad.rooms - search.rooms),
    )


def check_year(search: SearchOperands, ad: AdOperands) -> CriterionCheck:
    lowest, highest = search.year_min - YEAR_TOLERANCE, search.year_max + YEAR_TOLERANCE
    missed_bound = case((ad.year < search.year_min, search.year_min), else_=search.year_max)
    return CriterionCheck(
        is_met=build_range_condition(ad.year, search.year_min, search.year_max),
        is_within_tolerance=build_range_condition(ad.year, lowest, highest),
        missed_by=format_gap(ad.year - missed_bound),
    )


def check_mileage(search: SearchOperands, ad: AdOperands) -> CriterionCheck:
    limit = search.max_mileage_km
    tolerated_limit = add_percent(limit, MILEAGE_TOLERANCE_PERCENT)
    return CriterionCheck(
        is_met=or_(limit.is_(None), ad.mileage_km <= limit),
        is_within_tolerance=or_(limit.is_(None), ad.mileage_km <= tolerated_limit),
        missed_by=format_gap(ad.mileage_km - limit),
    )


def check_area(search: SearchOperands, ad: AdOperands) -> CriterionCheck:
    has_no_location = func.cardinality(search.near_governorate_ids) == 0
    return CriterionCheck(
        is_met=or_(
            ad.area_id == any_(search.area_ids),
            ad.governorate_id == any_(search.governorate_ids),
            has_no_location,
        ),
        is_within_tolerance=or_(
            ad.governorate_id == any_(search.near_governorate_ids), has_no_location
        ),
        missed_by=ad.area_id,
    )


def build_wildcard_equality(criterion: Operand, value: Operand, wildcard: Operand) -> Condition:
    return func.coalesce(criterion, wildcard).in_([wildcard, value])


def build_range_condition(value: Operand, lowest: Operand, highest: Operand) -> Condition:
    """Return whether `value` is within the inclusive bounds; a NULL bound is open."""
    return and_(or_(lowest.is_(None), value >= lowest), or_(highest.is_(None), value <= highest))


def add_percent(limit: Operand, percent: int) -> Operand:
    # Integer arithmetic: in floating point, 100000 * 1.15 is below 115000.
    return limit * (100 + percent) // 100


def format_gap(gap: Operand) -> ColumnElement[str]:
    return func.to_char(gap, "FMSG9999999", type_=String)


# For queries that have already paired a few rows of SavedSearch with a few rows of Ad.
ROW_IS_MATCH = compare_search_with_ad(
    SearchOperands.from_columns(), AdOperands.from_columns()
).is_match
