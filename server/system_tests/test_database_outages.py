import time
from concurrent.futures import ThreadPoolExecutor

from system_tests.support.database_faults import (
    block_table_writes,
    refuse_connections,
    terminate_connections,
    wait_until_write_is_blocked,
)

TERMINATION_INTERVAL_SEC = 0.5


def test_connection_cut_during_matching_loses_and_repeats_nothing(publisher, database_url):
    with block_table_writes(database_url, "match_record"):
        publisher.publish_ads(5)
        wait_until_write_is_blocked(database_url)
        terminate_connections(database_url, is_blocked=True)
    publisher.publish_ads(5)

    publisher.assert_alerts_delivered()


def test_connections_cut_repeatedly_lose_nothing(publisher, database_url):
    with ThreadPoolExecutor(1) as executor:
        publishing = executor.submit(publisher.publish_ads, 25)
        while not publishing.done():
            terminate_connections(database_url)
            time.sleep(TERMINATION_INTERVAL_SEC)

    # A worker can lose its connection between sending a push and recording the outcome.
    publisher.assert_alerts_delivered(repeatable_ad_ids=publishing.result())


def test_requests_get_503_during_an_outage_and_succeed_after_it(
    deployment, publisher, database_url
):
    with refuse_connections(database_url):
        responses = [publisher.send_publish_request(item.ad_id) for item in publisher.drafts[:15]]
        assert {response.status_code for response in responses} == {503}
        assert deployment.client.get("/health/ready").status_code == 503
        assert deployment.client.get("/health/live").status_code == 200
    publisher.publish_ads(5)

    publisher.assert_alerts_delivered()
