from datetime import UTC, datetime, timedelta

import pytest
from prometheus_client import REGISTRY

from bashirni.operations.commands import create_registry
from tests.ads.builders import create_car_ad, publish_ad
from tests.media.builders import encode_video
from tests.media.upload_steps import upload_media
from tests.searches.builders import save_search


def count_requests(method, route, status):
    labels = {"method": method, "route": route, "status": status}
    return REGISTRY.get_sample_value("bashirni_request_duration_seconds_count", labels) or 0


def get_queue_age(app, sample_directory, queue_name):
    registry = create_registry(app, sample_directory)
    return registry.get_sample_value("bashirni_queue_age_seconds", {"queue": queue_name})


def test_request_is_counted_under_its_route_pattern(client):
    initial_count = count_requests("GET", "/ads/<id:ad_id>", "200")

    client.get(f"/ads/{create_car_ad().id}")

    assert count_requests("GET", "/ads/<id:ad_id>", "200") == initial_count + 1


def test_unknown_paths_and_methods_share_one_time_series(client):
    initial_count = count_requests("", "", "404")

    client.get("/first")
    client.open("/second", method="INVENTED")

    assert count_requests("", "", "404") == initial_count + 2


def test_api_does_not_serve_metrics(client):
    assert client.get("/metrics").status_code == 404


@pytest.fixture
def seeker(sign_in):
    seeker = sign_in()
    seeker.put("/me/push-token", json={"token": "seeker", "platform": "ios"})
    save_search(seeker)
    return seeker


def sum_alert_latencies():
    return REGISTRY.get_sample_value("bashirni_alert_latency_seconds_sum")


def test_alert_latency_starts_at_publishing(clock, seeker, sign_in, tasks):
    initial_sum = sum_alert_latencies()
    publish_ad(sign_in())
    clock.shift(12)

    tasks.run_queued()

    assert sum_alert_latencies() - initial_sum == pytest.approx(12)


def test_alert_latency_excludes_quiet_hours(clock, sign_in, tasks, seeker):
    seeker.patch("/me", json={"quietHoursStart": "23:00", "quietHoursEnd": "07:00"})
    clock.move_to(datetime(2100, 1, 1, 3, tzinfo=UTC))  # 06:00 in Kuwait
    initial_sum = sum_alert_latencies()
    publish_ad(sign_in())
    tasks.run_queued()
    clock.shift(timedelta(hours=1, seconds=2))

    tasks.run("alerts.sweep")

    assert sum_alert_latencies() - initial_sum == pytest.approx(2)


def test_alert_queue_age_is_that_of_the_waiting_ad(app, sign_in, clock, tmp_path):
    publish_ad(sign_in())
    clock.shift(12)

    assert get_queue_age(app, tmp_path, "alerts") == 12


def test_transcoding_queue_age_is_that_of_the_waiting_video(app, sign_in, clock, tmp_path):
    advertiser = sign_in()
    ad = create_car_ad(advertiser.user)
    upload_media(advertiser, ad.id, encode_video(codec="hevc"), kind="video")
    clock.shift(12)

    assert get_queue_age(app, tmp_path, "transcoding") == 12


def test_deletion_queue_age_is_that_of_the_unpurged_account(app, sign_in, clock, tmp_path):
    sign_in().delete("/me")
    clock.shift(12)

    assert get_queue_age(app, tmp_path, "account_deletion") == 12


def test_queue_age_is_absent_without_the_database(create_other_app, closed_port, tmp_path):
    app = create_other_app(database_url=f"postgresql://127.0.0.1:{closed_port}/x")

    assert get_queue_age(app, tmp_path, "alerts") is None


def test_metrics_server_names_the_missing_variable(app):
    result = app.test_cli_runner().invoke(args=["operations", "serve-metrics"])

    assert result.exit_code == 2
    assert "PROMETHEUS_MULTIPROC_DIR" in result.output
