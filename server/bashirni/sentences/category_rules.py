"""Decides whether a sentence asks for a property or a car."""

from collections import Counter

from bashirni.ads.models import Category
from bashirni.sentences.name_rules import PROPERTY_TYPES
from bashirni.sentences.tokens import Finding, Kind, Token

DECISIVE_KINDS = {
    **dict.fromkeys([*PROPERTY_TYPES, Kind.ROOM_COUNT, Kind.ROOMS_UNIT], Category.PROPERTY),
    **dict.fromkeys([Kind.MAKE, Kind.MODEL, Kind.CAR, Kind.BODY_STYLE], Category.CAR),
}
SUGGESTIVE_KINDS = {
    **dict.fromkeys([Kind.PROPERTY, Kind.RENT], Category.PROPERTY),
    **dict.fromkeys([Kind.YEAR_LABEL, Kind.MILEAGE_LABEL, Kind.MILEAGE_UNIT], Category.CAR),
}
# Words that say nothing beyond their category. "للبيع" is unexplained in a property search.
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
    """Return the category that more tokens speak for; None on a tie."""
    for categories in (DECISIVE_KINDS, SUGGESTIVE_KINDS):
        votes = Counter(categories[token.kind] for token in tokens if token.kind in categories)
        if votes:
            is_tie = votes[Category.PROPERTY] == votes[Category.CAR]
            return None if is_tie else votes.most_common(1)[0][0]
    return None


def apply_category(
    findings: list[Finding], tokens: list[Token], category: Category | None
) -> list[Finding]:
    """Keep the `findings` that fit `category`, and add the one that sets it."""
    fitting = [item for item in findings if CATEGORY_FIELDS.get(item.field, category) == category]
    if category is None:
        return fitting
    words = tuple(token for token in tokens if CATEGORY_WORDS.get(token.kind) == category)
    return [Finding("category", category, words), *fitting]
