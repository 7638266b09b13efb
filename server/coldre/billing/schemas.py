from marshmallow import fields, validate

from coldre.billing.models import Plan
from coldre.billing.verifier import Store
from coldre.schemas import ApiSchema, Instant, Text

MAX_PURCHASE_TOKEN_LENGTH = 16_384


class PurchaseRequestSchema(ApiSchema):
    store = fields.Enum(Store, by_value=fields.String, required=True)
    purchase_token = Text(
        required=True,
        validate=validate.Length(min=1, max=MAX_PURCHASE_TOKEN_LENGTH),
        metadata={"description": "Apple's signed transaction or Google's purchase token."},
    )


class EntitlementSchema(ApiSchema):
    plan = fields.Enum(Plan, by_value=fields.String, required=True)
    expires_at = Instant(required=True, allow_none=True)
