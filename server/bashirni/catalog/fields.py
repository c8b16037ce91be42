"""Request fields that hold a catalog id."""

from collections.abc import Mapping
from typing import Any, ClassVar

from marshmallow import ValidationError, fields

from bashirni.catalog.errors import CatalogFieldErrorCode
from bashirni.catalog.models import CatalogEntry
from bashirni.catalog.service import AREAS_BY_ID, GOVERNORATES_BY_ID, MAKES_BY_ID, MODELS_BY_ID


class CatalogId(fields.String):
    # A OneOf validator would copy every id into openapi.json.
    entries_by_id: ClassVar[Mapping[str, CatalogEntry]]

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        entry_id = super()._deserialize(*args, **kwargs)
        if entry_id not in self.entries_by_id:
            raise ValidationError(CatalogFieldErrorCode.UNKNOWN_ID)
        return entry_id


class GovernorateId(CatalogId):
    entries_by_id = GOVERNORATES_BY_ID


class AreaId(CatalogId):
    entries_by_id = AREAS_BY_ID


class MakeId(CatalogId):
    entries_by_id = MAKES_BY_ID


class ModelId(CatalogId):
    entries_by_id = MODELS_BY_ID
