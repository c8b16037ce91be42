import pytest

from benchmarks.deployment import WORKER_NAMES
from benchmarks.processes import wait_until
from system_tests.support.database_faults import block_table_writes, wait_until_write_is_blocked


def kill_workers(deployment):
    for name in WORKER_NAMES:
        deployment.processes[name].kill()


def start_workers(deployment):
    for name in WORKER_NAMES:
        deployment.processes[name].start()


@pytest.mark.parametrize(
    "table_name", ["match_record", "push_window"], ids=["during matching", "before sending"]
)
def test_worker_killed_in_a_job_loses_and_repeats_nothing(
    deployment, publisher, database_url, table_name
):
    with block_table_writes(database_url, table_name):
        publisher.publish_ads(5)
        wait_until_write_is_blocked(database_url)
        kill_workers(deployment)
    publisher.publish_ads(5)
    start_workers(deployment)
    publisher.publish_ads(5)

    publisher.assert_alerts_delivered()


def test_worker_killed_before_the_relays_reply_repeats_only_that_push(deployment, publisher):
    deployment.relay.reply_delay_sec = 60
    [ad_id] = publisher.publish_ads(1)
    wait_until(lambda: publisher.list_pushes(ad_id), "the relay to receive the push")
    kill_workers(deployment)
    deployment.relay.reply_delay_sec = 0
    publisher.publish_ads(5)
    start_workers(deployment)
    publisher.publish_ads(5)

    publisher.assert_alerts_delivered(repeatable_ad_ids=[ad_id])
    assert len(publisher.list_pushes(ad_id)) == 2
