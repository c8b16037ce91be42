"""Reads the criteria that are named: locations, the car and the property type."""

import re
from itertools import pairwise

from bashirni.ads.models import PropertyType
from bashirni.catalog.service import GOVERNORATES_BY_ID, MODELS_BY_ID
from bashirni.core.limits import MAX_LOCATIONS_PER_SEARCH
from bashirni.sentences.tokens import CriterionValue, Kind, Token

LOCATION_FIELDS = {Kind.AREA: "area_ids", Kind.GOVERNORATE: "governorate_ids"}
PROPERTY_TYPES = {
    Kind.APARTMENT: PropertyType.APARTMENT,
    Kind.STUDIO: PropertyType.APARTMENT,
    Kind.HOUSE: PropertyType.HOUSE,
    Kind.FLOOR: PropertyType.FLOOR,
}
TRIM_CODE_PATTERN = re.compile("[A-Z]{1,3}")
# A negation extends over names of one group: "ما عدا حولي والسالمية".
NAME_GROUPS = (set(LOCATION_FIELDS), set(PROPERTY_TYPES), {Kind.MAKE, Kind.MODEL})


def read_names(tokens: list[Token]) -> list[CriterionValue]:
    names = drop_negated_names(tokens)
    return [*read_locations(names), *read_cars(names), *read_property_type(names)]


def drop_negated_names(tokens: list[Token]) -> list[Token]:
    kept_tokens = []
    negated_kinds: set[Kind] = set()
    for token in tokens:
        if token.kind is Kind.NEGATION:
            negated_kinds = set[Kind]().union(*NAME_GROUPS)
        elif token.kind in negated_kinds:
            negated_kinds = next(group for group in NAME_GROUPS if token.kind in group)
        elif token.kind not in {Kind.OR, Kind.FROM}:
            negated_kinds = set()
        if token.kind not in negated_kinds:
            kept_tokens.append(token)
    return kept_tokens


def read_locations(tokens: list[Token]) -> list[CriterionValue]:
    values: list[CriterionValue] = []
    field = None
    for token in tokens:
        if token.kind is not Kind.OR and not continues_governorates(token, field):
            field = LOCATION_FIELDS.get(token.kind)
        if field:
            new_values = [
                CriterionValue(field, catalog_id, (token,)) for catalog_id in token.catalog_ids
            ]
            locations = {(item.field, item.value) for item in values + new_values}
            if len(locations) <= MAX_LOCATIONS_PER_SEARCH:
                values += new_values
    return values


def continues_governorates(token: Token, previous_field: str | None) -> bool:
    """In "محافظة حولي أو الفروانية", the second name is a governorate too."""
    is_shared_name = token.kind is Kind.AREA and token.catalog_ids[0] in GOVERNORATES_BY_ID
    return is_shared_name and previous_field == "governorate_ids"


def read_cars(tokens: list[Token]) -> list[CriterionValue]:
    values = [
        CriterionValue("make_id", token.catalog_ids[0], (token,))
        for token in tokens
        if token.kind is Kind.MAKE
    ]
    named_make_ids = {str(item.value) for item in values}
    trim_codes = {token for previous, token in pairwise(tokens) if is_trim_code(token, previous)}
    for token in tokens:
        if token.kind is Kind.MODEL and token not in trim_codes:
            values += read_model(token, named_make_ids)
    return values


def is_trim_code(token: Token, previous: Token) -> bool:
    """Directly after a model, as in "Accord LX", a letter code is a trim and not a Lexus."""
    if token.kind is not Kind.MODEL or previous.kind is not Kind.MODEL:
        return False
    model, previous_model = (MODELS_BY_ID[item.catalog_ids[0]] for item in (token, previous))
    return model.make_id != previous_model.make_id and bool(
        TRIM_CODE_PATTERN.fullmatch(model.name_en)
    )


def read_model(token: Token, named_make_ids: set[str]) -> list[CriterionValue]:
    """Narrow a shared model name by the named make. An ambiguous field is left unset."""
    models = [MODELS_BY_ID[model_id] for model_id in token.catalog_ids]
    models = [model for model in models if model.make_id in named_make_ids] or models
    make_ids = {model.make_id for model in models}
    values = [CriterionValue("make_id", make_ids.pop())] if len(make_ids) == 1 else []
    if len(models) == 1:
        values.append(CriterionValue("model_id", models[0].id, (token,)))
    return values


def read_property_type(tokens: list[Token]) -> list[CriterionValue]:
    types = [token for token in tokens if token.kind in PROPERTY_TYPES]
    has_alternative = any(
        first.kind is Kind.OR and second in types[1:] for first, second in pairwise(tokens)
    )
    if not has_alternative:
        # The other types describe the property's position: "شقة بالدور الأرضي", "دور في فيلا".
        apartments = [token for token in types if token.kind in {Kind.APARTMENT, Kind.STUDIO}]
        types = apartments or types[:1]
    values = [
        CriterionValue("property_type", PROPERTY_TYPES[token.kind], (token,)) for token in types
    ]
    studios = [token for token in types if token.kind is Kind.STUDIO and not has_alternative]
    return values + [CriterionValue("rooms", 0, (token,)) for token in studios]
