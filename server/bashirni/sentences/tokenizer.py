"""Turns a sentence into tokens by matching the longest known phrase at each word."""

from collections.abc import Iterator
from decimal import Decimal

from bashirni.sentences.lexicon import Lexicon, load_lexicon
from bashirni.sentences.quantities import LABELS, UNITS
from bashirni.sentences.tokens import Kind, LexiconEntry, Token
from bashirni.sentences.words import Word, join_keys, split_words

MAX_PHRASE_WORDS = 7
MAX_NUMBER_LENGTH = 12
NOUN_KINDS = {*UNITS, *LABELS, Kind.HOUSE, Kind.FLOOR, Kind.MULTIPLIER}


def tokenize_sentence(text: str) -> list[Token]:
    lexicon = load_lexicon()
    words = split_words(text)
    tokens = []
    while words:
        entry, word_count = match_phrase(words, lexicon) or match_variant(words, lexicon)
        start, end = words[0].start, words[word_count - 1].end
        tokens.append(Token(entry.kind, start, end, entry.number, entry.catalog_ids))
        words = words[word_count:]
    return tokens


def match_phrase(words: list[Word], lexicon: Lexicon) -> tuple[LexiconEntry, int] | None:
    for word_count in range(min(len(words), MAX_PHRASE_WORDS), 0, -1):
        for key in strip_prefixes(words[:word_count], lexicon):
            if key in lexicon.phrases and not ends_in_quantity(words, word_count, lexicon):
                return lexicon.phrases[key], word_count
    return None


def match_variant(words: list[Word], lexicon: Lexicon) -> tuple[LexiconEntry, int]:
    word = words[0]
    if word.is_number and len(word.key) <= MAX_NUMBER_LENGTH:
        return LexiconEntry(Kind.NUMBER, Decimal(word.key)), 1
    for key in strip_prefixes([word], lexicon):
        for suffix in lexicon.suffixes:
            entry = lexicon.phrases.get(key.removesuffix(suffix))
            if entry and entry.kind in NOUN_KINDS:
                return entry, 1
        if entry := lexicon.spellings.find_entry(key):
            return entry, 1
    return LexiconEntry(Kind.UNKNOWN), 1


def strip_prefixes(words: list[Word], lexicon: Lexicon) -> Iterator[str]:
    """Yield the key of `words` as written, then without each prefix that it could have."""
    key = join_keys(words)
    yield key
    for prefix in lexicon.prefixes:
        if words[0].key.startswith(prefix) and words[0].key != prefix:
            yield key.removeprefix(prefix)


def ends_in_quantity(words: list[Word], word_count: int, lexicon: Lexicon) -> bool:
    """Distinguish "a 3 bedroom flat" from an Audi A3: no unit follows the digits of a name."""
    if word_count == len(words) or not words[word_count - 1].is_number:
        return False
    following = lexicon.phrases.get(words[word_count].key)
    return following is not None and following.kind in {*UNITS, Kind.MULTIPLIER}
