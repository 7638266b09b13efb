"""Purchase verification with Apple's App Store Server Library."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from requests import RequestException

from coldre.billing.verifier import (
    APPLICATION_ID,
    InvalidPurchaseError,
    Store,
    StorePurchase,
    StoreUnavailableError,
)

# App Review buys in the sandbox. The library checks no signature in its other environments.
ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
UNKNOWN_TRANSACTION_ERRORS = {
    APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
    APIError.TRANSACTION_ID_NOT_FOUND,
}


@dataclass(frozen=True)
class AppleCredentials:
    root_certificate: bytes
    private_key: bytes
    key_id: str
    issuer_id: str
    app_id: int


class AppleVerifier:
    def __init__(self, credentials: AppleCredentials, *, check_revocation: bool = True) -> None:
        self._decoders = {
            environment: SignedDataVerifier(
                [credentials.root_certificate],
                check_revocation,
                environment,
                APPLICATION_ID,
                credentials.app_id,
            )
            for environment in ENVIRONMENTS
        }
        self._clients = {
            environment: AppStoreServerAPIClient(
                credentials.private_key,
                credentials.key_id,
                credentials.issuer_id,
                APPLICATION_ID,
                environment,
            )
            for environment in ENVIRONMENTS
        }

    def verify_token(self, purchase_token: str) -> StorePurchase:
        for environment, decoder in self._decoders.items():
            try:
                transaction = decoder.verify_and_decode_signed_transaction(purchase_token)
            except VerificationException as error:
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError(Store.APPLE) from error
            else:
                # The signature stays valid after a refund, so only Apple's answer counts.
                return self.fetch_purchase(
                    f"{environment.value}:{transaction.originalTransactionId}"
                )
        raise InvalidPurchaseError("purchaseToken is not an Apple transaction of this app.")

    def fetch_purchase(self, lookup_key: str) -> StorePurchase:
        environment_name, transaction_id = lookup_key.split(":")
        environment = Environment(environment_name)
        with _translate_errors():
            response = self._clients[environment].get_all_subscription_statuses(transaction_id)
            for group in response.data or []:
                for item in group.lastTransactions or []:
                    if item.originalTransactionId == transaction_id:
                        return _decode_purchase(self._decoders[environment], item, lookup_key)
        raise InvalidPurchaseError("The transaction is not a subscription.")


def _decode_purchase(
    decoder: SignedDataVerifier, item: LastTransactionsItem, lookup_key: str
) -> StorePurchase:
    transaction = decoder.verify_and_decode_signed_transaction(item.signedTransactionInfo or "")
    expiry_ms = None
    if item.status == Status.ACTIVE and transaction.revocationDate is None:
        expiry_ms = transaction.expiresDate
    elif item.status == Status.BILLING_GRACE_PERIOD:
        renewal = decoder.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
        expiry_ms = renewal.gracePeriodExpiresDate
    return StorePurchase(
        purchase_id=lookup_key,
        lookup_key=lookup_key,
        product_id=transaction.productId or "",
        expires_at=datetime.fromtimestamp(expiry_ms / 1000, UTC) if expiry_ms else None,
    )


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except APIException as error:
        if error.api_error in UNKNOWN_TRANSACTION_ERRORS:
            raise InvalidPurchaseError("Apple does not know the transaction.") from error
        raise StoreUnavailableError(Store.APPLE) from error
    except (RequestException, VerificationException) as error:
        raise StoreUnavailableError(Store.APPLE) from error
