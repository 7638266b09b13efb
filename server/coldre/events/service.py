from collections.abc import Collection
from enum import StrEnum
from uuid import UUID

from flask import current_app
from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from coldre.accounts.models import DeviceSession
from coldre.extensions import db


class Event(StrEnum):
    RECORDS_CHANGED = "records_changed"
    FEED_CHANGED = "feed_changed"


def emit_event(
    event: Event, user_ids: Collection[UUID], excluded_session_id: UUID | None = None
) -> None:
    """Send `event` to the connected devices of `user_ids`. Call it after the commit.

    Each room is one session, so a revoked session gets nothing even while its socket stays open.
    Delivery is best effort: a Redis failure is logged and does not raise.
    """
    session_ids = db.session.scalars(
        select(DeviceSession.id).where(
            DeviceSession.user_id == any_(literal(list(user_ids), ARRAY(Uuid)))
        )
    )
    rooms = [str(session_id) for session_id in session_ids if session_id != excluded_session_id]
    # An empty room list would broadcast to every client.
    if rooms:
        current_app.extensions["event_publisher"].emit(event, None, to=rooms)
