import pytest

from coldre.extensions import db
from dev.console_client import ConsoleClient
from dev.sample_clubs import create_entity


@pytest.fixture
def create_staff(app):
    """Return a function that creates an entity and signs its staff member in."""

    def create(email, name):
        with app.app_context():
            entity = create_entity(email, name=name, kind="club")
            db.session.commit()
        return ConsoleClient.sign_in(app, email, entity.id)

    return create


@pytest.fixture
def staff(create_staff):
    return create_staff("staff@example.com", "Serra Azul")


@pytest.fixture
def get_feed(sign_in):
    """Return a function that fetches what a member's app would receive."""
    return lambda email="ana@example.com": sign_in(email).get("/me/feed").json
