import json
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from bashirni.catalog.service import AREAS_BY_ID, MAKES_BY_ID, MODELS_BY_ID
from bashirni.core.limits import MAX_SENTENCE_LENGTH
from bashirni.sentences.parser import parse_sentence

SENTENCES_PATH = Path(__file__).with_name("model_labelled_sentences.jsonl")
LABELLED_SENTENCES = [json.loads(line) for line in SENTENCES_PATH.read_bytes().splitlines()]
SAMPLE_WORDS = sorted({word for case in LABELLED_SENTENCES for word in case["text"].split()})


@pytest.mark.parametrize("case", LABELLED_SENTENCES)
def test_model_labelled_sentence_gives_its_criteria(case):
    assert parse_sentence(case["text"]).criteria == case["criteria"]


@pytest.mark.parametrize(
    ("text", "expected_price"),
    [
        ("بـ٣٬٥٠٠", 3500),
        ("3,500 دينار", 3500),
        ("۳۵۰.۰۰۰ د.ك", 350),
        ("4.5k", 4500),
        ("بمية وخمسة وسبعين", 175),
        ("خمسة وعشرين ألف", 25_000),
        ("ألفين ونص", 2500),
        ("two thousand five hundred", 2500),
        ("ولا يزيد عن 400", 400),
        ("كامري أقل من 2000", 2000),
        ("camry 100k mileage under 5000", 5000),
    ],
)
def test_price_is_read_in_any_notation(text, expected_price):
    assert parse_sentence(text).criteria["max_price"] == expected_price


@pytest.mark.parametrize(
    "name", ["السالميه", "سالمية", "للسالمية", "السَّالِمِيَّة", "السالميا", "Al-Salmiyya"]
)
def test_spelling_variant_gives_the_area(name):
    assert parse_sentence(name).criteria == {"area_ids": ["salmiya"]}


def test_every_area_is_found_by_both_of_its_names():
    missed_names = [
        name
        for area in AREAS_BY_ID.values()
        for name in (f"ب{area.name_ar}", area.name_en)
        if parse_sentence(name).criteria != {"area_ids": [area.id]}
    ]

    assert missed_names == []


def test_every_model_is_found_after_its_make():
    models = [model for model in MODELS_BY_ID.values() if not model.id.endswith("other")]
    missed_texts = [
        text
        for model in models
        for make in [MAKES_BY_ID[model.make_id]]
        for text in (f"{make.name_ar} {model.name_ar}", f"{make.name_en} {model.name_en}")
        if parse_sentence(text).criteria.get("model_id") != model.id
    ]

    assert missed_texts == []


@pytest.mark.parametrize(
    ("text", "unset_field", "expected_term"),
    [
        ("شقة أو دور بالسالمية", "property_type", "شقة أو دور"),
        ("شقة ما عدا السالمية والجابرية", "area_ids", "ما عدا السالمية والجابرية"),
        ("ground floor apartment", "area_ids", "ground floor"),
        ("شقة غرفتين أو ثلاث", "rooms", "غرفتين أو ثلاث"),
        ("شقة ٣ غرف أو أكثر", "rooms", "٣ غرف أو أكثر"),
        ("شقة ١٥ غرفة", "rooms", "١٥ غرفة"),
        ("شقة فوق 300", "max_price", "فوق 300"),
        ("شقة 200 متر", "max_price", "200 متر"),
        ("شقة بـ 3.500", "max_price", "3.500"),
        ("لكزس 570", "max_price", "570"),
        ("camry under 100k", "max_price", "under 100k"),
        ("كامري ممشى 80", "max_mileage_km", "ممشى 80"),
        ("كامري 2049", "year_min", "2049"),
        ("كامري أو كورولا", "model_id", "كامري أو كورولا"),
        ("وانيت 2020", "model_id", "وانيت"),
        ("جيب 2020", "make_id", "جيب"),
        ("شقة أو كامري", "category", "شقة أو كامري"),
    ],
)
def test_unclear_part_stays_unset_and_is_reported(text, unset_field, expected_term):
    parsed = parse_sentence(text)

    assert unset_field not in parsed.criteria
    assert parsed.unrecognized_terms == [expected_term]


def test_sixth_location_is_reported():
    parsed = parse_sentence("السالمية وحولي والجابرية وسلوى وبيان ومشرف")

    assert (len(parsed.criteria["area_ids"]), parsed.unrecognized_terms) == (5, ["ومشرف"])


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.lists(st.sampled_from(SAMPLE_WORDS) | st.text(max_size=8), max_size=20).map(" ".join))
def test_unrecognized_terms_of_any_text_are_quotations(text):
    parsed = parse_sentence(text[:MAX_SENTENCE_LENGTH])

    assert all(term and term in text for term in parsed.unrecognized_terms)
