from collections.abc import Mapping

from prometheus_client import Histogram

from bashirni.alerts.push_batches import Device, PushBatch
from bashirni.core.clock import get_current_time
from bashirni.gateways.push import PushOutcome

ALERT_LATENCY = Histogram(
    "bashirni_alert_latency_seconds",
    "Time from publishing an ad until the relay accepts a user's push, without quiet hours.",
    # A push that waits for the 30 s merge window falls in the bucket of 35 s.
    buckets=(0.1, 0.25, 0.5, 1, 2.5, 5, 15, 35, 60, 120, 600),
)


def observe_alert_latencies(batch: PushBatch, outcomes: Mapping[Device, PushOutcome]) -> None:
    now = get_current_time()
    user_ids = {device.user_id for device in outcomes if outcomes[device] is PushOutcome.ACCEPTED}
    for user_id in user_ids:
        for item in batch.pending_ads_by_user_id[user_id]:
            if item.is_deliverable:
                ALERT_LATENCY.observe((now - item.wait_start_time).total_seconds())
