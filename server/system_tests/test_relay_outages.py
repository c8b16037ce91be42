from http import HTTPStatus

from sqlalchemy import func, select

from bashirni.alerts.models import PendingPush
from bashirni.core.database import db
from bashirni.gateways.gorush import REQUEST_TIMEOUT_SEC
from benchmarks.processes import wait_until


def count_failed_pushes():
    with db.engine.connect() as connection:
        return connection.scalar(select(func.count()).where(PendingPush.failed_attempt_count > 0))


def test_relay_that_times_out_then_answers_503_repeats_only_timed_out_pushes(deployment, publisher):
    relay = deployment.relay

    relay.reply_delay_sec = 2 * REQUEST_TIMEOUT_SEC
    timed_out_ad_ids = publisher.publish_ads(3)
    wait_until(lambda: count_failed_pushes() == 3, "3 pushes to time out")
    relay.status, relay.reply_delay_sec = HTTPStatus.SERVICE_UNAVAILABLE, 0
    publisher.publish_ads(5)
    wait_until(lambda: count_failed_pushes() == 8, "5 more pushes to be refused")
    relay.status = HTTPStatus.OK
    publisher.publish_ads(5)

    publisher.assert_alerts_delivered(repeatable_ad_ids=timed_out_ad_ids)
    assert [len(publisher.list_pushes(ad_id)) for ad_id in timed_out_ad_ids] == [2, 2, 2]
