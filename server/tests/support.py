import re
from contextlib import contextmanager
from threading import Thread

from flask.testing import FlaskClient
from werkzeug.serving import make_server

from coldre.accounts.sessions import create_session, create_tokens
from dev.environment import LOOPBACK_HOST


class Device(FlaskClient):
    """A test client that sends the access token of its own session."""

    @classmethod
    def sign_in(cls, app, email):
        device = cls(app, app.response_class)
        with app.app_context():
            session = create_session(email)
            tokens = create_tokens(session)
        device.user_id = session.user_id
        device.access_token = tokens["access_token"]
        device.refresh_token = tokens["refresh_token"]
        device.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {device.access_token}"
        return device


def read_code(message):
    return re.search(r"\b\d{6}\b", message.body).group()


@contextmanager
def serve_app(app):
    server = make_server(LOOPBACK_HOST, 0, app, threaded=True)
    Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
    try:
        yield f"http://{LOOPBACK_HOST}:{server.port}"
    finally:
        server.shutdown()
