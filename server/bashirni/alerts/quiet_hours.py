"""Quiet hours as SQL expressions over `User`, in Kuwait time whatever the server's time zone."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, DateTime, and_, case, false, func, literal, or_

from bashirni.accounts.models import User
from bashirni.core.clock import KUWAIT_TIME_ZONE


def build_quiet_hours_condition(now: datetime) -> ColumnElement[bool]:
    local_time = now.astimezone(KUWAIT_TIME_ZONE).time()
    start, end = User.quiet_hours_start, User.quiet_hours_end
    return case(
        (start < end, and_(start <= local_time, end > local_time)),
        (start > end, or_(start <= local_time, end > local_time)),
        else_=false(),
    )


def build_last_quiet_hours_end(now: datetime) -> ColumnElement[datetime]:
    """Return the latest end of the user's quiet hours up to `now`; NULL when they are off."""
    local_now = now.astimezone(KUWAIT_TIME_ZONE)
    has_ended_today = User.quiet_hours_end <= local_now.time()
    day = case(
        (has_ended_today, literal(local_now.date())),
        else_=literal(local_now.date() - timedelta(days=1)),
    )
    local_end = day.op("+")(User.quiet_hours_end)
    return func.timezone(KUWAIT_TIME_ZONE.key, local_end, type_=DateTime(timezone=True))
