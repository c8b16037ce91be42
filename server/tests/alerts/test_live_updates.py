from dataclasses import replace

import pytest

from bashirni.alerts.live_updates import attach_socket_server
from bashirni.gateways.live_updates import SocketIoLiveUpdateGateway

ALERTS_CHANGED = {"name": "alerts_changed", "args": [], "namespace": "/"}


@pytest.fixture
def connect_socket(app, monkeypatch):
    """Attaches a Socket.IO server to the application for one test."""
    monkeypatch.setattr(app, "wsgi_app", app.wsgi_app)
    live_updates = SocketIoLiveUpdateGateway(attach_socket_server(app, "threading"))
    app.extensions["gateways"] = replace(app.extensions["gateways"], live_updates=live_updates)
    return lambda auth: app.extensions["socketio"].test_client(app, auth=auth)


def test_match_sends_an_event_without_data_to_each_device_of_the_user(
    seeker, sign_in, connect_socket, publish_and_deliver
):
    devices = [seeker, sign_in(seeker.user)]
    sockets = [connect_socket({"token": device.token}) for device in devices]

    publish_and_deliver()

    assert [socket.get_received() for socket in sockets] == [[ALERTS_CHANGED]] * 2


def test_other_users_receive_nothing(seeker, sign_in, connect_socket, publish_and_deliver):
    socket = connect_socket({"token": sign_in().token})

    publish_and_deliver()

    assert socket.get_received() == []


def test_revoked_session_receives_nothing_on_its_open_connection(
    seeker, sign_in, connect_socket, publish_and_deliver
):
    device = sign_in(seeker.user)
    socket = connect_socket({"token": device.token})
    device.post("/auth/sign-out")

    publish_and_deliver()

    assert socket.get_received() == []


def test_empty_list_of_sessions_is_not_a_broadcast(app, seeker, connect_socket):
    socket = connect_socket({"token": seeker.token})

    app.extensions["gateways"].live_updates.notify_sessions([])

    assert socket.get_received() == []


@pytest.mark.parametrize("auth", [None, {}, {"token": "malformed"}, {"token": 5}, "token"])
def test_connection_without_a_valid_token_is_refused(connect_socket, auth):
    assert not connect_socket(auth).is_connected()


def test_connection_with_a_revoked_token_is_refused(seeker, connect_socket):
    seeker.post("/auth/sign-out")

    assert not connect_socket({"token": seeker.token}).is_connected()
