"""Finds catalog names in spellings that differ only in vowels or doubled letters."""

import re
from collections import defaultdict
from difflib import get_close_matches

from bashirni.sentences.tokens import Meaning

# These thresholds keep ordinary words out: "ground" has the consonants of Granada.
MIN_KEY_LENGTH = 6
MIN_CONSONANT_COUNT = 3
MIN_SIMILARITY = 0.8


class SpellingIndex:
    def __init__(self, meanings_by_key: dict[str, Meaning]) -> None:
        self._names_by_consonants: dict[str, dict[str, Meaning]] = defaultdict(dict)
        for key, meaning in meanings_by_key.items():
            self._names_by_consonants[_extract_consonants(key)][key] = meaning

    def find_meaning(self, key: str) -> Meaning | None:
        """Return the meaning of the one name that `key` resembles."""
        consonants = _extract_consonants(key)
        if len(key) < MIN_KEY_LENGTH or len(consonants) < MIN_CONSONANT_COUNT:
            return None
        names = self._names_by_consonants.get(consonants, {})
        meanings = {names[name] for name in get_close_matches(key, names, cutoff=MIN_SIMILARITY)}
        return meanings.pop() if len(meanings) == 1 else None


def _extract_consonants(key: str) -> str:
    # A final ا and a final ة sound the same: السالميا, كورولة.
    letters = re.sub(r"(\D)\1", r"\1", re.sub("ا$", "ه", key))
    return letters[0] + re.sub(r"[اويaeiouy]|h$", "", letters[1:])
