from datetime import timedelta

from sqlalchemy import delete

from bashirni.ads.activity_models import AdView
from bashirni.core.clock import get_kuwait_date
from bashirni.core.database import db
from bashirni.insights.stats import RECENT_DAY_COUNT


def delete_old_views() -> None:
    """Delete the views that have left the daily chart. `Ad.view_count` keeps the total."""
    cutoff_day = get_kuwait_date() - timedelta(days=RECENT_DAY_COUNT)
    db.session.execute(delete(AdView).where(AdView.day <= cutoff_day))
    db.session.commit()
