from datetime import timedelta

from celery import shared_task

from bashirni.accounts.rate_limits import delete_expired_events
from bashirni.accounts.sign_in_codes import delete_expired_codes

PERIODIC_TASKS = {"accounts.prune_expired_rows": timedelta(minutes=10)}


@shared_task(name="accounts.prune_expired_rows")
def prune_expired_rows() -> None:
    delete_expired_codes()
    delete_expired_events()
