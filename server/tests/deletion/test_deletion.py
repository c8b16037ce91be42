import pytest
from sqlalchemy import select

from bashirni.accounts.models import User
from bashirni.core.database import Base, db
from bashirni.core.settings import get_settings
from bashirni.moderation.actions import Decision, dismiss_report
from bashirni.moderation.reports import list_open_reports
from tests.accounts.sign_in_steps import request_code, sign_in_with_code
from tests.ads.builders import list_ad_ids, publish_ad
from tests.support.queries import count_rows

# These hold keyed hashes only. All but `ban` are pruned within a day.
TABLES_WITHOUT_USER = {"ban", "rate_limit_event", "sign_in_code"}
USER_TABLE_NAMES = sorted(set(Base.metadata.tables) - TABLES_WITHOUT_USER)


def has_cascade_path_from_user(table):
    return table is User.__table__ or any(
        key.ondelete == "CASCADE" and has_cascade_path_from_user(key.column.table)
        for key in table.foreign_keys
    )


def list_filled_user_tables():
    return [name for name in USER_TABLE_NAMES if count_rows(Base.metadata.tables[name])]


def list_ad_ids_with_files():
    directory = get_settings().media_directory
    return {path.relative_to(directory).parts[0] for path in directory.rglob("*")}


def fill_remaining_tables(first, second, tasks):
    """Leave a row in the tables that a finished scenario empties or never uses."""
    dismiss_report(list_open_reports()[0].id, Decision("operator", "لا مخالفة"))
    # The merge window of the first alert keeps this second push pending.
    publish_ad(first.client)
    tasks.run_queued()
    publish_ad(second.client)
    second.client.put(f"/me/blocks/{first.client.user_id}")


@pytest.mark.parametrize("table_name", USER_TABLE_NAMES)
def test_deleting_a_user_cascades_to_the_table(table_name):
    assert has_cascade_path_from_user(Base.metadata.tables[table_name])


def test_deleting_both_users_empties_every_table_and_the_storage(participants, tasks):
    fill_remaining_tables(*participants, tasks)
    assert list_filled_user_tables() == USER_TABLE_NAMES, "Add the new table to the scenario."

    for participant in participants:
        participant.client.delete("/me")
    tasks.run_queued()

    assert (list_filled_user_tables(), list_ad_ids_with_files()) == ([], set())


def test_purge_keeps_the_other_users_ads_files_and_searches(participants, tasks):
    deleted, other = participants

    deleted.client.delete("/me")
    tasks.run_queued()

    assert list_ad_ids(other.client) == [int(other.ad_id)]
    assert list_ad_ids_with_files() == {other.ad_id}
    assert other.client.get(f"/searches/{other.search_id}").status_code == 200


def test_acceptance_check_12_ads_vanish_before_the_purge(participants, client):
    deleted, other = participants

    assert deleted.client.delete("/me").status_code == 202

    assert list_ad_ids(client) == [int(other.ad_id)]
    assert other.client.get("/alerts").json["items"] == []


def test_acceptance_check_12_same_number_starts_an_empty_account(participants, client, tasks):
    deleted, _ = participants
    deleted.client.delete("/me")

    result = sign_in_with_code(client, deleted.phone).json
    tasks.run_queued()

    headers = {"Authorization": f"Bearer {result['token']}"}
    assert result["user"]["displayName"] is None
    for path in ("/me/ads", "/searches", "/alerts", "/me/favourites"):
        assert client.get(path, headers=headers).json["items"] == []


def test_searches_stop_counting_as_demand_before_the_purge(participants):
    deleted, other = participants
    stats_path = f"/ads/{other.ad_id}/stats"
    initial_count = other.client.get(stats_path).json["matchingSearchCount"]

    deleted.client.delete("/me")

    assert other.client.get(stats_path).json["matchingSearchCount"] == initial_count - 1


def test_every_device_is_signed_out(sign_in):
    phone = sign_in()
    tablet = sign_in(phone.user)

    phone.delete("/me")

    assert tablet.get("/me").status_code == 401


def test_deletion_does_not_reset_the_code_quota(client, tasks, override_settings):
    override_settings(code_requests_per_phone_per_day=1)
    token = sign_in_with_code(client).json["token"]
    client.delete("/me", headers={"Authorization": f"Bearer {token}"})
    tasks.run_queued()

    assert request_code(client).status_code == 429


def test_sweep_purges_an_account_whose_task_was_lost(sign_in, tasks):
    sign_in().delete("/me")
    tasks.discard_queued()

    tasks.run("deletion.retry_purges")
    tasks.run_queued()

    assert count_rows(User) == 0


def test_storage_failure_keeps_the_account_for_a_retry(participants, gateways, tasks, monkeypatch):
    def raise_error(prefix):
        raise OSError("The storage is unavailable.")

    deleted, _ = participants
    deleted.client.delete("/me")
    monkeypatch.setattr(gateways.storage, "delete_directory", raise_error)

    with pytest.raises(OSError, match="unavailable"):
        tasks.run("deletion.purge_account", deleted.client.user_id)

    assert deleted.client.user_id in db.session.scalars(select(User.id)).all()


def test_purge_task_leaves_an_account_that_was_not_deleted(participants, tasks):
    first, second = participants

    tasks.run("deletion.purge_account", first.client.user_id)

    assert count_rows(User) == 2
    assert list_ad_ids_with_files() == {first.ad_id, second.ad_id}
