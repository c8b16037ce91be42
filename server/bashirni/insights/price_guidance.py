"""The price range of comparable ads: the same type, rooms and area, or the same model and age."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.dialects.postgresql import array

from bashirni.ads.models import Ad, Category
from bashirni.ads.visibility import build_visibility_condition
from bashirni.catalog.service import MODELS_BY_ID
from bashirni.core.database import db
from bashirni.core.errors import CommonFieldErrorCode, InvalidFieldsError
from bashirni.core.limits import MAX_PRICE, MIN_COMPARABLE_AD_COUNT, MIN_PRICE

COMPARED_FIELDS_BY_CATEGORY = {
    Category.PROPERTY: ("property_type", "rooms", "area_id"),
    Category.CAR: ("model_id", "year"),
}
COMPARABLE_YEAR_GAP = 1
# Quartiles, unlike the extremes, do not move when one ad has a mistyped price.
QUARTILES = (0.25, 0.5, 0.75)
# A price below half of the range or above twice the range is probably an input error.
PLAUSIBILITY_FACTOR = 2


@dataclass(frozen=True)
class PriceGuidance:
    comparable_count: int
    low_price: int
    median_price: int
    high_price: int

    @property
    def min_plausible_price(self) -> int:
        return max(MIN_PRICE, self.low_price // PLAUSIBILITY_FACTOR)

    @property
    def max_plausible_price(self) -> int:
        return min(MAX_PRICE, self.high_price * PLAUSIBILITY_FACTOR)


def compute_price_guidance(
    values: Mapping[str, Any], viewer_id: int | None, excluded_advertiser_id: int | None
) -> PriceGuidance | None:
    """Return the guidance for an ad with `values`, or None when too few ads are comparable."""
    validate_compared_fields(values)
    # An unlisted model groups unrelated cars, whose prices are not comparable.
    if values["category"] == Category.CAR and MODELS_BY_ID[values["model_id"]].is_unlisted:
        return None
    statement = select(
        func.count(), func.percentile_cont(array(QUARTILES)).within_group(Ad.price)
    ).where(build_visibility_condition(viewer_id), build_comparability_condition(values))
    if excluded_advertiser_id is not None:
        statement = statement.where(Ad.owner_id != excluded_advertiser_id)
    comparable_count, quartile_prices = db.session.execute(statement).one()
    if comparable_count < MIN_COMPARABLE_AD_COUNT:
        return None
    return PriceGuidance(comparable_count, *map(round, quartile_prices))


def validate_compared_fields(values: Mapping[str, Any]) -> None:
    names = [name for name in COMPARED_FIELDS_BY_CATEGORY[values["category"]] if name not in values]
    if names:
        raise InvalidFieldsError(dict.fromkeys(names, CommonFieldErrorCode.REQUIRED))


def build_comparability_condition(values: Mapping[str, Any]) -> ColumnElement[bool]:
    if values["category"] == Category.PROPERTY:
        return and_(
            Ad.property_type == values["property_type"],
            Ad.rooms == values["rooms"],
            Ad.area_id == values["area_id"],
        )
    year = values["year"]
    return and_(
        Ad.model_id == values["model_id"],
        Ad.year.between(year - COMPARABLE_YEAR_GAP, year + COMPARABLE_YEAR_GAP),
    )
