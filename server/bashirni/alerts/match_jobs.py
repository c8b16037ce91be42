"""Turns an ad's match job into match records, inbox entries and pending pushes, atomically."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import CTE, any_, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from bashirni.accounts.models import User
from bashirni.ads.models import Ad, AdState, MatchJob
from bashirni.ads.visibility import build_visibility_condition
from bashirni.alerts.live_updates import notify_users
from bashirni.alerts.models import Alert, PendingPush
from bashirni.core.clock import get_current_time
from bashirni.core.database import db
from bashirni.core.task_queue import enqueue_after_commit
from bashirni.matching.demand import select_matching_search_ids
from bashirni.matching.models import MatchRecord
from bashirni.matching.operands import AdOperands
from bashirni.searches.models import SavedSearch


def run_match_job(ad_id: int) -> None:
    """Do nothing unless the ad is active and has a job that no other worker is running."""
    # The ad is locked before its job, in the same order as an edit locks them.
    active_ad = select(Ad).filter_by(id=ad_id, state=AdState.ACTIVE)
    ad = db.session.scalar(active_ad.with_for_update(read=True, of=Ad))
    job_created_at = claim_match_job(ad_id) if ad else None
    user_ids = record_matches(ad, job_created_at) if ad and job_created_at else []
    if user_ids:
        enqueue_after_commit("alerts.send_pushes")
    db.session.commit()
    if user_ids:
        notify_users(user_ids)


def claim_match_job(ad_id: int) -> datetime | None:
    """Delete the job in the current transaction and return its creation time."""
    job = select(MatchJob.ad_id).filter_by(ad_id=ad_id).with_for_update(skip_locked=True)
    statement = delete(MatchJob).where(MatchJob.ad_id.in_(job)).returning(MatchJob.created_at)
    return db.session.scalar(statement)


def record_matches(ad: Ad, job_created_at: datetime) -> Sequence[int]:
    """Write every row in one statement, and return the ids of the users with a new match."""
    ad_id, now = literal(ad.id), literal(get_current_time())
    searches = lock_matching_searches(ad, job_created_at)
    new_records = (
        insert(MatchRecord)
        .from_select(["ad_id", "search_id", "created_at"], select(ad_id, searches.c.id, now))
        .on_conflict_do_nothing()
        .returning(MatchRecord.search_id)
        .cte("new_records")
    )
    users = (
        select(
            searches.c.owner_id.label("id"),
            searches.c.alerts_enabled,
            func.bool_or(searches.c.alerts_on).label("has_alerts_on"),
        )
        # IS TRUE makes this a hashed subplan. As a join of two unindexed CTEs, it becomes a
        # quadratic nested loop whenever the planner underestimates the match count.
        .where(searches.c.id.in_(select(new_records.c.search_id)).is_(True))
        .group_by(searches.c.owner_id, searches.c.alerts_enabled)
        .cte("users")
    )
    column_names = ["user_id", "ad_id", "created_at"]
    alert_rows = select(users.c.id, ad_id, now).where(users.c.has_alerts_on)
    # A push is as old as its job, so that its age and latency include the wait for matching.
    push_rows = select(users.c.id, ad_id, literal(job_created_at)).where(
        users.c.has_alerts_on, users.c.alerts_enabled
    )
    statement = select(users.c.id).add_cte(
        insert(Alert).from_select(column_names, alert_rows).cte("new_alerts"),
        insert(PendingPush).from_select(column_names, push_rows).cte("new_pushes"),
    )
    return db.session.scalars(statement).all()


def lock_matching_searches(ad: Ad, job_created_at: datetime) -> CTE:
    # A locking scan cannot be index-only, so the filtering is in a subquery. ARRAY keeps the
    # planner from merging the two.
    matching_ids = select_matching_search_ids(AdOperands.from_values(ad))
    return (
        select(SavedSearch.id, SavedSearch.owner_id, SavedSearch.alerts_on, User.alerts_enabled)
        .join(User, User.id == SavedSearch.owner_id)
        .join(Ad, Ad.id == ad.id)
        .where(
            SavedSearch.id == any_(func.array(matching_ids.scalar_subquery())),
            SavedSearch.owner_id != ad.owner_id,
            SavedSearch.criteria_changed_at <= job_created_at,
            build_visibility_condition(SavedSearch.owner_id),
        )
        # FOR KEY SHARE skips a row that is deleted meanwhile; its foreign key would fail the whole
        # statement. The user is locked before the search, in the same order as account deletion.
        .with_for_update(read=True, key_share=True, of=[User, SavedSearch])
        .cte("searches")
    )
