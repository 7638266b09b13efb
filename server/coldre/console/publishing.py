"""Saving and deleting what an entity publishes to all of its members."""

from coldre.clubs.models import Competition, FeedItem
from coldre.clubs.tasks import notify_entity_members
from coldre.console.access import get_entity
from coldre.console.fields import ConsoleForm
from coldre.extensions import db


def publish_record(record: Competition | FeedItem, form: ConsoleForm) -> None:
    form.populate_obj(record)
    db.session.add(record)
    db.session.commit()
    notify_entity_members(get_entity().id)


def delete_published_record(record: Competition | FeedItem) -> None:
    db.session.delete(record)
    db.session.commit()
    notify_entity_members(get_entity().id)
