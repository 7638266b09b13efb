"""Rate limits on requesting and verifying sign-in codes."""

import hashlib

from flask import current_app, request

from coldre.accounts.codes import normalize_email
from coldre.extensions import limiter


def _hash_request_email() -> str:
    body = request.get_json(silent=True)
    email = str(body.get("email")) if isinstance(body, dict) else ""
    return hashlib.sha256(normalize_email(email).encode(errors="replace")).hexdigest()


limit_per_address = limiter.shared_limit(
    lambda: current_app.config["AUTH_LIMIT_PER_ADDRESS"], scope="auth"
)
limit_codes_per_email = limiter.limit(
    lambda: current_app.config["CODE_LIMIT_PER_EMAIL"], key_func=_hash_request_email
)
limit_attempts_per_email = limiter.limit(
    lambda: current_app.config["VERIFY_LIMIT_PER_EMAIL"], key_func=_hash_request_email
)
