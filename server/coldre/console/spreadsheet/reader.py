"""Decodes an uploaded CSV or XLSX file into the roster's table."""

import csv
import io
from dataclasses import replace
from itertools import islice, product

from flask_babel import gettext as _

from coldre.console.spreadsheet.errors import SpreadsheetError
from coldre.console.spreadsheet.table import MAX_HEADER_ROW_NUMBER, Table, find_table, match_header
from coldre.console.spreadsheet.workbook import WORKBOOK_ERRORS, WorkbookReader

MAX_FILE_MEGABYTES = 5
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024

_ZIP_SIGNATURE = b"PK\x03\x04"
_OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
_DELIMITERS = ";,\t|"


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
        tables, ignored_sheets = _read_sheets(WorkbookReader(content))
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
    return replace(tables[0], ignored_sheets=ignored_sheets)


def _read_sheets(workbook: WorkbookReader) -> tuple[list[Table], list[str]]:
    """Return the tables of the visible sheets, and the titles of the other non-empty sheets."""
    tables, ignored_sheets = [], []
    for title in workbook.sheet_titles:
        if workbook.is_visible(title) and (table := find_table(workbook.read_rows(title))):
            tables.append(table)
        elif any(any(row) for row in workbook.read_rows(title)):
            ignored_sheets.append(title)
    return tables, ignored_sheets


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
        table = find_table(reader)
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
        if match_header(line.split(delimiter)):
            return delimiter
    raise _create_header_error()


def _create_header_error() -> SpreadsheetError:
    return SpreadsheetError(
        _(
            "No header with a Name and an Email column was found in the first %(count)d rows.",
            count=MAX_HEADER_ROW_NUMBER,
        )
    )
