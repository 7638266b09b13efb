"""Staff sessions, stored in Redis."""

import secrets
from datetime import timedelta

from flask import session

from coldre.console.redis_keys import build_redis_key
from coldre.extensions import get_redis

SESSION_LIFETIME = timedelta(hours=12)


def start_session(email: str) -> None:
    """The cookie holds only a random token, so that signing out revokes its copies too."""
    session.clear()
    session["token"] = secrets.token_urlsafe()
    get_redis().set(build_redis_key("session", session["token"]), email, ex=SESSION_LIFETIME)


def end_session() -> None:
    get_redis().delete(build_redis_key("session", session.get("token")))
    session.clear()


def find_staff_email() -> str | None:
    email = get_redis().get(build_redis_key("session", session.get("token")))
    return email.decode() if isinstance(email, bytes) else None
