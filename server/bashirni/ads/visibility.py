"""Which ads a viewer may see. Every list, result, badge and alert uses this condition."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, select

from bashirni.accounts.models import Block
from bashirni.ads.models import Ad, AdState


def build_visibility_condition(
    viewer_id: int | SQLColumnExpression[int] | None,
) -> ColumnElement[bool]:
    """Return the condition that an `Ad` is active and that the viewer has not blocked its owner.

    `viewer_id` is a user id, a column of an enclosing query, or None for a guest.
    """
    is_active = Ad.state == AdState.ACTIVE
    return is_active if viewer_id is None else and_(is_active, ~build_block_condition(viewer_id))


def build_block_condition(viewer_id: int | SQLColumnExpression[int]) -> ColumnElement[bool]:
    """Return the condition that the viewer has blocked the owner of an `Ad`."""
    # A negated IN is one hashed lookup per ad, where a negated EXISTS is a nested-loop join.
    blocked_ids = select(Block.blocked_id).where(Block.blocker_id == viewer_id)
    return Ad.owner_id.in_(blocked_ids.correlate_except(Block))
