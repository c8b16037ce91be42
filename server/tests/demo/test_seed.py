import pytest

from bashirni.accounts.service import find_user_by_phone
from bashirni.alerts.models import PendingPush
from dev.demo.accounts import DEALERSHIP_PHONE, SEEKER_PHONE, format_e164
from dev.demo.seed import seed_demo_data
from tests.support.application import use_empty_app
from tests.support.queries import count_rows


@pytest.fixture(scope="module")
def app(migrated_app, base_settings, tmp_path_factory):
    """Seeding takes seconds, so the tests share one seeded database and only read it."""
    with use_empty_app(migrated_app, base_settings, tmp_path_factory.mktemp("seed")):
        with pytest.MonkeyPatch.context() as monkeypatch:
            monkeypatch.delenv("DEMO_IMAGE_DIRECTORY", raising=False)
            seed_demo_data(migrated_app)
        yield migrated_app


@pytest.fixture
def seeker(sign_in):
    return sign_in(find_user_by_phone(format_e164(SEEKER_PHONE)))


@pytest.fixture
def dealership(sign_in):
    return sign_in(find_user_by_phone(format_e164(DEALERSHIP_PHONE)))


def list_items(client, path):
    return client.get(path).json["items"]


def test_media_files_are_served(client):
    urls = [item["url"] for ad in list_items(client, "/ads") for item in ad["media"]]

    assert {client.head(url).status_code for url in urls} == {200}


def test_one_car_ad_has_only_a_video(client):
    ads = list_items(client, "/ads?category=car")

    assert ["video"] in [[item["kind"] for item in ad["media"]] for ad in ads]


def test_two_room_apartment_in_salmiya_rents_for_about_305(client):
    query = "category=property&propertyType=apartment&rooms=2&areaId=salmiya"

    guidance = client.get(f"/price-guidance?{query}").json["guidance"]

    assert guidance["medianPrice"] == pytest.approx(305, abs=5)


def test_land_cruiser_has_price_guidance(client):
    query = "category=car&modelId=toyota-land-cruiser&year=2022"

    assert client.get(f"/price-guidance?{query}").json["guidance"]["comparableCount"] >= 9


def test_seeker_has_a_badge(seeker):
    assert list_items(seeker, "/searches")[0]["newCount"] > 0


def test_seeker_has_read_and_unread_alerts(seeker):
    assert {alert["isRead"] for alert in list_items(seeker, "/alerts")} == {True, False}


def test_seeker_has_favourites(seeker):
    assert len(list_items(seeker, "/me/favourites")) == 4


def test_no_push_is_pending(app):
    assert count_rows(PendingPush) == 0


def test_dealership_has_ads_in_every_state(dealership):
    states = {ad["state"] for ad in list_items(dealership, "/me/ads")}

    assert states == {"draft", "active", "paused", "removed"}


def test_ad_that_needs_confirmation_has_statistics(dealership):
    [ad] = [ad for ad in list_items(dealership, "/me/ads") if ad["needsAvailabilityConfirmation"]]

    stats = dealership.get(f"/ads/{ad['id']}/stats").json

    assert all(day["viewCount"] > 0 for day in stats["dailyViews"])
    assert stats["contactCount"] > 0
    assert stats["matchingSearchCount"] > 0
