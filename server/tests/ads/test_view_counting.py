from datetime import UTC, datetime

import pytest
import time_machine

from bashirni.ads.models import AdState
from tests.ads.builders import create_property_ad
from tests.support.concurrency import run_concurrently


@pytest.fixture
def ad(app):
    return create_property_ad()


def record_view(client, ad_id, device_id="device-1"):
    return client.post(f"/ads/{ad_id}/view", headers={"X-Device-Id": device_id})


def test_guest_counts_once_per_device(client, ad):
    for device_id in ("device-1", "device-1", "device-2"):
        assert record_view(client, ad.id, device_id).status_code == 204

    assert ad.view_count == 2


def test_user_counts_once_across_devices(sign_in, ad):
    viewer = sign_in()
    record_view(viewer, ad.id, "device-1")
    record_view(viewer, ad.id, "device-2")

    assert ad.view_count == 1


def test_concurrent_views_count_each_viewer_once(sign_in, ad):
    ad_id, viewers = ad.id, [sign_in() for _ in range(3)]

    run_concurrently([lambda viewer=viewer: record_view(viewer, ad_id) for viewer in viewers * 2])

    assert ad.view_count == 3


def test_signed_in_view_replaces_the_guest_view_of_the_same_device(client, sign_in, ad):
    record_view(client, ad.id)
    record_view(sign_in(), ad.id)

    assert ad.view_count == 1


def test_owner_never_counts(client, sign_in, ad):
    record_view(client, ad.id)
    record_view(sign_in(ad.owner), ad.id)

    assert ad.view_count == 0


def test_guest_without_a_device_id_is_not_counted(client, ad):
    assert client.post(f"/ads/{ad.id}/view").status_code == 204
    assert ad.view_count == 0


def test_oversized_device_id_gets_a_422(client, ad):
    assert record_view(client, ad.id, "x" * 4096).json["fieldErrors"] == {
        "X-Device-Id": ["too_long"]
    }


def test_view_of_a_paused_ad_is_404(client):
    assert record_view(client, create_property_ad(state=AdState.PAUSED).id).status_code == 404


@pytest.mark.usefixtures("process_time_zone")
def test_day_changes_at_midnight_in_kuwait(client, ad):
    view_counts = []
    # 00:00 and 23:59 in Kuwait, then 00:00 of the next day.
    for day, hour, minute in [(1, 21, 0), (2, 20, 59), (2, 21, 0)]:
        with time_machine.travel(datetime(2027, 3, day, hour, minute, tzinfo=UTC).timestamp()):
            record_view(client, ad.id)
        view_counts.append(ad.view_count)

    assert view_counts == [1, 1, 2]
