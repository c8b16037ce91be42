from datetime import timedelta
from functools import partial
from urllib.parse import parse_qs, urlsplit

import pytest
import time_machine

from bashirni.ads.models import AdState
from bashirni.core.clock import get_current_time
from tests.accounts.builders import create_user
from tests.ads.builders import create_property_ad
from tests.support.concurrency import run_concurrently
from tests.support.responses import sort_status_codes


def request_link(client, ad):
    return client.post(f"/ads/{ad.id}/whatsapp")


def contact_advertisers(client, advertiser_count):
    ads = [create_property_ad(photo_count=0) for _ in range(advertiser_count)]
    for ad in ads:
        assert request_link(client, ad).status_code == 200
    return ads


def test_link_has_the_number_the_reference_and_a_summary(sign_in):
    ad = create_property_ad(create_user(phone="+96555123456"))

    url = urlsplit(request_link(sign_in(), ad).json["url"])

    (message,) = parse_qs(url.query)["text"]
    assert (url.scheme, url.netloc, url.path) == ("https", "wa.me", "/96555123456")
    assert ad.reference_number in message
    assert "شقة، غرفتان في السالمية بـ 380 د.ك شهرياً" in message


def test_guest_gets_no_link(client):
    assert request_link(client, create_property_ad()).status_code == 401


@pytest.mark.parametrize("state", [AdState.DRAFT, AdState.PAUSED, AdState.REMOVED])
def test_inactive_ad_has_no_link(sign_in, state):
    assert request_link(sign_in(), create_property_ad(state=state)).status_code == 404


def test_limit_of_50_advertisers_holds_under_concurrent_requests(sign_in):
    seeker = sign_in()
    contact_advertisers(seeker, 48)
    requests = [partial(seeker.post, f"/ads/{create_property_ad().id}/whatsapp") for _ in range(5)]

    responses = run_concurrently(requests)

    assert sort_status_codes(responses) == [200] * 2 + [429] * 3


def test_contacted_advertiser_stays_reachable_at_the_limit(sign_in):
    seeker = sign_in()
    contacted_ads = contact_advertisers(seeker, 50)

    assert request_link(seeker, create_property_ad(contacted_ads[0].owner)).status_code == 200


def test_limit_ends_after_a_day(sign_in):
    seeker, ad = sign_in(), create_property_ad()
    contact_advertisers(seeker, 50)
    assert request_link(seeker, ad).json["code"] == "too_many_contacts"

    with time_machine.travel(get_current_time() + timedelta(days=1)):
        assert request_link(seeker, ad).status_code == 200
