"""The merge window, and the checks that precede a send."""

from datetime import timedelta

import pytest

from bashirni.alerts.models import PendingPush
from bashirni.alerts.push_text import format_other_ad_count
from bashirni.core.clock import get_current_time
from tests.searches.builders import list_new_counts
from tests.support.queries import count_rows


def test_push_says_what_where_and_how_much(seeker, gateways, publish_and_deliver):
    publish_and_deliver()

    assert gateways.push.pushes[0].message.body == "شقة، غرفتان في السالمية بـ 380 د.ك شهرياً"


def test_ad_inside_the_window_waits_for_its_end(
    seeker, publish_and_deliver, sweep_after, list_pushed_ad_ids
):
    first_id, second_id = publish_and_deliver(), publish_and_deliver()

    sweep_after(20)
    assert list_pushed_ad_ids() == [first_id]
    sweep_after(10)
    assert list_pushed_ad_ids() == [first_id, second_id]


def test_merged_push_opens_the_newest_ad_and_counts_the_others(
    seeker, gateways, publish_and_deliver, sweep_after
):
    ad_ids = [publish_and_deliver() for _ in range(4)]

    sweep_after(30)

    message = gateways.push.pushes[-1].message
    assert message.ad_id == ad_ids[-1]
    assert message.body.endswith("وإعلانان آخران")


def test_80_ads_within_a_minute_give_a_few_timely_pushes_and_a_badge_of_80(
    seeker, clock, gateways, publish_and_deliver, sweep_after
):
    start_time = get_current_time()
    publish_times_by_ad_id = {}
    for step in range(130):
        clock.move_to(start_time + step * timedelta(seconds=0.75), tick=False)
        if step < 80:
            publish_times_by_ad_id[publish_and_deliver()] = get_current_time()
        sweep_after(0)

    pushes = gateways.push.pushes
    delays = [
        next(push.sent_at for push in pushes if push.message.ad_id >= ad_id) - publish_time
        for ad_id, publish_time in publish_times_by_ad_id.items()
    ]
    assert len(pushes) == 3
    assert max(delays) <= timedelta(seconds=60)
    assert list_new_counts(seeker) == [80]


OBSOLETING_CHANGES = {
    "ad_paused": lambda seeker, owner, ad_id: owner.post(f"/ads/{ad_id}/pause"),
    "ad_deleted": lambda seeker, owner, ad_id: owner.delete(f"/ads/{ad_id}"),
    "price_raised": lambda seeker, owner, ad_id: owner.patch(f"/ads/{ad_id}", json={"price": 430}),
    "owner_blocked": lambda seeker, owner, ad_id: seeker.put(f"/me/blocks/{owner.user_id}"),
    "search_deleted": lambda seeker, *_: seeker.delete(seeker.search_url),
    "search_alerts_off": lambda seeker, *_: seeker.patch(
        seeker.search_url, json={"alertsOn": False}
    ),
    "main_switch_off": lambda seeker, *_: seeker.patch("/me", json={"alertsEnabled": False}),
    "signed_out": lambda seeker, *_: seeker.post("/auth/sign-out"),
}


@pytest.mark.parametrize("change_name", OBSOLETING_CHANGES)
def test_pending_push_is_dropped_when_it_no_longer_applies(
    seeker, owner, publish_and_deliver, sweep_after, list_pushed_ad_ids, change_name
):
    sent_id, pending_id = publish_and_deliver(), publish_and_deliver()

    OBSOLETING_CHANGES[change_name](seeker, owner, pending_id)
    sweep_after(30)

    assert (list_pushed_ad_ids(), count_rows(PendingPush)) == ([sent_id], 0)


@pytest.mark.parametrize(
    ("count", "expected"),
    [
        (1, "إعلان آخر"),
        (2, "إعلانان آخران"),
        (3, "3 إعلانات أخرى"),
        (11, "11 إعلاناً آخر"),
        (100, "100 إعلان آخر"),
        (103, "103 إعلانات أخرى"),
    ],
)
def test_other_ad_count_uses_arabic_plural_forms(count, expected):
    assert format_other_ad_count(count) == expected
