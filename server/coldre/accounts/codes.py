"""Emailed sign-in codes, for the app's users and the console's staff."""

import hmac
import secrets
from datetime import timedelta
from enum import StrEnum, auto
from http import HTTPStatus

from flask import current_app
from sqlalchemy.dialects.postgresql import insert

from coldre.accounts.models import SignInCode
from coldre.clock import get_current_time
from coldre.errors import ApiError, ErrorCode
from coldre.extensions import db
from coldre.mailer import send_mail

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
ATTEMPT_WINDOW = timedelta(minutes=15)

SUBJECT_AND_BODY_BY_LOCALE = {
    "en": (
        "Your Coldre sign-in code",
        (
            "Your Coldre sign-in code is {code}.\n\n"
            "It expires in {minutes} minutes. If you did not ask for it, ignore this message.\n"
        ),
    ),
    "pt-BR": (
        "Seu código de acesso ao Coldre",
        (
            "Seu código de acesso ao Coldre é {code}.\n\n"
            "Ele expira em {minutes} minutos. Se você não o solicitou, ignore esta mensagem.\n"
        ),
    ),
}


class CodePurpose(StrEnum):
    APP = auto()
    CONSOLE = auto()


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.BAD_REQUEST, ErrorCode.INVALID_CODE, "The code is wrong or has expired."
        )


class TooManyAttemptsError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.TOO_MANY_REQUESTS,
            ErrorCode.TOO_MANY_REQUESTS,
            f"More than {MAX_ATTEMPT_COUNT} attempts were made for this email.",
        )


def normalize_email(email: str) -> str:
    return email.strip().lower()


def send_code(email: str, purpose: CodePurpose, locale: str) -> None:
    """Replace the pending code of `email`, commit, and mail the code in `locale`."""
    code = f"{secrets.randbelow(10**6):06d}"
    row = _lock_code(email, purpose)
    row.code_hash = _hash_code(row, code)
    row.expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    db.session.commit()

    subject, body = SUBJECT_AND_BODY_BY_LOCALE[locale]
    send_mail.delay(row.email, subject, body.format(code=code, minutes=CODE_LIFETIME_MINUTES))


def consume_code(email: str, purpose: CodePurpose, code: str) -> None:
    """Spend `code` and commit, or raise InvalidCodeError or TooManyAttemptsError.

    Attempts are counted in PostgreSQL, across codes, so that neither a new code nor the loss of
    the rate limiter's Redis data allows more guesses.
    """
    now = get_current_time()
    row = _lock_code(email, purpose)
    if row.attempts_reset_at <= now:
        row.attempt_count = 0
        row.attempts_reset_at = now + ATTEMPT_WINDOW
    if row.attempt_count >= MAX_ATTEMPT_COUNT:
        db.session.rollback()
        raise TooManyAttemptsError
    if row.expires_at <= now or not hmac.compare_digest(row.code_hash or "", _hash_code(row, code)):
        row.attempt_count += 1
        db.session.commit()
        raise InvalidCodeError
    db.session.delete(row)
    db.session.commit()


def _lock_code(email: str, purpose: CodePurpose) -> SignInCode:
    """Lock the row of `email`, creating it so that every address gets the same responses."""
    now = get_current_time()
    return db.session.scalars(
        insert(SignInCode)
        .values(
            purpose=purpose, email=normalize_email(email), expires_at=now, attempts_reset_at=now
        )
        .on_conflict_do_update(index_elements=["purpose", "email"], set_={"purpose": purpose})
        .returning(SignInCode),
        execution_options={"populate_existing": True},
    ).one()


def _hash_code(row: SignInCode, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed instantly.
    message = f"{row.purpose}:{row.email}:{code}".encode()
    return hmac.digest(current_app.config["SECRET_KEY"].encode(), message, "sha256").hex()
