from prometheus_client import REGISTRY

from bashirni.operations.commands import create_registry
from tests.ads.builders import create_car_ad, publish_ad
from tests.media.builders import encode_video, upload_media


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
