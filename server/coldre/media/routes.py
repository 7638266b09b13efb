import re

from flask import Response, request
from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint
from marshmallow import fields
from sqlalchemy import select
from werkzeug.exceptions import NotFound

from coldre.accounts.sessions import get_current_session_id, get_current_user
from coldre.billing.service import require_paid_plan
from coldre.extensions import db
from coldre.media.files import MAX_MEDIA_BYTES, SHA256_PATTERN, receive_upload
from coldre.media.models import Media
from coldre.media.service import release_missing_media, store_media
from coldre.media.storage import get_storage
from coldre.schemas import ApiSchema

blueprint = Blueprint("media", __name__)

BINARY_CONTENT = {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}}


class StoredMediaSchema(ApiSchema):
    remote_key = fields.String(required=True)


# A file's remoteKey is its SHA-256, resolved among the caller's own files.
@blueprint.put("/media/<sha256>")
@jwt_required()
@blueprint.doc(operationId="uploadMedia", requestBody={"required": True, "content": BINARY_CONTENT})
@blueprint.response(200, StoredMediaSchema)
def upload_media(sha256: str) -> dict[str, str]:
    """Upload a PDF, JPEG or PNG of at most 20 MiB under its lower-case hexadecimal SHA-256."""
    user = get_current_user()
    require_paid_plan(user)
    # A slow upload must not hold a database connection.
    db.session.close()
    # Under gunicorn, Werkzeug refuses a body that reaches this length, not only a longer one.
    request.max_content_length = MAX_MEDIA_BYTES + 1
    with receive_upload(request.stream, sha256) as upload:
        store_media(user.id, get_current_session_id(), upload)
    return {"remote_key": sha256}


@blueprint.get("/media/<sha256>")
@jwt_required()
@blueprint.doc(
    operationId="downloadMedia",
    responses={200: {"description": "The file.", "content": {"*/*": {}}}},
)
def download_media(sha256: str) -> Response:
    """Download the file with the given remoteKey."""
    user = get_current_user()
    require_paid_plan(user)
    if not re.fullmatch(SHA256_PATTERN, sha256):
        raise NotFound
    media = db.session.scalar(select(Media).filter_by(user_id=user.id, sha256=sha256))
    db.session.close()
    if media is None:
        raise NotFound
    chunks = get_storage().read_object(media.object_key)
    if chunks is None:
        release_missing_media(user.id, media.object_key)
        raise NotFound
    return Response(
        chunks,
        content_type=media.content_type,
        headers={"Content-Length": str(media.size_bytes), "Content-Disposition": "attachment"},
    )
