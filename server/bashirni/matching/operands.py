"""The two sides of the matching rule, each as table columns or as bound values."""

from dataclasses import dataclass, fields
from typing import Any, Self

from sqlalchemy import ColumnElement, cast, literal

from bashirni.ads.models import Ad
from bashirni.searches.criteria import SearchCriteria
from bashirni.searches.models import SavedSearch

Operand = ColumnElement[Any]


@dataclass(frozen=True)
class Operands:
    """One SQL expression per field; a field is named after its model attribute."""

    @classmethod
    def _read_columns(cls, entity: Any) -> Self:
        return cls(**{field.name: getattr(entity, field.name).expression for field in fields(cls)})

    @classmethod
    def _bind_values(cls, source: object, model: type[Ad | SavedSearch]) -> Self:
        def bind_value(name: str) -> Operand:
            column_type = model.__table__.c[name].type
            # Without the cast, PostgreSQL cannot infer the type of a parameter in IS NULL.
            return cast(literal(getattr(source, name), column_type), column_type)

        return cls(**{field.name: bind_value(field.name) for field in fields(cls)})


@dataclass(frozen=True)
class AdOperands(Operands):
    category: Operand
    price: Operand
    area_id: Operand
    governorate_id: Operand
    property_type: Operand
    rooms: Operand
    make_id: Operand
    model_id: Operand
    year: Operand
    mileage_km: Operand

    @classmethod
    def from_columns(cls, entity: type[Ad] = Ad) -> Self:
        """Return the columns of `entity`, which is `Ad` or an alias of it."""
        return cls._read_columns(entity)

    @classmethod
    def from_values(cls, ad: Ad) -> Self:
        return cls._bind_values(ad, Ad)


@dataclass(frozen=True)
class SearchOperands(Operands):
    category: Operand
    property_type: Operand
    area_ids: Operand
    governorate_ids: Operand
    near_governorate_ids: Operand
    rooms: Operand
    max_price: Operand
    make_id: Operand
    model_id: Operand
    year_min: Operand
    year_max: Operand
    max_mileage_km: Operand

    @classmethod
    def from_columns(cls) -> Self:
        return cls._read_columns(SavedSearch)

    @classmethod
    def from_values(cls, criteria: SearchCriteria) -> Self:
        return cls._bind_values(criteria, SavedSearch)
