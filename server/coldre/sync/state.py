"""A user's revision counter and the cursors over it."""

import re
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from coldre.errors import ApiError, ErrorCode
from coldre.extensions import db
from coldre.sync.models import SyncState

CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]{32})\.(?P<revision>[0-9]{1,18})")


def lock_state(user_id: UUID) -> SyncState:
    """Lock the user's records and media against other writers until the transaction ends."""
    return db.session.scalars(
        insert(SyncState)
        .values(user_id=user_id)
        .on_conflict_do_update(index_elements=["user_id"], set_={"revision": SyncState.revision})
        .returning(SyncState),
        execution_options={"populate_existing": True},
    ).one()


def format_cursor(state: SyncState, revision: int) -> str:
    return f"{state.epoch.hex}.{revision}"


def parse_cursor(state: SyncState, cursor: str | None) -> int:
    """Return the revision of `cursor`, which must come from this account's current history."""
    if cursor is None:
        return 0
    match = CURSOR_PATTERN.fullmatch(cursor)
    if not match or match["epoch"] != state.epoch.hex or int(match["revision"]) > state.revision:
        raise ApiError(
            HTTPStatus.CONFLICT,
            ErrorCode.CURSOR_EXPIRED,
            "cursor is not valid for this account. Send every record again with a null cursor.",
        )
    return int(match["revision"])
