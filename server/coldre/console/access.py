"""Scopes every page to one entity and its staff."""

from collections.abc import Sequence
from http import HTTPStatus
from typing import Any, TypeVar
from uuid import UUID

from flask import abort, g, redirect, request, url_for
from sqlalchemy import select
from werkzeug import Response

from coldre.clubs.changes import lock_entity
from coldre.clubs.models import Competition, Entity, FeedItem, Member, StaffMember
from coldre.console.sessions import find_staff_email
from coldre.extensions import db

EntityRecord = TypeVar("EntityRecord", Competition, FeedItem, Member, StaffMember)


def find_staff_entities(email: str) -> Sequence[Entity]:
    return db.session.scalars(
        select(Entity).join(StaffMember).where(StaffMember.email == email).order_by(Entity.name)
    ).all()


def extract_entity_id(_endpoint: str | None, values: dict[str, Any] | None) -> None:
    g.entity_id = (values or {}).pop("entity_id")


def add_entity_id(_endpoint: str, values: dict[str, Any]) -> None:
    values.setdefault("entity_id", g.get("entity_id"))


def authorize_entity() -> Response | None:
    """Admit only the staff of the URL's entity. For anyone else, it does not exist."""
    g.staff_email = find_staff_email()
    if g.staff_email is None:
        return redirect(url_for("console.session.request_code"))
    if request.method == "POST":
        lock_entity(g.entity_id)
    g.staff_entities = find_staff_entities(g.staff_email)
    g.entity = next((entity for entity in g.staff_entities if entity.id == g.entity_id), None)
    if g.entity is None:
        abort(HTTPStatus.NOT_FOUND)
    return None


def get_entity() -> Entity:
    entity: Entity = g.entity
    return entity


def get_entity_record(model: type[EntityRecord], record_id: UUID) -> EntityRecord:
    """Return the current entity's record `record_id`, or abort with 404."""
    record = db.session.get(model, record_id)
    if record is None or record.entity_id != get_entity().id:
        abort(HTTPStatus.NOT_FOUND)
    return record
