"""Empty roster files, with headers in the request's language."""

from io import BytesIO

from flask_babel import gettext as _
from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation

from coldre.console.labels import FIELD_LABELS, FIREARM_TYPE_LABELS, STATUS_LABELS
from coldre.console.spreadsheet.columns import COLUMNS
from coldre.console.spreadsheet.table import MAX_ROW_COUNT

_COLUMN_WIDTH = 22
_CHOICES = {"active": STATUS_LABELS.values(), "type": FIREARM_TYPE_LABELS.values()}


def build_csv_template() -> bytes:
    # Excel in Brazil splits on semicolons, and reads UTF-8 only after a byte-order mark.
    return (";".join(_get_headers()) + "\r\n").encode("utf-8-sig")


def build_xlsx_template() -> bytes:
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = _("Members")
    sheet.append(_get_headers())
    sheet.freeze_panes = "A2"
    for column_number, column in enumerate(COLUMNS, start=1):
        letter = get_column_letter(column_number)
        sheet[f"{letter}1"].font = Font(bold=True)
        sheet.column_dimensions[letter].width = _COLUMN_WIDTH
        # Text cells keep leading zeros, calibres such as .380, and dates as they were typed.
        sheet.column_dimensions[letter].number_format = FORMAT_TEXT
        if choices := _CHOICES.get(column.field):
            validation = DataValidation(type="list", formula1=f'"{",".join(map(str, choices))}"')
            validation.add(f"{letter}2:{letter}{MAX_ROW_COUNT + 1}")
            sheet.add_data_validation(validation)
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()


def _get_headers() -> list[str]:
    return [str(FIELD_LABELS[column.field]) for column in COLUMNS]
