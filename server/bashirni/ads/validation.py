"""Rules that involve several fields of an ad, or its owner."""

from bashirni.accounts.errors import AccountFieldErrorCode
from bashirni.accounts.phones import contains_phone_number
from bashirni.ads.errors import AdFieldErrorCode
from bashirni.ads.models import Ad, AdState, Category
from bashirni.ads.prohibited_terms import contains_prohibited_term
from bashirni.catalog.errors import CatalogFieldErrorCode
from bashirni.catalog.service import MODELS_BY_ID
from bashirni.core.database import db
from bashirni.core.errors import CommonFieldErrorCode, FieldErrorCode, InvalidFieldsError

FieldErrors = dict[str, FieldErrorCode]

FIELDS_BY_CATEGORY = {
    Category.PROPERTY: ("property_type", "rooms"),
    Category.CAR: ("make_id", "model_id", "year", "mileage_km"),
}


def list_matched_fields(category: Category) -> tuple[str, ...]:
    """Return the fields that matching reads. Publishing requires the same ones."""
    return ("price", "area_id", *FIELDS_BY_CATEGORY[category])


def list_foreign_fields(category: Category) -> tuple[str, ...]:
    """Return the fields that belong to the other category."""
    return FIELDS_BY_CATEGORY[Category.CAR if category == Category.PROPERTY else Category.PROPERTY]


def validate_ad(ad: Ad) -> None:
    """Raise a 422 that names each field that is invalid for the ad's state."""
    # A query would flush the pending values, and a CHECK constraint would refuse them first.
    with db.session.no_autoflush:
        errors = find_missing_fields(ad) | find_conflicting_fields(ad) | check_description(ad)
    if errors:
        raise InvalidFieldsError(errors)


def find_missing_fields(ad: Ad) -> FieldErrors:
    if ad.state == AdState.DRAFT:
        return {}
    names = [name for name in list_matched_fields(ad.category) if getattr(ad, name) is None]
    if ad.state == AdState.ACTIVE and not ad.media:
        names.append("media")
    return dict.fromkeys(names, CommonFieldErrorCode.REQUIRED)


def find_conflicting_fields(ad: Ad) -> FieldErrors:
    names = [name for name in list_foreign_fields(ad.category) if getattr(ad, name) is not None]
    if names:
        return dict.fromkeys(names, AdFieldErrorCode.WRONG_CATEGORY)
    if ad.model_id and ad.make_id and MODELS_BY_ID[ad.model_id].make_id != ad.make_id:
        return {"model_id": CatalogFieldErrorCode.MODEL_NOT_OF_MAKE}
    return {}


def check_description(ad: Ad) -> FieldErrors:
    if ad.owner.phone and contains_phone_number(ad.description, ad.owner.phone):
        return {"description": AccountFieldErrorCode.CONTAINS_PHONE_NUMBER}
    if contains_prohibited_term(ad.description):
        return {"description": AdFieldErrorCode.CONTAINS_PROHIBITED_TERM}
    return {}
