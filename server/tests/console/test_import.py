from io import BytesIO

import openpyxl
import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from coldre.clubs.limits import MAX_FIREARMS_PER_MEMBER
from coldre.extensions import db
from tests.console.support import (
    ANA_ROW,
    add_member,
    build_csv,
    list_member_names,
    save_workbook,
    select_texts,
)

FULL_ROW = "Ana;ana@example.com;Ativo;04/03/2021;01;01/02/2024;01/02/2027;Pistola;A;B;.38;007;09"


def test_import_gives_the_member_their_firearms_and_licence(staff, get_feed):
    staff.import_file(build_csv(ANA_ROW, ";ANA@example.com;;;Carabina;CBC;7022;.22 LR;EVH1"))

    feed = get_feed()
    assert {f["serial"]: f["type"] for f in feed["firearms"]} == {
        "007741": "pistol",
        "EVH1": "long",
    }
    assert [(c["number"], c["expiryDate"]) for c in feed["licences"]] == [("000123", "2090-01-31")]


def test_preview_counts_new_records_and_saves_nothing(staff):
    preview = staff.preview_import(build_csv(ANA_ROW, "Bruno;bruno@example.com"))

    assert select_texts(preview, ".statistics strong") == ["2", "1", "1"]
    assert list_member_names(staff) == []


def test_preview_names_the_ignored_columns(staff):
    preview = staff.preview_import(b"Name;Email;Phone\nAna;ana@example.com;1")

    assert select_texts(preview, ".alert") == ["Columns that will not be imported: Phone."]


def test_preview_names_a_sheet_without_the_required_headers(staff):
    workbook = openpyxl.Workbook()
    workbook.active.append(["Name", "Email"])
    workbook.active.append(["Ana", "ana@example.com"])
    workbook.create_sheet("Armas").append(["Email", "Type", "Serial number"])

    [alert] = select_texts(staff.preview_import(save_workbook(workbook)), ".alert")

    assert alert.endswith("lack a Name and an Email column: Armas.")


def test_same_file_again_has_nothing_to_import(staff):
    staff.import_file(build_csv(ANA_ROW))

    preview = staff.preview_import(build_csv(ANA_ROW))

    assert select_texts(preview, "main h2") == ["Already up to date"]


def test_unchanged_rows_keep_their_ids_and_timestamps(staff, sign_in):
    device = sign_in()
    staff.import_file(build_csv(ANA_ROW))
    expected_feed = device.get("/me/feed").json

    staff.import_file(build_csv(ANA_ROW, "Bruno;bruno@example.com"))

    assert device.get("/me/feed").json == expected_feed


def test_update_keeps_the_id_and_the_values_of_blank_cells(staff, get_feed):
    staff.import_file(build_csv(ANA_ROW))
    [original] = get_feed()["firearms"]

    staff.import_file(build_csv(";ana@example.com;;;;;G3c;;007741"))

    [updated] = get_feed()["firearms"]
    assert updated == {**original, "model": "G3c", "updatedAt": updated["updatedAt"]}


def test_file_without_a_status_does_not_reactivate_a_member(staff, get_feed):
    staff.submit(f"/members/{add_member(staff)}/status", active="false")

    staff.import_file(build_csv(ANA_ROW))

    assert get_feed()["memberships"][0]["active"] is False


def test_one_invalid_row_blocks_the_whole_file(staff):
    preview = staff.preview_import(build_csv(ANA_ROW, "Bruno;bruno"))

    assert "Confirm import" not in preview.text


def test_failure_during_the_commit_saves_nothing(app, staff):
    def fail_on_firearms(connection, cursor, statement, *args):
        if statement.startswith("INSERT INTO member_firearms"):
            raise OperationalError(statement, None, ConnectionError())

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", fail_on_firearms)
    try:
        response = staff.import_file(build_csv(ANA_ROW))
    finally:
        event.remove(engine, "before_cursor_execute", fail_on_firearms)

    assert response.status_code == 503
    assert list_member_names(staff) == []
    assert select_texts(staff.visit("/audit"), "tbody tr") == []


def test_preview_is_shown_again_if_the_roster_changed_meanwhile(staff):
    preview = staff.preview_import(build_csv(ANA_ROW))
    add_member(staff, name="Added meanwhile")

    response = staff.confirm_import(preview)

    assert select_texts(response, "h1") == ["Import preview"]
    assert list_member_names(staff) == ["Added meanwhile"]


