from datetime import timedelta

import pytest
import socketio

from coldre.events.service import Event, emit_event
from dev.sample_records import build_attachment, build_firearm
from tests.support import wait_until


@pytest.fixture
def connect(app, server_url):
    """Return a function that opens a socket with a token, and returns its list of events."""
    clients = []

    def connect_client(token):
        events = []
        client = socketio.Client(
            reconnection=False,
            handle_sigint=False,
            websocket_extra_options={"origin": app.config["PUBLIC_URL"]},
        )
        client.on("*", events.append)
        client.on("connect_error", lambda error: events.append(error["message"]))
        client.on("disconnect", events.append)
        clients.append(client)
        client.connect(server_url, auth={"token": token}, transports=["websocket"], wait=False)
        wait_until(lambda: client.namespaces or events)
        return events

    yield connect_client
    for client in clients:
        # A closing handshake can make this client wait 3 s.
        client.eio.ws.abort()


def emit_feed_event(app, *devices):
    with app.app_context():
        emit_event(Event.FEED_CHANGED, [device.user_id for device in devices])


def test_push_notifies_the_users_other_device(connect, phone, second_phone):
    events = connect(second_phone.access_token)

    phone.sync(firearms=[build_firearm()])

    wait_until(lambda: events == ["records_changed"])


def test_upload_notifies_the_users_other_device(connect, phone, second_phone):
    phone.sync(attachments=[build_attachment()])
    events = connect(second_phone.access_token)

    phone.upload()

    wait_until(lambda: events == ["records_changed"])


@pytest.mark.parametrize("listener_name", ["phone", "other_user"])
def test_push_notifies_neither_its_sender_nor_another_user(
    app, request, connect, phone, listener_name
):
    listener = request.getfixturevalue(listener_name)
    events = connect(listener.access_token)

    phone.sync(firearms=[build_firearm()])
    emit_feed_event(app, listener)

    wait_until(lambda: events == ["feed_changed"])


def test_push_that_changes_nothing_notifies_nobody(app, connect, phone, second_phone):
    firearm = build_firearm()
    phone.sync(firearms=[firearm])
    events = connect(second_phone.access_token)

    phone.sync(firearms=[firearm])
    emit_feed_event(app, second_phone)

    wait_until(lambda: events == ["feed_changed"])


def test_open_socket_gets_nothing_after_sign_out(app, connect, phone, second_phone):
    signed_out_events, events = connect(phone.access_token), connect(second_phone.access_token)
    phone.post("/auth/sign-out")

    emit_feed_event(app, phone)

    wait_until(lambda: events)
    assert signed_out_events == []


def test_socket_is_disconnected_when_its_token_expires(app, connect, sign_in, monkeypatch):
    monkeypatch.setitem(app.config, "JWT_ACCESS_TOKEN_EXPIRES", timedelta(seconds=3))

    events = connect(sign_in().access_token)

    wait_until(lambda: events == ["server disconnect"])


@pytest.mark.parametrize("token", [None, "nonsense", {"not": "text"}])
def test_invalid_token_is_refused(connect, token):
    assert connect(token) == ["unauthorized"]


def test_refresh_token_is_refused(connect, phone):
    assert connect(phone.refresh_token) == ["unauthorized"]


def test_revoked_token_is_refused(connect, phone):
    phone.post("/auth/sign-out")

    assert connect(phone.access_token) == ["unauthorized"]
