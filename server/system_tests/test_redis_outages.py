import signal
from statistics import median

from system_tests.support.live_updates import listen_for_live_updates

MAX_MEDIAN_RESPONSE_TIME_SEC = 1
# Leaves room for a busy machine. A request that waits for Redis takes far longer.
MAX_RESPONSE_TIME_SEC = 5


def assert_api_answers_promptly(publisher):
    publisher.publish_ads(10)
    responses = [publisher.deployment.client.get("/ads?category=car") for _ in range(10)]
    browse_durations_sec = [item.raise_for_status().elapsed.total_seconds() for item in responses]
    for durations_sec in (publisher.publish_durations_sec[-10:], browse_durations_sec):
        assert median(durations_sec) < MAX_MEDIAN_RESPONSE_TIME_SEC
        assert max(durations_sec) < MAX_RESPONSE_TIME_SEC


def test_frozen_redis_delays_alerts_but_not_requests(deployment, publisher):
    redis = deployment.processes["redis"]

    redis.send_signal(signal.SIGSTOP)
    assert_api_answers_promptly(publisher)
    redis.send_signal(signal.SIGCONT)
    publisher.publish_ads(5)

    publisher.assert_alerts_delivered()


def test_redis_that_freezes_stops_and_restarts_empty_loses_no_alert(deployment, publisher):
    redis = deployment.processes["redis"]

    redis.send_signal(signal.SIGSTOP)
    publisher.publish_ads(5)
    redis.kill()
    assert_api_answers_promptly(publisher)
    redis.start()
    publisher.publish_ads(5)

    publisher.assert_alerts_delivered()


def test_live_updates_resume_on_an_open_connection_after_a_redis_restart(deployment, publisher):
    redis = deployment.processes["redis"]
    with listen_for_live_updates(deployment.socket_url, publisher.inbox_seeker.token) as received:
        redis.kill()
        redis.start()

        # An update is lost if it precedes the socket process's new subscription.
        while publisher.drafts and not received.wait(timeout=1):
            publisher.publish_ads(1)

        assert received.is_set()
