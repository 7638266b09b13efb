"""Finds the roster's header and rows in an uploaded CSV or XLSX file."""

import csv
import io
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice, product

from flask_babel import format_number
from flask_babel import gettext as _

from coldre.clubs.text import clean_line
from coldre.console.spreadsheet.columns import Column, find_column
from coldre.console.spreadsheet.errors import SpreadsheetError
from coldre.console.spreadsheet.workbook import MAX_COLUMN_COUNT, WORKBOOK_ERRORS, read_sheets

MAX_FILE_MEGABYTES = 5
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_HEADER_ROW_NUMBER = 20

_ZIP_SIGNATURE = b"PK\x03\x04"
_OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
_DELIMITERS = ";,\t|"
_REQUIRED_FIELDS = frozenset(("name", "email"))
_BLANK_MARKERS = frozenset(("-", "--", "\u2013", "\u2014", "n/a", "n/d", "null"))

_NumberedRows = Iterator[tuple[int, list[str]]]


@dataclass(frozen=True, slots=True)
class Table:
    columns: dict[int, Column]
    """The recognized columns, by cell index."""
    ignored_headers: list[str]
    column_count: int
    rows: list[tuple[int, list[str]]]
    """The non-blank rows below the header, each with its number in the file."""


def read_table(content: bytes) -> Table:
    """Raise SpreadsheetError if `content` is unreadable, over a limit or has no roster."""
    if len(content) > MAX_FILE_BYTES:
        raise SpreadsheetError(describe_size_limit())
    if content.startswith(_OLE_SIGNATURE):
        raise SpreadsheetError(
            _("This is an old XLS file or has a password. Save it as XLSX, without a password.")
        )
    if content.startswith(_ZIP_SIGNATURE):
        return _read_xlsx(content)
    return _read_csv(content)


def describe_size_limit() -> str:
    return _("The file is larger than %(size)d MB. Split it in two.", size=MAX_FILE_MEGABYTES)


def _read_xlsx(content: bytes) -> Table:
    try:
        tables = [table for rows in read_sheets(content) if (table := _find_table(rows))]
    except SpreadsheetError:
        raise
    except WORKBOOK_ERRORS as error:
        raise SpreadsheetError(
            _("The file is damaged or is not an XLSX workbook. Save it again as XLSX.")
        ) from error
    if len(tables) > 1:
        raise SpreadsheetError(_("Several sheets list members. Upload one sheet at a time."))
    if not tables:
        raise _create_header_error()
    return tables[0]


def _read_csv(content: bytes) -> Table:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise SpreadsheetError(
            _("The file is not UTF-8 text. In Excel, choose Save As, then CSV UTF-8 or XLSX.")
        ) from error
    reader = csv.reader(
        io.StringIO(text, newline=""),
        delimiter=_find_delimiter(text),
        skipinitialspace=True,
        # Otherwise an unclosed quote silently absorbs all the rows after it.
        strict=True,
    )
    try:
        table = _find_table(reader)
    except csv.Error as error:
        raise SpreadsheetError(
            _(
                "A quote is misplaced or left open on or before line %(number)d.",
                number=reader.line_num,
            )
        ) from error
    if table is None:
        raise _create_header_error()
    return table


def _find_delimiter(text: str) -> str:
    """Return the delimiter that splits one of the first lines into a roster's header."""
    lines = islice(io.StringIO(text, newline=""), MAX_HEADER_ROW_NUMBER)
    for line, delimiter in product(lines, _DELIMITERS):
        if _match_header(line.split(delimiter)):
            return delimiter
    raise _create_header_error()


def _create_header_error() -> SpreadsheetError:
    return SpreadsheetError(
        _(
            "No header with a Name and an Email column was found in the first %(count)d rows.",
            count=MAX_HEADER_ROW_NUMBER,
        )
    )


def _find_table(raw_rows: Iterator[list[str]]) -> Table | None:
    rows = enumerate(([_clean_cell(cell) for cell in row] for row in raw_rows), start=1)
    for _row_number, headers in islice(rows, MAX_HEADER_ROW_NUMBER):
        if columns := _match_header(headers):
            _reject_duplicate_columns(headers, columns)
            ignored = [text for index, text in enumerate(headers) if text and index not in columns]
            return Table(columns, ignored, len(headers), _collect_rows(rows, headers))
    return None


def _match_header(cells: list[str]) -> dict[int, Column] | None:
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


def _clean_cell(text: str) -> str:
    text = clean_line(text)
    # Exporters write ="00123" or '00123 to make Excel keep leading zeros.
    if text.startswith('="') and text.endswith('"'):
        text = text[2:-1]
    text = text.removeprefix("'")
    return "" if text.lower() in _BLANK_MARKERS else text
