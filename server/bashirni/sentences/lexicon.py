"""Builds the phrase table from vocabulary.toml and the catalog."""

import tomllib
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Any

from bashirni.catalog.models import CarMake, CatalogEntry
from bashirni.catalog.service import GOVERNORATES_BY_ID, MAKES_BY_ID, MODELS_BY_ID, OTHER_MAKE_ID
from bashirni.sentences.spelling import SpellingIndex
from bashirni.sentences.tokens import Kind, LexiconEntry
from bashirni.sentences.words import build_phrase_key

VOCABULARY_PATH = Path(__file__).with_name("vocabulary.toml")
NUMERIC_SECTIONS = {
    "numbers": Kind.NUMBER_WORD,
    "multipliers": Kind.MULTIPLIER,
    "room_counts": Kind.ROOM_COUNT,
}
ARTICLE = "ال"

Phrases = dict[str, LexiconEntry]


@dataclass(frozen=True)
class Lexicon:
    phrases: Phrases
    spellings: SpellingIndex
    prefixes: list[str]
    suffixes: list[str]


@cache
def load_lexicon() -> Lexicon:
    vocabulary = tomllib.loads(VOCABULARY_PATH.read_text(encoding="utf-8"))
    common_words = set(split_keys(vocabulary["common_words"]))
    # Where keys collide, the later table wins.
    names = index_locations(vocabulary, common_words) | index_cars(common_words)
    return Lexicon(
        phrases=names | index_vocabulary(vocabulary),
        spellings=SpellingIndex(names),
        prefixes=split_keys(vocabulary["prefixes"]),
        suffixes=split_keys(vocabulary["suffixes"]),
    )


def index_vocabulary(vocabulary: dict[str, Any]) -> Phrases:
    phrases = {
        key: LexiconEntry(Kind(kind))
        for kind, text in vocabulary["kinds"].items()
        for key in split_keys(text)
    }
    for section, kind in NUMERIC_SECTIONS.items():
        for number, text in vocabulary[section].items():
            phrases |= dict.fromkeys(split_keys(text), LexiconEntry(kind, Decimal(number)))
    return phrases


def index_locations(vocabulary: dict[str, Any], common_words: set[str]) -> Phrases:
    governorates = GOVERNORATES_BY_ID.values()
    areas = [area for governorate in governorates for area in governorate.areas]
    area_names = [(key, area.id) for area in areas for key in list_keys(area)]
    without_article = [(key.removeprefix(ARTICLE), area_id) for key, area_id in area_names]
    area_names += [name for name in without_article if name[0] not in common_words]
    governorate_names = [
        (template.format(key), governorate.id)
        for governorate in governorates
        for key in list_keys(governorate, *(area for area in areas if area.id == governorate.id))
        for template in split_templates(vocabulary["governorate_phrases"])
    ]
    bare_names = [(key, entry.id) for entry in governorates for key in list_keys(entry)]
    # A name that is both, such as حولي, means the area unless محافظة precedes it.
    return (
        index_names(Kind.GOVERNORATE, bare_names)
        | index_names(Kind.AREA, area_names)
        | index_names(Kind.GOVERNORATE, governorate_names)
    )


def index_cars(common_words: set[str]) -> Phrases:
    makes = [make for make in MAKES_BY_ID.values() if make.id != OTHER_MAKE_ID]
    model_names = [(key, model_id) for make in makes for key, model_id in list_model_names(make)]
    distinctive_names = [
        (key, model_id)
        for key, model_id in model_names
        if len(key) > 1 and not key.strip().isdecimal() and key not in common_words
    ]
    full_names = [
        (make_key + model_key, model_id)
        for make in makes
        for model_key, model_id in list_model_names(make)
        for make_key in list_keys(make)
    ]
    models = index_names(Kind.MODEL, distinctive_names + full_names)
    make_names = [
        (key, make.id)
        for make in makes
        for key in list_keys(make)
        # رنج روفر is an alias of a make, but first the name of one of its models.
        if key not in models or MODELS_BY_ID[models[key].catalog_ids[0]].make_id != make.id
    ]
    return models | index_names(Kind.MAKE, make_names)


def list_model_names(make: CarMake) -> Iterator[tuple[str, str]]:
    models = (model for model in make.models if not model.is_unlisted)
    return ((key, model.id) for model in models for key in list_keys(model))


def index_names(kind: Kind, names: Iterable[tuple[str, str]]) -> Phrases:
    ids_by_key: dict[str, dict[str, None]] = defaultdict(dict)
    for key, catalog_id in names:
        ids_by_key[key][catalog_id] = None
    return {key: LexiconEntry(kind, catalog_ids=tuple(ids)) for key, ids in ids_by_key.items()}


def list_keys(*entries: CatalogEntry) -> set[str]:
    names = (name for entry in entries for name in (entry.name_ar, entry.name_en, *entry.aliases))
    return {build_phrase_key(name) for name in names}


def split_keys(phrases: str) -> list[str]:
    return [build_phrase_key(phrase) for phrase in phrases.split(",")]


def split_templates(templates: str) -> list[str]:
    return ["{}".join(map(build_phrase_key, text.split("{}"))) for text in templates.split(",")]
