from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from coldre.accounts.models import User
from coldre.events.service import Event, emit_event
from coldre.extensions import db
from coldre.sync.pull import read_page
from coldre.sync.push import Change, apply_changes
from coldre.sync.state import format_cursor, lock_state, parse_cursor


@dataclass(frozen=True)
class SyncResult:
    # Pairs of a collection's name and the JSON of one or more of its records.
    bodies: list[tuple[str, str]]
    cursor: str
    has_more: bool


def sync_records(
    user: User, session_id: UUID, changes: Sequence[Change], cursor: str | None, page_size: int
) -> SyncResult:
    """Apply `changes`, and return their stored records with those written since `cursor`."""
    state = lock_state(user.id) if changes or user.sync_state is None else user.sync_state
    revision = parse_cursor(state, cursor)
    initial_revision = state.revision
    bodies = apply_changes(state, changes) if changes else {}

    # Revisions after `initial_revision` are this request's own, and are in `bodies` already.
    page = read_page(user.id, revision, initial_revision, bodies.keys(), page_size)
    has_more = page.end_revision < initial_revision
    next_cursor = format_cursor(state, page.end_revision if has_more else state.revision)
    db.session.commit()

    if state.revision > initial_revision:
        emit_event(Event.RECORDS_CHANGED, [user.id], excluded_session_id=session_id)
    pushed_bodies = [(collection, body) for (collection, _id), body in bodies.items()]
    return SyncResult(pushed_bodies + page.bodies, next_cursor, has_more)
