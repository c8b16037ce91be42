from datetime import timedelta

from celery import shared_task

from bashirni.operations.pruning import delete_old_views

PERIODIC_TASKS = {"operations.prune_views": timedelta(hours=6)}


@shared_task(name="operations.prune_views")
def prune_views() -> None:
    delete_old_views()
