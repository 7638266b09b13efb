"""Reads an XLSX file's cells as the text that Excel shows."""

import io
import re
import zipfile
import zlib
from collections.abc import Iterator, Sequence
from datetime import datetime
from functools import cached_property
from xml.etree.ElementTree import ParseError

import openpyxl
from flask_babel import gettext as _
from openpyxl.cell.cell import TYPE_FORMULA, TYPE_FORMULA_CACHE_STRING
from openpyxl.cell.read_only import EmptyCell, ReadOnlyCell
from openpyxl.formula.tokenizer import TokenizerError
from openpyxl.formula.translate import TranslatorError
from openpyxl.utils.escape import unescape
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
    TokenizerError,
    TranslatorError,
    LookupError,
    OSError,
    ValueError,
)

_EXCEL_PRECISION_LIMIT = 10**15
_DIGIT_MASK = re.compile(r'0+(?:(?:\\.|-|"[^"0]*")0+)*')


_Cell = ReadOnlyCell | EmptyCell


class WorkbookReader:
    """openpyxl loads either formulas or their cached results, so results load on first use."""

    def __init__(self, content: bytes) -> None:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
                raise SpreadsheetError(
                    _("The workbook is too large. Copy the members to a new file and upload that.")
                )
        self._content = content
        self._sheets = _load_sheets(content, data_only=False)
        self.sheet_titles = list(self._sheets)

    def is_visible(self, title: str) -> bool:
        return self._sheets[title].sheet_state == "visible"

    def read_rows(self, title: str) -> Iterator[list[str]]:
        result_rows = enumerate(self._read_result_rows(title))
        for row_index, row in enumerate(_read_cells(self._sheets[title])):
            if any(cell.data_type == TYPE_FORMULA for cell in row):
                results = next(cells for index, cells in result_rows if index == row_index)
                yield list(map(_format_result, row, results))
            else:
                yield list(map(_format_cell, row))

    @cached_property
    def _result_sheets(self) -> dict[str, ReadOnlyWorksheet]:
        return _load_sheets(self._content, data_only=True)

    def _read_result_rows(self, title: str) -> Iterator[Sequence[_Cell]]:
        yield from _read_cells(self._result_sheets[title])


def _load_sheets(content: bytes, *, data_only: bool) -> dict[str, ReadOnlyWorksheet]:
    try:
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=data_only)
    except AttributeError as error:
        # openpyxl raises this for a chart sheet that has no drawing.
        raise SpreadsheetError(
            _("A sheet, such as an empty chart, cannot be read. Copy the members to a new file.")
        ) from error
    return {sheet.title: sheet for sheet in workbook.worksheets}


def _read_cells(sheet: ReadOnlyWorksheet) -> Iterator[Sequence[_Cell]]:
    # Some exporters declare a smaller size than the sheet has, which would drop rows.
    sheet.reset_dimensions()
    return (row[:MAX_COLUMN_COUNT] for row in sheet.iter_rows())


def _format_result(cell: _Cell, result: _Cell) -> str:
    """Format `result`, or return the formula of `cell` if the file has no result for it."""
    # A cached empty string also has the value None.
    has_result = result.value is not None or result.data_type == TYPE_FORMULA_CACHE_STRING
    if has_result or cell.data_type != TYPE_FORMULA:
        return _format_cell(result)
    # An array formula is an object.
    return cell.value if isinstance(cell.value, str) else "="


def _format_cell(cell: _Cell) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, int | float) and not isinstance(value, bool):
        return _format_number(value, cell.number_format or "")
    if isinstance(value, str) and "_x" in value:
        # Each _xHHHH_ escape is a UTF-16 code unit, so surrogate pairs must be joined.
        return unescape(value).encode("utf-16", "surrogatepass").decode("utf-16")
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
