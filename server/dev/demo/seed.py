from flask import Flask

from bashirni.core.database import db
from dev.demo.accounts import SEEKER_PHONE, create_users
from dev.demo.activity import create_activity, create_favourites
from dev.demo.ads import create_ads
from dev.demo.alerts import create_alerts
from dev.demo.images import load_image_selectors
from dev.demo.records import load_ad_records
from dev.demo.searches import create_searches


def seed_demo_data(app: Flask) -> None:
    """Fill a database that has no users. Times are relative to now; the rest is deterministic."""
    image_selectors = load_image_selectors()
    with app.app_context():
        users = create_users()
        ads = create_ads(load_ad_records(), users, image_selectors)
        create_activity(ads, list(users.values()))
        create_favourites(users[SEEKER_PHONE], ads)
        db.session.commit()
        create_searches(users, ads)
        create_alerts(ads)
