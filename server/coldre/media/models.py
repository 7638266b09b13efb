from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from coldre.accounts.models import User
from coldre.clock import get_current_time
from coldre.extensions import Base


class Media(Base):
    """An object in the bucket. The row is written before the object and deleted after it."""

    __tablename__ = "media"
    __table_args__ = (UniqueConstraint("user_id", "sha256"),)

    # Unique to one upload, so that deleting an old copy cannot remove a new one.
    object_key: Mapped[str] = mapped_column(primary_key=True)
    # None until the upload completes, and again once the object is due for deletion.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    sha256: Mapped[str]
    size_bytes: Mapped[int]
    content_type: Mapped[str]
    is_uploaded: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
