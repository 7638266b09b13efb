import pytest

from coldre.clubs.changes import commit_roster_changes
from coldre.clubs.dates import get_today
from coldre.extensions import db
from dev.sample_clubs import STAFF_EMAIL, create_entity, plan_member


@pytest.fixture
def create_club(app):
    """Return a function that creates an entity with one member, and returns the entity's id."""

    def create(email="ana@example.com", active=True, firearms=(), licence=None, days=(), **values):
        with app.app_context():
            entity = create_entity(**{"name": "Serra Azul", "kind": "club", **values})
            member = {"name": "Ana", "email": email, "active": active, "since": get_today()}
            commit_roster_changes(
                entity.id, STAFF_EMAIL, plan_member(member, firearms, licence, days)
            )
            return entity.id

    return create


@pytest.fixture
def add_records(app):
    def add(*records):
        with app.app_context():
            db.session.add_all(records)
            db.session.commit()

    return add
