from datetime import datetime
from typing import TYPE_CHECKING
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from coldre.clock import get_current_time
from coldre.extensions import Base

if TYPE_CHECKING:
    from coldre.billing.models import Purchase
    from coldre.sync.models import SyncState


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Verified, and normalized by `normalize_email`.
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    purchases: Mapped[list["Purchase"]] = relationship(viewonly=True)
    sync_state: Mapped["SyncState | None"] = relationship(viewonly=True)


class DeviceSession(Base):
    """One sign-in on one device. Deleting the row revokes all of its tokens."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    refresh_token_id: Mapped[UUID] = mapped_column(default=uuid4)
    previous_refresh_token_id: Mapped[UUID | None]
    rotated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship()


class SignInCode(Base):
    """The pending code of an address, and the attempts made on it in the current window."""

    __tablename__ = "sign_in_codes"

    purpose: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    attempts_reset_at: Mapped[datetime]
