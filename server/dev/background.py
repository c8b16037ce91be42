"""Runs Celery's workers and beat as threads of the development server."""

from threading import Thread

from celery import Celery
from celery.beat import Scheduler, Service

from bashirni.core.task_queue import list_queue_names

WORKER_THREAD_COUNT = 6


def start_background_threads(celery: Celery) -> None:
    # The in-memory broker's default interval delays each task by over a second.
    celery.conf.broker_transport_options = {"polling_interval": 0.02}
    # With a prefetch limit, a worker on this broker pauses 2 s whenever it reaches the limit.
    celery.conf.worker_prefetch_multiplier = 0
    worker = celery.WorkController(
        pool_cls="threads", concurrency=WORKER_THREAD_COUNT, queues=list_queue_names(celery)
    )
    beat = Service(celery, scheduler_cls=Scheduler)
    Thread(target=worker.start, name="celery-worker", daemon=True).start()
    Thread(target=beat.start, name="celery-beat", daemon=True).start()
