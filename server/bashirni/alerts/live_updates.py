"""The Socket.IO server. Each connection joins the room of its session and only receives."""

from collections.abc import Collection
from typing import Any, Literal

import socketio
from flask import Flask
from flask_socketio import SocketIO, join_room
from sqlalchemy import select

from bashirni.accounts.models import DeviceSession
from bashirni.accounts.sessions import find_session_by_token
from bashirni.core.database import build_in_array_condition, db
from bashirni.core.settings import Settings
from bashirni.gateways.container import get_gateways
from bashirni.gateways.live_updates import get_session_room

# A client sends nothing but its token.
MAX_MESSAGE_SIZE_BYTES = 4096


def attach_socket_server(app: Flask, async_mode: Literal["threading", "gevent"]) -> socketio.Server:
    """Make `app` accept WebSocket connections at /socket.io, and return their server."""
    settings: Settings = app.extensions["settings"]
    queue_url = settings.socket_message_queue_url
    server_options: dict[str, Any] = {
        "async_mode": async_mode,
        "client_manager": socketio.RedisManager(queue_url) if queue_url else None,
        # Without long polling, the socket processes need no sticky sessions.
        "transports": ["websocket"],
        # The credential is a token in the handshake, not a cookie, so CSRF does not apply.
        "cors_allowed_origins": "*",
        "max_http_buffer_size": MAX_MESSAGE_SIZE_BYTES,
    }
    extension = SocketIO(app, **server_options)
    extension.on_event("connect", authenticate_connection)
    return app.extensions["socketio"].server


def authenticate_connection(auth: object = None) -> bool:
    """Join the room of the session that `auth["token"]` names; False refuses the connection."""
    token = auth.get("token") if isinstance(auth, dict) else None
    session = find_session_by_token(token) if isinstance(token, str) else None
    if session is None:
        return False
    join_room(get_session_room(session.id))
    return True


def notify_users(user_ids: Collection[int]) -> None:
    """Emit to the sessions that are valid now, so that a revoked one receives nothing."""
    statement = select(DeviceSession.id).where(
        build_in_array_condition(DeviceSession.user_id, user_ids)
    )
    get_gateways().live_updates.notify_sessions(db.session.scalars(statement).all())
