"""Normalization of text as people type it."""

import unicodedata

# Letters that people interchange. The last argument deletes the tatweel and the lone hamza.
EQUIVALENT_LETTERS = str.maketrans("ٱةىیکچگڤظ", "اهييكجقفض", "ـء")


def normalize_digits(text: str) -> str:
    """Replace Arabic-Indic, Persian and other decimal digits with ASCII digits."""
    return "".join(str(unicodedata.decimal(character, character)) for character in text)


def remove_format_characters(text: str) -> str:
    """Remove direction marks and other invisible characters that pasted text carries."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def normalize_spelling(text: str) -> str:
    """Return a comparison key that ignores case, diacritics, letter variants and digit script."""
    # NFKD decomposes a hamza into a combining mark, which is then removed with the diacritics.
    characters = unicodedata.normalize("NFKD", text).casefold().translate(EQUIVALENT_LETTERS)
    unmarked_text = "".join(
        character for character in characters if unicodedata.category(character) != "Mn"
    )
    return normalize_digits(remove_format_characters(unmarked_text))


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)
