"""Files as people save them give the clean file's records, or a message that names the cause."""

import re
import unicodedata
import zipfile
from datetime import date
from io import BytesIO

import pytest
from openpyxl import Workbook

from coldre.console.spreadsheet.errors import SpreadsheetError
from coldre.console.spreadsheet.reader import MAX_FILE_BYTES, read_table
from coldre.console.spreadsheet.records import parse_roster
from coldre.console.spreadsheet.table import MAX_ROW_COUNT
from coldre.console.spreadsheet.workbook import MAX_UNCOMPRESSED_BYTES
from tests.console.support import save_workbook

HEADER = "Name,Email,Status,Member since,Type,Serial number"
ROW = "João D'Ávila,joao@example.com,Active,2021-03-04,Revolver,007741"
CLEAN = f"{HEADER}\n{ROW}\n"
EXPECTED = [
    {
        "name": "João D'Ávila",
        "email": "joao@example.com",
        "active": True,
        "since": date(2021, 3, 4),
    },
    {"type": "revolver", "serial": "007741"},
]
CSV_VARIANTS = {
    "clean": CLEAN,
    "excel utf-8": "\ufeff" + CLEAN.replace(",", ";").replace("\n", "\r\n"),
    "tabs": CLEAN.replace(",", "\t"),
    "separator hint": "sep=;\n" + CLEAN.replace(",", ";"),
    "title rows": f"Clube Serra Azul, associados\n\n{CLEAN}",
    "empty rows": f"{HEADER}\n,,,,,\n\n{ROW}\n \n",
    "repeated header": f"{HEADER}\n{ROW}\n{HEADER}\n{ROW}\n",
    "quoted": "\n".join(f'"{line}"'.replace(",", '";"') for line in (HEADER, ROW)),
    "portuguese headers": f"NOME,e-mail,SITUACAO,Data de filiação,Espécie,N.º de Série\n{ROW}",
    "day first": CLEAN.replace("2021-03-04", "4/3/2021"),
    "date with time": CLEAN.replace("2021-03-04", "04/03/2021 00:00"),
    "month abbreviation": CLEAN.replace("2021-03-04", "04/mar/2021"),
    "month name": CLEAN.replace("2021-03-04", "4 de Março de 2021"),
    "typed choices": CLEAN.replace("Active", "ATIVO.").replace("Revolver", "revólver"),
    "spaces": CLEAN.replace(",", " ,\u00a0"),
    "decomposed accents": unicodedata.normalize("NFD", CLEAN),
    "curly apostrophe": CLEAN.replace("'", "\u2019"),
    "text formula": CLEAN.replace("007741", '="007741"'),
    "dash for blank": f"{HEADER},Make\n{ROW},-\n",
}

pytestmark = pytest.mark.usefixtures("request_context")


@pytest.fixture
def request_context(session_app):
    with session_app.test_request_context(headers={"Accept-Language": "en"}):
        yield


def read_values(content):
    roster = parse_roster(read_table(content))
    assert roster.errors == []
    [records] = roster.members.values()
    return [record.values for record in (records.member, *records.firearms.values())]


def read_errors(content):
    return [error.message for error in parse_roster(read_table(content)).errors]


def build_workbook(*titles):
    workbook = Workbook()
    for title in titles:
        sheet = workbook.create_sheet(title)
        sheet.append(HEADER.split(","))
        sheet.append(ROW.split(","))
    return workbook


def build_xlsx_with_serial(value):
    workbook = build_workbook("Members")
    workbook["Members"]["F2"] = value
    return save_workbook(workbook)


def build_xlsx_with_formula_result(result):
    """openpyxl writes no cached results, so this adds one in the form that Excel saves."""
    cell = f'<c r="F2" t="str"><f>G2</f><v>{result}</v></c>'.encode()
    content = BytesIO()
    with (
        zipfile.ZipFile(BytesIO(build_xlsx_with_serial("=G2"))) as source,
        zipfile.ZipFile(content, "w") as archive,
    ):
        for name in source.namelist():
            archive.writestr(name, re.sub(rb'<c r="F2".*?</c>', cell, source.read(name)))
    return content.getvalue()


