"""The share page, for recipients who do not have the app and for link previews."""

from flask import render_template

from bashirni.accounts.models import UserKind
from bashirni.ads import summary
from bashirni.ads.models import Ad, Category
from bashirni.ads.schemas import AdSchema
from bashirni.catalog.service import GOVERNORATES_BY_ID
from bashirni.core.settings import get_settings
from bashirni.sharing.preview_image import PREVIEW_SIZE

APP_URL = "bashirni://"


def render_ad_page(ad: Ad) -> str:
    return render_template(
        "sharing/ad.html",
        # The template gets the public representation, so it cannot reach the phone number.
        ad=AdSchema().dump(ad),
        summary=summary.summarize_ad(ad),
        title=summary.format_ad_title(ad),
        price=summary.format_ad_price(ad),
        location=format_location(ad),
        facts=format_facts(ad),
        advertiser_kind=format_advertiser_kind(ad),
        preview_size=PREVIEW_SIZE,
        app_url=f"{APP_URL}ads/{ad.id}",
        store_urls=get_store_urls(),
    )


def render_unavailable_page() -> str:
    return render_template("sharing/unavailable.html", app_url=APP_URL, store_urls=get_store_urls())


def get_store_urls() -> dict[str, str]:
    settings = get_settings()
    urls = {"App Store": settings.app_store_url, "Google Play": settings.play_store_url}
    return {store_name: url for store_name, url in urls.items() if url}


def format_location(ad: Ad) -> str:
    assert ad.governorate_id is not None
    return f"{summary.get_area_name(ad)}، محافظة {GOVERNORATES_BY_ID[ad.governorate_id].name_ar}"


def format_facts(ad: Ad) -> dict[str, str]:
    if ad.category == Category.PROPERTY:
        facts = {
            "النوع": summary.get_property_type_name(ad),
            "الغرف": summary.format_room_count(ad),
        }
    else:
        facts = {"السنة": str(ad.year), "الممشى": f"{ad.mileage_km:,} كم"}
    return facts | {"المنطقة": summary.get_area_name(ad)}


def format_advertiser_kind(ad: Ad) -> str:
    if ad.owner.kind != UserKind.DEALERSHIP:
        return "مالك"
    return "معرض سيارات" if ad.category == Category.CAR else "مكتب عقاري"
