"""Assembles a user's feed in six statements, whatever the number of entities and items."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import RowMapping, Select, select, true

from coldre.accounts.models import User
from coldre.clubs.dates import get_today
from coldre.clubs.memberships import find_memberships
from coldre.clubs.models import (
    Competition,
    FeedItem,
    Member,
    MemberFirearm,
    MemberLicence,
    PracticeSession,
)
from coldre.extensions import db

MAX_ITEMS_PER_ENTITY = 50
MAX_COMPETITIONS_PER_ENTITY = 50
# One month more than habituality counts, so that a phone in any time zone has its 12 months.
PRACTICE_HISTORY = relativedelta(months=13)


def build_feed(user: User) -> dict[str, object]:
    members = find_memberships(user.email)
    active_ids = [member.id for member in members if member.active]
    today = get_today()
    return {
        "entities": [member.entity for member in members],
        "memberships": [
            {
                "entity_id": member.entity_id,
                "user_id": user.id,
                "active": member.active,
                "since": member.since,
            }
            for member in members
        ],
        "feed_items": _find_items([member.id for member in members]),
        "competitions": _find_competitions(active_ids, today),
        "practice_sessions": _fetch_rows(
            _select_member_records(PracticeSession, active_ids)
            .where(PracticeSession.date >= today - PRACTICE_HISTORY)
            .order_by(PracticeSession.date.desc(), PracticeSession.id)
        ),
        "firearms": _fetch_rows(
            _select_member_records(MemberFirearm, active_ids).order_by(
                MemberFirearm.created_at, MemberFirearm.serial_key, MemberFirearm.id
            )
        ),
        "licences": _fetch_rows(
            _select_member_records(MemberLicence, active_ids).order_by(MemberLicence.id)
        ),
    }


def _find_items(member_ids: list[UUID]) -> Sequence[RowMapping]:
    items = (
        select(FeedItem)
        .where(FeedItem.entity_id == Member.entity_id, Member.active | ~FeedItem.members_only)
        .order_by(FeedItem.published_at.desc(), FeedItem.id)
        .limit(MAX_ITEMS_PER_ENTITY)
        .lateral()
    )
    return _fetch_rows(
        select(items)
        .join_from(Member, items, true())
        .where(Member.id.in_(member_ids))
        .order_by(items.c.published_at.desc(), items.c.id)
    )


def _find_competitions(member_ids: list[UUID], today: date) -> Sequence[RowMapping]:
    competitions = (
        select(Competition)
        .where(Competition.entity_id == Member.entity_id, Competition.date >= today)
        .order_by(Competition.date, Competition.id)
        .limit(MAX_COMPETITIONS_PER_ENTITY)
        .lateral()
    )
    return _fetch_rows(
        select(competitions)
        .join_from(Member, competitions, true())
        .where(Member.id.in_(member_ids))
        .order_by(competitions.c.date, competitions.c.id)
    )


def _select_member_records(
    model: type[PracticeSession | MemberFirearm | MemberLicence], member_ids: list[UUID]
) -> Select[*tuple[Any, ...]]:
    return (
        select(model.__table__, Member.entity_id)
        .join_from(model.__table__, Member)
        .where(Member.id.in_(member_ids))
    )


def _fetch_rows(statement: Select[*tuple[Any, ...]]) -> Sequence[RowMapping]:
    return db.session.execute(statement).mappings().all()
