from datetime import datetime, timedelta

from celery import shared_task
from sqlalchemy import delete, exists, or_, select, update

from coldre.clock import get_current_time
from coldre.extensions import db
from coldre.media.models import Media
from coldre.media.storage import get_storage
from coldre.sync.models import Record
from coldre.sync.state import lock_state

# A file can arrive before its attachment record, and an upload can still be running.
GRACE_PERIOD = timedelta(days=1)


@shared_task
def delete_unreferenced_media() -> None:
    """Delete the objects of deleted attachments, deleted accounts and failed uploads."""
    cutoff = get_current_time() - GRACE_PERIOD
    _release_unreferenced_media(cutoff)
    object_keys = db.session.scalars(
        select(Media.object_key).where(
            Media.user_id.is_(None), or_(Media.is_uploaded, Media.created_at < cutoff)
        )
    ).all()
    for object_key in object_keys:
        get_storage().delete_object(object_key)
        db.session.execute(delete(Media).filter_by(object_key=object_key))
        db.session.commit()


def _release_unreferenced_media(cutoff: datetime) -> None:
    is_unreferenced = (Media.created_at < cutoff) & ~exists().where(
        Record.user_id == Media.user_id, Record.sha256 == Media.sha256
    )
    for user_id in db.session.scalars(
        select(Media.user_id).where(is_unreferenced).distinct()
    ).all():
        if user_id is None:
            continue
        # Under the lock, a concurrent push either keeps the file or finds it gone.
        lock_state(user_id)
        db.session.execute(
            update(Media).where(Media.user_id == user_id, is_unreferenced).values(user_id=None)
        )
        db.session.commit()
