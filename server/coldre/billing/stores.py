"""The production purchase verifiers, configured from the environment."""

from collections.abc import Mapping
from pathlib import Path

from marshmallow import Schema, ValidationError, fields

from coldre.billing.apple import AppleCredentials, AppleVerifier
from coldre.billing.google import GoogleVerifier
from coldre.billing.verifier import PurchaseVerifiers, Store
from coldre.config import parse_environment


def _validate_file(path: str) -> None:
    if not Path(path).is_file():
        raise ValidationError(f"No such file: {path}.")


class StoreEnvironmentSchema(Schema):
    APPLE_APP_ID = fields.Integer(required=True)
    APPLE_ISSUER_ID = fields.String(required=True)
    APPLE_KEY_ID = fields.String(required=True)
    APPLE_PRIVATE_KEY_FILE = fields.String(required=True, validate=_validate_file)
    APPLE_ROOT_CERTIFICATE_FILE = fields.String(required=True, validate=_validate_file)
    GOOGLE_SERVICE_ACCOUNT_FILE = fields.String(required=True, validate=_validate_file)


def create_store_verifiers(environment: Mapping[str, str]) -> PurchaseVerifiers:
    settings = parse_environment(StoreEnvironmentSchema(), environment)
    apple_credentials = AppleCredentials(
        root_certificate=Path(settings["APPLE_ROOT_CERTIFICATE_FILE"]).read_bytes(),
        private_key=Path(settings["APPLE_PRIVATE_KEY_FILE"]).read_bytes(),
        key_id=settings["APPLE_KEY_ID"],
        issuer_id=settings["APPLE_ISSUER_ID"],
        app_id=settings["APPLE_APP_ID"],
    )
    return {
        Store.APPLE: AppleVerifier(apple_credentials),
        Store.GOOGLE: GoogleVerifier.from_service_account_file(
            settings["GOOGLE_SERVICE_ACCOUNT_FILE"]
        ),
    }
