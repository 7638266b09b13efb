"""Apple's library runs for real, with a test root certificate and its HTTP calls intercepted."""

from datetime import UTC, datetime

import pytest
import responses
from appstoreserverlibrary.models.Status import Status
from cryptography.hazmat.primitives.asymmetric import ec
from requests import ConnectTimeout

from coldre.billing.apple import AppleCredentials, AppleVerifier
from coldre.billing.verifier import InvalidPurchaseError, StoreUnavailableError
from tests.billing.certificates import SigningChain, encode_private_key

PRODUCTION_URL = "https://api.storekit.apple.com/inApps/v1/subscriptions/1000"
SANDBOX_URL = "https://api.storekit-sandbox.apple.com/inApps/v1/subscriptions/1000"
EXPIRY = datetime(2030, 1, 1, tzinfo=UTC)
GRACE_EXPIRY = datetime(2030, 1, 17, tzinfo=UTC)
TRANSACTION = {
    "originalTransactionId": "1000",
    "bundleId": "app.coldre",
    "productId": "app.coldre.premium",
    "environment": "Production",
    "expiresDate": int(EXPIRY.timestamp() * 1000),
}
chain = SigningChain()


@pytest.fixture(autouse=True)
def apple_api():
    with responses.RequestsMock() as mock:
        yield mock


@pytest.fixture
def verifier():
    private_key = encode_private_key(ec.generate_private_key(ec.SECP256R1()))
    credentials = AppleCredentials(chain.root_certificate, private_key, "key", "issuer", 1)
    return AppleVerifier(credentials, check_revocation=False)


def build_statuses(status, transaction=TRANSACTION):
    renewal = {
        "environment": transaction["environment"],
        "gracePeriodExpiresDate": int(GRACE_EXPIRY.timestamp() * 1000),
    }
    item = {
        "originalTransactionId": "1000",
        "status": status,
        "signedTransactionInfo": chain.sign(transaction),
        "signedRenewalInfo": chain.sign(renewal),
    }
    return {"data": [{"lastTransactions": [item]}]}


@pytest.mark.parametrize(
    ("status", "expected_expiry"),
    [
        (Status.ACTIVE, EXPIRY),
        (Status.BILLING_GRACE_PERIOD, GRACE_EXPIRY),
        (Status.BILLING_RETRY, None),
        (Status.EXPIRED, None),
        (Status.REVOKED, None),
    ],
)
def test_expiry_follows_the_current_status(verifier, apple_api, status, expected_expiry):
    apple_api.get(PRODUCTION_URL, json=build_statuses(status))

    assert verifier.verify_token(chain.sign(TRANSACTION)).expires_at == expected_expiry


def test_product_is_that_of_the_latest_transaction(verifier, apple_api):
    latest_transaction = {**TRANSACTION, "productId": "app.coldre.partner"}
    apple_api.get(PRODUCTION_URL, json=build_statuses(Status.ACTIVE, latest_transaction))

    assert verifier.verify_token(chain.sign(TRANSACTION)).product_id == "app.coldre.partner"


def test_sandbox_purchase_is_rechecked_in_the_sandbox(verifier, apple_api):
    transaction = {**TRANSACTION, "environment": "Sandbox"}
    apple_api.get(SANDBOX_URL, json=build_statuses(Status.ACTIVE, transaction))
    purchase = verifier.verify_token(chain.sign(transaction))

    assert verifier.fetch_purchase(purchase.lookup_key) == purchase


@pytest.mark.parametrize(
    "token",
    [
        pytest.param("nonsense", id="malformed"),
        pytest.param(SigningChain().sign(TRANSACTION), id="other root certificate"),
        pytest.param(chain.sign({**TRANSACTION, "bundleId": "com.example"}), id="other app"),
        pytest.param(chain.sign({**TRANSACTION, "environment": "Xcode"}), id="local environment"),
    ],
)
def test_untrusted_token_is_invalid(verifier, token):
    with pytest.raises(InvalidPurchaseError):
        verifier.verify_token(token)


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        ({"status": 404, "json": {"errorCode": 4040010, "errorMessage": ""}}, InvalidPurchaseError),
        (
            {"status": 404, "json": {"errorCode": 4040006, "errorMessage": ""}},
            StoreUnavailableError,
        ),
        (
            {"status": 404, "json": {"errorCode": 4040003, "errorMessage": ""}},
            StoreUnavailableError,
        ),
        ({"status": 401}, StoreUnavailableError),
        ({"body": ConnectTimeout()}, StoreUnavailableError),
    ],
)
def test_only_an_unknown_transaction_is_invalid(verifier, apple_api, response, expected_error):
    apple_api.get(PRODUCTION_URL, **response)

    with pytest.raises(expected_error):
        verifier.verify_token(chain.sign(TRANSACTION))
