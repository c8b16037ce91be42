"""Classifies a sentence as a property search or a car search."""

from collections import Counter

from bashirni.ads.models import Category
from bashirni.sentences.name_rules import PROPERTY_TYPES
from bashirni.sentences.tokens import CriterionValue, Kind, Token

PRIMARY_CATEGORY_KINDS = {
    **dict.fromkeys([*PROPERTY_TYPES, Kind.ROOM_COUNT, Kind.ROOMS_UNIT], Category.PROPERTY),
    **dict.fromkeys([Kind.MAKE, Kind.MODEL, Kind.CAR, Kind.BODY_STYLE], Category.CAR),
}
FALLBACK_CATEGORY_KINDS = {
    **dict.fromkeys([Kind.PROPERTY, Kind.RENT], Category.PROPERTY),
    **dict.fromkeys([Kind.YEAR_LABEL, Kind.MILEAGE_LABEL, Kind.MILEAGE_UNIT], Category.CAR),
}
# Tokens that set only the category. "للبيع" is unrecognized in a property search.
CATEGORY_WORDS = {
    Kind.PROPERTY: Category.PROPERTY,
    Kind.RENT: Category.PROPERTY,
    Kind.CAR: Category.CAR,
    Kind.SALE: Category.CAR,
}
CATEGORY_FIELDS = {
    **dict.fromkeys(["property_type", "rooms"], Category.PROPERTY),
    **dict.fromkeys(["make_id", "model_id", "year_min", "year_max"], Category.CAR),
    "max_mileage_km": Category.CAR,
}


def decide_category(tokens: list[Token]) -> Category | None:
    """Return the category with the higher token count, or None on a tie."""
    for categories in (PRIMARY_CATEGORY_KINDS, FALLBACK_CATEGORY_KINDS):
        token_counts = Counter(
            categories[token.kind] for token in tokens if token.kind in categories
        )
        if token_counts:
            is_tie = token_counts[Category.PROPERTY] == token_counts[Category.CAR]
            return None if is_tie else token_counts.most_common(1)[0][0]
    return None


def apply_category(
    values: list[CriterionValue], tokens: list[Token], category: Category | None
) -> list[CriterionValue]:
    """Keep the `values` that fit `category`, and add the one that sets it."""
    compatible_values = [
        item for item in values if CATEGORY_FIELDS.get(item.field, category) == category
    ]
    if category is None:
        return compatible_values
    words = tuple(token for token in tokens if CATEGORY_WORDS.get(token.kind) == category)
    return [CriterionValue("category", category, words), *compatible_values]
