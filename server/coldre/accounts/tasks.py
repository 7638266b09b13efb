from celery import shared_task
from flask import current_app
from sqlalchemy import delete

from coldre.accounts.models import DeviceSession, SignInCode
from coldre.clock import get_current_time
from coldre.extensions import db


@shared_task
def delete_expired_credentials() -> None:
    now = get_current_time()
    refresh_token_lifetime = current_app.config["JWT_REFRESH_TOKEN_EXPIRES"]
    db.session.execute(
        delete(SignInCode).where(SignInCode.expires_at < now, SignInCode.attempts_reset_at < now)
    )
    db.session.execute(
        delete(DeviceSession).where(DeviceSession.rotated_at < now - refresh_token_lifetime)
    )
    db.session.commit()
