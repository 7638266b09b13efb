from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from coldre.accounts.models import User
from coldre.extensions import Base


class Collection(StrEnum):
    FIREARMS = "firearms"
    DOCUMENTS = "documents"
    ATTACHMENTS = "attachments"


class SyncState(Base):
    """A user's revision counter.

    Every writer holds this row's lock until it commits, so revisions become visible in order and
    a cursor never passes a row that is still to be committed.
    """

    __tablename__ = "sync_states"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # Part of each cursor. Changing it makes the user's devices send and fetch everything again.
    epoch: Mapped[UUID] = mapped_column(default=uuid4)
    revision: Mapped[int] = mapped_column(BigInteger, default=0)


class Record(Base):
    """The winning version of a record. Only what conflict resolution needs has its own column."""

    __tablename__ = "records"
    __table_args__ = (
        Index(None, "user_id", "revision"),
        Index(None, "user_id", "sha256", postgresql_where=text("sha256 IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[str] = mapped_column(Uuid(as_uuid=False), primary_key=True)
    collection: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    is_deleted: Mapped[bool]
    is_from_club: Mapped[bool]
    # The `updatedAt` of the last tombstone that a restore overrode.
    undone_deletion_at: Mapped[datetime | None]
    # Set for a live attachment.
    sha256: Mapped[str | None]
    # The JSON that the API returns, so that a pull neither parses nor serializes it.
    body: Mapped[str]


class ReceivedChange(Base):
    """The id of a change that was received, kept until the account is deleted.

    A device can retry after any time offline, and a restore or a clamped edit that was applied a
    second time would win over newer changes.
    """

    __tablename__ = "received_changes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    change_id: Mapped[str] = mapped_column(Uuid(as_uuid=False), primary_key=True)
