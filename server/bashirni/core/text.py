"""Normalization of text as people type it."""

import unicodedata


def normalize_digits(text: str) -> str:
    """Replace Arabic-Indic, Persian and other decimal digits with ASCII digits."""
    return "".join(str(unicodedata.decimal(character, character)) for character in text)


def remove_format_characters(text: str) -> str:
    """Remove direction marks and other invisible characters that pasted text carries."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)
