"""Rules that span several fields of normalized criteria."""

from bashirni.ads.errors import AdFieldErrorCode
from bashirni.ads.models import Category
from bashirni.catalog.errors import CatalogFieldErrorCode
from bashirni.catalog.service import is_model_of_other_make
from bashirni.core.errors import (
    CodesByField,
    CommonFieldErrorCode,
    InvalidFieldsError,
)
from bashirni.core.limits import MAX_LOCATIONS_PER_SEARCH
from bashirni.searches.criteria import SearchCriteria
from bashirni.searches.errors import SearchFieldErrorCode

FORBIDDEN_FIELDS_BY_CATEGORY = {
    Category.PROPERTY: ("make_id", "model_id", "year_min", "year_max", "max_mileage_km"),
    Category.CAR: ("property_type", "rooms"),
}


def validate_criteria(criteria: SearchCriteria, *, allow_incomplete: bool = False) -> None:
    """Raise InvalidFieldsError, naming every field at fault."""
    missing_fields = {} if allow_incomplete else find_missing_fields(criteria)
    if codes_by_field := missing_fields | find_invalid_fields(criteria):
        raise InvalidFieldsError(codes_by_field)


def find_missing_fields(criteria: SearchCriteria) -> CodesByField:
    codes: CodesByField = {}
    if criteria.category is Category.PROPERTY:
        if criteria.property_type is None:
            codes["property_type"] = CommonFieldErrorCode.REQUIRED
        if not criteria.area_ids and not criteria.governorate_ids:
            codes["area_ids"] = CommonFieldErrorCode.REQUIRED
    elif criteria == SearchCriteria(Category.CAR):
        codes["make_id"] = SearchFieldErrorCode.CRITERION_REQUIRED
    return codes


def find_invalid_fields(criteria: SearchCriteria) -> CodesByField:
    codes: CodesByField = {}
    if len(criteria.area_ids) + len(criteria.governorate_ids) > MAX_LOCATIONS_PER_SEARCH:
        codes["area_ids"] = SearchFieldErrorCode.TOO_MANY_LOCATIONS
    if is_model_of_other_make(criteria.model_id, criteria.make_id):
        codes["model_id"] = CatalogFieldErrorCode.MODEL_NOT_OF_MAKE
    if criteria.year_min and criteria.year_max and criteria.year_min > criteria.year_max:
        codes["year_min"] = AdFieldErrorCode.MIN_ABOVE_MAX
    for name in FORBIDDEN_FIELDS_BY_CATEGORY[criteria.category]:
        if getattr(criteria, name) is not None:
            codes[name] = AdFieldErrorCode.WRONG_CATEGORY
    return codes
