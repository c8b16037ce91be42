"""Splits text into normalized words that remember their position."""

import re
from dataclasses import dataclass
from functools import cache

from bashirni.core.text import normalize_spelling

MARKS = "\u064b-\u065f\u0670\u0640\u200b-\u200f\u202a-\u202e\u2066-\u2069"
WORD_PATTERN = re.compile(
    rf"""
    \d+(?:[,٬،]\d{{3}}(?!\d))*(?:[.٫]\d+)?  # a number, with separators
    | د\.ك | k\.d                           # abbreviations of the dinar
    | [^\W\d_](?:[^\W\d_]|[{MARKS}])*       # letters, with diacritics
    | (?<![^\W\d])[-–](?![^\W\d])          # a dash, but not the hyphen of "X-Trail"
    | [,،;؛.!?؟/+$]
    """,
    re.VERBOSE | re.IGNORECASE,
)
EQUIVALENT_SEPARATORS = str.maketrans("٫,٬", ".،،")
LATIN_ARTICLES = {"al", "el"}


@dataclass(frozen=True)
class Word:
    key: str
    start: int
    end: int

    @property
    def is_number(self) -> bool:
        return self.key.replace(".", "", 1).isdecimal()


def split_words(text: str) -> list[Word]:
    words = (Word(normalize_word(match[0]), *match.span()) for match in WORD_PATTERN.finditer(text))
    return [word for word in words if word.key and word.key not in LATIN_ARTICLES]


def join_keys(words: list[Word]) -> str:
    """Join `words` without spaces, so that لاند كروزر equals لاندكروزر. Numbers stay apart."""
    return "".join(f"{word.key} " if word.is_number else word.key for word in words)


@cache
def build_phrase_key(phrase: str) -> str:
    return join_keys(split_words(phrase))


def normalize_word(word: str) -> str:
    key = normalize_spelling(word).translate(EQUIVALENT_SEPARATORS)
    return key.replace("،", "") if key[:1].isdecimal() else key.replace(".", "") or key
