"""Applies a batch of changes with a fixed number of SQL statements."""

from collections.abc import Iterable, Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, any_, cast, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from coldre.bulk import select_rows
from coldre.clock import get_current_time
from coldre.extensions import db
from coldre.media.models import Media
from coldre.sync.conflicts import Version, resolve_conflict
from coldre.sync.encoding import encode_record
from coldre.sync.models import ReceivedChange, Record, SyncState

# A collection's name and a record's id.
RecordKey = tuple[str, str]


class Change(NamedTuple):
    key: RecordKey
    change_id: str
    is_restored: bool
    record: dict[str, Any]


def apply_changes(state: SyncState, changes: Sequence[Change]) -> dict[RecordKey, str]:
    """Store the winning `changes` under the locked `state`; return each one's stored record."""
    now = get_current_time()
    new_change_ids = _insert_change_ids(state.user_id, changes)
    versions, bodies = _load_records(state.user_id, {change.key for change in changes})

    winners: dict[RecordKey, dict[str, Any]] = {}
    for change in sorted(changes, key=lambda change: change.record["updatedAt"]):
        if change.change_id not in new_change_ids:
            continue
        record = change.record
        incoming = Version(record["updatedAt"], record["deleted"], record.get("source") == "club")
        version = resolve_conflict(
            versions.get(change.key), incoming, is_restored=change.is_restored, now=now
        )
        if version:
            versions[change.key] = version
            winners[change.key] = {**record, "updatedAt": version.updated_at}

    _set_remote_keys(state.user_id, [record for record in winners.values() if "sha256" in record])
    rows = []
    for key, record in winners.items():
        state.revision += 1
        bodies[key] = encode_record(record)
        rows.append(
            {
                "user_id": state.user_id,
                "collection": key[0],
                "id": key[1],
                "revision": state.revision,
                "sha256": record.get("sha256"),
                "body": bodies[key],
                **versions[key]._asdict(),
            }
        )
    if rows:
        upsert_records(rows)
    return bodies


def _insert_change_ids(user_id: UUID, changes: Sequence[Change]) -> set[str]:
    """Remember the ids of `changes`, and return those that were not received before."""
    change_ids = func.unnest(_bind_uuids(change.change_id for change in changes))
    return set(
        db.session.scalars(
            insert(ReceivedChange)
            .from_select(["user_id", "change_id"], select(literal(user_id), change_ids))
            .on_conflict_do_nothing()
            .returning(cast(ReceivedChange.change_id, Text))
        )
    )


def _load_records(
    user_id: UUID, keys: set[RecordKey]
) -> tuple[dict[RecordKey, Version], dict[RecordKey, str]]:
    rows = db.session.execute(
        select(
            Record.collection,
            cast(Record.id, Text),
            Record.body,
            *(getattr(Record, name) for name in Version._fields),
        ).where(Record.user_id == user_id, Record.id == any_(_bind_uuids(key[1] for key in keys)))
    )
    versions, bodies = {}, {}
    for collection, record_id, body, *version in rows:
        if (key := (collection, record_id)) in keys:
            versions[key], bodies[key] = Version(*version), body
    return versions, bodies


def _set_remote_keys(user_id: UUID, attachments: list[dict[str, Any]]) -> None:
    if not attachments:
        return
    stored_hashes = set(db.session.scalars(select(Media.sha256).filter_by(user_id=user_id)))
    for attachment in attachments:
        sha256 = attachment["sha256"]
        attachment["remoteKey"] = sha256 if sha256 in stored_hashes else None


def upsert_records(rows: list[dict[str, Any]]) -> None:
    columns = Record.__table__.columns
    statement = insert(Record).from_select(columns.keys(), select_rows(rows, columns))
    db.session.execute(
        statement.on_conflict_do_update(
            constraint="pk_records",
            set_={
                column.name: statement.excluded[column.name]
                for column in columns
                if not column.primary_key
            },
        )
    )


def _bind_uuids(values: Iterable[str]) -> ColumnElement[Any]:
    return cast(func.string_to_array(",".join(values), ","), ARRAY(Uuid))
