"""Groups each number with the words that qualify it: "ممشى أقل من ١٢٠ ألف كيلو"."""

from dataclasses import dataclass
from itertools import takewhile

from bashirni.sentences.numbers import MAX_SPOKEN_ROOM_COUNT
from bashirni.sentences.tokens import Kind, Token

NUMBERS = {Kind.NUMBER, Kind.NUMBER_WORD, Kind.ROOM_COUNT}
UNITS = {Kind.PRICE_UNIT, Kind.MILEAGE_UNIT, Kind.ROOMS_UNIT, Kind.OTHER_UNIT}
LABELS = {Kind.PRICE_LABEL, Kind.RENT, Kind.MILEAGE_LABEL, Kind.YEAR_LABEL}
BOUNDS = {Kind.AT_MOST, Kind.AT_LEAST, Kind.AFTER, Kind.BEFORE, Kind.OR_MORE, Kind.OR_LESS}
PREPOSITIONS = {Kind.ABOUT, Kind.FROM, Kind.TO}
LEADING_KINDS = (
    LABELS | BOUNDS | PREPOSITIONS | UNITS - {Kind.OTHER_UNIT} | {Kind.NEGATION, Kind.OTHER_LABEL}
)
# From here, an unmarked number could be a car's price or its mileage.
MIN_AMBIGUOUS_AMOUNT = 30_000
YEAR_LIKE_NUMBERS = range(1950, 2050)


@dataclass(frozen=True)
class Quantity:
    """A number, a range or a list of years, with every token of the phrase."""

    numbers: tuple[Token, ...]
    tokens: tuple[Token, ...]

    def has_kind(self, *kinds: Kind) -> bool:
        return any(token.kind in kinds for token in self.tokens)


def group_quantities(tokens: list[Token]) -> list[Quantity]:
    quantities = []
    start = 0
    for index, token in enumerate(tokens):
        if index >= start and token.kind in NUMBERS:
            leading = take_kinds(tokens[start:index][::-1], LEADING_KINDS)[::-1]
            body = take_body(leading, tokens[index:])
            numbers = tuple(part for part in body if part.kind in NUMBERS)
            quantities.append(Quantity(numbers, (*leading, *body)))
            start = index + len(body)
    return quantities


def is_year_like(token: Token) -> bool:
    return token.kind is Kind.NUMBER and token.number in YEAR_LIKE_NUMBERS


def is_round(token: Token) -> bool:
    """Return whether the number is a likely amount: 2000 can be a price, and 2018 is not one."""
    return token.number % 50 == 0


def take_kinds(tokens: list[Token], kinds: set[Kind]) -> list[Token]:
    return list(takewhile(lambda token: token.kind in kinds, tokens))


def take_body(leading: list[Token], tokens: list[Token]) -> list[Token]:
    """Take the number or range at the start of `tokens`, and the qualifiers after it."""
    body = take_number(tokens)
    body += take_range_end(leading, body[0], tokens[len(body) :])
    while next_year := take_next_year(body[-1], tokens[len(body) :]):
        body += next_year
    if not leading and len(body) == 1 and body[0].number >= MIN_AMBIGUOUS_AMOUNT:
        # The label in "100k mileage under 5000" does not introduce the next number.
        body += take_kinds(tokens[1:2], {Kind.MILEAGE_LABEL})
    return body + take_trailing(tokens[len(body) :])


def take_number(tokens: list[Token]) -> list[Token]:
    """Take the number at the start of `tokens` and its units."""
    number, *following = tokens
    if number.kind is Kind.ROOM_COUNT:
        return [number]
    if number.number <= MAX_SPOKEN_ROOM_COUNT:
        return [number, *take_kinds(following[:1], UNITS)]
    if is_year_like(number) and not is_round(number):
        # The unit in "2018 KD 4000" belongs to the next number.
        return [number]
    return [number, *take_kinds(following, UNITS - {Kind.ROOMS_UNIT})]


def take_range_end(leading: list[Token], first: Token, tokens: list[Token]) -> list[Token]:
    """Take "الى 2022" after "2019", or "400" after "بين 300"."""
    connectors = take_kinds(tokens[:1], {Kind.TO, Kind.DASH, Kind.OR})
    connectors += take_kinds(tokens[len(connectors) :], {Kind.YEAR_LABEL}) if connectors else []
    following = tokens[len(connectors) :]
    if not following or following[0].kind not in NUMBERS:
        return []
    second = following[0]
    has_range_prefix = any(token.kind is Kind.FROM for token in leading)
    are_years = is_year_like(first) and is_year_like(second) and first.number < second.number
    if (connectors or has_range_prefix or are_years) and are_comparable(
        first, second, has_range_prefix
    ):
        return connectors + take_number(following)
    return []


def take_next_year(previous: Token, tokens: list[Token]) -> list[Token]:
    """Take "أو 2020" after "2018 أو 2019"."""
    connectors = take_kinds(tokens[:1], {Kind.OR, Kind.SEPARATOR, Kind.DASH})
    following = tokens[len(connectors) :]
    if following and is_year_like(previous) and following[0].number == previous.number + 1:
        return [*connectors, following[0]]
    return []


def are_comparable(first: Token, second: Token, has_range_prefix: bool) -> bool:
    if is_year_like(first) != is_year_like(second):
        return is_round(first) and is_round(second)
    if first.number <= MAX_SPOKEN_ROOM_COUNT < second.number:
        # "من 10 الى 15 ألف" is a range; "غرفتين - 400" is two quantities.
        return (
            has_range_prefix
            and second.kind is Kind.NUMBER_WORD
            and first.kind is not Kind.ROOM_COUNT
        )
    return is_year_like(first) or first.number < second.number


def take_trailing(tokens: list[Token]) -> list[Token]:
    """Take the qualifiers after a number, except those that introduce the next number."""
    qualifiers = take_kinds(tokens, LEADING_KINDS)
    following = tokens[len(qualifiers) :]
    if following and following[0].kind in NUMBERS:
        # "وتحت" directly before a number reads as "and under", not as "or less".
        kinds = {Kind.OR_MORE} if len(qualifiers) == 1 else {Kind.OR_MORE, Kind.OR_LESS}
        return take_kinds(qualifiers[:1], kinds)
    if following and following[0].kind is Kind.UNKNOWN:
        # The label in "2018 ممشى قليل" belongs to the word after it.
        return take_kinds(qualifiers, {Kind.OR_MORE, Kind.OR_LESS})
    return take_kinds(qualifiers, BOUNDS | LABELS)
