"""Google's client runs for real, over the mock transport that it ships."""

import json
from datetime import UTC, datetime

import pytest
from googleapiclient.http import HttpMockSequence

from coldre.billing.google import GoogleVerifier
from coldre.billing.verifier import InvalidPurchaseError, StoreUnavailableError

EXPIRY = datetime(2030, 1, 1, tzinfo=UTC)
LINE_ITEM = {"productId": "app.coldre.premium", "expiryTime": "2030-01-01T00:00:00.000000000Z"}


def create_http(status=200, state="ACTIVE", **fields):
    body = {"subscriptionState": f"SUBSCRIPTION_STATE_{state}", "lineItems": [LINE_ITEM], **fields}
    return HttpMockSequence([({"status": status}, json.dumps(body))])


def verify(http, token="play-token"):  # noqa: S107 - not a secret
    return GoogleVerifier(lambda: http).verify_token(token)


def test_request_names_the_app_and_the_escaped_token():
    http = create_http()

    verify(http, "a/b")

    [(url, *_)] = http.request_sequence
    assert "/applications/app.coldre/purchases/subscriptionsv2/tokens/a%2Fb?" in url


@pytest.mark.parametrize(
    ("state", "expected_expiry"),
    [
        ("ACTIVE", EXPIRY),
        ("IN_GRACE_PERIOD", EXPIRY),
        ("CANCELED", EXPIRY),
        ("PENDING", None),
        ("ON_HOLD", None),
        ("PAUSED", None),
        ("EXPIRED", None),
    ],
)
def test_expiry_follows_the_subscription_state(state, expected_expiry):
    assert verify(create_http(state=state)).expires_at == expected_expiry


def test_deferred_plan_change_keeps_the_current_product():
    http = create_http(lineItems=[{"productId": "app.coldre.partner"}, LINE_ITEM])

    assert verify(http).product_id == "app.coldre.premium"


def test_linked_token_is_the_replaced_purchase():
    assert verify(create_http(linkedPurchaseToken="old")).replaced_purchase_id == "old"


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [
        (400, InvalidPurchaseError),
        (404, InvalidPurchaseError),
        (410, InvalidPurchaseError),
        (401, StoreUnavailableError),
        (503, StoreUnavailableError),
    ],
)
def test_only_a_refused_token_is_invalid(status, expected_error):
    with pytest.raises(expected_error):
        verify(create_http(status))


def test_unknown_package_does_not_invalidate_the_token():
    error = {"code": 404, "errors": [{"domain": "global", "reason": "applicationNotFound"}]}

    with pytest.raises(StoreUnavailableError):
        verify(create_http(404, error=error))
