from datetime import timedelta

from celery import shared_task

from bashirni.ads import lifecycle

PERIODIC_TASKS = {"ads.remove_abandoned_drafts": timedelta(hours=1)}


@shared_task(name="ads.remove_abandoned_drafts")
def remove_abandoned_drafts() -> None:
    lifecycle.remove_abandoned_drafts()
