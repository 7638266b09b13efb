"""Reads a page of records. PostgreSQL joins their JSON, so Python handles no row."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Text, all_, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from coldre.extensions import db
from coldre.sync.models import Record
from coldre.sync.push import RecordKey
from coldre.sync.schemas import MAX_BATCH_SIZE

_page = (
    select(Record.collection, Record.revision, Record.body)
    .where(
        Record.user_id == bindparam("user_id"),
        Record.revision > bindparam("after_revision"),
        Record.revision <= bindparam("last_revision"),
        Record.collection + cast(Record.id, Text) != all_(bindparam("skipped", type_=ARRAY(Text))),
    )
    .order_by(Record.revision)
    .limit(bindparam("limit"))
    .subquery()
)
SELECT_PAGE = select(
    _page.c.collection,
    func.aggregate_strings(_page.c.body, ",").label("bodies"),
    func.count().label("record_count"),
    func.max(_page.c.revision).label("revision"),
).group_by(_page.c.collection)


class Page(NamedTuple):
    # Pairs of a collection's name and the comma-separated JSON of its records.
    bodies: list[tuple[str, str]]
    end_revision: int


def read_page(
    user_id: UUID, after_revision: int, last_revision: int, returned_keys: Collection[RecordKey]
) -> Page:
    """Read the oldest records of the range that fit in a response beside `returned_keys`."""
    limit = MAX_BATCH_SIZE - len(returned_keys)
    if limit == 0 or after_revision == last_revision:
        return Page([], after_revision)
    parameters = {
        "user_id": user_id,
        "after_revision": after_revision,
        "last_revision": last_revision,
        "skipped": [collection + record_id for collection, record_id in returned_keys],
        "limit": limit,
    }
    groups = db.session.connection().execute(SELECT_PAGE, parameters).all()
    is_full = sum(group.record_count for group in groups) == limit
    return Page(
        [(group.collection, group.bodies) for group in groups],
        max(group.revision for group in groups) if is_full else last_revision,
    )
