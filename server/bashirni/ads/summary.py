"""Arabic descriptions of a published ad, for WhatsApp messages, pushes and the share page."""

from bashirni.ads.models import Ad, Category, PropertyType
from bashirni.catalog.service import AREAS_BY_ID, MAKES_BY_ID, MODELS_BY_ID, OTHER_MAKE_ID

PROPERTY_TYPE_NAMES = {
    PropertyType.APARTMENT: "شقة",
    PropertyType.HOUSE: "بيت",
    PropertyType.FLOOR: "دور",
}
# Three to ten, the highest room count, take the number and the plural.
IRREGULAR_ROOM_COUNTS = {0: "استوديو", 1: "غرفة واحدة", 2: "غرفتان"}


def summarize_ad(ad: Ad) -> str:
    """Return what, where and how much: "شقة، غرفتان في السالمية بـ 380 د.ك شهرياً"."""
    return f"{format_ad_title(ad)} في {get_area_name(ad)} بـ {format_ad_price(ad)}"


def format_ad_title(ad: Ad) -> str:
    """Return "شقة، 3 غرف", "شقة استوديو" or "تويوتا كامري 2020"."""
    if ad.category == Category.CAR:
        return f"{format_car_name(ad)} {ad.year}"
    separator = " " if ad.rooms == 0 else "، "
    return f"{get_property_type_name(ad)}{separator}{format_room_count(ad)}"


def format_ad_price(ad: Ad) -> str:
    amount = f"{ad.price:,} د.ك"
    return f"{amount} شهرياً" if ad.category == Category.PROPERTY else amount


def format_room_count(ad: Ad) -> str:
    assert ad.rooms is not None
    return IRREGULAR_ROOM_COUNTS.get(ad.rooms, f"{ad.rooms} غرف")


def format_car_name(ad: Ad) -> str:
    assert ad.make_id is not None
    assert ad.model_id is not None
    if ad.make_id == OTHER_MAKE_ID:
        return "سيارة"
    make_name = MAKES_BY_ID[ad.make_id].name_ar
    model = MODELS_BY_ID[ad.model_id]
    if model.is_unlisted:
        return make_name
    # Some model names hold their make, such as "مازدا 6".
    return model.name_ar if make_name in model.name_ar else f"{make_name} {model.name_ar}"


def get_property_type_name(ad: Ad) -> str:
    assert ad.property_type is not None
    return PROPERTY_TYPE_NAMES[ad.property_type]


def get_area_name(ad: Ad) -> str:
    assert ad.area_id is not None
    return AREAS_BY_ID[ad.area_id].name_ar
