"""Saved searches: the seeker's own, and other users', which give every ad a demand count."""

from datetime import timedelta
from itertools import cycle

from sqlalchemy import update

from bashirni.accounts.models import User
from bashirni.ads.models import Ad, Category, PropertyType
from bashirni.core.clock import get_current_time
from bashirni.core.database import db
from bashirni.searches.criteria import SearchCriteria
from bashirni.searches.models import SavedSearch
from bashirni.searches.service import create_search
from dev.demo.accounts import DEALERSHIP_PHONE, PRIVATE_NAMES_BY_PHONE, SEEKER_PHONE

SEARCH_AGE = timedelta(days=5)
TIME_SINCE_LAST_OPENED = timedelta(days=1)
MAX_PRICE_PERCENTS = (115,)
# A limit below the ad's price shows in Ad Stats as demand that a lower price would reach.
DEALERSHIP_MAX_PRICE_PERCENTS = (91, 96, 105, 115, 130)

SEEKER_CRITERIA = (
    SearchCriteria(Category.PROPERTY, PropertyType.FLOOR, area_ids=("surra", "salam"), rooms=4),
    SearchCriteria(Category.CAR, model_id="toyota-land-cruiser", year_min=2021, max_price=20_000),
    SearchCriteria(
        Category.PROPERTY,
        PropertyType.APARTMENT,
        area_ids=("salmiya", "hawalli"),
        rooms=2,
        max_price=320,
    ),
)


def create_searches(users: dict[str, User], ads: list[Ad]) -> None:
    other_seekers = cycle(users[phone] for phone in PRIVATE_NAMES_BY_PHONE if phone != SEEKER_PHONE)
    for ad in ads:
        is_dealership_ad = ad.owner_id == users[DEALERSHIP_PHONE].id
        for percent in DEALERSHIP_MAX_PRICE_PERCENTS if is_dealership_ad else MAX_PRICE_PERCENTS:
            create_search(next(other_seekers).id, build_criteria(ad, percent))
    # Created last, so that `dev.publish_matching_ad` alerts the seeker.
    for criteria in SEEKER_CRITERIA:
        create_search(users[SEEKER_PHONE].id, criteria)
    backdate_searches()


def build_criteria(ad: Ad, max_price_percent: int) -> SearchCriteria:
    return SearchCriteria(
        ad.category,
        ad.property_type,
        governorate_ids=(str(ad.governorate_id),) if ad.category is Category.PROPERTY else (),
        model_id=ad.model_id,
        max_price=round((ad.price or 0) * max_price_percent // 100, -1),
    )


def backdate_searches() -> None:
    now = get_current_time()
    db.session.execute(
        update(SavedSearch).values(
            created_at=now - SEARCH_AGE,
            criteria_changed_at=now - SEARCH_AGE,
            last_opened_at=now - TIME_SINCE_LAST_OPENED,
        )
    )
    db.session.commit()
