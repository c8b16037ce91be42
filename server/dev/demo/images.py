"""Selects each demo ad's images by the keywords in their file names."""

import os
from collections import Counter, deque
from pathlib import Path

from bashirni.ads.models import Category, PropertyType
from dev.demo.records import AdRecord

BUNDLED_IMAGE_DIRECTORY = Path(__file__).parent / "images"
IMAGE_SUFFIXES = (".jpg", ".jpeg", ".png", ".webp", ".heic")
# A cover is not repeated within this many consecutive ads of a category.
RECENT_COVER_COUNT = 3
ROOM_KEYWORDS = ("living", "bedroom", "kitchen")

# The bundled illustrations are named by body style, but photographs are named by model.
SYNONYMS_BY_KEYWORD = {
    "suv": ("prado", "fortuner", "palisade"),
    "crossover": ("tiggo", "compass", "captur", "duster", "dashing"),
    "offroad": ("t2", "bj30"),
    "pickup": ("fortuner", "t2", "bj30"),
    "sedan": ("accord", "accent", "corolla", "mazda-6", "5-series", "c-class"),
    "coupe": ("mazda-6", "5-series", "c-class"),
    "hatchback": ("celerio", "208", "mazda-2"),
    "diwaniya": ("living",),
}


class ImageSelector:
    """Selects from the images of one category, for ads given in list order."""

    def __init__(self, directory: Path) -> None:
        self._paths = sorted(
            path for path in directory.glob("*") if path.suffix.lower() in IMAGE_SUFFIXES
        )
        if not self._paths:
            raise FileNotFoundError(
                f"{directory} has no {', '.join(IMAGE_SUFFIXES)} file. DEMO_IMAGE_DIRECTORY must "
                "name a directory with images in its property/ and car/ subdirectories."
            )
        self._use_counts: Counter[Path] = Counter()
        self._recent_covers: deque[Path] = deque(
            maxlen=min(RECENT_COVER_COUNT, len(self._paths) - 1)
        )

    def select_images(self, record: AdRecord) -> list[Path]:
        """Return the cover, followed by the rest of the gallery."""
        cover = self._select_cover(record)
        if record.category is Category.CAR:
            gallery = self._list_other_views(cover)
        else:
            gallery = self._select_rooms(record, cover)
        return list(dict.fromkeys([cover, *gallery]))

    def _select_cover(self, record: AdRecord) -> Path:
        keywords = record.cover.split("-")
        if record.model_id:
            keywords.insert(0, record.model_id)
        candidates = [path for path in self._paths if path not in self._recent_covers]
        cover = self._select_best_match(candidates, keywords)
        self._recent_covers.append(cover)
        return cover

    def _list_other_views(self, cover: Path) -> list[Path]:
        """Views of one car differ in the last word only: suv-white-desert, suv-white-corniche."""
        car_name = cover.stem.rpartition("-")[0]
        return [path for path in self._paths if path.stem.rpartition("-")[0] == car_name][:3]

    def _select_rooms(self, record: AdRecord, cover: Path) -> list[Path]:
        has_diwaniya = record.property_type is not PropertyType.APARTMENT
        keywords = (*ROOM_KEYWORDS, "diwaniya") if has_diwaniya else ROOM_KEYWORDS
        return [
            self._select_best_match(self._paths, [keyword])
            for keyword in keywords
            if not has_keyword(cover, keyword)
        ]

    def _select_best_match(self, candidates: list[Path], keywords: list[str]) -> Path:
        """An earlier keyword outranks all later ones; a tie goes to the least used image."""
        best_path = max(
            candidates,
            key=lambda path: (
                [has_keyword(path, keyword) for keyword in keywords],
                -self._use_counts[path],
            ),
        )
        self._use_counts[best_path] += 1
        return best_path


def has_keyword(path: Path, keyword: str) -> bool:
    terms = (keyword, *SYNONYMS_BY_KEYWORD.get(keyword, ()))
    return any(f"-{term}-" in f"-{path.stem.lower()}-" for term in terms)


def load_image_selectors() -> dict[Category, ImageSelector]:
    directory = Path(os.environ.get("DEMO_IMAGE_DIRECTORY") or BUNDLED_IMAGE_DIRECTORY)
    return {category: ImageSelector(directory / category) for category in Category}
