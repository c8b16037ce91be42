from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import BigInteger, ForeignKey, Index, String, text
from sqlalchemy.orm import Mapped, mapped_column

from bashirni.accounts.models import User
from bashirni.ads.models import Ad
from bashirni.core.database import Base, CreationTime, PrimaryKey
from bashirni.core.limits import MAX_REPORT_NOTE_LENGTH


class ReportReason(StrEnum):
    UNAVAILABLE = auto()
    FRAUD = auto()
    WRONG_INFORMATION = auto()
    OFFENSIVE = auto()
    DUPLICATE = auto()
    OTHER = auto()


class ActionKind(StrEnum):
    DISMISS_REPORT = auto()
    REMOVE_AD = auto()
    BAN = auto()
    UNBAN = auto()


class Report(Base):
    """A complaint about an ad, or about the advertiser when `ad_id` is null."""

    __tablename__ = "report"
    __table_args__ = (Index(None, "id", postgresql_where=text("resolved_at IS NULL")),)

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[int] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    advertiser_id: Mapped[int] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    ad_id: Mapped[int | None] = mapped_column(ForeignKey(Ad.id, ondelete="CASCADE"), index=True)
    reason: Mapped[ReportReason]
    note: Mapped[str] = mapped_column(String(MAX_REPORT_NOTE_LENGTH))
    created_at: Mapped[CreationTime]
    resolved_at: Mapped[datetime | None]


class ModerationAction(Base):
    """The record of one operator command."""

    __tablename__ = "moderation_action"

    id: Mapped[PrimaryKey]
    kind: Mapped[ActionKind]
    operator_name: Mapped[str]
    reason: Mapped[str]
    # The advertiser concerned. Null for a ban or an unban of a number that has no account.
    user_id: Mapped[int | None] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    # Not foreign keys, so that the record outlasts the ad and the report.
    ad_id: Mapped[int | None] = mapped_column(BigInteger)
    report_id: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[CreationTime]
