"""Decides which criterion a quantity sets: rooms, price, mileage or year."""

from bashirni.ads.models import Category
from bashirni.core.clock import get_max_model_year
from bashirni.core.limits import MAX_MILEAGE_KM, MAX_PRICE, MAX_ROOMS, MIN_YEAR
from bashirni.sentences.quantities import (
    BOUNDS,
    MIN_AMBIGUOUS_AMOUNT,
    Quantity,
    is_round,
    is_year_like,
)
from bashirni.sentences.tokens import CriterionValue, Kind, Token

# Below these, a number is shorthand ("ممشى 80", "بـ 5") whose scale would be a guess.
MIN_UNITLESS_PRICES = {Category.PROPERTY: 50, Category.CAR: 200, None: 50}
MIN_UNITLESS_MILEAGE = 1000
# Below this, a bare number after a car can be its trim: "لكزس 570".
MIN_BARE_CAR_PRICE = 1000
TWO_DIGIT_YEAR_LIMIT = 100

LOWER_BOUNDS = (Kind.AT_LEAST, Kind.AFTER, Kind.OR_MORE)
UPPER_BOUNDS = (Kind.AT_MOST, Kind.BEFORE, Kind.OR_LESS)


def read_quantity(quantity: Quantity, category: Category | None) -> list[CriterionValue]:
    """Return the criteria that `quantity` sets; none when it is ambiguous."""
    is_negated = quantity.has_kind(Kind.NEGATION) and not quantity.has_kind(*BOUNDS)
    has_fraction = any(token.number % 1 for token in quantity.numbers)
    if is_negated or has_fraction or quantity.has_kind(Kind.OTHER_UNIT, Kind.OTHER_LABEL):
        return []
    if quantity.has_kind(Kind.ROOMS_UNIT, Kind.ROOM_COUNT):
        return read_rooms(quantity)
    if quantity.has_kind(Kind.PRICE_UNIT):
        return read_maximum(quantity, "max_price", range(1, MAX_PRICE + 1))
    if quantity.has_kind(Kind.MILEAGE_UNIT):
        return read_maximum(quantity, "max_mileage_km", range(MAX_MILEAGE_KM + 1))
    if is_year(quantity) and category is not Category.PROPERTY:
        return read_years(quantity)
    if quantity.has_kind(Kind.MILEAGE_LABEL):
        mileages = range(MIN_UNITLESS_MILEAGE, MAX_MILEAGE_KM + 1)
        return read_maximum(quantity, "max_mileage_km", mileages)
    return read_unitless_price(quantity, category)


def read_rooms(quantity: Quantity) -> list[CriterionValue]:
    # A search holds one exact room count.
    room_count = int(quantity.numbers[0].number)
    if len(quantity.numbers) > 1 or quantity.has_kind(*BOUNDS) or room_count > MAX_ROOMS:
        return []
    return [CriterionValue("rooms", room_count, quantity.tokens)]


def read_unitless_price(quantity: Quantity, category: Category | None) -> list[CriterionValue]:
    number = quantity.numbers[-1]
    is_labelled = quantity.has_kind(Kind.PRICE_LABEL, Kind.RENT)
    if is_year_like(number) and not is_round(number) and not is_labelled:
        return []
    is_marked = is_labelled or quantity.has_kind(Kind.ABOUT)
    limit = MAX_PRICE + 1 if is_marked else MIN_AMBIGUOUS_AMOUNT
    is_bare = len(quantity.tokens) == 1 and category is Category.CAR
    minimum = MIN_BARE_CAR_PRICE if is_bare else MIN_UNITLESS_PRICES[category]
    return read_maximum(quantity, "max_price", range(minimum, limit))


def read_maximum(quantity: Quantity, field: str, valid_values: range) -> list[CriterionValue]:
    """A search has no minimum price or mileage, so the start of a range is reported."""
    *range_start, maximum = quantity.numbers
    is_minimum = is_lower_bound(quantity) and not range_start
    if is_minimum or int(maximum.number) not in valid_values:
        return []
    tokens = tuple(token for token in quantity.tokens if token not in range_start)
    return [CriterionValue(field, int(maximum.number), tokens)]


def is_year(quantity: Quantity) -> bool:
    numbers = quantity.numbers
    if quantity.has_kind(Kind.YEAR_LABEL):
        return all(is_year_like(token) or token.number < TWO_DIGIT_YEAR_LIMIT for token in numbers)
    if quantity.has_kind(Kind.PRICE_LABEL, Kind.MILEAGE_LABEL, Kind.ABOUT):
        return False
    is_price_limit = is_round(numbers[0]) and is_upper_bound(quantity) and len(numbers) == 1
    return all(map(is_year_like, numbers)) and not is_price_limit


def read_years(quantity: Quantity) -> list[CriterionValue]:
    years = sorted(map(expand_year, quantity.numbers))
    # "بعد 2018" excludes 2018, and "مو أقدم من 2018" includes it.
    offset = quantity.has_kind(Kind.AFTER, Kind.BEFORE) and not quantity.has_kind(Kind.NEGATION)
    if len(years) == 1 and is_lower_bound(quantity):
        bounds = {"year_min": years[0] + offset}
    elif len(years) == 1 and is_upper_bound(quantity):
        bounds = {"year_max": years[0] - offset}
    else:
        bounds = {"year_min": years[0], "year_max": years[-1]}
    has_gap = quantity.has_kind(Kind.OR) and years[-1] - years[0] >= len(years)
    if has_gap or not all(MIN_YEAR <= year <= get_max_model_year() for year in bounds.values()):
        return []
    return [CriterionValue(field, year, quantity.tokens) for field, year in bounds.items()]


def expand_year(token: Token) -> int:
    year = int(token.number)
    if year >= TWO_DIGIT_YEAR_LIMIT:
        return year
    return 1900 + year if 1900 + year >= MIN_YEAR else 2000 + year


def is_lower_bound(quantity: Quantity) -> bool:
    if quantity.has_kind(Kind.NEGATION):
        return quantity.has_kind(*UPPER_BOUNDS)
    return quantity.has_kind(*LOWER_BOUNDS, Kind.FROM) and not quantity.has_kind(*UPPER_BOUNDS)


def is_upper_bound(quantity: Quantity) -> bool:
    if quantity.has_kind(Kind.NEGATION):
        return quantity.has_kind(*LOWER_BOUNDS)
    return quantity.has_kind(*UPPER_BOUNDS, Kind.TO)
