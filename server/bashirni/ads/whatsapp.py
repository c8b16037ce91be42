"""The WhatsApp link, the only response that carries another user's phone number."""

from datetime import timedelta
from urllib.parse import quote

from sqlalchemy.dialects.postgresql import insert

from bashirni.accounts.models import User
from bashirni.accounts.rate_limits import RateLimit, consume_rate_limit
from bashirni.ads.activity_models import AdContact
from bashirni.ads.errors import AdErrorCode
from bashirni.ads.models import Ad
from bashirni.ads.queries import get_visible_ad
from bashirni.ads.summary import summarize_ad
from bashirni.core.database import db
from bashirni.core.errors import NotFoundError
from bashirni.core.limits import MAX_CONTACTED_ADVERTISERS_PER_DAY

CONTACT_LIMIT = RateLimit(
    "contacted_advertisers",
    MAX_CONTACTED_ADVERTISERS_PER_DAY,
    timedelta(days=1),
    AdErrorCode.TOO_MANY_CONTACTS,
)


def create_whatsapp_link(ad_id: int, requester: User) -> str:
    ad = get_visible_ad(ad_id, requester.id)
    # The owner may have deleted the account since the ad was read.
    if ad.owner.phone is None:
        raise NotFoundError("ad", ad_id)
    if ad.owner_id != requester.id:
        record_contact(ad, requester)
    return f"https://wa.me/{ad.owner.phone.removeprefix('+')}?text={quote(format_message(ad))}"


def record_contact(ad: Ad, requester: User) -> None:
    # Keyed by the number, so that deleting the account does not reset the quota.
    consume_rate_limit(CONTACT_LIMIT, str(requester.phone), subject=ad.owner_id)
    db.session.execute(
        insert(AdContact).values(ad_id=ad.id, user_id=requester.id).on_conflict_do_nothing()
    )
    db.session.commit()


def format_message(ad: Ad) -> str:
    return (
        f"السلام عليكم، بخصوص إعلانك رقم {ad.reference_number} في تطبيق بشّرني:\n"
        f"{summarize_ad(ad)}\n"
        "هل ما زال متاحاً؟"
    )
