"""Flask configuration, read from the environment. docs/deployment.md lists the variables."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from limits import parse_many
from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate
from sqlalchemy import make_url

Config = dict[str, Any]

MAX_REQUEST_BYTES = 8 * 1024 * 1024
NETWORK_TIMEOUT_SECONDS = 5
REDIS_OPTIONS = {
    "socket_connect_timeout": NETWORK_TIMEOUT_SECONDS,
    "socket_timeout": NETWORK_TIMEOUT_SECONDS,
}


class ConfigError(Exception):
    """A required environment variable is missing or invalid."""


def _validate_rate_limit(limit: str) -> None:
    # Flask-Limiter would log a malformed limit and enforce none.
    try:
        parse_many(limit)
    except ValueError as error:
        raise ValidationError("Must have the format '5 per minute; 20 per day'.") from error


def _define_rate_limit(default: str) -> fields.String:
    return fields.String(load_default=default, validate=_validate_rate_limit)


class EnvironmentSchema(Schema):
    SECRET_KEY = fields.String(required=True, validate=validate.Length(min=32))
    JWT_SECRET_KEY = fields.String(required=True, validate=validate.Length(min=32))
    PUBLIC_URL = fields.Url(required=True, require_tld=False, schemes={"http", "https"})
    TRUSTED_PROXY_COUNT = fields.Integer(required=True, validate=validate.Range(min=0))
    DATABASE_URL = fields.String(required=True)
    DATABASE_POOL_SIZE = fields.Integer(load_default=10, validate=validate.Range(min=1))
    REDIS_URL = fields.String(required=True)
    REDIS_KEY_PREFIX = fields.String(load_default="coldre:")
    MAIL_SERVER = fields.String(required=True)
    MAIL_PORT = fields.Integer(load_default=587)
    MAIL_USE_SSL = fields.Boolean(load_default=False)
    MAIL_USERNAME = fields.String(load_default=None)
    MAIL_PASSWORD = fields.String(load_default=None)
    MAIL_DEFAULT_SENDER = fields.String(required=True)
    MAIL_CA_FILE = fields.String(load_default=None)
    S3_ENDPOINT_URL = fields.Url(required=True, require_tld=False)
    S3_REGION = fields.String(load_default="us-east-1")
    S3_BUCKET = fields.String(required=True)
    S3_ACCESS_KEY_ID = fields.String(required=True)
    S3_SECRET_ACCESS_KEY = fields.String(required=True)
    MEDIA_QUOTA_BYTES = fields.Integer(load_default=2 * 1024**3, validate=validate.Range(min=0))
    CODE_LIMIT_PER_EMAIL = _define_rate_limit("5 per 15 minutes; 20 per day")
    VERIFY_LIMIT_PER_EMAIL = _define_rate_limit("10 per 15 minutes; 30 per day")
    AUTH_LIMIT_PER_ADDRESS = _define_rate_limit("20 per minute; 200 per hour")


def parse_environment(schema: Schema, environment: Mapping[str, str]) -> Config:
    """Validate `environment` against `schema`. An empty variable counts as unset."""
    variables = {name: value for name, value in environment.items() if value}
    try:
        settings: Config = schema.load(variables, unknown=EXCLUDE)
    except ValidationError as error:
        problems = [f"{name}: {messages[0]}" for name, messages in error.messages_dict.items()]
        raise ConfigError("Invalid environment. " + " ".join(sorted(problems))) from None
    return settings


def load_config(environment: Mapping[str, str]) -> Config:
    settings = parse_environment(EnvironmentSchema(), environment)
    public_url = settings["PUBLIC_URL"].rstrip("/")
    return {
        **settings,
        **_build_database_config(settings),
        **_build_redis_config(settings),
        "PUBLIC_URL": public_url,
        "SOCKETIO_ALLOWED_ORIGINS": [public_url],
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
        "SESSION_COOKIE_SECURE": public_url.startswith("https:"),
        "SESSION_COOKIE_HTTPONLY": True,
        "SESSION_COOKIE_SAMESITE": "Lax",
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(minutes=15),
        "JWT_REFRESH_TOKEN_EXPIRES": timedelta(days=180),
        "API_TITLE": "Coldre API",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
    }


def _build_database_config(settings: Config) -> Config:
    url = make_url(settings["DATABASE_URL"]).set(drivername="postgresql+psycopg")
    return {
        "SQLALCHEMY_DATABASE_URI": url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": settings["DATABASE_POOL_SIZE"],
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {"connect_timeout": NETWORK_TIMEOUT_SECONDS},
        },
    }


def _build_redis_config(settings: Config) -> Config:
    url, prefix = settings["REDIS_URL"], settings["REDIS_KEY_PREFIX"]
    return {
        "RATELIMIT_STORAGE_URI": url,
        "RATELIMIT_STORAGE_OPTIONS": {**REDIS_OPTIONS, "key_prefix": f"{prefix}limits"},
        "CELERY": {
            "broker_url": url,
            "broker_transport_options": {**REDIS_OPTIONS, "global_keyprefix": prefix},
            "task_ignore_result": True,
            "task_acks_late": True,
            "task_reject_on_worker_lost": True,
            "worker_enable_remote_control": False,
        },
    }
