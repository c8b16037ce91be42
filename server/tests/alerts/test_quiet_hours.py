from datetime import datetime, timedelta

import pytest

from bashirni.alerts.backlog import get_oldest_pending_alert_age
from bashirni.core.clock import KUWAIT_TIME_ZONE


def set_quiet_hours(client, start, end):
    response = client.patch("/me", json={"quietHoursStart": start, "quietHoursEnd": end})
    assert response.status_code == 200


def set_kuwait_time(clock, local_time):
    moment = datetime.fromisoformat(f"2027-01-12T{local_time}").replace(tzinfo=KUWAIT_TIME_ZONE)
    # Given a datetime, time-machine would also change the process's time zone.
    clock.move_to(moment.timestamp(), tick=False)


@pytest.mark.usefixtures("process_time_zone")
@pytest.mark.parametrize(
    ("quiet_hours", "local_time", "expected_push_count"),
    [
        (("23:00", "07:00"), "22:59", 1),
        (("23:00", "07:00"), "23:00", 0),
        (("23:00", "07:00"), "00:30", 0),
        (("23:00", "07:00"), "07:00", 1),
        (("13:00", "16:00"), "13:00", 0),
        (("13:00", "16:00"), "16:00", 1),
        ((None, None), "03:00", 1),
    ],
)
def test_push_is_deferred_inside_quiet_hours_in_kuwait_time(
    seeker, clock, gateways, publish_and_deliver, quiet_hours, local_time, expected_push_count
):
    set_quiet_hours(seeker, *quiet_hours)
    set_kuwait_time(clock, local_time)

    publish_and_deliver()

    assert len(gateways.push.pushes) == expected_push_count


def test_deferred_alerts_arrive_as_one_push_at_the_end(
    seeker, clock, publish_and_deliver, sweep_after, list_pushed_ad_ids
):
    set_quiet_hours(seeker, "23:00", "07:00")
    set_kuwait_time(clock, "00:30")
    ad_ids = [publish_and_deliver() for _ in range(3)]

    set_kuwait_time(clock, "07:00")
    sweep_after(0)
    sweep_after(60)

    assert list_pushed_ad_ids() == [ad_ids[-1]]


def test_turning_quiet_hours_off_releases_a_deferred_push(
    seeker, publish_and_deliver, sweep_after, list_pushed_ad_ids
):
    set_quiet_hours(seeker, "11:00", "16:00")
    ad_id = publish_and_deliver()

    set_quiet_hours(seeker, None, None)
    sweep_after(2)

    assert list_pushed_ad_ids() == [ad_id]


@pytest.mark.parametrize(("local_time", "expected_age_sec"), [("06:00", 0), ("07:01", 60)])
def test_backlog_age_excludes_quiet_hours(
    seeker, clock, publish_and_deliver, local_time, expected_age_sec
):
    set_quiet_hours(seeker, "23:00", "07:00")
    set_kuwait_time(clock, "00:30")
    publish_and_deliver()

    set_kuwait_time(clock, local_time)

    assert get_oldest_pending_alert_age() == timedelta(seconds=expected_age_sec)
