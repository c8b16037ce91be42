from dev.background import create_workers


def test_each_queue_has_its_own_worker(app):
    workers = create_workers(app).values()

    consumed_queues = [list(worker.app.amqp.queues.consume_from) for worker in workers]

    assert consumed_queues == [["default"], ["transcoding"]]
