from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from flask import current_app
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from coldre.accounts.models import User
from coldre.billing.models import PLAN_BY_PRODUCT_ID, Plan, Purchase
from coldre.billing.verifier import (
    InvalidPurchaseError,
    PurchaseVerifiers,
    Store,
    StorePurchase,
    StoreUnavailableError,
)
from coldre.clock import get_current_time
from coldre.clubs.memberships import has_active_membership
from coldre.errors import ApiError, ErrorCode
from coldre.extensions import db


@dataclass(frozen=True)
class Entitlement:
    plan: Plan
    expires_at: datetime | None


def get_entitlement(user: User) -> Entitlement:
    """Run the billing check: find the longest-lasting plan that `user` qualifies for now."""
    return (
        _find_entitlement(user) or _find_renewed_entitlement(user) or Entitlement(Plan.FREE, None)
    )


def _find_entitlement(user: User) -> Entitlement | None:
    now = get_current_time()
    for purchase in sorted(user.purchases, key=lambda purchase: purchase.expires_at, reverse=True):
        plan = PLAN_BY_PRODUCT_ID.get(purchase.product_id)
        if plan is None or purchase.is_replaced or purchase.expires_at <= now:
            continue
        if plan is Plan.PREMIUM or has_active_membership(user.email):
            return Entitlement(plan, purchase.expires_at)
    return None


def _find_renewed_entitlement(user: User) -> Entitlement | None:
    """Recheck the purchases that expired since their last check: a renewal is not a lapse."""
    now = get_current_time()
    lapsed_purchases = [
        purchase
        for purchase in user.purchases
        if not purchase.is_replaced and purchase.checked_at < purchase.expires_at <= now
    ]
    store_error = None
    for purchase in lapsed_purchases:
        try:
            recheck_purchase(purchase)
        except StoreUnavailableError as error:
            store_error = error
    entitlement = _find_entitlement(user)
    if entitlement is None and store_error:
        raise store_error
    return entitlement


def require_paid_plan(user: User) -> Entitlement:
    entitlement = get_entitlement(user)
    if entitlement.plan is Plan.FREE:
        raise ApiError(
            HTTPStatus.FORBIDDEN,
            ErrorCode.PLAN_REQUIRED,
            "This endpoint requires the premium or partner plan.",
        )
    return entitlement


def register_purchase(user: User, store: Store, purchase_token: str) -> None:
    """Verify `purchase_token` with `store` and tie its purchase to `user`. Idempotent."""
    verified = _get_verifiers()[store].verify_token(purchase_token)
    if verified.product_id not in PLAN_BY_PRODUCT_ID:
        raise InvalidPurchaseError("The purchase is for an unknown product.")

    state = _build_state(verified, default_expiry=get_current_time())
    stored_purchase = db.session.scalar(
        insert(Purchase)
        .values(store=store, purchase_id=verified.purchase_id, user_id=user.id, **state)
        .on_conflict_do_update(
            index_elements=["store", "purchase_id"], set_=state, where=Purchase.user_id == user.id
        )
        .returning(Purchase),
        execution_options={"populate_existing": True},
    )
    if stored_purchase is None:
        raise ApiError(
            HTTPStatus.CONFLICT,
            ErrorCode.PURCHASE_IN_USE,
            "The purchase belongs to another account.",
        )
    _mark_replaced_purchase(user.id, store, verified)
    db.session.commit()
    db.session.expire(user, ["purchases"])


def recheck_purchase(purchase: Purchase) -> None:
    """Store the renewal, expiry or refund of `purchase`, and commit."""
    now = get_current_time()
    store = Store(purchase.store)
    try:
        verified = _get_verifiers()[store].fetch_purchase(purchase.lookup_key)
    except InvalidPurchaseError:
        verified = StorePurchase(
            purchase.purchase_id, purchase.lookup_key, purchase.product_id, None
        )
    # Keeping the first time at which access ended lets the periodic recheck reach its cutoff.
    state = _build_state(verified, default_expiry=min(purchase.expires_at, now))
    # No row matches when the account was deleted during the request to the store.
    user_id = db.session.scalar(
        update(Purchase)
        .filter_by(store=store, purchase_id=purchase.purchase_id)
        .values(state)
        .returning(Purchase.user_id)
    )
    if user_id:
        _mark_replaced_purchase(user_id, store, verified)
    db.session.commit()


def _mark_replaced_purchase(user_id: UUID, store: Store, replacement: StorePurchase) -> None:
    """Mark the purchase that `replacement` replaces, also if no account has registered it yet."""
    # A pending replacement has no expiry yet, and leaves the old purchase in force.
    if not (replacement.replaced_purchase_id and replacement.expires_at):
        return
    now = get_current_time()
    db.session.scalar(
        insert(Purchase)
        .values(
            store=store,
            purchase_id=replacement.replaced_purchase_id,
            user_id=user_id,
            lookup_key=replacement.replaced_purchase_id,
            product_id=replacement.product_id,
            expires_at=now,
            checked_at=now,
            is_replaced=True,
        )
        .on_conflict_do_update(index_elements=["store", "purchase_id"], set_={"is_replaced": True})
        .returning(Purchase),
        # Updates the purchase if it is already loaded.
        execution_options={"populate_existing": True},
    )


def _build_state(verified: StorePurchase, default_expiry: datetime) -> dict[str, object]:
    return {
        "lookup_key": verified.lookup_key,
        "product_id": verified.product_id,
        "expires_at": verified.expires_at or default_expiry,
        "checked_at": get_current_time(),
    }


def _get_verifiers() -> PurchaseVerifiers:
    verifiers: PurchaseVerifiers = current_app.extensions["purchase_verifiers"]
    return verifiers
