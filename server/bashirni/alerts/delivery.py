"""Sends due pushes, at least once. No transaction is open while the gateway is called."""

import structlog
from sqlalchemy import BigInteger, delete, func, literal, update

from bashirni.accounts.models import DeviceSession
from bashirni.alerts.metrics import observe_alert_latencies
from bashirni.alerts.models import PendingPush
from bashirni.alerts.push_batches import Device, PushBatch, load_push_batch
from bashirni.alerts.push_windows import claim_users, find_due_user_ids
from bashirni.core.clock import get_current_time
from bashirni.core.database import build_in_array_condition, db
from bashirni.core.task_queue import enqueue_after_commit
from bashirni.gateways.container import get_gateways
from bashirni.gateways.push import PushOutcome

USERS_PER_BATCH = 2000
# One attempt per push window, so about an hour.
MAX_PUSH_ATTEMPTS = 120

logger = structlog.get_logger(__name__)


def send_due_pushes() -> None:
    now = get_current_time()
    due_user_ids = find_due_user_ids(now, USERS_PER_BATCH)
    user_ids = claim_users(due_user_ids, now) if due_user_ids else []
    if len(due_user_ids) == USERS_PER_BATCH:
        enqueue_after_commit("alerts.send_pushes")
    db.session.commit()
    if not user_ids:
        return

    batch = load_push_batch(user_ids)
    db.session.commit()
    outcomes = get_gateways().push.send(list(batch.messages_by_device.values()))
    outcomes_by_device = dict(zip(batch.messages_by_device, outcomes, strict=True))
    observe_alert_latencies(batch, outcomes_by_device)
    record_outcomes(batch, outcomes_by_device)


def record_outcomes(batch: PushBatch, outcomes: dict[Device, PushOutcome]) -> None:
    failed_devices = {
        device for device, outcome in outcomes.items() if outcome is PushOutcome.TRANSIENT_FAILURE
    }
    retry_user_ids = {device.user_id for device in failed_devices}
    finished_user_ids = batch.pending_ads_by_user_id.keys() - retry_user_ids
    finished_ids = batch.list_pending_push_ids(finished_user_ids)
    db.session.execute(
        delete(PendingPush).where(build_in_array_condition(PendingPush.id, finished_ids)),
        execution_options={"synchronize_session": False},
    )
    for device in outcomes.keys() - failed_devices:
        if device.user_id in retry_user_ids:
            mark_session_completed(batch.list_pending_push_ids([device.user_id]), device.session_id)
    if retry_user_ids:
        count_failed_attempt(batch.list_pending_push_ids(retry_user_ids))
    db.session.commit()

    # In its own transaction: account deletion locks sessions before pending pushes.
    clear_push_tokens(
        [device.token for device in outcomes if outcomes[device] is PushOutcome.UNREGISTERED]
    )


def mark_session_completed(pending_push_ids: list[int], session_id: int) -> None:
    session_ids = func.array_append(
        PendingPush.completed_session_ids, literal(session_id, BigInteger)
    )
    db.session.execute(
        update(PendingPush)
        .where(build_in_array_condition(PendingPush.id, pending_push_ids))
        .values(completed_session_ids=session_ids)
    )


def count_failed_attempt(pending_push_ids: list[int]) -> None:
    """Leave the rows for the next window, except those that have used up their attempts."""
    is_failed = build_in_array_condition(PendingPush.id, pending_push_ids)
    attempt_count = PendingPush.failed_attempt_count
    db.session.execute(
        update(PendingPush).where(is_failed).values(failed_attempt_count=attempt_count + 1)
    )
    abandoned_ids = db.session.scalars(
        delete(PendingPush)
        .where(is_failed, attempt_count >= MAX_PUSH_ATTEMPTS)
        .returning(PendingPush.id)
    ).all()
    if abandoned_ids:
        logger.error("pushes_abandoned", push_count=len(abandoned_ids))


def clear_push_tokens(tokens: list[str]) -> None:
    if tokens:
        statement = update(DeviceSession).where(DeviceSession.push_token.in_(tokens))
        db.session.execute(statement.values(push_token=None))
        db.session.commit()
