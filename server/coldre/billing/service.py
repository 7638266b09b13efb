from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus

from flask import current_app
from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from coldre.accounts.models import User
from coldre.billing.models import PLAN_BY_PRODUCT_ID, Plan, Purchase
from coldre.billing.verifier import (
    InvalidPurchaseError,
    PurchaseVerifiers,
    Store,
    StorePurchase,
)
from coldre.clock import get_current_time
from coldre.clubs.memberships import has_active_membership
from coldre.errors import ApiError, ErrorCode
from coldre.extensions import db

SELECT_USER_PURCHASES = select(Purchase).filter_by(user_id=bindparam("user_id"), is_replaced=False)


@dataclass(frozen=True)
class Entitlement:
    plan: Plan
    expires_at: datetime | None


def get_entitlement(user: User) -> Entitlement:
    """Run the billing check: find the longest-lasting plan that `user` qualifies for now."""
    purchases = db.session.scalars(SELECT_USER_PURCHASES, {"user_id": user.id}).all()
    for purchase in purchases:
        # A renewal must not read as a lapse until the periodic recheck finds it.
        if purchase.checked_at < purchase.expires_at <= get_current_time():
            recheck_purchase(purchase)

    now = get_current_time()
    for purchase in sorted(purchases, key=lambda purchase: purchase.expires_at, reverse=True):
        plan = PLAN_BY_PRODUCT_ID.get(purchase.product_id)
        if plan is None or purchase.expires_at <= now:
            continue
        if plan is Plan.PREMIUM or has_active_membership(user.email):
            return Entitlement(plan, purchase.expires_at)
    return Entitlement(Plan.FREE, None)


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
    stored_id = db.session.scalar(
        insert(Purchase)
        .values(store=store, purchase_id=verified.purchase_id, user_id=user.id, **state)
        .on_conflict_do_update(
            index_elements=["store", "purchase_id"], set_=state, where=Purchase.user_id == user.id
        )
        .returning(Purchase.purchase_id)
    )
    if stored_id is None:
        raise ApiError(
            HTTPStatus.CONFLICT,
            ErrorCode.PURCHASE_IN_USE,
            "The purchase belongs to another account.",
        )
    # A pending replacement has no expiry yet, and leaves the old purchase in force.
    if verified.replaced_purchase_id and verified.expires_at:
        db.session.execute(
            update(Purchase)
            .filter_by(store=store, purchase_id=verified.replaced_purchase_id)
            .values(is_replaced=True)
        )
    db.session.commit()


def recheck_purchase(purchase: Purchase) -> None:
    """Store the renewal, expiry or refund of `purchase`, and commit."""
    now = get_current_time()
    try:
        verified = _get_verifiers()[Store(purchase.store)].fetch_purchase(purchase.lookup_key)
    except InvalidPurchaseError:
        verified = StorePurchase(
            purchase.purchase_id, purchase.lookup_key, purchase.product_id, None
        )
    # Keeping the first time at which access ended lets the periodic recheck give up eventually.
    state = _build_state(verified, default_expiry=min(purchase.expires_at, now))
    db.session.execute(
        update(Purchase)
        .filter_by(store=purchase.store, purchase_id=purchase.purchase_id)
        .values(state)
    )
    db.session.commit()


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
