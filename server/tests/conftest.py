import logging
from contextlib import contextmanager

import pytest
from flask_migrate import upgrade
from sqlalchemy import event

from coldre.app import create_app
from coldre.config import load_config
from coldre.extensions import Base, db, mail
from coldre.logs import configure_logging
from dev.environment import create_temporary_environment, delete_redis_keys
from dev.purchases import FAKE_VERIFIERS
from dev.serving import serve_app
from dev.storage import run_s3_server
from tests.support import Device


@pytest.fixture(scope="session")
def environment():
    with create_temporary_environment() as environment, run_s3_server() as s3_variables:
        yield environment | s3_variables


@pytest.fixture(scope="session")
def session_app(environment):
    configure_logging(logging.WARNING)
    config = load_config(environment)
    config["CELERY"] |= {"task_always_eager": True, "task_eager_propagates": True}
    app = create_app({**config, "TESTING": True}, FAKE_VERIFIERS)
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def app(session_app):
    """The application, with empty tables and no Redis keys. Celery tasks run inline."""
    yield session_app
    with session_app.app_context():
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    delete_redis_keys(session_app.config["REDIS_KEY_PREFIX"])


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def outbox(app):
    """The mail sent during the test."""
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def sign_in(app):
    """Return a function that signs an email in on a new device."""
    return lambda email="ana@example.com": Device.sign_in(app, email)


@pytest.fixture
def server_url(app):
    """The address of the application, served over HTTP and WebSocket on loopback."""
    with serve_app(app) as url:
        yield url


@pytest.fixture
def record_statements(app):
    """Return a context manager that yields the list of SQL statements run inside it."""

    @contextmanager
    def record():
        statements = []

        def append_statement(connection, cursor, statement, *args):
            statements.append(statement)

        with app.app_context():
            engine = db.engine
        event.listen(engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", append_statement)

    return record


@pytest.fixture
def sign_in_premium(sign_in):
    """Like `sign_in`, for an account on the premium plan."""

    def sign_in_and_purchase(*email):
        device = sign_in(*email)
        device.purchase()
        return device

    return sign_in_and_purchase


@pytest.fixture
def phone(sign_in_premium):
    return sign_in_premium()


@pytest.fixture
def second_phone(sign_in_premium):
    """Another device of `phone`'s user."""
    return sign_in_premium()


@pytest.fixture
def other_user(sign_in_premium):
    return sign_in_premium("bruno@example.com")


@pytest.fixture
def list_object_keys(app):
    """Return a function that lists the bucket's objects of one device's user."""
    storage = app.extensions["object_storage"]

    def list_keys(device):
        listing = storage.client.list_objects_v2(Bucket=storage.bucket, Prefix=str(device.user_id))
        return [item["Key"] for item in listing.get("Contents", [])]

    return list_keys
