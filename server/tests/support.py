import re

from flask.testing import FlaskClient

from coldre.accounts.sessions import create_session, create_tokens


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
