"""A stand-in for both app stores."""

import re
from datetime import UTC, datetime

from coldre.billing.verifier import InvalidPurchaseError, PurchaseVerifiers, Store, StorePurchase

TOKEN_PATTERN = re.compile(r"fake:([\w.]{1,100}):([\w.@+-]{1,200}):(\d{1,14})", re.ASCII)


class FakePurchaseVerifier:
    """Accepts tokens of the form `fake:<productId>:<purchaseId>:<expiry in epoch ms>`."""

    def verify_token(self, purchase_token: str) -> StorePurchase:
        return self.fetch_purchase(purchase_token)

    def fetch_purchase(self, lookup_key: str) -> StorePurchase:
        match = TOKEN_PATTERN.fullmatch(lookup_key)
        if not match:
            raise InvalidPurchaseError(f"purchaseToken does not match {TOKEN_PATTERN.pattern}.")
        product_id, purchase_id, expiry_ms = match.groups()
        expires_at = datetime.fromtimestamp(int(expiry_ms) / 1000, UTC)
        return StorePurchase(purchase_id, lookup_key, product_id, expires_at)


FAKE_VERIFIERS: PurchaseVerifiers = dict.fromkeys(Store, FakePurchaseVerifier())


def create_fake_token(product_id: str, purchase_id: str, expires_at: datetime) -> str:
    return f"fake:{product_id}:{purchase_id}:{round(expires_at.timestamp() * 1000)}"
