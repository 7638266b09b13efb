"""Reads an XLSX file's cells as the text that Excel shows."""

import io
import re
import zipfile
import zlib
from collections.abc import Iterator
from datetime import datetime
from xml.etree.ElementTree import ParseError

import openpyxl
from flask_babel import gettext as _
from openpyxl.cell.read_only import EmptyCell, ReadOnlyCell
from openpyxl.worksheet._read_only import ReadOnlyWorksheet

from coldre.console.spreadsheet.errors import SpreadsheetError

MAX_COLUMN_COUNT = 256
MAX_UNCOMPRESSED_BYTES = 50 * 1024 * 1024

# openpyxl has no exception type of its own for a damaged package.
WORKBOOK_ERRORS = (
    zipfile.BadZipFile,
    TypeError,
    zlib.error,
    ParseError,
    LookupError,
    OSError,
    ValueError,
)

_EXCEL_PRECISION_LIMIT = 10**15
_DIGIT_MASK = re.compile(r'0+(?:(?:\\.|-|"[^"0]*")0+)*')


def read_sheets(content: bytes) -> list[Iterator[list[str]]]:
    """Return a lazy row iterator for each visible sheet."""
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise SpreadsheetError(
                _("The workbook is too large. Copy the members to a new file and upload that.")
            )
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    return [_read_rows(sheet) for sheet in workbook.worksheets if sheet.sheet_state == "visible"]


def _read_rows(sheet: ReadOnlyWorksheet) -> Iterator[list[str]]:
    # Some exporters declare a smaller size than the sheet has, which would drop rows.
    sheet.reset_dimensions()
    for row in sheet.iter_rows():
        yield [_format_cell(cell) for cell in row[:MAX_COLUMN_COUNT]]


def _format_cell(cell: ReadOnlyCell | EmptyCell) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, int | float) and not isinstance(value, bool):
        return _format_number(value, cell.number_format or "")
    return str(value)


def _format_number(value: float, number_format: str) -> str:
    if value >= _EXCEL_PRECISION_LIMIT:
        return f"{value:E}"
    if value != int(value):
        return str(value)
    digits = str(int(value))
    if _DIGIT_MASK.fullmatch(number_format) and len(digits) <= number_format.count("0"):
        # A mask such as 000000 is the only record of a numeric serial's leading zeros.
        padded_digits = iter(digits.zfill(number_format.count("0")))
        mask = re.sub(r'[\\"]', "", number_format)
        return "".join(next(padded_digits) if symbol == "0" else symbol for symbol in mask)
    return digits
