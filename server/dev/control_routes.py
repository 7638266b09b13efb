"""Endpoints through which the app's integration tests steer a temporary server."""

import re
from collections.abc import Mapping
from uuid import UUID, uuid4

from flask import Blueprint, abort, request
from sqlalchemy import delete, select, update

from coldre.accounts.codes import normalize_email
from coldre.accounts.models import User
from coldre.billing.models import Purchase
from coldre.clock import get_current_time
from coldre.extensions import db
from coldre.sync.models import ReceivedChange, Record, SyncState


def create_control_blueprint(last_mail_by_recipient: Mapping[str, str]) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")

    @blueprint.get("/code")
    def get_last_code() -> dict[str, str]:
        text = last_mail_by_recipient.get(normalize_email(request.args["email"]), "")
        match = re.search(r"\b\d{6}\b", text) or abort(404)
        return {"code": match.group()}

    @blueprint.post("/expire-purchases")
    def expire_purchases() -> tuple[str, int]:
        now = get_current_time()
        statement = update(Purchase).filter_by(user_id=_find_user_id())
        db.session.execute(statement.values(expires_at=now, checked_at=now))
        db.session.commit()
        return "", 204

    @blueprint.post("/lose-records")
    def lose_records() -> tuple[str, int]:
        """Simulate the restore of a database backup from before the user's first sync."""
        user_id = _find_user_id()
        for model in (Record, ReceivedChange):
            db.session.execute(delete(model).filter_by(user_id=user_id))
        db.session.execute(update(SyncState).filter_by(user_id=user_id).values(epoch=uuid4()))
        db.session.commit()
        return "", 204

    return blueprint


def _find_user_id() -> UUID:
    email = normalize_email(request.get_json()["email"])
    return db.session.scalar(select(User.id).filter_by(email=email)) or abort(404)
