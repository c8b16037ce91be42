"""A loopback HTTP server that answers POST /api/push as gorush documents it in sync mode."""

import json
import threading
import time
from contextlib import suppress
from dataclasses import dataclass
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any, Self

MAX_NOTIFICATIONS_PER_REQUEST = 100
MAX_ANDROID_TOKENS = 500
ANDROID_PLATFORM_CODE = 2

Notification = dict[str, Any]


@dataclass(frozen=True, slots=True)
class RelayedPush:
    token: str
    ad_id: str
    collapse_id: str
    received_at: float
    """The value of time.monotonic()."""


class FakePushRelay:
    """A context manager. Assign the attributes of the first group at any time to inject faults."""

    def __init__(self, bearer_token: str | None = None) -> None:
        self.status = HTTPStatus.OK
        # The delay follows delivery, so a caller that times out cannot know the outcome.
        self.reply_delay_sec = 0.0
        self.error_by_token: dict[str, str] = {}
        # A request that holds one of these tokens gets that status instead of `status`.
        self.status_by_token: dict[str, HTTPStatus] = {}
        self.is_fcm_unavailable = False

        self.notifications: list[Notification] = []
        self.pushes: list[RelayedPush] = []

        self._authorization = f"Bearer {bearer_token}" if bearer_token else None
        self._server = _RelayServer(self)
        self.url = f"http://127.0.0.1:{self._server.server_port}"

    def __enter__(self) -> Self:
        threading.Thread(target=self._server.serve_forever, args=(0.02,), daemon=True).start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._server.shutdown()
        self._server.server_close()

    def handle_request(
        self, notifications: list[Notification], authorization: str | None
    ) -> tuple[HTTPStatus, dict[str, Any]]:
        status = self._choose_status(notifications, authorization)
        if status != HTTPStatus.OK:
            return status, {"code": status.value, "message": status.phrase}
        logs = [entry for item in notifications for entry in self._deliver_notification(item)]
        time.sleep(self.reply_delay_sec)
        token_count = sum(len(item["tokens"]) for item in notifications)
        return status, {"success": "ok", "counts": token_count, "logs": logs}

    def _choose_status(
        self, notifications: list[Notification], authorization: str | None
    ) -> HTTPStatus:
        if self._authorization and authorization != self._authorization:
            return HTTPStatus.UNAUTHORIZED
        if not 0 < len(notifications) <= MAX_NOTIFICATIONS_PER_REQUEST:
            return HTTPStatus.BAD_REQUEST
        tokens = (token for item in notifications for token in item["tokens"])
        return next(filter(None, map(self.status_by_token.get, tokens)), self.status)

    def _deliver_notification(self, notification: Notification) -> list[dict[str, str]]:
        """Record the accepted tokens, and return the log entries of the others."""
        self.notifications.append(notification)
        tokens = notification["tokens"]
        is_android = notification["platform"] == ANDROID_PLATFORM_CODE
        entry = {"type": "failed-push", "notif_id": notification["notif_id"]}
        if is_android and (self.is_fcm_unavailable or len(tokens) > MAX_ANDROID_TOKENS):
            return [{**entry, "token": "", "error": "FCM request failed"}]

        data, errors = notification["data"], self.error_by_token
        collapse_id = data["tag"] if is_android else notification["collapse_id"]
        received_at = time.monotonic()
        self.pushes += [
            RelayedPush(token, data["body"]["adId"], collapse_id, received_at)
            for token in tokens
            if token not in errors
        ]
        return [{**entry, "token": key, "error": errors[key]} for key in tokens if key in errors]


class _RelayServer(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self, relay: FakePushRelay) -> None:
        super().__init__(("127.0.0.1", 0), _RelayRequestHandler)
        self.relay = relay


class _RelayRequestHandler(BaseHTTPRequestHandler):
    server: _RelayServer

    def do_POST(self) -> None:
        if self.path != "/api/push":
            self.send_error(HTTPStatus.NOT_FOUND)
            return
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        status, reply = self.server.relay.handle_request(
            body["notifications"], self.headers["Authorization"]
        )
        # A caller that timed out has closed the connection.
        with suppress(ConnectionError):
            self.send_response(status)
            self.send_header("Content-Type", "application/json")
            self.end_headers()
            self.wfile.write(json.dumps(reply).encode())

    def log_message(self, format: str, *args: Any) -> None:
        """Suppress the access log."""
