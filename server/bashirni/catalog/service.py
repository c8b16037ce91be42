"""The catalog, indexed by id. Area ids and governorate ids are separate namespaces."""

import json
from importlib.resources import files
from typing import Any

from bashirni.catalog.models import Area, CarMake, CarModel, Governorate

JsonObject = dict[str, Any]

# An "other" make, and an "other" model under each make, let any car be advertised.
OTHER_MAKE_ID = "other"
OTHER_MAKE_RECORD = {"id": OTHER_MAKE_ID, "nameAr": "ماركة أخرى", "nameEn": "Other", "models": []}


def load_records(file_name: str, key: str) -> list[JsonObject]:
    data_file = files("bashirni.catalog") / "data" / file_name
    records: list[JsonObject] = json.loads(data_file.read_bytes())[key]
    return records


def read_entry_fields(record: JsonObject) -> tuple[str, str, str, tuple[str, ...]]:
    return record["id"], record["nameAr"], record["nameEn"], tuple(record.get("aliases", ()))


def build_governorate(record: JsonObject) -> Governorate:
    areas = [Area(*read_entry_fields(area), record["id"]) for area in record["areas"]]
    return Governorate(*read_entry_fields(record), tuple(areas))


def build_make(record: JsonObject) -> CarMake:
    make_id = record["id"]
    models = [CarModel(*read_entry_fields(model), make_id) for model in record["models"]]
    other_model = CarModel(f"{make_id}-other", "طراز آخر", "Other", (), make_id, is_unlisted=True)
    return CarMake(*read_entry_fields(record), (*models, other_model))


GOVERNORATES_BY_ID = {
    record["id"]: build_governorate(record)
    for record in load_records("kuwait-areas.json", "governorates")
}
AREAS_BY_ID = {
    area.id: area for governorate in GOVERNORATES_BY_ID.values() for area in governorate.areas
}
MAKES_BY_ID = {
    record["id"]: build_make(record)
    for record in [*load_records("car-makes.json", "makes"), OTHER_MAKE_RECORD]
}
MODELS_BY_ID = {model.id: model for make in MAKES_BY_ID.values() for model in make.models}


def is_model_of_other_make(model_id: str | None, make_id: str | None) -> bool:
    return bool(model_id and make_id and MODELS_BY_ID[model_id].make_id != make_id)
