"""Alert work that is waiting: the sweep requeues it, and health checks report its age."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Select, func, select

from bashirni.accounts.models import User
from bashirni.ads.models import Ad, AdState, MatchJob
from bashirni.alerts.models import PendingPush
from bashirni.alerts.quiet_hours import build_last_quiet_hours_end, build_quiet_hours_condition
from bashirni.core.clock import get_current_time
from bashirni.core.database import db
from bashirni.core.task_queue import enqueue_task

# A younger job's own task is probably still in the queue.
REQUEUE_AGE = timedelta(seconds=1)
MAX_REQUEUED_JOBS = 200


def requeue_match_jobs() -> None:
    """Queue a task for each overdue job, in case the broker or a worker lost the first one."""
    statement = (
        select_runnable_jobs()
        .where(MatchJob.created_at <= get_current_time() - REQUEUE_AGE)
        .order_by(MatchJob.created_at)
        .limit(MAX_REQUEUED_JOBS)
    )
    for job in db.session.scalars(statement).all():
        enqueue_task("alerts.match_ad", job.ad_id)


def get_oldest_pending_alert_age() -> timedelta:
    """Return how long the oldest job or push has waited. Quiet hours do not count as waiting."""
    now = get_current_time()
    oldest_job = select_runnable_jobs().with_only_columns(func.min(MatchJob.created_at))
    oldest_push = (
        select(func.min(build_push_wait_start(now)))
        .join_from(PendingPush, User)
        .where(~build_quiet_hours_condition(now))
    )
    oldest_time = func.least(oldest_job.scalar_subquery(), oldest_push.scalar_subquery())
    return now - (db.session.scalar(select(oldest_time)) or now)


def build_push_wait_start(now: datetime) -> ColumnElement[datetime]:
    """Return the creation of a `PendingPush`, or the end of its `User`'s quiet hours if later."""
    return func.greatest(PendingPush.created_at, build_last_quiet_hours_end(now))


def select_runnable_jobs() -> Select[MatchJob]:
    return select(MatchJob).join(Ad, Ad.id == MatchJob.ad_id).where(Ad.state == AdState.ACTIVE)
