import datetime as dt
from enum import StrEnum, auto
from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Enum, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column, relationship

from coldre.clock import get_current_time
from coldre.extensions import Base

DEFAULT_REQUIRED_SESSION_COUNT = 8

_Enum = TypeVar("_Enum", bound=StrEnum)


class EntityKind(StrEnum):
    CLUB = auto()
    LEAGUE = auto()
    FEDERATION = auto()


class FirearmType(StrEnum):
    PISTOL = auto()
    REVOLVER = auto()
    LONG = auto()


class FeedItemKind(StrEnum):
    NEWS = auto()
    NOTICE = auto()


class RecordType(StrEnum):
    MEMBER = auto()
    LICENCE = auto()
    FIREARM = auto()
    PRACTICE = auto()


class Action(StrEnum):
    CREATED = auto()
    UPDATED = auto()
    DELETED = auto()


def _map_enum(enum_class: type[_Enum]) -> MappedColumn[_Enum]:
    """Store the enum's values as text, so that a new member needs no migration."""
    return mapped_column(
        Enum(enum_class, native_enum=False, length=16, values_callable=lambda e: list(map(str, e)))
    )


class Entity(Base):
    __tablename__ = "entities"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    kind: Mapped[EntityKind] = _map_enum(EntityKind)
    partner: Mapped[bool] = mapped_column(default=True)
    required_session_count: Mapped[int] = mapped_column(default=DEFAULT_REQUIRED_SESSION_COUNT)


class StaffMember(Base):
    __tablename__ = "staff_members"
    __table_args__ = (UniqueConstraint("entity_id", "email"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    entity_id: Mapped[UUID] = mapped_column(ForeignKey(Entity.id, ondelete="CASCADE"))
    email: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)


class Member(Base):
    """A roster entry. It belongs to the user, if any, whose verified email equals `email`."""

    __tablename__ = "members"
    __table_args__ = (UniqueConstraint("entity_id", "email"), Index(None, "entity_id", "name_key"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    entity_id: Mapped[UUID] = mapped_column(ForeignKey(Entity.id, ondelete="CASCADE"))
    email: Mapped[str] = mapped_column(index=True)
    name: Mapped[str]
    # `fold_text(name)`, for sorting and searching.
    name_key: Mapped[str]
    active: Mapped[bool]
    since: Mapped[dt.date]

    entity: Mapped[Entity] = relationship(viewonly=True)
    licence: Mapped["MemberLicence | None"] = relationship(viewonly=True)
    firearms: Mapped[list["MemberFirearm"]] = relationship(
        viewonly=True, order_by="(MemberFirearm.created_at, MemberFirearm.serial_key)"
    )


class MemberFirearm(Base):
    __tablename__ = "member_firearms"
    __table_args__ = (UniqueConstraint("member_id", "serial_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id, ondelete="CASCADE"))
    type: Mapped[FirearmType] = _map_enum(FirearmType)
    make: Mapped[str]
    model: Mapped[str]
    calibre: Mapped[str]
    serial: Mapped[str]
    # `normalize_serial(serial)`, which identifies the firearm in a later import.
    serial_key: Mapped[str]
    registration_no: Mapped[str]
    created_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[dt.datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )


class MemberLicence(Base):
    __tablename__ = "member_licences"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id, ondelete="CASCADE"), unique=True)
    number: Mapped[str]
    issue_date: Mapped[dt.date | None]
    expiry_date: Mapped[dt.date | None]
    updated_at: Mapped[dt.datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )


class PracticeSession(Base):
    __tablename__ = "practice_sessions"
    __table_args__ = (UniqueConstraint("member_id", "date"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    member_id: Mapped[UUID] = mapped_column(ForeignKey(Member.id, ondelete="CASCADE"))
    date: Mapped[dt.date]
    firearm_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(MemberFirearm.id, ondelete="SET NULL"), index=True
    )
    recorded_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)

    member: Mapped[Member] = relationship(viewonly=True)
    firearm: Mapped[MemberFirearm | None] = relationship(viewonly=True)


class FeedItem(Base):
    __tablename__ = "feed_items"
    __table_args__ = (Index(None, "entity_id", "published_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    entity_id: Mapped[UUID] = mapped_column(ForeignKey(Entity.id, ondelete="CASCADE"))
    kind: Mapped[FeedItemKind] = _map_enum(FeedItemKind)
    members_only: Mapped[bool]
    title: Mapped[str]
    body: Mapped[str]
    published_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)


class Competition(Base):
    __tablename__ = "competitions"
    __table_args__ = (Index(None, "entity_id", "date"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    entity_id: Mapped[UUID] = mapped_column(ForeignKey(Entity.id, ondelete="CASCADE"))
    name: Mapped[str]
    date: Mapped[dt.date]
    place: Mapped[str]


class AuditEntry(Base):
    """One change to member data. It has no foreign key to the member, whom it outlives."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "entity_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    entity_id: Mapped[UUID] = mapped_column(ForeignKey(Entity.id, ondelete="CASCADE"))
    staff_email: Mapped[str]
    member_id: Mapped[UUID] = mapped_column(index=True)
    member_name: Mapped[str]
    record_type: Mapped[RecordType] = _map_enum(RecordType)
    action: Mapped[Action] = _map_enum(Action)
    # The serial that tells which of the member's firearms changed.
    serial: Mapped[str | None]
    # Maps each changed field to [old value, new value].
    changed_values: Mapped[dict[str, list[object]]] = mapped_column(JSONB)
    imported: Mapped[bool]
    created_at: Mapped[dt.datetime]
