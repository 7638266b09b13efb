"""The Socket.IO server. Events carry no data: they tell a device what to fetch over HTTP."""

import time
from threading import Timer

from flask import Flask, request, session
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import join_room
from jwt import PyJWTError
from socketio import RedisManager

from coldre.accounts.sessions import find_token_user
from coldre.config import NETWORK_TIMEOUT_SECONDS, REDIS_OPTIONS
from coldre.errors import ErrorCode
from coldre.extensions import socketio

MAX_MESSAGE_BYTES = 4096


def init_events(app: Flask) -> None:
    url, channel = app.config["REDIS_URL"], f"{app.config['REDIS_KEY_PREFIX']}events"
    # The publisher runs inside requests and needs a read timeout; the subscriber waits idle.
    app.extensions["event_publisher"] = RedisManager(
        url, channel, write_only=True, redis_options=REDIS_OPTIONS
    )
    socketio.init_app(
        app,
        async_mode="threading",
        # Without long polling, a load balancer needs no sticky sessions.
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        cors_allowed_origins=app.config["SOCKETIO_ALLOWED_ORIGINS"],
        client_manager=RedisManager(
            url, channel, redis_options={"socket_connect_timeout": NETWORK_TIMEOUT_SECONDS}
        ),
    )
    socketio.on_event("connect", _authenticate_connection)
    socketio.on_event("disconnect", _cancel_disconnection)


def _authenticate_connection(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        claims = decode_token(str(token))
    except (JWTExtendedException, PyJWTError) as error:
        raise SocketRefusedError(ErrorCode.UNAUTHORIZED) from error
    if claims["type"] != "access" or find_token_user(None, claims) is None:
        raise SocketRefusedError(ErrorCode.UNAUTHORIZED)
    join_room(claims["sid"])
    _schedule_disconnection(claims["exp"] - time.time())


def _schedule_disconnection(delay_seconds: float) -> None:
    """Disconnect when the token expires. The app reconnects, unless its session was revoked."""
    socket_id = request.sid  # type: ignore[attr-defined]  # Flask-SocketIO sets it.
    timer = Timer(delay_seconds, socketio.server.disconnect, [socket_id], {"ignore_queue": True})
    timer.daemon = True
    timer.start()
    # Flask-SocketIO keeps one in-memory session for each connection.
    session["disconnection_timer"] = timer


def _cancel_disconnection(_reason: str) -> None:
    session["disconnection_timer"].cancel()
