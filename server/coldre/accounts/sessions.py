"""Device sessions and their tokens."""

from datetime import timedelta
from functools import cache
from http import HTTPStatus
from typing import Any, TypedDict
from uuid import UUID, uuid4

from flask import Response
from flask_jwt_extended import create_access_token, create_refresh_token, get_jwt
from flask_jwt_extended import get_current_user as get_jwt_user
from sqlalchemy import Select, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from coldre.accounts.models import DeviceSession, User
from coldre.clock import get_current_time
from coldre.errors import ApiError, ErrorCode, render_http_error
from coldre.extensions import db, jwt

CONCURRENT_REFRESH_WINDOW = timedelta(seconds=60)


class Tokens(TypedDict):
    access_token: str
    refresh_token: str


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            ErrorCode.UNAUTHORIZED,
            "The bearer token is missing, invalid, expired or revoked.",
        )


def get_current_user() -> User:
    """Return the user of a view that is decorated with `jwt_required`."""
    user: User = get_jwt_user()
    return user


def get_current_session_id() -> UUID:
    return UUID(get_jwt()["sid"])


def create_session(email: str) -> DeviceSession:
    """Start a session for the verified `email`, creating its user on the first sign-in."""
    user = db.session.scalars(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=["email"], set_={"email": email})
        .returning(User)
    ).one()
    session = DeviceSession(user=user)
    db.session.add(session)
    db.session.commit()
    return session


def create_tokens(session: DeviceSession) -> Tokens:
    identity = str(session.user_id)
    claims = {"sid": str(session.id)}
    return {
        "access_token": create_access_token(identity, additional_claims=claims),
        "refresh_token": create_refresh_token(
            identity, additional_claims={**claims, "jti": str(session.refresh_token_id)}
        ),
    }


def rotate_refresh_token(session_id: UUID, token_id: UUID) -> DeviceSession:
    """Replace the refresh token `token_id`, or revoke the session if that token was reused.

    The previous token stays valid until its successor is used, since the response that carried
    the successor may have been lost.
    """
    session = db.session.get(DeviceSession, session_id, with_for_update=True)
    if session is None:
        raise UnauthorizedError
    if token_id not in (session.refresh_token_id, session.previous_refresh_token_id):
        db.session.delete(session)
        db.session.commit()
        raise UnauthorizedError

    now = get_current_time()
    is_concurrent_refresh = (
        token_id == session.previous_refresh_token_id
        and now - session.rotated_at < CONCURRENT_REFRESH_WINDOW
    )
    if not is_concurrent_refresh:
        session.previous_refresh_token_id = token_id
        session.refresh_token_id = uuid4()
        session.rotated_at = now
    db.session.commit()
    return session


@cache
def _build_user_query() -> Select[User]:
    """Build the query once, since that costs more than running it.

    It also loads what the billing check and a pull need, which saves two queries per sync.
    """
    return (
        select(User)
        .join(DeviceSession)
        .where(DeviceSession.id == bindparam("session_id"))
        .options(joinedload(User.purchases), joinedload(User.sync_state))
    )


@jwt.user_lookup_loader
def find_token_user(_header: object, claims: dict[str, Any]) -> User | None:
    users = db.session.scalars(_build_user_query(), {"session_id": UUID(claims["sid"])})
    return users.unique().one_or_none()


@jwt.expired_token_loader
@jwt.invalid_token_loader
@jwt.unauthorized_loader
@jwt.user_lookup_error_loader
def render_token_error(*_details: object) -> Response:
    return render_http_error(UnauthorizedError())
