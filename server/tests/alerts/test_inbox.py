from datetime import timedelta

from sqlalchemy import select

from bashirni.core.database import db
from bashirni.matching.models import MatchRecord
from tests.searches.builders import save_search


def list_alerts(client):
    return client.get("/alerts").json["items"]


def list_alerted_ad_ids(client):
    return [int(alert["ad"]["id"]) for alert in list_alerts(client)]


def get_unread_count(client):
    return client.get("/alerts/unread-count").json["unreadCount"]


def test_inbox_lists_each_alerted_ad_once_newest_first(seeker, publish_and_deliver):
    save_search(seeker, maxPrice=450)

    ad_ids = [publish_and_deliver(), publish_and_deliver()]

    assert (list_alerted_ad_ids(seeker), get_unread_count(seeker)) == (ad_ids[::-1], 2)


def test_second_page_continues_the_first(seeker, publish_and_deliver):
    ad_ids = [publish_and_deliver() for _ in range(21)]

    page = seeker.get(f"/alerts?cursor={seeker.get('/alerts').json['nextCursor']}").json

    assert [int(alert["ad"]["id"]) for alert in page["items"]] == ad_ids[:1]


def test_marking_read_leaves_newer_alerts_unread(seeker, publish_and_deliver):
    for _ in range(3):
        publish_and_deliver()

    seeker.post("/alerts/read", json={"upToAlertId": list_alerts(seeker)[1]["id"]})

    assert [alert["isRead"] for alert in list_alerts(seeker)] == [False, True, True]
    assert get_unread_count(seeker) == 1


def test_another_user_can_neither_see_nor_mark_an_alert(seeker, owner, publish_and_deliver):
    publish_and_deliver()

    owner.post("/alerts/read", json={"upToAlertId": list_alerts(seeker)[0]["id"]})

    assert (list_alerts(owner), get_unread_count(seeker)) == ([], 1)


def test_alert_of_a_removed_ad_is_hidden(seeker, owner, publish_and_deliver):
    owner.delete(f"/ads/{publish_and_deliver()}")

    assert (list_alerts(seeker), get_unread_count(seeker)) == ([], 0)


def test_alert_of_a_blocked_advertiser_is_hidden(seeker, owner, publish_and_deliver):
    publish_and_deliver()

    seeker.put(f"/me/blocks/{owner.user_id}")

    assert (list_alerts(seeker), get_unread_count(seeker)) == ([], 0)


def test_pruning_deletes_alerts_older_than_30_days(seeker, clock, tasks, publish_and_deliver):
    publish_and_deliver()
    clock.shift(timedelta(days=2))
    recent_id = publish_and_deliver()
    clock.shift(timedelta(days=29))

    tasks.run("alerts.prune")

    assert list_alerted_ad_ids(seeker) == [recent_id]


def test_pruning_deletes_the_records_of_removed_ads_only(seeker, owner, tasks, publish_and_deliver):
    removed_id, paused_id = publish_and_deliver(), publish_and_deliver()
    owner.delete(f"/ads/{removed_id}")
    owner.post(f"/ads/{paused_id}/pause")

    tasks.run("alerts.prune")

    assert db.session.scalars(select(MatchRecord.ad_id)).all() == [paused_id]
