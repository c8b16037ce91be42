from collections.abc import Collection


class FakeLiveUpdateGateway:
    """Records the sessions that would have received an event."""

    def __init__(self) -> None:
        self.notified_session_ids: list[int] = []

    def notify_sessions(self, session_ids: Collection[int]) -> None:
        self.notified_session_ids.extend(session_ids)
