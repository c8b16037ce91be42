"""The demo ads, as data/<category>_ads.csv describes them. The texts are model-written."""

import csv
from pathlib import Path
from typing import Literal

from pydantic import BaseModel

from bashirni.ads.models import AdState, Category, PropertyType
from bashirni.core.text import convert_to_camel_case

DATA_DIRECTORY = Path(__file__).parent / "data"


class AdRecord(BaseModel, frozen=True, extra="forbid"):
    owner_phone: str
    age_minutes: int
    media: Literal["photos", "photos+video", "video"]
    # Hyphenated keywords of the cover's file name, the most important first.
    cover: str

    category: Category
    state: AdState
    area_id: str
    price: int
    description: str
    property_type: PropertyType | None = None
    rooms: int | None = None
    make_id: str | None = None
    model_id: str | None = None
    year: int | None = None
    mileage_km: int | None = None

    def dump_ad_columns(self) -> dict[str, object]:
        return self.model_dump(exclude={"owner_phone", "age_minutes", "media", "cover"})

    def dump_request_body(self) -> dict[str, object]:
        """Return the body of `POST /ads`."""
        return {
            convert_to_camel_case(name): value
            for name, value in self.dump_ad_columns().items()
            if name != "state" and value is not None
        }


def load_ad_records() -> list[AdRecord]:
    """Return the records of both categories, oldest first."""
    records: list[AdRecord] = []
    for category in Category:
        lines = (DATA_DIRECTORY / f"{category}_ads.csv").read_text(encoding="utf-8").splitlines()
        rows = csv.DictReader(lines)
        records += [AdRecord.model_validate({"category": category, **row}) for row in rows]
    return sorted(records, key=lambda record: record.age_minutes, reverse=True)
