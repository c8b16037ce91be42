import pytest

from bashirni.ads.models import Ad, Category, PropertyType
from bashirni.ads.summary import format_ad_title, summarize_ad


@pytest.mark.parametrize(
    ("property_type", "rooms", "expected_title"),
    [
        (PropertyType.APARTMENT, 0, "شقة استوديو"),
        (PropertyType.APARTMENT, 1, "شقة، غرفة واحدة"),
        (PropertyType.APARTMENT, 2, "شقة، غرفتان"),
        (PropertyType.FLOOR, 3, "دور، 3 غرف"),
        (PropertyType.HOUSE, 10, "بيت، 10 غرف"),
    ],
)
def test_property_title_has_the_arabic_plural(property_type, rooms, expected_title):
    ad = Ad(category=Category.PROPERTY, property_type=property_type, rooms=rooms)

    assert format_ad_title(ad) == expected_title


@pytest.mark.parametrize(
    ("make_id", "model_id", "expected_name"),
    [
        ("toyota", "toyota-camry", "تويوتا كامري"),
        ("mazda", "mazda-6", "مازدا 6"),
        ("toyota", "toyota-other", "تويوتا"),
        ("other", "other-other", "سيارة"),
    ],
)
def test_car_summary_names_what_the_catalog_knows(make_id, model_id, expected_name):
    ad = Ad(
        category=Category.CAR,
        make_id=make_id,
        model_id=model_id,
        year=2020,
        area_id="salmiya",
        price=4500,
    )

    assert summarize_ad(ad) == f"{expected_name} 2020 في السالمية بـ 4,500 د.ك"
