from datetime import datetime

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from bashirni.accounts.models import User
from bashirni.ads.models import Ad
from bashirni.core.database import Base, CreationTime, PrimaryKey


class Alert(Base):
    """An entry in a user's inbox."""

    __tablename__ = "alert"
    __table_args__ = (Index(None, "user_id", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    ad_id: Mapped[int] = mapped_column(ForeignKey(Ad.id, ondelete="CASCADE"), index=True)
    is_read: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[CreationTime]


class PendingPush(Base):
    """An ad whose push has not yet been sent to all of a user's devices."""

    __tablename__ = "pending_push"

    id: Mapped[PrimaryKey]
    user_id: Mapped[int] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    ad_id: Mapped[int] = mapped_column(ForeignKey(Ad.id, ondelete="CASCADE"))
    failed_attempt_count: Mapped[int] = mapped_column(server_default="0")
    # A retry skips these sessions, so one device's failure repeats nothing on another.
    completed_session_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger), server_default="{}")
    created_at: Mapped[CreationTime]


class PushWindow(Base):
    """Until `next_push_at` no sender claims the user: it is both merge window and lease."""

    __tablename__ = "push_window"

    user_id: Mapped[int] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    next_push_at: Mapped[datetime]
