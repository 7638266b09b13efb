import json

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from coldre.billing.stores import StoreEnvironmentSchema, create_store_verifiers
from coldre.billing.verifier import Store
from coldre.config import ConfigError, EnvironmentSchema, load_config
from dev.environment import DEV_ENVIRONMENT
from dev.processes import SERVER_DIRECTORY
from tests.billing.certificates import SigningChain, encode_private_key


@pytest.mark.parametrize("name", ["SECRET_KEY", "JWT_SECRET_KEY", "S3_SECRET_ACCESS_KEY"])
def test_missing_secret_is_named(name):
    with pytest.raises(ConfigError, match=name):
        load_config({**DEV_ENVIRONMENT, name: ""})


def test_short_secret_is_refused():
    with pytest.raises(ConfigError, match="SECRET_KEY"):
        load_config({**DEV_ENVIRONMENT, "SECRET_KEY": "secret"})


def test_malformed_rate_limit_is_refused():
    with pytest.raises(ConfigError, match="CODE_LIMIT_PER_EMAIL"):
        load_config({**DEV_ENVIRONMENT, "CODE_LIMIT_PER_EMAIL": "five an hour"})


def test_cookies_are_secure_behind_https():
    config = load_config({**DEV_ENVIRONMENT, "PUBLIC_URL": "https://api.example.com"})

    assert config["SESSION_COOKIE_SECURE"]


def test_missing_store_credentials_are_named():
    with pytest.raises(ConfigError, match=r"APPLE_PRIVATE_KEY_FILE.*GOOGLE_SERVICE_ACCOUNT_FILE"):
        create_store_verifiers({})


def test_store_verifiers_are_built_from_credential_files(tmp_path):
    service_account = {
        "client_email": "billing@example.com",
        "token_uri": "https://oauth.invalid/token",
        "private_key": encode_private_key(rsa.generate_private_key(65537, 2048)).decode(),
    }
    files = {
        "APPLE_PRIVATE_KEY_FILE": encode_private_key(ec.generate_private_key(ec.SECP256R1())),
        "APPLE_ROOT_CERTIFICATE_FILE": SigningChain().root_certificate,
        "GOOGLE_SERVICE_ACCOUNT_FILE": json.dumps(service_account).encode(),
    }
    environment = {"APPLE_APP_ID": "1", "APPLE_ISSUER_ID": "issuer", "APPLE_KEY_ID": "key"}
    for name, content in files.items():
        (tmp_path / name).write_bytes(content)
        environment[name] = str(tmp_path / name)

    assert set(create_store_verifiers(environment)) == set(Store)


def test_every_variable_is_documented():
    page = (SERVER_DIRECTORY.parent / "docs/deployment.md").read_text()
    names = [*EnvironmentSchema().fields, *StoreEnvironmentSchema().fields]

    assert [name for name in names if f"`{name}`" not in page] == []
