"""Badges and inbox entries, from the real matching of the ads that are newer than the searches."""

from sqlalchemy import delete, update

from bashirni.ads.models import Ad, MatchJob
from bashirni.alerts.match_jobs import run_match_job
from bashirni.alerts.models import Alert, PendingPush
from bashirni.core.clock import get_current_time
from bashirni.core.database import db
from bashirni.matching.models import MatchRecord
from dev.demo.searches import SEARCH_AGE, TIME_SINCE_LAST_OPENED


def create_alerts(ads: list[Ad]) -> None:
    now = get_current_time()
    for ad in ads:
        if ad.created_at > now - SEARCH_AGE:
            db.session.add(MatchJob(ad_id=ad.id))
            run_match_job(ad.id)
    for model in (MatchRecord, Alert):
        db.session.execute(
            update(model).where(model.ad_id == Ad.id).values(created_at=Ad.published_at)
        )
    db.session.execute(
        update(Alert).values(is_read=Alert.created_at < now - TIME_SINCE_LAST_OPENED)
    )
    # These alerts are history, so no push announces them.
    db.session.execute(delete(PendingPush))
    db.session.commit()
