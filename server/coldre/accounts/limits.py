"""Rate limits on requesting and verifying sign-in codes, for the API and the console."""

import hashlib
from collections.abc import Callable

from flask import current_app
from flask_limiter import RouteLimit

from coldre.accounts.codes import normalize_email
from coldre.extensions import limiter

limit_per_address = limiter.shared_limit(
    lambda: current_app.config["AUTH_LIMIT_PER_ADDRESS"], scope="auth", methods=["POST"]
)


def limit_codes_per_email(get_email: Callable[[], str]) -> RouteLimit:
    return _limit_per_email("CODE_LIMIT_PER_EMAIL", get_email)


def limit_attempts_per_email(get_email: Callable[[], str]) -> RouteLimit:
    return _limit_per_email("VERIFY_LIMIT_PER_EMAIL", get_email)


def _limit_per_email(setting_name: str, get_email: Callable[[], str]) -> RouteLimit:
    def hash_email() -> str:
        return hashlib.sha256(normalize_email(get_email()).encode(errors="replace")).hexdigest()

    return limiter.limit(
        lambda: current_app.config[setting_name], key_func=hash_email, methods=["POST"]
    )
