"""Parses a search sentence. What no rule explains is reported, never guessed."""

from collections import defaultdict
from dataclasses import dataclass
from itertools import groupby

from bashirni.sentences.category_rules import apply_category, decide_category
from bashirni.sentences.name_rules import LOCATION_FIELDS, read_names
from bashirni.sentences.number_rules import read_quantity
from bashirni.sentences.numbers import merge_numbers
from bashirni.sentences.quantities import group_quantities
from bashirni.sentences.tokenizer import tokenize_sentence
from bashirni.sentences.tokens import Finding, Kind, Token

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
    findings = read_names(tokens)
    for quantity in group_quantities(tokens):
        findings += read_quantity(quantity, category)
    findings = _drop_conflicts(apply_category(findings, tokens, category))
    return ParsedSentence(_build_criteria(findings), _list_unexplained(text, tokens, findings))


def _drop_conflicts(findings: list[Finding]) -> list[Finding]:
    """Drop a single-valued field that was given two values, and what depends on it."""
    criteria = _build_criteria(findings)
    conflicts = {
        finding.field
        for finding in findings
        if finding.field not in LOCATION_FIELDS.values()
        and finding.value != criteria[finding.field]
    }
    if "make_id" in conflicts:
        conflicts.add("model_id")
    year_min, year_max = criteria.get("year_min"), criteria.get("year_max")
    is_reversed = isinstance(year_min, int) and isinstance(year_max, int) and year_min > year_max
    if is_reversed or conflicts & {"year_min", "year_max"}:
        conflicts |= {"year_min", "year_max"}
    return [finding for finding in findings if finding.field not in conflicts]


def _build_criteria(findings: list[Finding]) -> Criteria:
    values_by_field = defaultdict(list)
    for finding in findings:
        values_by_field[finding.field].append(finding.value)
    return {
        field: list(dict.fromkeys(values)) if field in LOCATION_FIELDS.values() else values[0]
        for field, values in values_by_field.items()
    }


def _list_unexplained(text: str, tokens: list[Token], findings: list[Finding]) -> list[str]:
    """Return each run of unexplained tokens as the user wrote it."""
    explained = {token for finding in findings for token in finding.tokens}
    explained |= {token for token in tokens if token.kind is Kind.SEPARATOR}
    runs = (
        [token for token in run if token.kind not in CONNECTORS]
        for is_explained, run in groupby(tokens, key=explained.__contains__)
        if not is_explained
    )
    return list(dict.fromkeys(text[run[0].start : run[-1].end] for run in runs if run))
