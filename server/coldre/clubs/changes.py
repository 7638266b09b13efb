"""The one path by which member data is written, so that each change is audited and announced."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import column, delete, insert, select, update

from coldre.bulk import select_rows
from coldre.clock import get_current_time
from coldre.clubs.models import (
    Action,
    AuditEntry,
    Entity,
    Member,
    MemberFirearm,
    MemberLicence,
    PracticeSession,
    RecordType,
)
from coldre.clubs.tasks import notify_emails
from coldre.clubs.text import fold_text, normalize_serial
from coldre.extensions import db

StoredRecord = Member | MemberLicence | MemberFirearm | PracticeSession
Values = Mapping[str, object]

# In foreign key order.
_MODELS: dict[RecordType, type[StoredRecord]] = {
    RecordType.MEMBER: Member,
    RecordType.LICENCE: MemberLicence,
    RecordType.FIREARM: MemberFirearm,
    RecordType.PRACTICE: PracticeSession,
}
# The editable fields of each record type, with the value that a new record has by default.
_DEFAULT_VALUES: dict[RecordType, Values] = {
    RecordType.MEMBER: {"name": None, "email": None, "active": True, "since": None},
    RecordType.LICENCE: {"number": None, "issue_date": None, "expiry_date": None},
    RecordType.FIREARM: {
        "type": None,
        "serial": None,
        "make": "",
        "model": "",
        "calibre": "",
        "registration_no": "",
    },
    RecordType.PRACTICE: {"date": None, "firearm_id": None},
}


@dataclass(frozen=True, slots=True)
class MemberIdentity:
    """A member who is not stored yet."""

    id: UUID
    name: str
    email: str


@dataclass(frozen=True, slots=True)
class RosterChange:
    member: Member | MemberIdentity
    record_type: RecordType
    record_id: UUID
    old_values: Values
    """Empty when the record is created."""
    new_values: Values
    """Empty when the record is deleted."""

    @property
    def action(self) -> Action:
        if not self.old_values:
            return Action.CREATED
        return Action.UPDATED if self.new_values else Action.DELETED

    @property
    def serial(self) -> object:
        return (self.new_values or self.old_values).get("serial")

    @property
    def changed_values(self) -> dict[str, list[object]]:
        """Map each field that differs to its old and new value, with None for a blank."""
        pairs = {}
        for name in self.new_values or self.old_values:
            old_value, new_value = self.old_values.get(name), self.new_values.get(name)
            pair = [None if old_value == "" else old_value, None if new_value == "" else new_value]
            if pair[0] != pair[1]:
                pairs[name] = pair
        return pairs


def plan_member_save(member: Member | None, values: Values) -> RosterChange:
    if member:
        return plan_save(member, RecordType.MEMBER, member, values)
    identity = MemberIdentity(uuid4(), str(values["name"]), str(values["email"]))
    new_values = {**_DEFAULT_VALUES[RecordType.MEMBER], **values}
    return RosterChange(identity, RecordType.MEMBER, identity.id, {}, new_values)


def plan_save(
    member: Member | MemberIdentity,
    record_type: RecordType,
    record: StoredRecord | None,
    values: Values,
) -> RosterChange:
    """Plan to write `values` to `record`, or to a new record of `member` if it is None."""
    if record is None:
        return RosterChange(
            member, record_type, uuid4(), {}, {**_DEFAULT_VALUES[record_type], **values}
        )
    old_values = _read_values(record_type, record)
    return RosterChange(member, record_type, record.id, old_values, {**old_values, **values})


def plan_deletion(member: Member, record_type: RecordType, record: StoredRecord) -> RosterChange:
    return RosterChange(member, record_type, record.id, _read_values(record_type, record), {})


def plan_member_deletion(member: Member) -> list[RosterChange]:
    """Include the records that the foreign keys would delete, so that each is audited."""
    sessions = db.session.scalars(
        select(PracticeSession).filter_by(member_id=member.id).order_by(PracticeSession.date)
    )
    changes = [plan_deletion(member, RecordType.PRACTICE, session) for session in sessions]
    changes += [plan_deletion(member, RecordType.FIREARM, firearm) for firearm in member.firearms]
    if member.licence:
        changes.append(plan_deletion(member, RecordType.LICENCE, member.licence))
    return [*changes, plan_deletion(member, RecordType.MEMBER, member)]


def lock_entity(entity_id: UUID) -> None:
    """Serialize an entity's writes, so that what a request checked holds until it commits."""
    db.session.execute(
        select(Entity.id).where(Entity.id == entity_id).with_for_update(key_share=True)
    )


def commit_roster_changes(
    entity_id: UUID, staff_email: str, changes: Sequence[RosterChange], *, imported: bool = False
) -> None:
    """Commit `changes` and their audit entries in one transaction, then notify the members."""
    changes = [change for change in changes if change.old_values != change.new_values]
    # A corrected email unlinks one user and links another.
    emails = {change.member.email for change in changes}
    emails |= {
        str(change.new_values["email"]) for change in changes if "email" in change.new_values
    }

    _write_audit_entries(entity_id, staff_email, changes, imported)
    _write_records(entity_id, changes)
    db.session.commit()
    notify_emails(emails)


def _write_records(entity_id: UUID, changes: Sequence[RosterChange]) -> None:
    groups: dict[tuple[RecordType, Action], list[RosterChange]] = defaultdict(list)
    for change in changes:
        groups[change.record_type, change.action].append(change)
    for record_type, model in _MODELS.items():
        if created := groups[record_type, Action.CREATED]:
            _insert_rows(model, [_build_row(entity_id, change) for change in created])
        if updated := groups[record_type, Action.UPDATED]:
            db.session.execute(update(model), [_build_row(entity_id, change) for change in updated])
        if deleted := groups[record_type, Action.DELETED]:
            record_ids = [change.record_id for change in deleted]
            db.session.execute(delete(model).where(model.id.in_(record_ids)))


def _build_row(entity_id: UUID, change: RosterChange) -> Values:
    row = {"id": change.record_id, **change.new_values}
    if change.record_type is RecordType.MEMBER:
        return {**row, "entity_id": entity_id, "name_key": fold_text(str(row["name"]))}
    if change.record_type is RecordType.FIREARM:
        row["serial_key"] = normalize_serial(str(row["serial"]))
    return {**row, "member_id": change.member.id}


def _write_audit_entries(
    entity_id: UUID, staff_email: str, changes: Sequence[RosterChange], imported: bool
) -> None:
    now = get_current_time()
    rows = [
        {
            "entity_id": entity_id,
            "staff_email": staff_email,
            "member_id": change.member.id,
            "member_name": change.member.name,
            "record_type": change.record_type,
            "action": change.action,
            "serial": change.serial,
            "changed_values": change.changed_values,
            "imported": imported,
            "created_at": now,
        }
        for change in changes
    ]
    if rows:
        _insert_rows(AuditEntry, rows)


def _insert_rows(model: type[StoredRecord | AuditEntry], rows: Sequence[Values]) -> None:
    columns = [column(name, model.__table__.c[name].type) for name in rows[0]]
    db.session.execute(insert(model).from_select(list(rows[0]), select_rows(rows, columns)))


def _read_values(record_type: RecordType, record: StoredRecord) -> Values:
    return {name: getattr(record, name) for name in _DEFAULT_VALUES[record_type]}
