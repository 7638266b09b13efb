from uuid import UUID

from flask import request
from flask_jwt_extended import get_jwt, jwt_required
from flask_smorest import Blueprint
from sqlalchemy import delete

from coldre.accounts.codes import CodePurpose, consume_code, send_code
from coldre.accounts.limits import (
    limit_attempts_per_email,
    limit_codes_per_email,
    limit_per_address,
)
from coldre.accounts.models import DeviceSession, SignInCode, User
from coldre.accounts.schemas import (
    AccountSchema,
    CodeRequestSchema,
    SignInSchema,
    TokensSchema,
    VerifyRequestSchema,
)
from coldre.accounts.sessions import (
    Tokens,
    create_session,
    create_tokens,
    get_current_session_id,
    get_current_user,
    rotate_refresh_token,
)
from coldre.billing.service import get_entitlement
from coldre.extensions import db

blueprint = Blueprint("accounts", __name__)


def _get_request_email() -> str:
    body = request.get_json(silent=True)
    return str(body.get("email")) if isinstance(body, dict) else ""


@blueprint.post("/auth/code")
@limit_per_address
@limit_codes_per_email(_get_request_email)
@blueprint.doc(operationId="requestCode", security=[])
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
def request_code(email: str, locale: str) -> None:
    """Email a sign-in code. The response is the same whether or not the account exists."""
    send_code(email, CodePurpose.APP, locale)


@blueprint.post("/auth/verify")
@limit_per_address
@limit_attempts_per_email(_get_request_email)
@blueprint.doc(operationId="verifyCode", security=[])
@blueprint.arguments(VerifyRequestSchema, as_kwargs=True)
@blueprint.response(200, SignInSchema)
def verify_code(email: str, code: str) -> dict[str, object]:
    """Exchange a code for tokens. A wrong or expired code gives 400, too many tries 429."""
    consume_code(email, CodePurpose.APP, code)
    session = create_session(email)
    return {**create_tokens(session), "user": session.user}


@blueprint.post("/auth/refresh")
@jwt_required(refresh=True)
@blueprint.doc(operationId="refreshTokens")
@blueprint.response(200, TokensSchema)
def refresh_tokens() -> Tokens:
    """Exchange the refresh token, sent as the bearer token, for a new pair."""
    return create_tokens(rotate_refresh_token(get_current_session_id(), UUID(get_jwt()["jti"])))


@blueprint.post("/auth/sign-out")
@jwt_required(verify_type=False)
@blueprint.doc(operationId="signOut")
@blueprint.response(204)
def sign_out() -> None:
    """Revoke this device's tokens. Either of them is accepted as the bearer token."""
    db.session.execute(delete(DeviceSession).filter_by(id=get_current_session_id()))
    db.session.commit()


@blueprint.get("/me")
@jwt_required()
@blueprint.doc(operationId="getAccount")
@blueprint.response(200, AccountSchema)
def get_account() -> dict[str, object]:
    """Return the user and the verified plan."""
    user = get_current_user()
    return {"user": user, "entitlement": get_entitlement(user)}


@blueprint.delete("/me")
@jwt_required()
@blueprint.doc(operationId="deleteAccount")
@blueprint.response(204)
def delete_account() -> None:
    """Delete the account with its sessions, records, purchases and media."""
    user = get_current_user()
    # Foreign keys remove the rest, and leave the media to `delete_unreferenced_media`.
    db.session.execute(delete(User).filter_by(id=user.id))
    db.session.execute(delete(SignInCode).filter_by(purpose=CodePurpose.APP, email=user.email))
    db.session.commit()
