"""The order of an ad's photos and video."""

from collections.abc import Sequence

from sqlalchemy import select

from bashirni.ads.media_models import Media
from bashirni.ads.models import Ad
from bashirni.ads.queries import lock_own_ad
from bashirni.catalog.errors import CatalogFieldErrorCode
from bashirni.core.database import db
from bashirni.core.errors import InvalidFieldsError


def reorder_media(ad_id: int, owner_id: int, media_ids: Sequence[int]) -> Ad:
    """Put `media_ids` first. Other items, such as a running upload, follow in their order."""
    ad = lock_own_ad(ad_id, owner_id)
    items = db.session.scalars(
        select(Media).where(Media.ad_id == ad.id).order_by(Media.position, Media.id)
    )
    items_by_id = {item.id: item for item in items}
    if not items_by_id.keys() >= set(media_ids):
        raise InvalidFieldsError({"media_ids": CatalogFieldErrorCode.UNKNOWN_ID})
    for position, media_id in enumerate(dict.fromkeys([*media_ids, *items_by_id])):
        items_by_id[media_id].position = position
    db.session.commit()
    return ad
