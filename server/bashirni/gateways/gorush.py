"""PushGateway for gorush, a self-hosted relay to APNs and FCM, running with `core.sync: true`."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor

import httpx
import structlog
from pydantic import BaseModel, ValidationError

from bashirni.gateways.gorush_payloads import Notification, build_notifications, split_into_batches
from bashirni.gateways.push import PushMessage, PushOutcome

MAX_NOTIFICATIONS_PER_REQUEST = 100
MAX_CONCURRENT_REQUESTS = 32
REQUEST_TIMEOUT_SEC = 10.0

# APNs reasons and FCM message texts. Any other error is treated as transient.
OUTCOME_BY_ERROR = {
    "Unregistered": PushOutcome.UNREGISTERED,
    "ExpiredToken": PushOutcome.UNREGISTERED,
    "NotRegistered": PushOutcome.UNREGISTERED,
    "Requested entity was not found.": PushOutcome.UNREGISTERED,
    # A wrong APNs environment or topic gives these two errors as well, so the token is kept.
    "BadDeviceToken": PushOutcome.PERMANENT_FAILURE,
    "DeviceTokenNotForTopic": PushOutcome.PERMANENT_FAILURE,
    "Forbidden": PushOutcome.PERMANENT_FAILURE,
    "PayloadTooLarge": PushOutcome.PERMANENT_FAILURE,
    "SenderId mismatch": PushOutcome.PERMANENT_FAILURE,
    "The registration token is not a valid FCM registration token": PushOutcome.PERMANENT_FAILURE,
}

logger = structlog.get_logger(__name__)


class RelayLogEntry(BaseModel):
    type: str
    notif_id: str = ""
    token: str = ""
    error: str = ""


class RelayReply(BaseModel):
    counts: int
    logs: list[RelayLogEntry] | None = None


class GorushPushGateway:
    def __init__(
        self,
        url: str,
        bearer_token: str | None,
        ios_topic: str,
        timeout_sec: float = REQUEST_TIMEOUT_SEC,
    ) -> None:
        headers = {"Authorization": f"Bearer {bearer_token}"} if bearer_token else {}
        self._client = httpx.Client(base_url=url, headers=headers, timeout=timeout_sec)
        self._ios_topic = ios_topic

    def send(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        notifications = build_notifications(messages, self._ios_topic)
        batches = split_into_batches(notifications, MAX_NOTIFICATIONS_PER_REQUEST)
        failures: dict[str, PushOutcome] = {}
        # Concurrent, so that a slow request neither delays the others nor exceeds the lease.
        with ThreadPoolExecutor(MAX_CONCURRENT_REQUESTS) as executor:
            for batch_failures in executor.map(self._send_batch, batches):
                failures |= batch_failures
        return [failures.get(message.token, PushOutcome.ACCEPTED) for message in messages]

    def _send_batch(self, notifications: list[Notification]) -> dict[str, PushOutcome]:
        """Return the outcomes of the tokens that were not accepted."""
        tokens = [token for notification in notifications for token in notification["tokens"]]
        try:
            response = self._client.post("/api/push", json={"notifications": notifications})
            reply = RelayReply.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            # A ValidationError's text quotes the reply, which contains tokens.
            cause = repr(error) if isinstance(error, httpx.HTTPError) else "malformed reply"
            logger.warning("push_relay_request_failed", cause=cause)
            return dict.fromkeys(tokens, PushOutcome.TRANSIENT_FAILURE)

        if reply.counts < len(tokens):
            # gorush drops a disabled platform with status 200 and does not name the tokens. A retry
            # would repeat the other platform's pushes.
            logger.error("push_relay_dropped_tokens", sent=len(tokens), accepted=reply.counts)
        return collect_failures(reply, notifications)


def collect_failures(
    reply: RelayReply, notifications: list[Notification]
) -> dict[str, PushOutcome]:
    tokens_by_id = {item["notif_id"]: item["tokens"] for item in notifications}
    entries = [entry for entry in reply.logs or [] if entry.type == "failed-push"]
    failures: dict[str, PushOutcome] = {}
    for entry in entries:
        if entry.token:
            failures[entry.token] = OUTCOME_BY_ERROR.get(entry.error, PushOutcome.TRANSIENT_FAILURE)
        else:
            # The whole notification failed, so its tokens may still be valid.
            failures |= dict.fromkeys(
                tokens_by_id.get(entry.notif_id, []), PushOutcome.TRANSIENT_FAILURE
            )
    if entries:
        errors = sorted({entry.error for entry in entries})
        logger.warning("push_relay_refused_tokens", token_count=len(failures), errors=errors)
    return failures
