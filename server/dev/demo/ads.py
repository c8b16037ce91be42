"""Inserts the demo ads as rows, because the publishing service cannot backdate an ad."""

from datetime import timedelta
from pathlib import Path

from bashirni.accounts.models import User
from bashirni.ads.models import Ad, AdState, Category
from bashirni.catalog.service import AREAS_BY_ID
from bashirni.core.clock import get_current_time
from bashirni.core.database import db
from dev.demo.images import ImageSelector
from dev.demo.media import MediaWriter
from dev.demo.records import AdRecord

REMOVAL_REASON = "الصور لا تخص السيارة المعروضة"


def create_ads(
    records: list[AdRecord], users: dict[str, User], image_selectors: dict[Category, ImageSelector]
) -> list[Ad]:
    """Return the active ads, in the order of `records`."""
    ads = [build_ad(record, users[record.owner_phone]) for record in records]
    db.session.add_all(ads)
    db.session.flush()
    media_writer = MediaWriter()
    for ad, record in zip(ads, records, strict=True):
        if ad.state is not AdState.REMOVED:
            image_paths = image_selectors[ad.category].select_images(record)
            attach_media(media_writer, ad, record, image_paths)
    return [ad for ad in ads if ad.state is AdState.ACTIVE]


def build_ad(record: AdRecord, owner: User) -> Ad:
    created_at = get_current_time() - timedelta(minutes=record.age_minutes)
    published_at = None if record.state is AdState.DRAFT else created_at
    return Ad(
        **record.dump_ad_columns(),
        owner_id=owner.id,
        governorate_id=AREAS_BY_ID[record.area_id].governorate_id,
        created_at=created_at,
        published_at=published_at,
        availability_confirmed_at=published_at,
        removal_reason=REMOVAL_REASON if record.state is AdState.REMOVED else None,
    )


def attach_media(writer: MediaWriter, ad: Ad, record: AdRecord, image_paths: list[Path]) -> None:
    photo_paths = [] if record.media == "video" else image_paths
    for position, image_path in enumerate(photo_paths):
        writer.add_photo(ad, position, image_path)
    if record.media != "photos":
        writer.add_video(ad, len(photo_paths), image_paths[0])
