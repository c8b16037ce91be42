"""Catalog entries. They are read from the JSON files in data/ and have no tables."""

from dataclasses import dataclass


@dataclass(frozen=True)
class CatalogEntry:
    id: str
    name_ar: str
    name_en: str
    aliases: tuple[str, ...]


@dataclass(frozen=True)
class Area(CatalogEntry):
    governorate_id: str


@dataclass(frozen=True)
class Governorate(CatalogEntry):
    areas: tuple[Area, ...]


@dataclass(frozen=True)
class CarModel(CatalogEntry):
    make_id: str
    # The "other" entry of a make, which stands for every model that the catalog lacks.
    is_unlisted: bool = False


@dataclass(frozen=True)
class CarMake(CatalogEntry):
    models: tuple[CarModel, ...]
