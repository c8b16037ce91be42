"""Sliding-window rate limits, kept in PostgreSQL so that every process shares them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus

from sqlalchemy import delete, select

from bashirni.accounts.models import RateLimitEvent
from bashirni.core.clock import get_current_time
from bashirni.core.database import acquire_transaction_lock, db
from bashirni.core.errors import ApiError, ErrorCode
from bashirni.core.hashing import compute_keyed_hash


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    error_code: ErrorCode


def consume_rate_limit(
    limit: RateLimit, key: int | str, *, subject: int | None = None
) -> RateLimitEvent:
    """Count one action of `key` in the current transaction, or raise the limit's ApiError.

    Actions with the same `subject` count once within the window. Other transactions that use
    the same limit and key wait until this one ends, and a rollback refunds the action.
    """
    key_hash = compute_keyed_hash(limit.name, str(key))
    subject_hash = None if subject is None else compute_keyed_hash(key_hash, str(subject))
    acquire_transaction_lock(key_hash)
    events = db.session.scalars(
        select(RateLimitEvent)
        .where(RateLimitEvent.key_hash == key_hash, RateLimitEvent.expires_at > get_current_time())
        .order_by(RateLimitEvent.expires_at)
    ).all()
    for event in events:
        if subject_hash is not None and event.subject_hash == subject_hash:
            return event
    if len(events) >= limit.max_count:
        raise ApiError(
            HTTPStatus.TOO_MANY_REQUESTS,
            limit.error_code,
            f"The limit {limit.name} allows {limit.max_count} within {limit.window}.",
            retry_after_sec=count_seconds_until(events[-limit.max_count].expires_at),
        )
    event = RateLimitEvent(
        key_hash=key_hash, subject_hash=subject_hash, expires_at=get_current_time() + limit.window
    )
    db.session.add(event)
    return event


def refund_rate_limit(event_id: int) -> None:
    """Undo an action that an earlier transaction counted."""
    db.session.execute(delete(RateLimitEvent).where(RateLimitEvent.id == event_id))


def delete_expired_events() -> None:
    db.session.execute(
        delete(RateLimitEvent).where(RateLimitEvent.expires_at <= get_current_time())
    )
    db.session.commit()


def count_seconds_until(deadline: datetime) -> int:
    return max(1, math.ceil((deadline - get_current_time()).total_seconds()))
