"""Compares a table with the stored roster. Nothing here writes."""

import hashlib
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select
from sqlalchemy.orm import joinedload, subqueryload

from coldre.clubs.changes import MemberIdentity, RosterChange, plan_member_save, plan_save
from coldre.clubs.dates import get_today
from coldre.clubs.limits import MAX_FIREARMS_PER_MEMBER
from coldre.clubs.models import Action, Member, MemberFirearm, MemberLicence, RecordType
from coldre.console.spreadsheet.errors import RowError, SpreadsheetError
from coldre.console.spreadsheet.records import ParsedMember, ParsedRecord, parse_roster
from coldre.console.spreadsheet.table import Table
from coldre.extensions import db


@dataclass(slots=True)
class ImportPlan:
    row_count: int
    ignored_headers: list[str]
    ignored_sheets: list[str]
    errors: list[RowError]
    changes: list[RosterChange] = field(default_factory=list)

    @property
    def fingerprint(self) -> str:
        """A digest by which the commit recognizes the changes that the preview showed."""
        state = [(c.member.email, c.record_type, c.serial, c.old_values) for c in self.changes]
        return hashlib.sha256(repr(state).encode()).hexdigest()

    def count_changes(self, record_type: RecordType, action: Action) -> int:
        return sum(c.record_type == record_type and c.action == action for c in self.changes)

    def add_change(self, change: RosterChange) -> None:
        if change.old_values != change.new_values:
            self.changes.append(change)

    def add_error(self, record: ParsedRecord, field_name: str, message: str) -> None:
        value = record.values.get(field_name, "")
        self.errors.append(RowError(record.row_number, field_name, value, message))


def plan_import(entity_id: UUID, table: Table) -> ImportPlan:
    """Plan additions and updates only: a blank cell or an absent row keeps what is stored."""
    if not table.rows:
        raise SpreadsheetError(_("The file has a header but no members."))
    roster = parse_roster(table)
    plan = ImportPlan(len(table.rows), table.ignored_headers, table.ignored_sheets, roster.errors)
    stored_members = _load_members(entity_id)
    today = get_today()
    for email, records in roster.members.items():
        _plan_member(plan, stored_members.get(email), records, today)
    plan.errors.sort(key=lambda error: error.row_number)
    return plan


def _load_members(entity_id: UUID) -> dict[str, Member]:
    members = db.session.scalars(
        select(Member)
        .where(Member.entity_id == entity_id)
        .options(joinedload(Member.licence), subqueryload(Member.firearms))
    )
    return {member.email: member for member in members}


def _plan_member(
    plan: ImportPlan, stored: Member | None, records: ParsedMember, today: date
) -> None:
    values = records.member.values
    if stored is None and "name" not in values:
        plan.add_error(records.member, "name", _("A new member needs a name."))
        return
    change = plan_member_save(stored, values if stored else {"since": today, **values})
    plan.add_change(change)
    if records.licence:
        _plan_licence(plan, change.member, stored.licence if stored else None, records.licence)
    _plan_firearms(plan, change.member, stored.firearms if stored else [], records.firearms)


def _plan_licence(
    plan: ImportPlan,
    member: Member | MemberIdentity,
    stored: MemberLicence | None,
    record: ParsedRecord,
) -> None:
    change = plan_save(member, RecordType.LICENCE, stored, record.values)
    issue_date, expiry_date = change.new_values["issue_date"], change.new_values["expiry_date"]
    if not change.new_values["number"]:
        plan.add_error(record, "number", _("A CR needs its number."))
    elif stored and _has_lost_zeros(str(change.new_values["number"]), [stored.number]):
        plan.add_error(record, "number", _describe_lost_zeros())
    elif (
        isinstance(issue_date, date) and isinstance(expiry_date, date) and expiry_date < issue_date
    ):
        plan.add_error(record, "expiry_date", _("The expiry date cannot be before the issue date."))
    else:
        plan.add_change(change)


def _plan_firearms(
    plan: ImportPlan,
    member: Member | MemberIdentity,
    stored_firearms: list[MemberFirearm],
    records: dict[str, ParsedRecord],
) -> None:
    stored_by_key = {firearm.serial_key: firearm for firearm in stored_firearms}
    firearm_count = len(stored_by_key)
    for serial_key, record in records.items():
        stored = stored_by_key.get(serial_key)
        if stored is None:
            firearm_count += 1
        change = plan_save(member, RecordType.FIREARM, stored, record.values)
        registration_no = str(change.new_values["registration_no"])
        if not change.new_values["type"]:
            plan.add_error(record, "type", _("Write Pistol, Revolver or Long gun."))
        elif stored is None and _has_lost_zeros(serial_key, stored_by_key):
            plan.add_error(record, "serial", _describe_lost_zeros())
        elif stored and _has_lost_zeros(registration_no, [stored.registration_no]):
            plan.add_error(record, "registration_no", _describe_lost_zeros())
        elif stored is None and firearm_count > MAX_FIREARMS_PER_MEMBER:
            message = _(
                "A member can have at most %(count)d firearms.", count=MAX_FIREARMS_PER_MEMBER
            )
            plan.add_error(record, "serial", message)
        else:
            plan.add_change(change)


def _has_lost_zeros(value: str, stored_values: Iterable[str]) -> bool:
    """Detect 123 for a stored 00123, which is what opening and saving a CSV in Excel does."""
    return value.isdigit() and any(
        stored != value and stored.lstrip("0") == value for stored in stored_values
    )


def _describe_lost_zeros() -> str:
    return _("The saved number starts with zeros. Format the column as Text and retype them.")
