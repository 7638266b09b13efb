"""Files as people save them give the clean file's records, or a message that names the cause."""

import unicodedata
import zipfile
from datetime import date
from io import BytesIO

import pytest
from openpyxl import Workbook

from coldre.console.spreadsheet.errors import SpreadsheetError
from coldre.console.spreadsheet.records import parse_roster
from coldre.console.spreadsheet.table import MAX_FILE_BYTES, MAX_ROW_COUNT, read_table
from coldre.console.spreadsheet.workbook import MAX_UNCOMPRESSED_BYTES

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


def build_workbook(*titles):
    workbook = Workbook()
    for title in titles:
        sheet = workbook.create_sheet(title)
        sheet.append(HEADER.split(","))
        sheet.append(ROW.split(","))
    return workbook


def save_workbook(workbook):
    content = BytesIO()
    workbook.save(content)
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
