"""Derives a search from an ad."""

from bashirni.ads.models import Ad
from bashirni.core.clock import get_max_model_year
from bashirni.core.limits import MAX_PRICE, MIN_YEAR
from bashirni.searches.criteria import SearchCriteria

SIMILAR_PRICE_PERCENT = 110
SIMILAR_YEAR_DIFFERENCE = 2


def derive_similar_criteria(ad: Ad) -> SearchCriteria:
    """Return criteria that `ad` matches. A field that the ad lacks gives an unset criterion."""
    return SearchCriteria(
        category=ad.category,
        property_type=ad.property_type,
        area_ids=(ad.area_id,) if ad.area_id else (),
        rooms=ad.rooms,
        max_price=min(ad.price * SIMILAR_PRICE_PERCENT // 100, MAX_PRICE) if ad.price else None,
        make_id=ad.make_id,
        model_id=ad.model_id,
        year_min=clamp_year(ad.year - SIMILAR_YEAR_DIFFERENCE) if ad.year else None,
        year_max=clamp_year(ad.year + SIMILAR_YEAR_DIFFERENCE) if ad.year else None,
    )


def clamp_year(year: int) -> int:
    return max(MIN_YEAR, min(year, get_max_model_year()))
