import json

from sqlalchemy import select

from coldre.extensions import db
from coldre.sync.encoding import encode_record
from coldre.sync.models import Record, SyncState


def update_remote_keys(state: SyncState, sha256: str, remote_key: str | None) -> bool:
    """Set `remoteKey` on the live attachments with `sha256`; return whether any changed.

    They get a new revision and keep their `updatedAt`, so an upload reaches the other devices
    without winning over a concurrent edit or deletion. `state` must be locked.
    """
    initial_revision = state.revision
    for record in db.session.scalars(
        select(Record).filter_by(user_id=state.user_id, sha256=sha256)
    ):
        attachment = json.loads(record.body)
        if attachment["remoteKey"] != remote_key:
            state.revision += 1
            record.revision = state.revision
            record.body = encode_record({**attachment, "remoteKey": remote_key})
    return state.revision > initial_revision
