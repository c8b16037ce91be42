"""Requests for matching. The alerts package runs the jobs, and its sweep finds a lost task."""

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from bashirni.ads.models import Ad, AdState, MatchJob
from bashirni.core.clock import get_current_time
from bashirni.core.database import db
from bashirni.core.task_queue import enqueue_after_commit

MATCH_TASK_NAME = "alerts.match_ad"


def create_match_job(ad: Ad) -> None:
    """Match `ad` against the searches that are saved by now, as soon as it is active."""
    values = {"created_at": get_current_time()}
    db.session.execute(
        insert(MatchJob)
        .values(ad_id=ad.id, **values)
        .on_conflict_do_update(index_elements=[MatchJob.ad_id], set_=values)
    )
    if ad.state == AdState.ACTIVE:
        enqueue_after_commit(MATCH_TASK_NAME, ad.id)


def resume_match_job(ad: Ad) -> None:
    """Run the job that waited while `ad` was paused, if there is one."""
    resumed_ad_id = db.session.scalar(
        update(MatchJob)
        .where(MatchJob.ad_id == ad.id)
        .values(created_at=get_current_time())
        .returning(MatchJob.ad_id)
    )
    if resumed_ad_id is not None:
        enqueue_after_commit(MATCH_TASK_NAME, ad.id)


def delete_match_job(ad: Ad) -> None:
    db.session.execute(delete(MatchJob).where(MatchJob.ad_id == ad.id))
