"""Purchase verification with the Google Play Developer API."""

from collections.abc import Callable
from datetime import datetime
from http import HTTPStatus

from google.auth.exceptions import GoogleAuthError
from google.oauth2.service_account import Credentials
from google_auth_httplib2 import AuthorizedHttp
from googleapiclient.discovery import build
from googleapiclient.errors import HttpError
from httplib2 import Http, HttpLib2Error

from coldre.billing.verifier import (
    APPLICATION_ID,
    InvalidPurchaseError,
    Store,
    StorePurchase,
    StoreUnavailableError,
)

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 20
# A cancelled subscription runs until its expiry.
ACCESS_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_CANCELED",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
}
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
# Google also answers 404 for an unknown package, which must not end every plan.
UNKNOWN_PACKAGE_REASON = b"applicationNotFound"


class GoogleVerifier:
    def __init__(self, create_http: Callable[[], Http]) -> None:
        # httplib2 is not thread-safe, so each request gets its own transport.
        self._create_http = create_http
        service = build("androidpublisher", "v3", http=create_http(), static_discovery=True)
        self._subscriptions = service.purchases().subscriptionsv2()

    @classmethod
    def from_service_account_file(cls, path: str) -> "GoogleVerifier":
        credentials = Credentials.from_service_account_file(path, scopes=[SCOPE])
        return cls(lambda: AuthorizedHttp(credentials, Http(timeout=TIMEOUT_SECONDS)))

    def verify_token(self, purchase_token: str) -> StorePurchase:
        return self.fetch_purchase(purchase_token)

    def fetch_purchase(self, lookup_key: str) -> StorePurchase:
        request = self._subscriptions.get(packageName=APPLICATION_ID, token=lookup_key)
        try:
            subscription = request.execute(http=self._create_http())
        except HttpError as error:
            is_unknown_package = UNKNOWN_PACKAGE_REASON in error.content
            if error.status_code in INVALID_TOKEN_STATUSES and not is_unknown_package:
                raise InvalidPurchaseError("Google does not know purchaseToken.") from error
            raise StoreUnavailableError(Store.GOOGLE) from error
        except (GoogleAuthError, HttpLib2Error, OSError) as error:
            raise StoreUnavailableError(Store.GOOGLE) from error

        # A deferred plan change adds a line item that has no expiry until it starts.
        item = max(subscription["lineItems"], key=lambda item: item.get("expiryTime", ""))
        has_access = subscription["subscriptionState"] in ACCESS_STATES
        return StorePurchase(
            purchase_id=lookup_key,
            lookup_key=lookup_key,
            product_id=item["productId"],
            expires_at=datetime.fromisoformat(item["expiryTime"]) if has_access else None,
            replaced_purchase_id=subscription.get("linkedPurchaseToken"),
        )
