from collections.abc import Sequence
from http import HTTPStatus

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from bashirni.accounts.models import Block, User
from bashirni.core.database import db
from bashirni.core.errors import ApiError
from bashirni.moderation.advertisers import get_advertiser
from bashirni.moderation.errors import ModerationErrorCode


def list_blocked_advertisers(blocker_id: int) -> Sequence[User]:
    return db.session.scalars(
        select(User)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == blocker_id, User.deleted_at.is_(None))
        .order_by(Block.created_at.desc())
    ).all()


def block_advertiser(blocker_id: int, advertiser_id: int) -> None:
    if advertiser_id == blocker_id:
        raise ApiError(
            HTTPStatus.CONFLICT,
            ModerationErrorCode.CANNOT_BLOCK_SELF,
            f"User {advertiser_id} is the requester.",
        )
    advertiser = get_advertiser(advertiser_id)
    db.session.execute(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=advertiser.id)
        .on_conflict_do_nothing()
    )
    db.session.commit()


def unblock_advertiser(blocker_id: int, advertiser_id: int) -> None:
    db.session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == advertiser_id)
    )
    db.session.commit()
