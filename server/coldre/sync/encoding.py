"""The JSON of a record, as it is stored and served."""

import json
from datetime import date, datetime

from coldre.clock import format_instant


def _format_temporal(value: date) -> str:
    return format_instant(value) if isinstance(value, datetime) else value.isoformat()


# ASCII escapes let PostgreSQL store any text that a device can hold, NUL included.
encode_record = json.JSONEncoder(separators=(",", ":"), default=_format_temporal).encode
