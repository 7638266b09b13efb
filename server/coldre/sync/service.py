from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, select

from coldre.events.service import Event, emit_event
from coldre.extensions import db
from coldre.sync.models import Record
from coldre.sync.push import Change, RecordKey, apply_changes
from coldre.sync.schemas import MAX_BATCH_SIZE
from coldre.sync.state import format_cursor, get_state, lock_state, parse_cursor

SELECT_PAGE = (
    select(Record.collection, cast(Record.id, Text), Record.revision, Record.body)
    .where(
        Record.user_id == bindparam("user_id"),
        Record.revision > bindparam("after"),
        Record.revision <= bindparam("last"),
    )
    .order_by(Record.revision)
    .limit(MAX_BATCH_SIZE + 1)
)


@dataclass(frozen=True)
class SyncResult:
    bodies: dict[RecordKey, str]
    cursor: str
    has_more: bool


def sync_records(
    user_id: UUID, session_id: UUID, cursor: str | None, changes: Sequence[Change]
) -> SyncResult:
    """Apply `changes`, and return their stored records with those written since `cursor`."""
    state = lock_state(user_id) if changes else get_state(user_id)
    revision = parse_cursor(state, cursor)
    initial_revision = state.revision
    bodies = apply_changes(state, changes) if changes else {}

    # Revisions after `initial_revision` are this request's own, and are in `bodies` already.
    has_more = False
    if revision < initial_revision:
        revision, has_more = _fill_page(bodies, user_id, revision, initial_revision)
    next_cursor = format_cursor(state, revision if has_more else state.revision)
    db.session.commit()

    if state.revision > initial_revision:
        emit_event(Event.RECORDS_CHANGED, [user_id], excluded_session_id=session_id)
    return SyncResult(bodies, next_cursor, has_more)


def _fill_page(
    bodies: dict[RecordKey, str], user_id: UUID, after_revision: int, last_revision: int
) -> tuple[int, bool]:
    """Add records to `bodies` until it is full; return the last revision and if more remain."""
    rows = db.session.connection().execute(
        SELECT_PAGE, {"user_id": user_id, "after": after_revision, "last": last_revision}
    )
    for collection, record_id, revision, body in rows.all():
        key = (collection, record_id)
        if len(bodies) == MAX_BATCH_SIZE and key not in bodies:
            return revision - 1, True
        bodies[key] = body
    return last_revision, False
