"""The criteria of a saved or unsaved search."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from typing import Any, Self

from bashirni.ads.models import Category, PropertyType
from bashirni.catalog.service import AREAS_BY_ID, MODELS_BY_ID


@dataclass(frozen=True)
class SearchCriteria:
    """None or an empty tuple is an unset criterion. Zero rooms is a studio."""

    category: Category
    property_type: PropertyType | None = None
    area_ids: tuple[str, ...] = ()
    governorate_ids: tuple[str, ...] = ()
    rooms: int | None = None
    max_price: int | None = None
    make_id: str | None = None
    model_id: str | None = None
    year_min: int | None = None
    year_max: int | None = None
    max_mileage_km: int | None = None

    @property
    def near_governorate_ids(self) -> tuple[str, ...]:
        """The chosen governorates, and those of the chosen areas."""
        area_governorate_ids = (AREAS_BY_ID[area_id].governorate_id for area_id in self.area_ids)
        return tuple(sorted({*self.governorate_ids, *area_governorate_ids}))

    def normalize(self) -> Self:
        """Drop repeated locations and areas inside a chosen governorate; add a model's make."""
        area_ids = tuple(
            area_id
            for area_id in dict.fromkeys(self.area_ids)
            if AREAS_BY_ID[area_id].governorate_id not in self.governorate_ids
        )
        model_make_id = MODELS_BY_ID[self.model_id].make_id if self.model_id else None
        return replace(
            self,
            area_ids=area_ids,
            governorate_ids=tuple(dict.fromkeys(self.governorate_ids)),
            make_id=self.make_id or model_make_id,
        )

    def apply_changes(self, changes: Mapping[str, Any]) -> Self:
        """Return normalized criteria. Changing or clearing the make clears its model."""
        is_make_changed = changes.get("make_id", self.make_id) != self.make_id
        criteria = replace(self, model_id=None) if is_make_changed else self
        return replace(criteria, **changes).normalize()

    def is_equivalent_to(self, other: "SearchCriteria") -> bool:
        """Compare two normalized criteria, ignoring the order of their locations."""
        return self._sort_locations() == other._sort_locations()

    def _sort_locations(self) -> Self:
        return replace(
            self,
            area_ids=tuple(sorted(self.area_ids)),
            governorate_ids=tuple(sorted(self.governorate_ids)),
        )
