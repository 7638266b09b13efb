from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from coldre.accounts.models import User
from coldre.extensions import Base


class Plan(StrEnum):
    FREE = auto()
    PREMIUM = auto()
    PARTNER = auto()


PLAN_BY_PRODUCT_ID = {"app.coldre.premium": Plan.PREMIUM, "app.coldre.partner": Plan.PARTNER}


class Purchase(Base):
    """A verified subscription. Its primary key ties it to one account."""

    __tablename__ = "purchases"

    store: Mapped[str] = mapped_column(primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    lookup_key: Mapped[str]
    product_id: Mapped[str]
    expires_at: Mapped[datetime]
    checked_at: Mapped[datetime]
    # A replaced purchase never grants a plan again, whatever the store reports for it.
    is_replaced: Mapped[bool] = mapped_column(default=False)
