"""Rules for the text that other users read: display names and ad descriptions."""

import re

from bashirni.accounts.errors import AccountFieldErrorCode
from bashirni.accounts.models import User
from bashirni.accounts.phones import NATIONAL_NUMBER_LENGTH
from bashirni.core.errors import FieldErrorCode
from bashirni.core.settings import get_settings
from bashirni.core.text import normalize_spelling

# A conjunction, a preposition and the article, which Arabic attaches to the next word.
PREFIX_PATTERN = "[وف]?(?:[بك]?ال|لل|[بل])?"


def find_public_text_error(text: str, author: User) -> FieldErrorCode | None:
    """Return the reason why `author` may not publish `text`, or None."""
    if author.phone and contains_phone_number(text, author.phone):
        return AccountFieldErrorCode.CONTAINS_PHONE_NUMBER
    if contains_prohibited_term(text):
        return AccountFieldErrorCode.CONTAINS_PROHIBITED_TERM
    return None


def contains_phone_number(text: str, phone: str) -> bool:
    """Return whether `text` contains the E.164 number `phone`, in any digits and separators."""
    return phone[-NATIONAL_NUMBER_LENGTH:] in "".join(split_normalized_words(text))


def contains_prohibited_term(text: str) -> bool:
    """Match whole words only, so that a term inside a longer word is allowed."""
    normalized_text = " ".join(split_normalized_words(text))
    return any(
        re.search(build_term_pattern(words), normalized_text)
        for words in map(split_normalized_words, get_settings().prohibited_terms)
        if words
    )


def build_term_pattern(words: list[str]) -> str:
    return r"\b" + " ".join(PREFIX_PATTERN + re.escape(word) for word in words) + r"\b"


def split_normalized_words(text: str) -> list[str]:
    return re.findall(r"[^\W_]+", normalize_spelling(text))
