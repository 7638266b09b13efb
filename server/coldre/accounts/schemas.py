from marshmallow import fields, validate

from coldre.accounts.codes import SUBJECT_AND_BODY_BY_LOCALE, normalize_email
from coldre.billing.schemas import EntitlementSchema
from coldre.schemas import ApiSchema

MAX_EMAIL_LENGTH = 254


class EmailRequestSchema(ApiSchema):
    email = fields.Email(
        required=True,
        pre_load=lambda value: normalize_email(value) if isinstance(value, str) else value,
        validate=[
            validate.Length(max=MAX_EMAIL_LENGTH),
            validate.Regexp(r"^[!#-~]+$", error="Must be printable ASCII, without quotes."),
        ],
    )


class CodeRequestSchema(EmailRequestSchema):
    locale = fields.String(
        load_default="pt-BR", validate=validate.OneOf(list(SUBJECT_AND_BODY_BY_LOCALE))
    )


class VerifyRequestSchema(EmailRequestSchema):
    code = fields.String(required=True, validate=validate.Regexp(r"^[0-9]{6}$"))


class TokensSchema(ApiSchema):
    access_token = fields.String(required=True)
    refresh_token = fields.String(required=True)


class UserSchema(ApiSchema):
    id = fields.UUID(required=True)
    email = fields.String(required=True)


class AccountSchema(ApiSchema):
    user = fields.Nested(UserSchema, required=True)
    entitlement = fields.Nested(EntitlementSchema, required=True)


class SignInSchema(TokensSchema):
    user = fields.Nested(UserSchema, required=True)