def test_preview_can_be_confirmed_only_once(staff):
    preview = staff.preview_import(build_csv(ANA_ROW))
    staff.confirm_import(preview)

    assert "already imported" in select_texts(staff.confirm_import(preview), ".alert")[0]


@pytest.mark.parametrize(
    ("row", "column", "message"),
    [
        ("Eva;;", "Email", "Every row needs"),
        (";eva@example.com", "Name", "needs a name"),
        ("Eva;eva@example.com;;01/01/2030", "CR number", "needs its number"),
        ("Eva;eva@example.com;1;12/31/2030", "CR expiry date", "day, month, year"),
        ("Eva;eva@example.com;1;01/02/30", "CR expiry date", "four-digit year"),
        ("Eva;eva@example.com;1;01/02/0203", "CR expiry date", "Check the year"),
        ("Eva;eva@example.com;;;Pistol;Taurus", "Serial number", "needs its serial"),
        ("Eva;eva@example.com;;;;;;;AB1", "Type", "Pistol, Revolver or Long gun"),
        ("Eva;eva@example.com;;;Pistol;;;;1,23E+11", "Serial number", "shortened"),
        ("Eva;eva@example.com;;;Pistol;;;;#N/D", "Serial number", "formula error"),
        ("Eva;eva@example.com;;;Pistol;;;0,38;AB1", "Calibre", "as a number"),
        (f"Eva;eva@example.com;;;Pistol;{'A' * 81};;;AB1", "Make", "at most 80"),
        ("Eva;eva@example.com;;;Pistol;;;9;19;AB1", "—", "extra separator"),
        ("Other name;bruno@example.com", "Name", "Row 2 gives"),
    ],
)
def test_error_names_its_row_column_and_cause(staff, row, column, message):
    preview = staff.preview_import(build_csv("Bruno;bruno@example.com", "", row))

    row_number, actual_column, _value, actual_message = select_texts(preview, "td")
    assert (row_number, actual_column) == ("4", column)
    assert message in actual_message


@pytest.mark.parametrize("stored", ["007741", "000123"])
def test_number_that_lost_its_leading_zeros_is_refused(staff, stored):
    staff.import_file(build_csv(ANA_ROW))

    preview = staff.preview_import(build_csv(ANA_ROW.replace(stored, stored.lstrip("0"))))

    assert "starts with zeros" in select_texts(preview, "td")[3]


def test_expiry_is_checked_against_the_stored_issue_date(staff):
    staff.submit(f"/members/{add_member(staff)}/licence", number="1", issue_date="2025-01-01")

    preview = staff.preview_import(build_csv(";ana@example.com;;31/12/2024"))

    assert select_texts(preview, "td")[3] == "The expiry date cannot be before the issue date."


def test_firearm_limit_counts_stored_firearms(staff):
    staff.import_file(build_csv(ANA_ROW))
    rows = (f";ana@example.com;;;Pistol;;;;S{n}" for n in range(MAX_FIREARMS_PER_MEMBER))

    preview = staff.preview_import(build_csv(*rows))

    assert select_texts(preview, "td")[3:] == ["A member can have at most 200 firearms."]


def test_unreadable_file_is_explained_beside_the_field(staff):
    response = staff.preview_import(build_csv())

    assert select_texts(response, ".field-error") == ["The file has a header but no members."]


def test_request_past_the_size_limit_names_the_limit(app, staff):
    response = staff.preview_import(bytes(app.config["MAX_CONTENT_LENGTH"]))

    assert response.status_code == 413
    assert "larger than 5 MB" in response.text


@pytest.mark.parametrize("language", ["en", "pt_BR"])
def test_filled_csv_template_imports_every_column(staff, get_feed, language):
    staff.set_cookie("language", language)

    preview = staff.preview_import(staff.visit("/import/template.csv").data + FULL_ROW.encode())

    assert len(select_texts(preview, "ins")) == len(FULL_ROW.split(";"))


def test_filled_xlsx_template_keeps_leading_zeros(staff, get_feed):
    workbook = openpyxl.load_workbook(BytesIO(staff.visit("/import/template.xlsx").data))
    workbook.active.append(FULL_ROW.split(";"))

    staff.import_file(save_workbook(workbook))

    assert workbook.active.column_dimensions["L"].number_format == "@"
    assert get_feed()["firearms"][0]["serial"] == "007"
