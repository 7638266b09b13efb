"""Settings and disposable databases for development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

# boto3 reads this from the process environment, which child processes inherit.
os.environ["AWS_EC2_METADATA_DISABLED"] = "true"

LOOPBACK_HOST = "127.0.0.1"
DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql://localhost:5432/coldre_dev"
REDIS_URL = os.environ.get("REDIS_URL") or "redis://localhost:6379/0"

# The values of the mail and S3 addresses are replaced by whoever starts those stand-ins.
DEV_ENVIRONMENT = {
    "SECRET_KEY": "development-only-secret-key-0123456789",
    "JWT_SECRET_KEY": "development-only-jwt-secret-key-0123456789",
    "PUBLIC_URL": "http://localhost",
    "TRUSTED_PROXY_COUNT": "0",
    "DATABASE_URL": DATABASE_URL,
    "REDIS_URL": REDIS_URL,
    "REDIS_KEY_PREFIX": "coldre_dev:",
    "MAIL_SERVER": "smtp.invalid",
    "MAIL_DEFAULT_SENDER": "Coldre <no-reply@coldre.test>",
    "S3_ENDPOINT_URL": "http://s3.invalid",
    "S3_BUCKET": "coldre-media",
    "S3_ACCESS_KEY_ID": "development",
    "S3_SECRET_ACCESS_KEY": "development",
}
RELAXED_RATE_LIMITS = dict.fromkeys(
    ("AUTH_LIMIT_PER_ADDRESS", "CODE_LIMIT_PER_EMAIL", "VERIFY_LIMIT_PER_EMAIL"), "10000 per minute"
)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    )


def create_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    name = make_url(database_url).database or ""
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def delete_redis_keys(prefix: str) -> None:
    with Redis.from_url(REDIS_URL) as redis:
        if keys := list(redis.scan_iter(f"{prefix}*", count=1000)):
            redis.delete(*keys)


@contextmanager
def create_temporary_environment() -> Iterator[dict[str, str]]:
    """Yield settings with an empty database and a Redis key prefix that are removed on exit."""
    name = f"coldre_test_{secrets.token_hex(6)}"
    database_url = make_url(DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    create_database(database_url)
    try:
        yield {**DEV_ENVIRONMENT, "DATABASE_URL": database_url, "REDIS_KEY_PREFIX": f"{name}:"}
    finally:
        with connect_to_maintenance_database(DATABASE_URL) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
        delete_redis_keys(f"{name}:")
