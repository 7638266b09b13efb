"""Finds the roster's header and rows among the rows of one sheet."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import cache
from itertools import islice

from flask_babel import format_number
from flask_babel import gettext as _

from coldre.clubs.text import normalize_single_line
from coldre.console.spreadsheet.columns import Column, find_column
from coldre.console.spreadsheet.errors import SpreadsheetError
from coldre.console.spreadsheet.workbook import MAX_COLUMN_COUNT

MAX_ROW_COUNT = 20_000
MAX_HEADER_ROW_NUMBER = 20

_REQUIRED_FIELDS = frozenset(("name", "email"))
_BLANK_MARKERS = frozenset(("-", "--", "\u2013", "\u2014", "n/a", "n/d", "null"))

_NumberedRows = Iterator[tuple[int, list[str]]]


@dataclass(frozen=True, slots=True)
class Table:
    columns: dict[int, Column]
    """The recognized columns, by cell index."""
    ignored_headers: list[str]
    header_indexes: frozenset[int]
    """The indexes of the non-blank headers."""
    rows: list[tuple[int, list[str]]]
    """The non-blank rows below the header, each with its number in the file."""
    ignored_sheets: list[str] = field(default_factory=list)
    """The titles of the workbook's other non-empty sheets."""


def find_table(raw_rows: Iterator[list[str]]) -> Table | None:
    # Types, makes, calibres and dates repeat on most rows.
    normalize_cell = cache(_normalize_cell)
    rows = enumerate(([normalize_cell(cell) for cell in row] for row in raw_rows), start=1)
    for _row_number, headers in islice(rows, MAX_HEADER_ROW_NUMBER):
        if columns := match_header(headers):
            _reject_duplicate_columns(headers, columns)
            ignored = [text for index, text in enumerate(headers) if text and index not in columns]
            header_indexes = frozenset(index for index, text in enumerate(headers) if text)
            return Table(columns, ignored, header_indexes, _collect_rows(rows, headers))
    return None


def match_header(cells: list[str]) -> dict[int, Column] | None:
    columns = {
        index: column
        for index, text in enumerate(cells[:MAX_COLUMN_COUNT])
        if (column := find_column(text))
    }
    return columns if {column.field for column in columns.values()} >= _REQUIRED_FIELDS else None


def _reject_duplicate_columns(headers: list[str], columns: dict[int, Column]) -> None:
    first_indexes: dict[str, int] = {}
    for index, column in columns.items():
        first_index = first_indexes.setdefault(column.field, index)
        if first_index != index:
            raise SpreadsheetError(
                _(
                    "The columns “%(first)s” and “%(second)s” mean the same. Remove or rename one.",
                    first=headers[first_index],
                    second=headers[index],
                )
            )


def _collect_rows(rows: _NumberedRows, headers: list[str]) -> list[tuple[int, list[str]]]:
    # Printed reports repeat their header on each page.
    data_rows = ((number, cells) for number, cells in rows if any(cells) and cells != headers)
    collected = list(islice(data_rows, MAX_ROW_COUNT + 1))
    if len(collected) > MAX_ROW_COUNT:
        raise SpreadsheetError(
            _(
                "The file has more than %(count)s rows. Split it in two.",
                count=format_number(MAX_ROW_COUNT),
            )
        )
    return collected


def _normalize_cell(text: str) -> str:
    text = normalize_single_line(text)
    # Exporters write ="00123" or '00123 to make Excel keep leading zeros.
    if text.startswith('="') and text.endswith('"'):
        text = text[2:-1]
    text = text.removeprefix("'")
    return "" if text.lower() in _BLANK_MARKERS else text
