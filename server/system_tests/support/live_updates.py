from contextlib import contextmanager
from threading import Event

import socketio

from bashirni.gateways.live_updates import ALERTS_CHANGED_EVENT


@contextmanager
def listen_for_live_updates(socket_url, token):
    """Yield an event that is set when the connection receives a live update."""
    update_received = Event()
    client = socketio.Client(reconnection=False)
    client.on(ALERTS_CHANGED_EVENT, update_received.set)
    client.connect(socket_url, auth={"token": token}, transports=["websocket"], wait_timeout=30)
    try:
        yield update_received
    finally:
        client.disconnect()
