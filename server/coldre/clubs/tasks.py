"""Tells members' devices that their feed changed. Call the `notify_` functions after a commit."""

from collections.abc import Collection, Iterable
from uuid import UUID

import structlog
from celery import shared_task
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import String, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from coldre.accounts.models import User
from coldre.clubs.models import Member
from coldre.events.service import Event, emit_event
from coldre.extensions import db

logger = structlog.get_logger()


def notify_entity_members(entity_id: UUID) -> None:
    _enqueue_feed_changed(
        db.session.scalars(
            select(User.id)
            .join(Member, Member.email == User.email)
            .where(Member.entity_id == entity_id)
        )
    )


def notify_emails(emails: Collection[str]) -> None:
    email_array = literal(list(emails), ARRAY(String))
    _enqueue_feed_changed(
        db.session.scalars(select(User.id).where(User.email == any_(email_array)))
    )


@shared_task
def emit_feed_changed(user_ids: list[str]) -> None:
    emit_event(Event.FEED_CHANGED, [UUID(user_id) for user_id in user_ids])


def _enqueue_feed_changed(user_ids: Iterable[UUID]) -> None:
    arguments = [str(user_id) for user_id in user_ids]
    if not arguments:
        return
    try:
        emit_feed_changed.delay(arguments)
    except BrokerError as error:
        # The change is committed and devices also poll, so the request must still succeed.
        logger.warning("feed_event_not_enqueued", exc_info=error)
