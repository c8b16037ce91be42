"""Merges the tokens of a spoken number, such as "ثلاث آلاف وخمسمية" or "15k", into one."""

from decimal import Decimal

from bashirni.sentences.tokens import Kind, Token

THOUSAND = 1000
# A larger number next to غرفة is something else: "بـ 250 غرفة وصالة".
MAX_SPOKEN_ROOM_COUNT = 20
NUMBER_KINDS = {Kind.NUMBER, Kind.NUMBER_WORD, Kind.MULTIPLIER}


def merge_numbers(tokens: list[Token]) -> list[Token]:
    """Return `tokens` with each number as one token: NUMBER if plain digits, else NUMBER_WORD."""
    merged: list[Token] = []
    for index, token in enumerate(tokens):
        previous = merged[-1] if merged and merged[-1].kind in NUMBER_KINDS else None
        following = tokens[index + 1] if index + 1 < len(tokens) else None
        number = combine_numbers(previous, token, following) if previous else None
        if previous and number is not None:
            merged[-1] = Token(Kind.NUMBER_WORD, previous.start, token.end, number)
        elif token.kind is Kind.MULTIPLIER:
            merged.append(Token(Kind.NUMBER_WORD, token.start, token.end, token.number))
        elif previous and is_room_unit(previous, token):
            merged.append(Token(Kind.ROOMS_UNIT, token.start, token.end))
        else:
            merged.append(token)
    return merged


def is_room_unit(previous: Token, token: Token) -> bool:
    """Alone, غرفة is one room. In "3 غرفة" it is the unit."""
    is_singular = token.kind is Kind.ROOM_COUNT and token.number == 1
    return is_singular and previous.number <= MAX_SPOKEN_ROOM_COUNT


def combine_numbers(previous: Token, token: Token, following: Token | None) -> Decimal | None:
    if token.kind is Kind.MULTIPLIER:
        return apply_multiplier(previous.number, token.number)
    if previous.kind is not Kind.NUMBER_WORD:
        return None
    if token.kind is Kind.HALF and previous.number % THOUSAND == 0:
        return previous.number + THOUSAND // 2
    if token.kind in NUMBER_KINDS and is_addend(previous, token, following):
        return previous.number + token.number
    return None


def apply_multiplier(number: Decimal, multiplier: Decimal) -> Decimal | None:
    if number < multiplier:
        return number * multiplier
    remainder = number % THOUSAND
    if multiplier < THOUSAND and remainder < 10:
        # The hundreds of "two thousand five hundred" or "ألف ومية".
        return number - remainder + max(remainder, Decimal(1)) * multiplier
    return None


def is_addend(previous: Token, token: Token, following: Token | None) -> bool:
    if following and following.kind is Kind.ROOMS_UNIT:
        return False
    if following and following.number == THOUSAND and previous.number >= THOUSAND:
        return False
    fills_lower_digits = previous.number % 10 ** len(str(int(token.number))) == 0
    # In Arabic the units precede the tens: خمسة وعشرين.
    is_tens_after_units = 0 < previous.number % 100 < 10 and token.number in range(10, 100, 10)
    return fills_lower_digits or is_tens_after_units
