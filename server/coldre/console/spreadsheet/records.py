"""Groups a table's rows into one record per member."""

from dataclasses import dataclass, field

from flask_babel import gettext as _

from coldre.clubs.models import RecordType
from coldre.clubs.text import normalize_serial
from coldre.console.spreadsheet.columns import Column
from coldre.console.spreadsheet.errors import CellError, RowError
from coldre.console.spreadsheet.table import Table

Values = dict[str, object]


@dataclass(slots=True)
class ParsedRecord:
    """The non-blank values that the file gives for one member, licence or firearm."""

    row_number: int
    values: Values = field(default_factory=dict)


@dataclass(slots=True)
class ParsedMember:
    member: ParsedRecord
    licence: ParsedRecord | None = None
    firearms: dict[str, ParsedRecord] = field(default_factory=dict)
    """By normalized serial."""


@dataclass(slots=True)
class ParsedRoster:
    members: dict[str, ParsedMember] = field(default_factory=dict)
    """By email."""
    errors: list[RowError] = field(default_factory=list)


def parse_roster(table: Table) -> ParsedRoster:
    roster = ParsedRoster()
    for row_number, cells in table.rows:
        values, errors = _parse_row(table, row_number, cells)
        roster.errors += errors or _merge_row(roster, row_number, values)
    return roster


def _parse_row(
    table: Table, row_number: int, cells: list[str]
) -> tuple[dict[RecordType, Values], list[RowError]]:
    values: dict[RecordType, Values] = {}
    errors = []
    for index, text in enumerate(cells):
        if not text:
            continue
        if index not in table.header_indexes:
            message = _("This value has no header. Check the row for an extra separator.")
            return {}, [RowError(row_number, None, text, message)]
        if column := table.columns.get(index):
            try:
                values.setdefault(column.record_type, {})[column.field] = _parse_cell(column, text)
            except CellError as error:
                errors.append(RowError(row_number, column.field, text, str(error)))
    return values, errors


def _parse_cell(column: Column, text: str) -> object:
    if text.startswith("="):
        raise CellError(_("The cell holds a formula without a result. Type the value instead."))
    return column.parse(text)


def _merge_row(
    roster: ParsedRoster, row_number: int, values: dict[RecordType, Values]
) -> list[RowError]:
    member_values = values.get(RecordType.MEMBER, {})
    licence_values = values.get(RecordType.LICENCE)
    firearm_values = values.get(RecordType.FIREARM)
    if "email" not in member_values:
        return [RowError(row_number, "email", "", _("Every row needs the member's email."))]
    if firearm_values and "serial" not in firearm_values:
        return [RowError(row_number, "serial", "", _("A firearm needs its serial number."))]

    records = roster.members.setdefault(
        str(member_values["email"]), ParsedMember(ParsedRecord(row_number))
    )
    errors = _merge_values(records.member, row_number, member_values)
    if licence_values:
        records.licence = records.licence or ParsedRecord(row_number)
        errors += _merge_values(records.licence, row_number, licence_values)
    if firearm_values:
        serial_key = normalize_serial(str(firearm_values["serial"]))
        firearm = records.firearms.setdefault(serial_key, ParsedRecord(row_number))
        errors += _merge_values(firearm, row_number, firearm_values)
    return errors


def _merge_values(record: ParsedRecord, row_number: int, values: Values) -> list[RowError]:
    return [
        RowError(
            row_number,
            name,
            value,
            _("Row %(number)d gives this member a different value.", number=record.row_number),
        )
        for name, value in values.items()
        if record.values.setdefault(name, value) != value
    ]
