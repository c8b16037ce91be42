"""Deletes rows that can no longer affect an inbox, a badge or an alert."""

from datetime import timedelta

from sqlalchemy import delete, select

from bashirni.ads.models import Ad, AdState
from bashirni.alerts.models import Alert
from bashirni.core.clock import get_current_time
from bashirni.core.database import db
from bashirni.matching.models import MatchRecord

ALERT_LIFETIME = timedelta(days=30)


def delete_expired_alerts() -> None:
    db.session.execute(delete(Alert).where(Alert.created_at < get_current_time() - ALERT_LIFETIME))
    db.session.commit()


def delete_records_of_removed_ads() -> None:
    """Records of active and paused ads stay, because they prevent a second alert."""
    removed_ad_ids = select(Ad.id).filter_by(state=AdState.REMOVED)
    db.session.execute(
        delete(MatchRecord).where(MatchRecord.ad_id.in_(removed_ad_ids)),
        execution_options={"synchronize_session": False},
    )
    db.session.commit()
