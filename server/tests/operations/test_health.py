import pytest

from tests.ads.builders import publish_ad


@pytest.fixture
def client_without_database(create_other_app, closed_port):
    return create_other_app(database_url=f"postgresql://127.0.0.1:{closed_port}/x").test_client()


def test_liveness_does_not_depend_on_the_database(client_without_database):
    assert client_without_database.get("/health/live").status_code == 200


def test_readiness_fails_without_the_database(client_without_database):
    assert client_without_database.get("/health/ready").status_code == 503


def test_readiness_reports_the_age_of_the_oldest_pending_alert(client, sign_in, clock):
    publish_ad(sign_in())
    clock.shift(59)
    publish_ad(sign_in())

    assert client.get("/health/ready").json == {"status": "ok", "oldestPendingAlertAgeSec": 59}


def test_readiness_fails_when_workers_are_stopped_for_60_seconds(client, sign_in, clock):
    publish_ad(sign_in())
    clock.shift(60)

    response = client.get("/health/ready")

    assert response.status_code == 503
    assert "is 60 s old" in response.json["message"]


def test_late_alert_does_not_fail_the_load_balancers_check(client, sign_in, clock):
    publish_ad(sign_in())
    clock.shift(60)

    assert client.get("/health").status_code == 200


def test_readiness_recovers_when_the_workers_catch_up(client, sign_in, clock, tasks):
    publish_ad(sign_in())
    clock.shift(60)

    tasks.run_queued()

    assert client.get("/health/ready").json["oldestPendingAlertAgeSec"] == 0
