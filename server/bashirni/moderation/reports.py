from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import ColumnElement, select, update

from bashirni.accounts.rate_limits import RateLimit, consume_rate_limit
from bashirni.core.clock import get_current_time
from bashirni.core.database import db
from bashirni.core.errors import ApiError
from bashirni.core.limits import MAX_REPORTS_PER_DAY
from bashirni.moderation.advertisers import get_advertiser, get_published_ad
from bashirni.moderation.errors import ModerationErrorCode
from bashirni.moderation.models import Report, ReportReason

REPORT_LIMIT = RateLimit(
    "reports_per_day", MAX_REPORTS_PER_DAY, timedelta(days=1), ModerationErrorCode.TOO_MANY_REPORTS
)


def report_ad(reporter_id: int, ad_id: int, reason: ReportReason, note: str) -> None:
    advertiser_id = get_published_ad(ad_id).owner_id
    save_report(reporter_id, advertiser_id, ad_id, reason, note)


def report_advertiser(
    reporter_id: int, advertiser_id: int, reason: ReportReason, note: str
) -> None:
    save_report(reporter_id, get_advertiser(advertiser_id).id, None, reason, note)


def save_report(
    reporter_id: int, advertiser_id: int, ad_id: int | None, reason: ReportReason, note: str
) -> None:
    """A reporter has one open report for each target and reason; a repeat updates its note."""
    if advertiser_id == reporter_id:
        raise ApiError(
            HTTPStatus.CONFLICT,
            ModerationErrorCode.CANNOT_REPORT_SELF,
            f"Advertiser {advertiser_id} is the requester.",
        )
    # The limit's lock also keeps concurrent repeats from each inserting a row.
    consume_rate_limit(REPORT_LIMIT, reporter_id)
    identity = {
        "reporter_id": reporter_id,
        "advertiser_id": advertiser_id,
        "ad_id": ad_id,
        "reason": reason,
        "resolved_at": None,
    }
    report = db.session.scalar(select(Report).filter_by(**identity)) or Report(note="", **identity)
    report.note = note.strip() or report.note
    db.session.add(report)
    db.session.commit()


def list_open_reports() -> Sequence[Report]:
    return db.session.scalars(
        select(Report).where(Report.resolved_at.is_(None)).order_by(Report.id)
    ).all()


def resolve_reports(condition: ColumnElement[bool]) -> Sequence[Report]:
    """Close and return the open reports that satisfy `condition`, in the current transaction."""
    return db.session.scalars(
        update(Report)
        .where(condition, Report.resolved_at.is_(None))
        .values(resolved_at=get_current_time())
        .returning(Report)
    ).all()
