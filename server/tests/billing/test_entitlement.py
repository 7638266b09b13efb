from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import update

from coldre.billing.tasks import recheck_purchases
from coldre.billing.verifier import (
    InvalidPurchaseError,
    PurchaseVerifier,
    Store,
    StorePurchase,
    StoreUnavailableError,
)
from coldre.clock import format_instant, get_current_time
from coldre.clubs.changes import commit_roster_changes
from coldre.clubs.models import Member
from coldre.extensions import db
from dev.sample_clubs import STAFF_EMAIL, create_entity, plan_member
from dev.sample_records import build_firearm, build_sync_request
from tests.support import advance_time, get_error


@pytest.fixture
def store(app, monkeypatch):
    """A store that reports a 30-day premium subscription until a test says otherwise."""
    verifier = Mock(PurchaseVerifier)
    verifier.verify_token.return_value = verifier.fetch_purchase.return_value = build_purchase(30)
    monkeypatch.setitem(app.extensions, "purchase_verifiers", {Store.GOOGLE: verifier})
    return verifier


@pytest.fixture
def membership(app):
    with app.app_context():
        member = {"name": "Ana", "email": "ana@example.com", "since": get_current_time().date()}
        entity = create_entity(name="Clube Serra Azul", kind="club")
        commit_roster_changes(entity.id, STAFF_EMAIL, plan_member(member, [], {}, []))


def build_purchase(days, purchase_id="first", replaced_purchase_id=None):
    expires_at = get_current_time() + timedelta(days=days) if days else None
    return StorePurchase(purchase_id, "key", "app.coldre.premium", expires_at, replaced_purchase_id)


def run_recheck(app):
    with app.app_context():
        recheck_purchases()


def test_new_account_is_free(sign_in):
    assert sign_in().get("/me").json["entitlement"] == {"plan": "free", "expiresAt": None}


def test_verified_purchase_grants_its_plan_on_every_device(sign_in):
    sign_in().purchase()

    assert sign_in().get_plan() == "premium"


def test_purchase_can_be_sent_again(phone):
    assert phone.purchase().json["plan"] == "premium"


def test_token_that_the_store_refuses_grants_nothing(sign_in):
    device = sign_in()
    body = {"store": "apple", "purchaseToken": "forged", "plan": "premium"}

    assert get_error(device.post("/billing/purchases", json=body)) == (400, "invalid_purchase")
    assert device.get_plan() == "free"


def test_unknown_product_is_refused(sign_in):
    assert get_error(sign_in().purchase("gold")) == (400, "invalid_purchase")


def test_other_user_cannot_take_a_purchase(sign_in):
    owner, other_user = sign_in(), sign_in("bruno@example.com")
    owner.purchase(purchase_id="shared")

    assert get_error(other_user.purchase(purchase_id="shared")) == (409, "purchase_in_use")
    assert (owner.get_plan(), other_user.get_plan()) == ("premium", "free")


def test_expired_purchase_grants_nothing(phone, sign_in):
    with advance_time(days=31):
        assert sign_in().get_plan() == "free"


def test_lapse_deletes_no_record(phone, sign_in_premium):
    firearm = build_firearm()
    phone.sync(firearms=[firearm])

    with advance_time(days=100):
        assert sign_in_premium().sync()["firearms"] == [firearm]


def test_renewal_is_found_as_soon_as_the_old_period_ends(store, phone, sign_in):
    store.fetch_purchase.return_value = build_purchase(60)

    with advance_time(days=30, minutes=1):
        assert sign_in().get_plan() == "premium"


def test_store_is_asked_once_about_a_lapsed_purchase(store, phone, sign_in):
    with advance_time(days=31):
        sign_in().get_plan()
        sign_in().get_plan()

    store.fetch_purchase.assert_called_once()


def test_store_outage_at_renewal_is_retryable_and_not_a_lapse(store, phone, sign_in):
    store.fetch_purchase.side_effect = StoreUnavailableError(Store.GOOGLE)

    with advance_time(days=31):
        assert get_error(sign_in().post("/sync", json=build_sync_request())) == (503, "unavailable")


def test_valid_purchase_needs_no_recheck_of_a_lapsed_one(store, phone, sign_in):
    store.verify_token.return_value = build_purchase(300, "second")
    phone.purchase()

    with advance_time(days=100):
        assert sign_in().get_plan() == "premium"

    store.fetch_purchase.assert_not_called()


def test_renewal_is_found_when_the_recheck_of_another_purchase_fails(store, phone, sign_in):
    store.verify_token.return_value = build_purchase(30, "second")
    phone.purchase()
    store.fetch_purchase.side_effect = [StoreUnavailableError(Store.GOOGLE), build_purchase(60)]

    with advance_time(days=31):
        assert sign_in().get_plan() == "premium"


@pytest.mark.parametrize(
    ("store_answer", "expected_plan"),
    [
        pytest.param(build_purchase(None), "free", id="refund"),
        pytest.param(InvalidPurchaseError("Unknown."), "free", id="unknown purchase"),
        pytest.param(StoreUnavailableError(Store.GOOGLE), "premium", id="outage"),
    ],
)
def test_daily_recheck_follows_the_store(app, store, phone, sign_in, store_answer, expected_plan):
    store.fetch_purchase.side_effect = [store_answer]

    with advance_time(days=2):
        run_recheck(app)

        assert sign_in().get_plan() == expected_plan


def test_recheck_skips_a_recently_checked_purchase(app, store, phone):
    run_recheck(app)

    store.fetch_purchase.assert_not_called()


def test_replaced_purchase_stops_granting_its_plan(store, phone, sign_in):
    store.verify_token.return_value = build_purchase(30, "second", replaced_purchase_id="first")

    sign_in("bruno@example.com").purchase()

    assert phone.get_plan() == "free"


def test_replaced_purchase_cannot_be_registered_after_its_replacement(store, sign_in):
    store.verify_token.side_effect = [build_purchase(30, "second", "first"), build_purchase(30)]
    sign_in().purchase()

    assert get_error(sign_in("bruno@example.com").purchase()) == (409, "purchase_in_use")


def test_shorter_replacement_decides_the_expiry_at_once(store, phone):
    replacement = store.verify_token.return_value = build_purchase(10, "second", "first")

    assert phone.purchase().json["expiresAt"] == format_instant(replacement.expires_at)


def test_purchase_that_is_sent_again_after_a_refund_grants_nothing(store, phone):
    store.verify_token.return_value = build_purchase(None)

    assert phone.purchase().json["plan"] == "free"


def test_pending_replacement_leaves_the_old_purchase_in_force(store, phone, sign_in):
    store.verify_token.return_value = build_purchase(None, "second", "first")

    sign_in("bruno@example.com").purchase()

    assert phone.get_plan() == "premium"


def test_recheck_finds_that_a_pending_replacement_took_effect(app, store, phone, sign_in):
    store.verify_token.return_value = build_purchase(None, "second", "first")
    sign_in("bruno@example.com").purchase()
    store.fetch_purchase.return_value = build_purchase(30, "second", "first")

    run_recheck(app)

    assert phone.get_plan() == "free"


def test_partner_plan_is_granted_to_an_active_member(sign_in, membership):
    assert sign_in().purchase("partner").json["plan"] == "partner"


def test_partner_plan_is_withheld_without_a_membership(sign_in):
    assert sign_in().purchase("partner").json["plan"] == "free"


def test_partner_plan_ends_with_the_membership(app, sign_in, membership):
    device = sign_in()
    device.purchase("partner")

    with app.app_context():
        db.session.execute(update(Member).values(active=False))
        db.session.commit()

    assert device.get_plan() == "free"