def build_archive(size):
    content = BytesIO()
    with zipfile.ZipFile(content, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("content.xml", bytes(size))
    return content.getvalue()


@pytest.mark.parametrize("name", CSV_VARIANTS)
def test_csv_variant_gives_the_clean_records(name):
    assert read_values(CSV_VARIANTS[name].encode()) == EXPECTED


def test_roster_is_found_on_a_later_sheet():
    assert read_values(save_workbook(build_workbook("Members"))) == EXPECTED


def test_date_cell_is_read_as_its_day():
    workbook = build_workbook("Members")
    workbook["Members"]["D2"] = date(2021, 3, 4)

    assert read_values(save_workbook(workbook)) == EXPECTED


@pytest.mark.parametrize(
    ("number_format", "expected"),
    [("General", "7741"), ("000000", "007741"), (r"000\.000\-0", "000.774-1")],
)
def test_numeric_serial_is_read_as_excel_shows_it(number_format, expected):
    workbook = build_workbook("Members")
    workbook["Members"]["F2"] = 7741
    workbook["Members"]["F2"].number_format = number_format

    assert read_values(save_workbook(workbook))[1]["serial"] == expected


@pytest.mark.parametrize("header", ["Data do CR", "Data de registro", "Registration date"])
def test_date_header_does_not_match_a_number_column(header):
    table = read_table(f"{HEADER},{header}\n{ROW},01/02/2020".encode())

    assert table.ignored_headers == [header]


@pytest.mark.parametrize("header", ["CR", "CRAF", "Calibre", "Model"])
@pytest.mark.parametrize("value", ["2027-06-30", "30/06/2027", "30/jun", "30-Jun-27", "dez/70"])
def test_value_converted_to_a_date_is_refused(header, value):
    [message] = read_errors(f"{HEADER},{header}\n{ROW},{value}".encode())

    assert "Format the column as Text" in message


def test_date_cell_is_refused_as_a_serial():
    [message] = read_errors(build_xlsx_with_serial(date(2345, 1, 1)))

    assert "Format the column as Text" in message


@pytest.mark.parametrize("calibre", ["30-06", "12/70", "1234-56-78", "MAR-1234", "22 Mag"])
def test_value_that_only_resembles_a_date_is_kept(calibre):
    assert read_values(f"{HEADER},Calibre\n{ROW},{calibre}".encode())[1]["calibre"] == calibre


@pytest.mark.parametrize("headers", [",", ",,Make"])
def test_value_under_a_blank_header_is_refused(headers):
    [message] = read_errors(f"{HEADER}{headers}\n{ROW},mm".encode())

    assert "has no header" in message


@pytest.mark.parametrize(
    ("stored", "expected"), [("AB1_x000D_\n", "AB1"), ("AB1_xD83D__xDE00_", "AB1\U0001f600")]
)
def test_xlsx_escapes_are_decoded(stored, expected):
    assert read_values(build_xlsx_with_serial(stored))[1]["serial"] == expected


def test_formula_without_a_cached_result_is_refused():
    [message] = read_errors(build_xlsx_with_serial("=1+1"))

    assert "formula without a result" in message


def test_formula_is_read_as_its_cached_result():
    assert read_values(build_xlsx_with_formula_result("007741")) == EXPECTED


def test_formula_with_an_empty_result_is_blank():
    assert read_errors(build_xlsx_with_formula_result("")) == ["A firearm needs its serial number."]


def test_hidden_sheet_is_named_and_empty_sheet_is_not():
    workbook = build_workbook("Members", "Archive")
    workbook["Archive"].sheet_state = "hidden"

    assert read_table(save_workbook(workbook)).ignored_sheets == ["Archive"]


def test_empty_chart_sheet_is_refused_with_its_cause():
    workbook = build_workbook("Members")
    workbook.create_chartsheet()

    with pytest.raises(SpreadsheetError, match="empty chart"):
        read_table(save_workbook(workbook))


UNREADABLE_FILES = {
    "not UTF-8": CLEAN.encode("cp1252"),
    "No header": ROW.encode(),
    "left open": f'{HEADER},Notes\n{ROW},"note\nEva,eva@example.com\n'.encode(),
    "mean the same": f"{HEADER},Nome\n{ROW}".encode(),
    "old XLS": b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1",
    "damaged": save_workbook(build_workbook("Members"))[:500],
    "not an XLSX workbook": build_archive(10),
    "Several sheets": save_workbook(build_workbook("2026", "2027")),
    "larger than 5 MB": bytes(MAX_FILE_BYTES + 1),
    "more than 20,000 rows": b"Name,Email\n" + b"a,b\n" * (MAX_ROW_COUNT + 1),
}


@pytest.mark.parametrize("cause", UNREADABLE_FILES)
def test_unreadable_file_is_refused_with_its_cause(cause):
    with pytest.raises(SpreadsheetError, match=cause):
        read_table(UNREADABLE_FILES[cause])


def test_workbook_that_expands_past_the_limit_is_refused():
    with pytest.raises(SpreadsheetError, match="workbook is too large"):
        read_table(build_archive(MAX_UNCOMPRESSED_BYTES + 1))
