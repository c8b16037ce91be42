"""Views, WhatsApp contacts and favourites of the demo ads."""

from datetime import timedelta
from random import Random

from sqlalchemy import insert

from bashirni.accounts.models import User
from bashirni.ads.activity_models import AdContact, AdView
from bashirni.ads.models import Ad
from bashirni.core.clock import KUWAIT_TIME_ZONE, get_kuwait_date
from bashirni.core.database import db
from bashirni.favourites.models import Favourite

RANDOM_SEED = 965
VIEW_HISTORY_DAYS = 10
DAILY_VIEW_COUNT_RANGE = (2, 14)
VIEWS_PER_CONTACT = 9
FAVOURITE_AD_INDEXES = (-3, -6, -12, -21)
# The first favourite was saved at a higher price, so the list shows a price drop.
PRICE_DROP_PERCENT = 5


def create_activity(ads: list[Ad], users: list[User]) -> None:
    random = Random(RANDOM_SEED)
    view_rows: list[dict[str, object]] = []
    for ad in ads:
        ad_view_rows = generate_view_rows(ad, random)
        view_rows += ad_view_rows
        ad.view_count = len(ad_view_rows)
        other_users = [user for user in users if user.id != ad.owner_id]
        contacts = random.sample(other_users, ad.view_count // VIEWS_PER_CONTACT)
        db.session.add_all(AdContact(ad_id=ad.id, user_id=user.id) for user in contacts)
    db.session.execute(insert(AdView), view_rows)


def generate_view_rows(ad: Ad, random: Random) -> list[dict[str, object]]:
    today = get_kuwait_date()
    age_days = (today - ad.created_at.astimezone(KUWAIT_TIME_ZONE).date()).days
    return [
        {"ad_id": ad.id, "day": today - timedelta(days=days_ago), "viewer_key": f"device:{index}"}
        for days_ago in range(min(age_days + 1, VIEW_HISTORY_DAYS))
        for index in range(random.randint(*DAILY_VIEW_COUNT_RANGE))
    ]


def create_favourites(user: User, ads: list[Ad]) -> None:
    favourites = [
        Favourite(user_id=user.id, ad_id=ads[index].id, saved_price=ads[index].price)
        for index in FAVOURITE_AD_INDEXES
    ]
    favourites[0].saved_price += favourites[0].saved_price * PRICE_DROP_PERCENT // 100
    db.session.add_all(favourites)
