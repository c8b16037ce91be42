"""Seeding takes seconds, so each test covers everything that one kind of user sees."""

import pytest
from sqlalchemy import select

from bashirni.accounts.models import User
from bashirni.alerts.models import PendingPush
from bashirni.core.database import db
from dev.demo.accounts import DEALERSHIP_PHONE, SEEKER_PHONE, format_e164
from dev.demo.seed import seed_demo_data
from tests.support.queries import count_rows


@pytest.fixture(autouse=True)
def seed_database(app, use_bundled_images):
    seed_demo_data(app)


def find_user(national_phone):
    return db.session.scalar(select(User).filter_by(phone=format_e164(national_phone)))


def test_guest_sees_ads_with_served_media_and_price_guidance(client):
    cars = client.get("/ads?category=car").json["items"]
    flat_query = "category=property&propertyType=apartment&rooms=2&areaId=salmiya"
    flat_guidance = client.get(f"/price-guidance?{flat_query}").json["guidance"]
    car_query = "category=car&modelId=toyota-land-cruiser&year=2022"
    car_guidance = client.get(f"/price-guidance?{car_query}").json["guidance"]

    assert {client.head(item["url"]).status_code for ad in cars for item in ad["media"]} == {200}
    assert ["video"] in [[item["kind"] for item in ad["media"]] for ad in cars]
    assert flat_guidance["medianPrice"] == pytest.approx(305, abs=5)
    assert car_guidance["comparableCount"] >= 9


def test_seeker_has_badges_alerts_and_favourites_but_no_pending_push(sign_in):
    seeker = sign_in(find_user(SEEKER_PHONE))

    assert seeker.get("/searches").json["items"][0]["newCount"] > 0
    assert {alert["isRead"] for alert in seeker.get("/alerts").json["items"]} == {True, False}
    assert len(seeker.get("/me/favourites").json["items"]) == 4
    assert count_rows(PendingPush) == 0


def test_dealership_has_ads_in_every_state_with_statistics(sign_in):
    dealership = sign_in(find_user(DEALERSHIP_PHONE))

    ads = dealership.get("/me/ads").json["items"]
    [due_ad] = [ad for ad in ads if ad["needsAvailabilityConfirmation"]]
    stats = dealership.get(f"/ads/{due_ad['id']}/stats").json

    assert {ad["state"] for ad in ads} == {"draft", "active", "paused", "removed"}
    assert all(day["viewCount"] > 0 for day in stats["dailyViews"])
    assert stats["contactCount"] > 0
    assert stats["matchingSearchCount"] > 0
