from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint

from coldre.accounts.sessions import get_current_user
from coldre.billing.schemas import EntitlementSchema, PurchaseRequestSchema
from coldre.billing.service import Entitlement, get_entitlement, register_purchase
from coldre.billing.verifier import Store
from coldre.extensions import limiter

blueprint = Blueprint("billing", __name__)


@blueprint.post("/billing/purchases")
@jwt_required()
# Each call spends the stores' API quota.
@limiter.limit("60 per minute", key_func=lambda: str(get_current_user().id))
@blueprint.doc(operationId="verifyPurchase")
@blueprint.arguments(PurchaseRequestSchema, as_kwargs=True)
@blueprint.response(200, EntitlementSchema)
def verify_purchase(store: Store, purchase_token: str) -> Entitlement:
    """Verify a purchase with its store, and return the account's resulting plan."""
    user = get_current_user()
    register_purchase(user, store, purchase_token)
    return get_entitlement(user)
