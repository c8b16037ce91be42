"""Finds catalog names in spellings that differ only in vowels or doubled letters."""

import re
from collections import defaultdict
from difflib import get_close_matches

from bashirni.sentences.tokens import LexiconEntry

# These thresholds keep ordinary words out: "ground" has the consonants of Granada.
MIN_KEY_LENGTH = 6
MIN_CONSONANT_COUNT = 3
MIN_SIMILARITY = 0.8


class SpellingIndex:
    def __init__(self, entries_by_key: dict[str, LexiconEntry]) -> None:
        self._names_by_consonants: dict[str, dict[str, LexiconEntry]] = defaultdict(dict)
        for key, entry in entries_by_key.items():
            self._names_by_consonants[extract_consonants(key)][key] = entry

    def find_entry(self, key: str) -> LexiconEntry | None:
        """Return the entry whose key is similar to `key`, unless there are several."""
        consonants = extract_consonants(key)
        if len(key) < MIN_KEY_LENGTH or len(consonants) < MIN_CONSONANT_COUNT:
            return None
        names = self._names_by_consonants.get(consonants, {})
        entries = {names[name] for name in get_close_matches(key, names, cutoff=MIN_SIMILARITY)}
        return entries.pop() if len(entries) == 1 else None


def extract_consonants(key: str) -> str:
    # A final ا and a final ة sound the same: السالميا, كورولة.
    letters = re.sub(r"(\D)\1", r"\1", re.sub("ا$", "ه", key))
    return letters[0] + re.sub(r"[اويaeiouy]|h$", "", letters[1:])
