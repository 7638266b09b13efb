"""The interface between billing and an app store."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from http import HTTPStatus
from typing import Protocol

from coldre.errors import ApiError, ErrorCode

APPLICATION_ID = "app.coldre"


class Store(StrEnum):
    APPLE = auto()
    GOOGLE = auto()


@dataclass(frozen=True)
class StorePurchase:
    """A subscription's current state, according to its store."""

    # Stays the same across renewals.
    purchase_id: str
    # The argument of `PurchaseVerifier.fetch_purchase`.
    lookup_key: str
    product_id: str
    # None when the store grants no access: refunded, revoked, on hold or pending.
    expires_at: datetime | None
    replaced_purchase_id: str | None = None


class InvalidPurchaseError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.BAD_REQUEST, ErrorCode.INVALID_PURCHASE, message)


class StoreUnavailableError(ApiError):
    def __init__(self, store: Store) -> None:
        super().__init__(
            HTTPStatus.SERVICE_UNAVAILABLE,
            ErrorCode.UNAVAILABLE,
            f"The request to store '{store}' failed.",
        )


class PurchaseVerifier(Protocol):
    """Both methods raise InvalidPurchaseError or StoreUnavailableError."""

    def verify_token(self, purchase_token: str) -> StorePurchase:
        """Return the purchase that an untrusted `purchase_token` proves."""

    def fetch_purchase(self, lookup_key: str) -> StorePurchase:
        """Return the current state of a purchase that was verified before."""


PurchaseVerifiers = Mapping[Store, PurchaseVerifier]
