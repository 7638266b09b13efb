"""Linking of users to entities.

A link is the match of a user's verified email with a partner entity's roster. It is evaluated on
each request and never stored, so it cannot be out of date.
"""

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from coldre.clubs.models import Entity, Member
from coldre.extensions import db

MAX_MEMBERSHIP_COUNT = 50


def find_memberships(email: str) -> list[Member]:
    """Return the roster entries of the normalized `email` with their entities, active first."""
    return list(
        db.session.scalars(
            _select_memberships(email)
            .options(contains_eager(Member.entity))
            .order_by(Member.active.desc(), Entity.name, Entity.id)
            .limit(MAX_MEMBERSHIP_COUNT)
        )
    )


def has_active_membership(email: str) -> bool:
    return bool(db.session.scalar(select(_select_memberships(email).where(Member.active).exists())))


def _select_memberships(email: str) -> Select[Member]:
    return select(Member).join(Member.entity).where(Member.email == email, Entity.partner)
