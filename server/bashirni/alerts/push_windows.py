"""Claims the users whose pending pushes are due."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import insert

from bashirni.accounts.models import User
from bashirni.alerts.models import PendingPush, PushWindow
from bashirni.alerts.quiet_hours import build_quiet_hours_condition
from bashirni.core.database import build_in_array_condition, db

PUSH_WINDOW = timedelta(seconds=30)


def find_due_user_ids(now: datetime, limit: int) -> Sequence[int]:
    pending = select(PendingPush.user_id).distinct().subquery()
    # Scalar subqueries make the cost proportional to the pending users; a join scans all users.
    is_quiet = select(build_quiet_hours_condition(now)).where(User.id == pending.c.user_id)
    window_end = select(PushWindow.next_push_at).where(PushWindow.user_id == pending.c.user_id)
    statement = select(pending.c.user_id).where(
        func.coalesce(window_end.scalar_subquery(), now) <= now, ~is_quiet.scalar_subquery()
    )
    return db.session.scalars(statement.limit(limit)).all()


def claim_users(user_ids: Sequence[int], now: datetime) -> Sequence[int]:
    """Open a window for each of `user_ids` that no other sender has claimed, and return those."""
    window_end = now + PUSH_WINDOW
    windows = (
        select(User.id, literal(window_end))
        .where(build_in_array_condition(User.id, user_ids))
        # A common lock order keeps two senders from deadlocking.
        .order_by(User.id)
        .with_for_update(read=True, key_share=True, skip_locked=True)
    )
    statement = (
        insert(PushWindow)
        .from_select(["user_id", "next_push_at"], windows)
        .on_conflict_do_update(
            index_elements=[PushWindow.user_id],
            set_={"next_push_at": window_end},
            where=PushWindow.next_push_at <= now,
        )
        .returning(PushWindow.user_id)
    )
    return db.session.scalars(statement).all()
