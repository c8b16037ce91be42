from functools import partial

import pytest

from bashirni.ads.models import AdState
from bashirni.moderation.models import Report
from bashirni.moderation.reports import list_open_reports
from tests.ads.builders import create_car_ad
from tests.support.concurrency import run_concurrently
from tests.support.queries import count_rows
from tests.support.responses import get_field_errors


def report_ad(client, ad, **fields):
    return client.post("/reports", json={"adId": str(ad.id), "reason": "unavailable"} | fields)


def test_report_of_an_ad_names_its_advertiser(sign_in):
    ad = create_car_ad()

    report_ad(sign_in(), ad, note=" انباعت ")

    (report,) = list_open_reports()
    assert (report.ad_id, report.advertiser_id) == (ad.id, ad.owner_id)
    assert (report.reason, report.note) == ("unavailable", "انباعت")


def test_report_of_an_advertiser_names_no_ad(sign_in):
    advertiser_id = create_car_ad().owner_id

    sign_in().post("/reports", json={"advertiserId": str(advertiser_id), "reason": "fraud"})

    (report,) = list_open_reports()
    assert (report.ad_id, report.advertiser_id) == (None, advertiser_id)


def test_pausing_an_ad_does_not_evade_a_report(sign_in):
    assert report_ad(sign_in(), create_car_ad(state=AdState.PAUSED)).status_code == 204


def test_concurrent_repeats_make_one_report(sign_in):
    run_concurrently([partial(report_ad, sign_in(), create_car_ad())] * 6)

    assert count_rows(Report) == 1


def test_repeat_without_a_note_keeps_the_first_note(sign_in):
    reporter, ad = sign_in(), create_car_ad()
    report_ad(reporter, ad, note="انباعت")

    report_ad(reporter, ad)

    assert [report.note for report in list_open_reports()] == ["انباعت"]


def test_reporting_ones_own_ad_is_refused(sign_in):
    owner = sign_in()

    assert report_ad(owner, create_car_ad(owner.user)).json["code"] == "cannot_report_self"


@pytest.mark.parametrize(
    ("target", "expected_errors"),
    [
        ({}, {"adId": ["required"]}),
        ({"adId": "1", "advertiserId": "1"}, {"advertiserId": ["invalid"]}),
    ],
)
def test_report_needs_exactly_one_target(sign_in, target, expected_errors):
    response = sign_in().post("/reports", json={"reason": "other"} | target)

    assert get_field_errors(response) == expected_errors


def test_user_sends_at_most_50_reports_a_day(sign_in):
    reporter, ad = sign_in(), create_car_ad()

    statuses = [report_ad(reporter, ad).status_code for _ in range(51)]

    assert statuses == [204] * 50 + [429]
