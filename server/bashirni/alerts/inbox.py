"""A user's past alerts. An alert is hidden while its ad is not visible to that user."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, and_, func, select, update

from bashirni.ads.models import Ad
from bashirni.ads.queries import select_ads
from bashirni.ads.visibility import build_visibility_condition
from bashirni.alerts.models import Alert
from bashirni.core.database import db
from bashirni.core.limits import MAX_RESULT_COUNT
from bashirni.core.pagination import Page, fetch_page


@dataclass(frozen=True)
class InboxEntry:
    ad: Ad
    id: int
    is_read: bool
    created_at: datetime


def fetch_inbox_page(user_id: int, cursor: str | None) -> Page[InboxEntry]:
    statement = (
        select_ads()
        .add_columns(Alert.id, Alert.is_read, Alert.created_at)
        .join(Alert, Alert.ad_id == Ad.id)
        .where(build_inbox_condition(user_id))
    )
    page = fetch_page(statement, [Alert.id], cursor)
    return Page([InboxEntry(*row) for row in page.items], page.next_cursor)


def count_unread_alerts(user_id: int) -> int:
    unread_ids = select(Alert.id).join(Ad).where(build_inbox_condition(user_id), ~Alert.is_read)
    statement = select(func.count()).select_from(unread_ids.limit(MAX_RESULT_COUNT).subquery())
    return db.session.scalars(statement).one()


def mark_alerts_read(user_id: int, up_to_alert_id: int) -> None:
    db.session.execute(
        update(Alert)
        .where(Alert.user_id == user_id, Alert.id <= up_to_alert_id, ~Alert.is_read)
        .values(is_read=True)
    )
    db.session.commit()


def build_inbox_condition(user_id: int) -> ColumnElement[bool]:
    return and_(Alert.user_id == user_id, build_visibility_condition(user_id))
