from http import HTTPStatus
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import func, select, update

from coldre.errors import ApiError, ErrorCode
from coldre.events.service import Event, emit_event
from coldre.extensions import db
from coldre.media.files import Upload
from coldre.media.models import Media
from coldre.media.storage import get_storage
from coldre.sync.remote_keys import update_remote_keys
from coldre.sync.state import lock_state


def store_media(user_id: UUID, session_id: UUID, upload: Upload) -> None:
    """Store `upload`, replacing the user's earlier copy, and mark its attachments as uploaded."""
    _check_quota(user_id, upload)
    media = Media(
        object_key=f"{user_id}/{uuid4()}",
        sha256=upload.sha256,
        size_bytes=upload.size_bytes,
        content_type=upload.content_type,
    )
    db.session.add(media)
    db.session.commit()

    get_storage().write_object(media.object_key, upload.file)
    media.is_uploaded = True

    state = lock_state(user_id)
    # Concurrent uploads can each pass the first check.
    _check_quota(user_id, upload)
    db.session.execute(
        update(Media).filter_by(user_id=user_id, sha256=upload.sha256).values(user_id=None)
    )
    media.user_id = user_id
    has_changed_records = update_remote_keys(state, upload.sha256, remote_key=upload.sha256)
    db.session.commit()
    if has_changed_records:
        emit_event(Event.RECORDS_CHANGED, [user_id], excluded_session_id=session_id)


def release_missing_media(user_id: UUID, object_key: str) -> None:
    """Clear the `remoteKey` of a lost object, so that a device with the file uploads it again."""
    state = lock_state(user_id)
    # No row matches when a concurrent upload has replaced the object.
    sha256 = db.session.scalar(
        update(Media)
        .filter_by(user_id=user_id, object_key=object_key)
        .values(user_id=None)
        .returning(Media.sha256)
    )
    has_changed_records = sha256 is not None and update_remote_keys(state, sha256, remote_key=None)
    db.session.commit()
    if has_changed_records:
        emit_event(Event.RECORDS_CHANGED, [user_id])


def _check_quota(user_id: UUID, upload: Upload) -> None:
    quota_bytes = current_app.config["MEDIA_QUOTA_BYTES"]
    used_bytes = db.session.scalar(
        select(func.sum(Media.size_bytes)).where(
            Media.user_id == user_id, Media.sha256 != upload.sha256
        )
    )
    if (used_bytes or 0) + upload.size_bytes > quota_bytes:
        raise ApiError(
            HTTPStatus.CONFLICT,
            ErrorCode.QUOTA_EXCEEDED,
            f"The upload would exceed the account's quota of {quota_bytes} bytes.",
        )
