import re
import time
from datetime import timedelta

import time_machine
from flask.testing import FlaskClient

from coldre.accounts.sessions import create_session, create_tokens
from coldre.clock import get_current_time
from dev.purchases import create_fake_token
from dev.sample_records import SAMPLE_PDF, build_sync_request, hash_file

EARLIER = "2025-06-01T00:00:00.000Z"
LATER = "2026-06-01T00:00:00.000Z"
FUTURE = "2999-01-01T00:00:00.000Z"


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

    def purchase(self, plan="premium", purchase_id=None, duration=timedelta(days=30)):
        token = create_fake_token(
            f"app.coldre.{plan}", purchase_id or str(self.user_id), get_current_time() + duration
        )
        return self.post("/billing/purchases", json={"store": "google", "purchaseToken": token})

    def get_plan(self):
        return self.get("/me").json["entitlement"]["plan"]

    def sync(self, cursor=None, **options):
        """Return the body of a sync that has to succeed."""
        response = self.post("/sync", json=build_sync_request(cursor, **options))
        assert response.status_code == 200, response.json
        return response.json

    def upload(self, content=SAMPLE_PDF):
        return self.put(f"/media/{hash_file(content)}", data=content)

    def download(self, content=SAMPLE_PDF):
        return self.get(f"/media/{hash_file(content)}")


def advance_time(**duration):
    return time_machine.travel(get_current_time() + timedelta(**duration))


def build_bearer(token):
    return {"Authorization": f"Bearer {token}"}


def build_tombstone(record, updated_at=LATER):
    return {"id": record["id"], "updatedAt": updated_at, "deleted": True}


def get_error(response):
    return response.status_code, response.json["code"]


def read_code(message):
    return re.search(r"\b\d{6}\b", message.body).group()


def wait_until(condition, timeout_seconds=10):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, "The condition was not met before the timeout."
        time.sleep(0.01)
