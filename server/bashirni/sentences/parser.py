"""Parses a search sentence. Tokens that no rule consumes are returned as unrecognized."""

from collections import defaultdict
from dataclasses import dataclass
from itertools import groupby

from bashirni.sentences.category_rules import apply_category, decide_category
from bashirni.sentences.name_rules import LOCATION_FIELDS, read_names
from bashirni.sentences.number_rules import read_quantity
from bashirni.sentences.numbers import merge_numbers
from bashirni.sentences.quantities import group_quantities
from bashirni.sentences.tokenizer import tokenize_sentence
from bashirni.sentences.tokens import CriterionValue, Kind, Token

CONNECTORS = {Kind.OR, Kind.ABOUT, Kind.FROM, Kind.TO, Kind.DASH}

Criteria = dict[str, str | int | list[str | int]]


@dataclass(frozen=True)
class ParsedSentence:
    # Only the criteria that the sentence sets.
    criteria: Criteria
    unrecognized_terms: list[str]


def parse_sentence(text: str) -> ParsedSentence:
    tokens = [token for token in tokenize_sentence(text) if token.kind is not Kind.FILLER]
    tokens = merge_numbers(tokens)
    category = decide_category(tokens)
    values = read_names(tokens)
    for quantity in group_quantities(tokens):
        values += read_quantity(quantity, category)
    values = drop_conflicts(apply_category(values, tokens, category))
    return ParsedSentence(build_criteria(values), list_unrecognized_terms(text, tokens, values))


def drop_conflicts(values: list[CriterionValue]) -> list[CriterionValue]:
    """Drop a single-valued field that was given two values, and what depends on it."""
    criteria = build_criteria(values)
    conflicts = {
        item.field
        for item in values
        if item.field not in LOCATION_FIELDS.values() and item.value != criteria[item.field]
    }
    if "make_id" in conflicts:
        conflicts.add("model_id")
    year_min, year_max = criteria.get("year_min"), criteria.get("year_max")
    is_reversed = isinstance(year_min, int) and isinstance(year_max, int) and year_min > year_max
    if is_reversed or conflicts & {"year_min", "year_max"}:
        conflicts |= {"year_min", "year_max"}
    return [item for item in values if item.field not in conflicts]


def build_criteria(values: list[CriterionValue]) -> Criteria:
    values_by_field = defaultdict(list)
    for item in values:
        values_by_field[item.field].append(item.value)
    return {
        field: list(dict.fromkeys(values)) if field in LOCATION_FIELDS.values() else values[0]
        for field, values in values_by_field.items()
    }


def list_unrecognized_terms(
    text: str, tokens: list[Token], values: list[CriterionValue]
) -> list[str]:
    """Return each run of unconsumed tokens as the user wrote it."""
    consumed = {token for item in values for token in item.tokens}
    consumed |= {token for token in tokens if token.kind is Kind.SEPARATOR}
    runs = (
        [token for token in run if token.kind not in CONNECTORS]
        for is_consumed, run in groupby(tokens, key=consumed.__contains__)
        if not is_consumed
    )
    return list(dict.fromkeys(text[run[0].start : run[-1].end] for run in runs if run))
