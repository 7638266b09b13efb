import socket
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread
from wsgiref.types import WSGIApplication

from werkzeug.serving import make_server

from dev.environment import LOOPBACK_HOST

SHUTDOWN_POLL_SECONDS = 0.02


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        return int(server.getsockname()[1])


@contextmanager
def serve_app(app: WSGIApplication, host: str = LOOPBACK_HOST, port: int = 0) -> Iterator[str]:
    """Serve `app` over HTTP and WebSocket in background threads, and yield its URL."""
    server = make_server(host, port, app, threaded=True)
    Thread(target=server.serve_forever, args=(SHUTDOWN_POLL_SECONDS,), daemon=True).start()
    try:
        yield f"http://{host}:{server.port}"
    finally:
        server.shutdown()
