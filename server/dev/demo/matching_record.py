"""Builds an ad that matches given search criteria, from the most similar demo ad."""

from bashirni.ads.models import Category
from bashirni.catalog.service import AREAS_BY_ID, GOVERNORATES_BY_ID, MAKES_BY_ID
from bashirni.searches.criteria import SearchCriteria
from dev.demo.records import AdRecord, load_ad_records

# A template's own description names its area or model, which the criteria may change.
DESCRIPTIONS_BY_CATEGORY = {
    Category.PROPERTY: "توها نازلة للإيجار: تشطيب جديد وتكييف مركزي وموقف. المعاينة من اليوم.",
    Category.CAR: "توها واصلة المعرض: صبغ الوكالة وصيانة منتظمة. شرط الفحص.",
}


def build_matching_record(criteria: SearchCriteria) -> AdRecord:
    template = select_template(criteria)
    changes: dict[str, object] = {
        "description": DESCRIPTIONS_BY_CATEGORY[criteria.category],
        "area_id": select_area_id(criteria, template),
        "price": clamp_value(template.price, None, criteria.max_price),
    }
    if criteria.category is Category.PROPERTY:
        changes["rooms"] = clamp_value(template.rooms, criteria.rooms, criteria.rooms)
    else:
        changes["make_id"] = criteria.make_id or template.make_id
        changes["model_id"] = select_model_id(criteria, template)
        changes["year"] = clamp_value(template.year, criteria.year_min, criteria.year_max)
        changes["mileage_km"] = clamp_value(template.mileage_km, None, criteria.max_mileage_km)
    return template.model_copy(update=changes)


def select_template(criteria: SearchCriteria) -> AdRecord:
    candidates = (
        record
        for record in load_ad_records()
        if (record.category, record.property_type) == (criteria.category, criteria.property_type)
    )
    return max(
        candidates,
        key=lambda record: (
            record.model_id == criteria.model_id,
            record.make_id == criteria.make_id,
            record.rooms == criteria.rooms,
            record.area_id in criteria.area_ids,
            AREAS_BY_ID[record.area_id].governorate_id in criteria.near_governorate_ids,
            record.price <= (criteria.max_price or record.price),
        ),
    )


def select_area_id(criteria: SearchCriteria, template: AdRecord) -> str:
    area_ids = list(criteria.area_ids)
    for governorate_id in criteria.governorate_ids:
        area_ids += [area.id for area in GOVERNORATES_BY_ID[governorate_id].areas]
    return area_ids[0] if area_ids and template.area_id not in area_ids else template.area_id


def select_model_id(criteria: SearchCriteria, template: AdRecord) -> str | None:
    if criteria.make_id and criteria.make_id != template.make_id:
        return criteria.model_id or MAKES_BY_ID[criteria.make_id].models[0].id
    return criteria.model_id or template.model_id


def clamp_value(value: int | None, minimum: int | None, maximum: int | None) -> int | None:
    """A bound of None is unset."""
    if value is not None and minimum is not None and value < minimum:
        return minimum
    if value is not None and maximum is not None and value > maximum:
        return maximum
    return value
