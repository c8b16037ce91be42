"""The operator's actions. Each action is recorded in the transaction that performs it."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import delete, select

from bashirni.accounts.models import Ban, User
from bashirni.accounts.phones import hash_phone, lock_phone
from bashirni.accounts.service import find_user_by_phone, is_banned
from bashirni.accounts.sessions import revoke_user_sessions
from bashirni.ads.lifecycle import remove_ad
from bashirni.ads.models import Ad, AdState
from bashirni.ads.queries import select_ads_for_update
from bashirni.core.database import db
from bashirni.moderation.models import ActionKind, ModerationAction, Report
from bashirni.moderation.reports import resolve_reports


class ActionRefusedError(Exception):
    """The action's target is missing or in the wrong state."""


@dataclass(frozen=True)
class Decision:
    operator_name: str
    reason: str


def dismiss_report(report_id: int, decision: Decision) -> None:
    reports = resolve_reports(Report.id == report_id)
    if not reports:
        raise ActionRefusedError(f"No open report has id {report_id}.")
    commit_action(
        ActionKind.DISMISS_REPORT, decision, reports[0].advertiser_id, report_id=report_id
    )


def remove_ad_with_reason(ad_id: int, decision: Decision) -> None:
    """Remove the ad and close its reports. Its owner sees the decision's reason in My Ads."""
    ad = db.session.scalar(select_ads_for_update().where(Ad.id == ad_id))
    if ad is None or ad.state == AdState.REMOVED:
        raise ActionRefusedError(f"Ad {ad_id} does not exist or is already removed.")
    remove_ad(ad, decision.reason)
    resolve_reports(Report.ad_id == ad_id)
    commit_action(ActionKind.REMOVE_AD, decision, ad.owner_id, ad_id=ad_id)


def ban_phone(phone: str, decision: Decision) -> None:
    """Refuse the number's sign-ins, end its sessions, remove its ads and close their reports."""
    lock_phone(phone)
    if is_banned(phone):
        raise ActionRefusedError("The number is already banned.")
    db.session.add(Ban(phone_hash=hash_phone(phone)))
    user = find_user_by_phone(phone)
    if user is not None:
        deactivate_user(user.id, decision.reason)
        resolve_reports(Report.advertiser_id == user.id)
    commit_action(ActionKind.BAN, decision, user.id if user else None)


def unban_phone(phone: str, decision: Decision) -> None:
    lock_phone(phone)
    if not is_banned(phone):
        raise ActionRefusedError("The number is not banned.")
    db.session.execute(delete(Ban).where(Ban.phone_hash == hash_phone(phone)))
    user = find_user_by_phone(phone)
    commit_action(ActionKind.UNBAN, decision, user.id if user else None)


def deactivate_user(user_id: int, removal_reason: str | None = None) -> None:
    """End the user's sessions and remove their ads, in the current transaction."""
    revoke_user_sessions(user_id)
    remaining_ads = select_ads_for_update().where(
        Ad.owner_id == user_id, Ad.state != AdState.REMOVED
    )
    for ad in db.session.scalars(remaining_ads.order_by(Ad.id)).all():
        remove_ad(ad, removal_reason)


def get_user_phone(user_id: int) -> str:
    phone = db.session.scalar(select(User.phone).where(User.id == user_id))
    if phone is None:
        raise ActionRefusedError(f"No account has id {user_id}.")
    return phone


def list_recent_actions(action_count: int) -> Sequence[ModerationAction]:
    return db.session.scalars(
        select(ModerationAction).order_by(ModerationAction.id.desc()).limit(action_count)
    ).all()


def commit_action(
    kind: ActionKind, decision: Decision, user_id: int | None, **target_ids: int
) -> None:
    db.session.add(
        ModerationAction(
            kind=kind,
            operator_name=decision.operator_name,
            reason=decision.reason,
            user_id=user_id,
            **target_ids,
        )
    )
    db.session.commit()
