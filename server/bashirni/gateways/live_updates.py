"""Live updates: a Socket.IO event without data on which connected apps refetch."""

from collections.abc import Collection
from typing import Protocol

import socketio

ALERTS_CHANGED_EVENT = "alerts_changed"
REDIS_TIMEOUT_SEC = 0.2


class LiveUpdateGateway(Protocol):
    def notify_sessions(self, session_ids: Collection[int]) -> None:
        """Emit `ALERTS_CHANGED_EVENT` to the connections of `session_ids`."""


class SocketIoLiveUpdateGateway:
    def __init__(self, server: socketio.Server) -> None:
        self._server = server

    def notify_sessions(self, session_ids: Collection[int]) -> None:
        # Socket.IO treats an empty list of rooms as a broadcast to every connection.
        if session_ids:
            rooms = [get_session_room(session_id) for session_id in session_ids]
            self._server.emit(ALERTS_CHANGED_EVENT, to=rooms)


def get_session_room(session_id: int) -> str:
    return f"session:{session_id}"


def create_redis_live_update_gateway(message_queue_url: str) -> SocketIoLiveUpdateGateway:
    """Create a gateway that publishes to the socket process. A Redis failure is only logged."""
    timeouts = {"socket_timeout": REDIS_TIMEOUT_SEC, "socket_connect_timeout": REDIS_TIMEOUT_SEC}
    manager = socketio.RedisManager(message_queue_url, write_only=True, redis_options=timeouts)
    server = socketio.Server(client_manager=manager, async_mode="threading")
    return SocketIoLiveUpdateGateway(server)
