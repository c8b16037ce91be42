from benchmarks.processes import wait_until
from system_tests.support.api_user import ApiUser
from system_tests.support.live_updates import listen_for_live_updates

SENTENCE = "أبي شقة غرفتين بالسالمية ما تتعدى ٤٠٠"


def assert_primary_flow_works(deployment, sms_server):
    """A seeker saves a search, an advertiser publishes a match, and the seeker makes contact."""
    client = deployment.client
    seeker = ApiUser(client).sign_in(sms_server, "55123456")
    seeker.call_api("PUT", "/me/push-token", json={"token": "seeker", "platform": "ios"})
    criteria = seeker.call_api("POST", "/searches/parse", json={"text": SENTENCE})["criteria"]
    seeker.call_api("POST", "/searches", json=criteria)

    with listen_for_live_updates(deployment.socket_url, seeker.token) as update_received:
        ad = ApiUser(client).sign_in(sms_server, "66123456").publish_apartment()
        assert update_received.wait(timeout=60)
    wait_until(lambda: deployment.relay.pushes, "a push")

    assert [(push.token, push.ad_id) for push in deployment.relay.pushes] == [("seeker", ad["id"])]
    assert seeker.list_badge_counts() == [1]
    assert client.get(ad["media"][0]["thumbnailUrl"]).headers["Content-Type"] == "image/webp"
    assert "wa.me/96566123456" in seeker.call_api("POST", f"/ads/{ad['id']}/whatsapp")["url"]
    assert "السالمية" in client.get(ad["shareUrl"]).text
    assert client.get("/privacy").status_code == 200
