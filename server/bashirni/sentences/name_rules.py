"""Reads the criteria that are named: locations, the car and the property type."""

from itertools import pairwise

from bashirni.ads.models import PropertyType
from bashirni.catalog.service import GOVERNORATES_BY_ID, MODELS_BY_ID
from bashirni.core.limits import MAX_LOCATIONS_PER_SEARCH
from bashirni.sentences.tokens import Finding, Kind, Token

LOCATION_FIELDS = {Kind.AREA: "area_ids", Kind.GOVERNORATE: "governorate_ids"}
PROPERTY_TYPES = {
    Kind.APARTMENT: PropertyType.APARTMENT,
    Kind.STUDIO: PropertyType.APARTMENT,
    Kind.HOUSE: PropertyType.HOUSE,
    Kind.FLOOR: PropertyType.FLOOR,
}
# A negation extends over names of one group: "ما عدا حولي والسالمية".
NAME_GROUPS = (set(LOCATION_FIELDS), set(PROPERTY_TYPES), {Kind.MAKE, Kind.MODEL})


def read_names(tokens: list[Token]) -> list[Finding]:
    names = _drop_negated_names(tokens)
    return [*_read_locations(names), *_read_cars(names), *_read_property_type(names)]


def _drop_negated_names(tokens: list[Token]) -> list[Token]:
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


def _read_locations(tokens: list[Token]) -> list[Finding]:
    findings: list[Finding] = []
    field = None
    for token in tokens:
        if token.kind is not Kind.OR and not _continues_governorates(token, field):
            field = LOCATION_FIELDS.get(token.kind)
        if field:
            found = [Finding(field, catalog_id, (token,)) for catalog_id in token.catalog_ids]
            locations = {(finding.field, finding.value) for finding in findings + found}
            if len(locations) <= MAX_LOCATIONS_PER_SEARCH:
                findings += found
    return findings


def _continues_governorates(token: Token, previous_field: str | None) -> bool:
    """In "محافظة حولي أو الفروانية", the second name is a governorate too."""
    is_shared_name = token.kind is Kind.AREA and token.catalog_ids[0] in GOVERNORATES_BY_ID
    return is_shared_name and previous_field == "governorate_ids"


def _read_cars(tokens: list[Token]) -> list[Finding]:
    findings = [
        Finding("make_id", token.catalog_ids[0], (token,))
        for token in tokens
        if token.kind is Kind.MAKE
    ]
    named_make_ids = {str(finding.value) for finding in findings}
    for token in tokens:
        if token.kind is Kind.MODEL:
            findings += _read_model(token, named_make_ids)
    return findings


def _read_model(token: Token, named_make_ids: set[str]) -> list[Finding]:
    """Narrow a shared model name by the named make. What stays ambiguous is not set."""
    models = [MODELS_BY_ID[model_id] for model_id in token.catalog_ids]
    models = [model for model in models if model.make_id in named_make_ids] or models
    make_ids = {model.make_id for model in models}
    findings = [Finding("make_id", make_ids.pop())] if len(make_ids) == 1 else []
    if len(models) == 1:
        findings.append(Finding("model_id", models[0].id, (token,)))
    return findings


def _read_property_type(tokens: list[Token]) -> list[Finding]:
    types = [token for token in tokens if token.kind in PROPERTY_TYPES]
    has_alternative = any(
        first.kind is Kind.OR and second in types[1:] for first, second in pairwise(tokens)
    )
    if not has_alternative:
        # The other types say where the property is: "شقة بالدور الأرضي", "دور في فيلا".
        apartments = [token for token in types if token.kind in {Kind.APARTMENT, Kind.STUDIO}]
        types = apartments or types[:1]
    findings = [Finding("property_type", PROPERTY_TYPES[token.kind], (token,)) for token in types]
    studios = [token for token in types if token.kind is Kind.STUDIO and not has_alternative]
    return findings + [Finding("rooms", 0, (token,)) for token in studios]
