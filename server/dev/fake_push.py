from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from bashirni.core.clock import get_current_time
from bashirni.gateways.push import PushMessage, PushOutcome


@dataclass(frozen=True)
class RecordedPush:
    message: PushMessage
    sent_at: datetime


class FakePushGateway:
    """Records each push, oldest first."""

    def __init__(self) -> None:
        self.pushes: list[RecordedPush] = []

    def send(self, messages: Sequence[PushMessage]) -> list[PushOutcome]:
        self.pushes.extend(RecordedPush(message, get_current_time()) for message in messages)
        return [PushOutcome.ACCEPTED] * len(messages)
