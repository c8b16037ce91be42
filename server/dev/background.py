"""Runs Celery's workers and beat as threads of the development server."""

from threading import Thread

from celery.beat import Scheduler, Service
from celery.worker import WorkController
from flask import Flask

from bashirni.core.task_queue import DEFAULT_QUEUE, create_celery, list_queue_names

DEFAULT_QUEUE_THREAD_COUNT = 4


def start_background_threads(app: Flask) -> None:
    for queue_name, worker in create_workers(app).items():
        Thread(target=worker.start, name=f"celery-{queue_name}", daemon=True).start()
    beat = Service(app.extensions["celery"], scheduler_cls=Scheduler)
    Thread(target=beat.start, name="celery-beat", daemon=True).start()


def create_workers(app: Flask) -> dict[str, WorkController]:
    """Create one worker per queue, as in production, so that a transcode never delays an alert."""
    queue_names = list_queue_names(app.extensions["celery"])
    return {queue_name: create_worker(app, queue_name) for queue_name in queue_names}


def create_worker(app: Flask, queue_name: str) -> WorkController:
    # Celery stores a worker's queue selection in its application, so each worker has its own.
    celery = create_celery(app)
    # The in-memory broker's default interval delays each task by over a second.
    celery.conf.broker_transport_options = {"polling_interval": 0.02}
    # With a prefetch limit, a worker on this broker pauses 2 s whenever it reaches the limit.
    celery.conf.worker_prefetch_multiplier = 0
    return celery.WorkController(
        hostname=queue_name,
        pool_cls="threads",
        concurrency=DEFAULT_QUEUE_THREAD_COUNT if queue_name == DEFAULT_QUEUE else 1,
        queues=[queue_name],
    )
