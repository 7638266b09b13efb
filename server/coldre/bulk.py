from collections.abc import Iterable, Mapping, Sequence
from typing import Any

import orjson
from sqlalchemy import JSON, ColumnElement, Select, cast, func, literal


def select_rows(
    rows: Sequence[Mapping[str, Any]], columns: Iterable[ColumnElement[Any]]
) -> Select[Any]:
    """Return `rows` as the source of an INSERT.

    They travel as one JSON parameter, which costs the driver far less than one for each value.
    """
    return (
        func.json_to_recordset(cast(literal(orjson.dumps(rows).decode()), JSON))
        .table_valued(*columns)
        .render_derived(with_types=True)
        .select()
    )
