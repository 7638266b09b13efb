"""Reads a page of records. PostgreSQL joins their JSON, so Python handles no row."""

from collections.abc import Set
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Text, all_, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from coldre.extensions import db
from coldre.sync.models import Collection, Record
from coldre.sync.push import RecordKey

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
# Filters, because GROUP BY would sort the bodies first.
SELECT_PAGE = select(
    func.count(),
    func.max(_page.c.revision),
    *(
        func.string_agg(_page.c.body, ",").filter(_page.c.collection == name.value)
        for name in Collection
    ),
)


class Page(NamedTuple):
    # Pairs of a collection's name and the comma-separated JSON of its records.
    bodies: list[tuple[str, str]]
    end_revision: int


def read_page(
    user_id: UUID,
    after_revision: int,
    last_revision: int,
    returned_keys: Set[RecordKey],
    page_size: int,
) -> Page:
    """Read the oldest records of the range that fit in `page_size` beside `returned_keys`."""
    limit = page_size - len(returned_keys)
    if limit == 0 or after_revision == last_revision:
        return Page([], after_revision)
    parameters = {
        "user_id": user_id,
        "after_revision": after_revision,
        "last_revision": last_revision,
        "skipped": [collection + record_id for collection, record_id in returned_keys],
        "limit": limit,
    }
    record_count, revision, *bodies = db.session.connection().execute(SELECT_PAGE, parameters).one()
    return Page(
        [(name.value, body) for name, body in zip(Collection, bodies, strict=True) if body],
        revision if record_count == limit else last_revision,
    )
