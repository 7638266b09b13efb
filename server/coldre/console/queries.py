"""Roster queries that several pages share."""

from collections.abc import Sequence
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, or_, select, true

from coldre.clubs.dates import LICENCE_WARNING_PERIOD, get_habituality_start, get_today
from coldre.clubs.models import Entity, Member, MemberFirearm, MemberLicence, PracticeSession
from coldre.clubs.text import fold_text, normalize_serial
from coldre.extensions import db


class MemberView(StrEnum):
    ALL = auto()
    ACTIVE = auto()
    INACTIVE = auto()
    EXPIRING = auto()
    BELOW_TARGET = auto()


def select_members(entity: Entity, view: MemberView, query: str = "") -> Select[Member]:
    """Select the members in `view` who match `query`, the most urgent first or else by name."""
    statement = select(Member).where(Member.entity_id == entity.id)
    if view is not MemberView.ALL:
        statement = statement.where(Member.active == (view is not MemberView.INACTIVE))
    if view is MemberView.EXPIRING:
        statement = (
            statement.join(MemberLicence)
            .where(MemberLicence.expiry_date <= get_today() + LICENCE_WARNING_PERIOD)
            .order_by(MemberLicence.expiry_date)
        )
    if view is MemberView.BELOW_TARGET:
        counts = (
            _select_session_counts().join(Member).where(Member.entity_id == entity.id).subquery()
        )
        session_count = func.coalesce(counts.c.session_count, 0)
        statement = (
            statement.outerjoin(counts, counts.c.member_id == Member.id)
            .where(session_count < entity.required_session_count)
            .order_by(session_count)
        )
    if query:
        statement = statement.where(_match_query(query))
    return statement.order_by(Member.name_key, Member.id)


def count_members(entity: Entity, view: MemberView) -> int:
    members = select_members(entity, view).order_by(None).subquery()
    return db.session.execute(select(func.count()).select_from(members)).scalar_one()


def count_sessions(members: Sequence[Member]) -> dict[UUID, int]:
    """Map each member's id to their number of sessions in the last 12 months."""
    counts = dict.fromkeys((member.id for member in members), 0)
    rows = db.session.execute(_select_session_counts().where(PracticeSession.member_id.in_(counts)))
    return counts | {row.member_id: row.session_count for row in rows}


def _select_session_counts() -> Select[UUID, int]:
    return (
        select(PracticeSession.member_id, func.count().label("session_count"))
        .where(PracticeSession.date >= get_habituality_start(get_today()))
        .group_by(PracticeSession.member_id)
    )


def _match_query(query: str) -> ColumnElement[bool]:
    name_and_email = Member.name_key + " " + Member.email
    words = fold_text(query).split()
    conditions = [and_(true(), *(name_and_email.contains(w, autoescape=True) for w in words))]
    if serial_key := normalize_serial(query):
        owners = select(MemberFirearm.member_id).where(
            MemberFirearm.serial_key.contains(serial_key)
        )
        conditions.append(Member.id.in_(owners))
    return or_(*conditions)
