from datetime import timedelta

from celery import shared_task

from bashirni.core.task_queue import enqueue_task
from bashirni.deletion import service

PERIODIC_TASKS = {"deletion.retry_purges": timedelta(minutes=5)}


@shared_task(name="deletion.purge_account")
def purge_account(user_id: int) -> None:
    service.purge_account(user_id)


@shared_task(name="deletion.retry_purges")
def retry_purges() -> None:
    """Queue the purges that failed or that the broker lost."""
    for user_id in service.list_deleted_user_ids():
        enqueue_task("deletion.purge_account", user_id)
