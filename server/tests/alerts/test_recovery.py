"""Repeated, concurrent and lost tasks."""

import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import delete, text

from bashirni.accounts.models import User
from bashirni.alerts import delivery
from bashirni.alerts.backlog import get_oldest_pending_alert_age
from bashirni.alerts.models import Alert
from bashirni.alerts.push_windows import claim_users
from bashirni.core.clock import get_current_time
from bashirni.core.database import db
from bashirni.matching.models import MatchRecord
from bashirni.searches.models import SavedSearch
from tests.ads.builders import publish_ad
from tests.searches.builders import list_new_counts, save_search
from tests.support.concurrency import run_concurrently
from tests.support.queries import count_rows


def wait_until_blocking_another_transaction(connection):
    statement = text(
        "SELECT EXISTS (SELECT FROM pg_locks"
        " WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
    )
    for _ in range(1000):
        if connection.scalar(statement):
            return
        time.sleep(0.01)
    pytest.fail("No transaction waited for this connection's locks within 10 s.")


def test_running_every_task_twice_gives_one_record_badge_and_push(
    seeker, owner, tasks, sweep_after, list_pushed_ad_ids
):
    ad_id = int(publish_ad(owner)["id"])

    for task in [("alerts.match_ad", ad_id), ("alerts.send_pushes",)]:
        tasks.run(*task)
        tasks.run(*task)
    sweep_after(60)

    assert (count_rows(MatchRecord), count_rows(Alert), list_new_counts(seeker)) == (1, 1, [1])
    assert list_pushed_ad_ids() == [ad_id]


def test_concurrent_workers_give_one_push(seeker, owner, tasks, list_pushed_ad_ids):
    ad_id = int(publish_ad(owner)["id"])

    run_concurrently([partial(tasks.run, "alerts.match_ad", ad_id)] * 4)
    run_concurrently([partial(tasks.run, "alerts.send_pushes")] * 4)

    assert (count_rows(Alert), list_pushed_ad_ids()) == (1, [ad_id])


def test_sweep_recovers_a_lost_match_task(seeker, owner, tasks, sweep_after, list_pushed_ad_ids):
    ad_id = int(publish_ad(owner)["id"])
    tasks.discard_queued()

    sweep_after(2)

    assert list_pushed_ad_ids() == [ad_id]


def test_sweep_recovers_a_lost_send_task(seeker, owner, tasks, sweep_after, list_pushed_ad_ids):
    ad_id = int(publish_ad(owner)["id"])
    tasks.run("alerts.match_ad", ad_id)
    tasks.discard_queued()

    sweep_after(2)

    assert list_pushed_ad_ids() == [ad_id]


def test_push_of_a_sender_that_stopped_after_claiming_is_sent_when_the_lease_ends(
    seeker, owner, tasks, sweep_after, list_pushed_ad_ids
):
    ad_id = int(publish_ad(owner)["id"])
    tasks.run("alerts.match_ad", ad_id)
    claim_users([seeker.user_id], get_current_time())

    sweep_after(2)
    assert list_pushed_ad_ids() == []
    sweep_after(28)
    assert list_pushed_ad_ids() == [ad_id]


@pytest.mark.parametrize("deleted_model", [SavedSearch, User])
def test_deletion_during_matching_does_not_affect_other_users(
    seeker, sign_in_device, owner, tasks, list_pushed_ad_ids, deleted_model
):
    other_seeker = sign_in_device("other")
    row_ids = {SavedSearch: int(save_search(other_seeker)), User: other_seeker.user_id}
    ad_id = int(publish_ad(owner)["id"])

    with ThreadPoolExecutor() as executor, db.engine.connect() as connection:
        connection.execute(delete(deleted_model).filter_by(id=row_ids[deleted_model]))
        matching = executor.submit(tasks.celery.tasks["alerts.match_ad"], ad_id)
        wait_until_blocking_another_transaction(connection)
        connection.commit()
        matching.result()
    tasks.run_queued()

    assert (list_pushed_ad_ids(), list_pushed_ad_ids("other")) == ([ad_id], [])


def test_full_batch_queues_the_next_one(sign_in_device, gateways, publish_and_deliver, monkeypatch):
    monkeypatch.setattr(delivery, "USERS_PER_BATCH", 2)
    tokens = [f"token-{index}" for index in range(5)]
    for token in tokens:
        save_search(sign_in_device(token))

    publish_and_deliver()

    assert sorted(push.message.token for push in gateways.push.pushes) == tokens


def test_backlog_age_is_that_of_the_oldest_waiting_job(seeker, owner, clock):
    clock.move_to(time.time() // 1 + 1, tick=False)
    publish_ad(owner)

    clock.shift(45)

    assert get_oldest_pending_alert_age() == timedelta(seconds=45)


def test_job_of_a_paused_ad_is_not_backlog(owner, clock):
    owner.post(f"/ads/{publish_ad(owner)['id']}/pause")

    clock.shift(45)

    assert get_oldest_pending_alert_age() == timedelta(0)
