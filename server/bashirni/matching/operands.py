"""The two sides of the matching rule, each as table columns or as bound values."""

from dataclasses import dataclass, fields
from typing import Any, Self

from sqlalchemy import ColumnElement, bindparam, cast, literal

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
    def _bind_parameters(cls, model: type[Ad | SavedSearch], source: Ad | None = None) -> Self:
        """Without `source`, each parameter has its field's name and gets its value on execution."""

        def bind_parameter(name: str) -> Operand:
            column_type = model.__table__.c[name].type
            parameter = (
                bindparam(name, type_=column_type)
                if source is None
                else literal(getattr(source, name), column_type)
            )
            # Without the cast, PostgreSQL cannot infer the type of a parameter in IS NULL.
            return cast(parameter, column_type)

        return cls(**{field.name: bind_parameter(field.name) for field in fields(cls)})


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
        return cls._bind_parameters(Ad, ad)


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
    def from_parameters(cls) -> Self:
        """Return parameters, to be given the values of `get_search_parameters`."""
        return cls._bind_parameters(SavedSearch)


def get_search_parameters(criteria: SearchCriteria) -> dict[str, object]:
    return {field.name: getattr(criteria, field.name) for field in fields(SearchOperands)}
