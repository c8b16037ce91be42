from datetime import datetime

from bashirni.core.clock import get_current_time
from bashirni.core.task_queue import list_queue_names
from tests.support.client import run_isolated


class TaskRunner:
    """Replaces the Celery worker: tasks remain queued until a test runs them."""

    def __init__(self, celery):
        self.celery = celery
        self.messages = []

    def run(self, task_name, *args):
        """Run one task, such as a sweep, and nothing that it queues."""
        return run_isolated(self.celery.tasks[task_name], *args)

    def run_queued(self):
        """Run every task that is due, including those that these tasks queue."""
        while message := next(filter(is_due, self.receive_messages()), None):
            self.messages.remove(message)
            self.run(message.headers["task"], *message.payload[0])

    def list_queued(self):
        """Return `(task_name, *args)` for each queued task."""
        return [
            (message.headers["task"], *message.payload[0]) for message in self.receive_messages()
        ]

    def discard_queued(self):
        """Discard every queued task, as a broker restart does."""
        self.receive_messages().clear()

    def receive_messages(self):
        with self.celery.connection_for_read() as connection:
            for queue_name in list_queue_names(self.celery):
                queue = self.celery.amqp.queues[queue_name](connection.default_channel)
                queue.declare()
                while message := queue.get(no_ack=True, accept=["application/json"]):
                    self.messages.append(message)
        return self.messages


def is_due(message):
    eta = message.headers["eta"]
    return eta is None or datetime.fromisoformat(eta) <= get_current_time()
