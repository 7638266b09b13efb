"""Endpoints through which the app's tests act as club staff. Only the test mode serves them."""

import re
from datetime import date
from http import HTTPStatus
from typing import Any
from uuid import UUID

from flask import Blueprint, abort, request
from sqlalchemy import select

from coldre.clubs.changes import (
    RosterChange,
    commit_roster_changes,
    plan_deletion,
    plan_member_save,
    plan_save,
)
from coldre.clubs.dates import get_today
from coldre.clubs.models import Competition, FeedItem, Member, MemberFirearm, RecordType
from coldre.clubs.tasks import notify_entity_members
from coldre.extensions import db
from dev.sample_clubs import STAFF_EMAIL, create_entity, plan_member

blueprint = Blueprint("dev_clubs", __name__, url_prefix="/dev/clubs")

Json = dict[str, Any]


@blueprint.post("")
def seed_club() -> Json:
    """Create an entity, with one member if the body has `memberEmail`."""
    body = request.get_json()
    entity = create_entity(
        body.get("staffEmail", STAFF_EMAIL),
        name=body.get("name", "Clube Serra Azul"),
        kind=body.get("kind", "club"),
        required_session_count=body.get("requiredSessionCount", 8),
    )
    db.session.add_all(
        Competition(entity_id=entity.id, **_parse_record(competition))
        for competition in body.get("competitions", [])
    )
    changes = []
    if email := body.get("memberEmail"):
        changes = plan_member(
            {"name": "Marina Duarte", "email": email.lower(), "since": get_today()},
            [_parse_record(firearm) for firearm in body.get("firearms", [])],
            _parse_record(body.get("licence", {})),
            [date.fromisoformat(day) for day in body.get("practiceDates", [])],
        )
    commit_roster_changes(entity.id, STAFF_EMAIL, changes)
    firearm_ids = [c.record_id for c in changes if c.record_type is RecordType.FIREARM]
    return {"entityId": entity.id, "firearmIds": firearm_ids}


@blueprint.post("/<uuid:entity_id>/news")
def publish_item(entity_id: UUID) -> Json:
    defaults = {"kind": "news", "members_only": False, "body": ""}
    item = FeedItem(entity_id=entity_id, **defaults | _parse_record(request.get_json()))
    db.session.add(item)
    db.session.commit()
    notify_entity_members(entity_id)
    return {"id": item.id}


@blueprint.patch("/<uuid:entity_id>/members/<email>")
def update_member(entity_id: UUID, email: str) -> Json:
    member = _get_member(entity_id, email)
    return _apply_change(member, plan_member_save(member, request.get_json()))


@blueprint.post("/<uuid:entity_id>/members/<email>/practice")
def record_practice(entity_id: UUID, email: str) -> Json:
    member = _get_member(entity_id, email)
    values = _parse_record(request.get_json())
    return _apply_change(member, plan_save(member, RecordType.PRACTICE, None, values))


@blueprint.route("/firearms/<uuid:firearm_id>", methods=["PATCH", "DELETE"])
def change_firearm(firearm_id: UUID) -> Json:
    firearm = db.get_or_404(MemberFirearm, firearm_id)
    member = db.get_or_404(Member, firearm.member_id)
    if request.method == "DELETE":
        return _apply_change(member, plan_deletion(member, RecordType.FIREARM, firearm))
    values = _parse_record(request.get_json())
    return _apply_change(member, plan_save(member, RecordType.FIREARM, firearm, values))


def _get_member(entity_id: UUID, email: str) -> Member:
    statement = select(Member).where(Member.entity_id == entity_id, Member.email == email.lower())
    return db.session.scalar(statement) or abort(HTTPStatus.NOT_FOUND)


def _apply_change(member: Member, change: RosterChange) -> Json:
    commit_roster_changes(member.entity_id, STAFF_EMAIL, [change])
    return {"id": change.record_id}


def _parse_record(record: Json) -> Json:
    """Convert the feed's camelCase names and ISO dates to the models' names and types."""
    values = {re.sub("([A-Z])", r"_\1", name).lower(): value for name, value in record.items()}
    return {
        name: date.fromisoformat(value) if value and name.endswith("date") else value
        for name, value in values.items()
    }
