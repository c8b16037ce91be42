from collections.abc import Collection
from typing import Protocol


class LiveUpdateGateway(Protocol):
    def notify_sessions(self, session_ids: Collection[int]) -> None:
        """Tell the connected devices of `session_ids` that their alerts changed."""
