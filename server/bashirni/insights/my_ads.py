from dataclasses import dataclass

from bashirni.ads.lifecycle import needs_availability_confirmation
from bashirni.ads.models import Ad, AdState
from bashirni.ads.queries import build_my_ads_condition, select_ads
from bashirni.core.pagination import Page, fetch_page
from bashirni.insights.demand import count_matching_searches_by_ad


@dataclass(frozen=True)
class OwnAd:
    ad: Ad
    matching_search_count: int
    needs_availability_confirmation: bool


def list_own_ads(
    owner_id: int,
    *,
    state: AdState | None = None,
    reference_number: int | None = None,
    cursor: str | None = None,
) -> Page[OwnAd]:
    statement = select_ads().where(build_my_ads_condition(owner_id))
    if state is not None:
        statement = statement.where(Ad.state == state)
    if reference_number is not None:
        statement = statement.where(Ad.id == reference_number)
    page = fetch_page(statement, (Ad.id,), cursor)
    search_counts = count_matching_searches_by_ad([ad.id for ad in page.items])
    own_ads = [
        OwnAd(ad, search_counts[ad.id], needs_availability_confirmation(ad)) for ad in page.items
    ]
    return Page(own_ads, page.next_cursor)
