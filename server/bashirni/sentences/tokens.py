"""The rules' input (tokens) and output (criterion values)."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto


class Kind(StrEnum):
    """The type of a token. Most members are keys of `[kinds]` in vocabulary.toml."""

    UNKNOWN = auto()
    FILLER = auto()
    SEPARATOR = auto()
    NEGATION = auto()
    OR = auto()

    AREA = auto()
    GOVERNORATE = auto()
    MAKE = auto()
    MODEL = auto()

    CAR = auto()
    BODY_STYLE = auto()
    PROPERTY = auto()
    RENT = auto()
    SALE = auto()
    APARTMENT = auto()
    STUDIO = auto()
    HOUSE = auto()
    FLOOR = auto()

    NUMBER = auto()
    NUMBER_WORD = auto()
    MULTIPLIER = auto()
    HALF = auto()
    ROOM_COUNT = auto()

    AT_MOST = auto()
    AT_LEAST = auto()
    ABOUT = auto()
    AFTER = auto()
    BEFORE = auto()
    FROM = auto()
    TO = auto()
    DASH = auto()
    OR_MORE = auto()
    OR_LESS = auto()

    PRICE_LABEL = auto()
    MILEAGE_LABEL = auto()
    YEAR_LABEL = auto()
    OTHER_LABEL = auto()
    PRICE_UNIT = auto()
    MILEAGE_UNIT = auto()
    ROOMS_UNIT = auto()
    OTHER_UNIT = auto()


@dataclass(frozen=True)
class LexiconEntry:
    kind: Kind
    number: Decimal = Decimal(0)
    # Several ids when a name is shared, as وانيت is by most pickups.
    catalog_ids: tuple[str, ...] = ()


@dataclass(frozen=True)
class Token:
    """A phrase of the sentence; `start` and `end` are character offsets."""

    kind: Kind
    start: int
    end: int
    number: Decimal = Decimal(0)
    catalog_ids: tuple[str, ...] = ()


@dataclass(frozen=True)
class CriterionValue:
    """A value for the criterion `field`, and the tokens that it consumes."""

    field: str
    value: str | int
    tokens: tuple[Token, ...] = ()
