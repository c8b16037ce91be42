"""The age of waiting work. It is read from the database, so it includes tasks that Redis lost."""

from collections.abc import Iterator
from datetime import datetime, timedelta

import structlog
from flask import Flask
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.registry import Collector
from sqlalchemy import Select, func, select
from sqlalchemy.exc import OperationalError

from bashirni.accounts.models import User
from bashirni.ads.media_models import Media
from bashirni.alerts.backlog import get_oldest_pending_alert_age
from bashirni.core.clock import get_current_time
from bashirni.core.database import db
from bashirni.media.transcoding import build_due_condition

logger = structlog.get_logger(__name__)


class QueueAgeCollector(Collector):
    def __init__(self, app: Flask) -> None:
        self._app = app

    def collect(self) -> Iterator[GaugeMetricFamily]:
        """Yield nothing when the database is down, so that the other metrics are still served."""
        try:
            with self._app.app_context():
                ages_by_queue = measure_queue_ages()
        except OperationalError as error:
            logger.error("database_unavailable", exc_info=error)
            return
        gauge = GaugeMetricFamily(
            "bashirni_queue_age_seconds", "Age of the oldest waiting item.", labels=["queue"]
        )
        for queue_name, age in ages_by_queue.items():
            gauge.add_metric([queue_name], age.total_seconds())
        yield gauge


def measure_queue_ages() -> dict[str, timedelta]:
    oldest_transcode = select(func.min(Media.transcode_due_at)).where(build_due_condition())
    return {
        "alerts": get_oldest_pending_alert_age(),
        "transcoding": measure_age(oldest_transcode),
        "account_deletion": measure_age(select(func.min(User.deleted_at))),
    }


def measure_age(oldest_time: Select[datetime | None]) -> timedelta:
    now = get_current_time()
    return now - (db.session.scalar(oldest_time) or now)
