from prometheus_client.parser import text_string_to_metric_families

from benchmarks.processes import wait_until
from system_tests.support.api_user import ApiUser
from tests.media.builders import encode_video


def read_metric(deployment, name, **labels):
    text = deployment.client.get(f"{deployment.metrics_url}/metrics").raise_for_status().text
    samples = (item for family in text_string_to_metric_families(text) for item in family.samples)
    return next((item.value for item in samples if (item.name, item.labels) == (name, labels)), 0)


def test_metrics_combine_the_api_processes_and_the_workers(deployment, publisher):
    expected_counts = (len(publisher.published), len(publisher.published))
    labels = {"method": "POST", "route": "/ads/<id:ad_id>/publish", "status": "200"}

    assert expected_counts == (
        read_metric(deployment, "bashirni_request_duration_seconds_count", **labels),
        read_metric(deployment, "bashirni_alert_latency_seconds_count"),
    )


def test_video_waits_for_the_transcoding_worker_and_is_then_replaced(deployment, sms_server):
    advertiser = ApiUser(deployment.client).sign_in(sms_server, "66123456")
    ad_id = advertiser.publish_apartment()["id"]
    deployment.processes["media-worker"].kill()
    video = advertiser.upload_media(ad_id, "video", encode_video(codec="hevc"))

    def is_video_replaced():
        return advertiser.call_api("GET", f"/ads/{ad_id}")["media"][-1]["url"] != video["url"]

    assert read_metric(deployment, "bashirni_queue_age_seconds", queue="transcoding") > 0
    deployment.processes["media-worker"].start()
    wait_until(is_video_replaced, "the transcoded video")
    assert read_metric(deployment, "bashirni_queue_age_seconds", queue="transcoding") == 0
