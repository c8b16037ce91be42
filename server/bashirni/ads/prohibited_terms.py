"""The operator's list of words and phrases that no description may contain."""

import re
import unicodedata

from bashirni.core.settings import get_settings

# Letters that people interchange. The last argument deletes the tatweel.
EQUIVALENT_LETTERS = str.maketrans("ٱةىیک", "اهييك", "ـ")
# A conjunction, a preposition and the article, which Arabic attaches to the next word.
PREFIX_PATTERN = "[وف]?(?:[بك]?ال|لل|[بل])?"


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
    # Decomposition turns a hamza into a mark, which is then dropped with the diacritics.
    characters = unicodedata.normalize("NFKD", text).casefold().translate(EQUIVALENT_LETTERS)
    letters = "".join(
        character for character in characters if unicodedata.category(character) not in {"Mn", "Cf"}
    )
    return re.findall(r"[^\W_]+", letters)
