"""Rules that involve several fields of an ad, or its owner."""

from bashirni.accounts.public_text import find_public_text_error
from bashirni.ads.errors import AdFieldErrorCode
from bashirni.ads.models import Ad, AdState, Category
from bashirni.catalog.errors import CatalogFieldErrorCode
from bashirni.catalog.service import is_model_of_other_make
from bashirni.core.database import db
from bashirni.core.errors import (
    CodesByField,
    CommonFieldErrorCode,
    InvalidFieldsError,
)

FIELDS_BY_CATEGORY = {
    Category.PROPERTY: ("property_type", "rooms"),
    Category.CAR: ("make_id", "model_id", "year", "mileage_km"),
}


def list_matched_fields(category: Category) -> tuple[str, ...]:
    """Return the fields that matching reads. Publishing requires the same ones."""
    return ("price", "area_id", *FIELDS_BY_CATEGORY[category])


def list_other_category_fields(category: Category) -> tuple[str, ...]:
    """Return the fields that belong to the other category."""
    return FIELDS_BY_CATEGORY[Category.CAR if category == Category.PROPERTY else Category.PROPERTY]


def validate_ad(ad: Ad) -> None:
    """Raise a 422 that names each field that is invalid for the ad's state."""
    # A query would flush the pending values, and a CHECK constraint would refuse them first.
    with db.session.no_autoflush:
        errors = find_missing_fields(ad) | find_conflicting_fields(ad)
        if error_code := find_public_text_error(ad.description, ad.owner):
            errors["description"] = error_code
    if errors:
        raise InvalidFieldsError(errors)


def find_missing_fields(ad: Ad) -> CodesByField:
    if ad.state == AdState.DRAFT:
        return {}
    names = [name for name in list_matched_fields(ad.category) if getattr(ad, name) is None]
    if ad.state == AdState.ACTIVE and not ad.media:
        names.append("media")
    return dict.fromkeys(names, CommonFieldErrorCode.REQUIRED)


def find_conflicting_fields(ad: Ad) -> CodesByField:
    names = [
        name for name in list_other_category_fields(ad.category) if getattr(ad, name) is not None
    ]
    if names:
        return dict.fromkeys(names, AdFieldErrorCode.WRONG_CATEGORY)
    if is_model_of_other_make(ad.model_id, ad.make_id):
        return {"model_id": CatalogFieldErrorCode.MODEL_NOT_OF_MAKE}
    return {}
