from flask import Flask

from bashirni.core.database import db
from dev.demo.accounts import create_users
from dev.demo.activity import create_activity
from dev.demo.ads import create_ads
from dev.demo.images import load_image_selectors
from dev.demo.records import load_ad_records


def seed_demo_data(app: Flask) -> None:
    """Fill a database that has no users. Times are relative to now; the rest is deterministic."""
    image_selectors = load_image_selectors()
    with app.app_context():
        users = create_users()
        ads = create_ads(load_ad_records(), users, image_selectors)
        create_activity(ads, list(users.values()))
        db.session.commit()
