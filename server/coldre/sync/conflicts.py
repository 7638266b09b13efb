"""Conflict resolution: which of two versions of a record is stored. No I/O."""

from datetime import datetime, timedelta
from typing import NamedTuple

MILLISECOND = timedelta(milliseconds=1)


class Version(NamedTuple):
    updated_at: datetime
    is_deleted: bool
    is_from_club: bool
    undone_deletion_at: datetime | None = None


def resolve_conflict(
    stored: Version | None, incoming: Version, *, is_restored: bool, now: datetime
) -> Version | None:
    """Return the version to store for `incoming`, or None when `stored` stays."""
    if stored is None:
        return incoming._replace(updated_at=min(incoming.updated_at, now))

    is_restored = is_restored and not incoming.is_deleted
    if is_restored and stored.is_deleted:
        return incoming._replace(
            updated_at=min(incoming.updated_at, now), undone_deletion_at=stored.updated_at
        )

    is_winner = (
        _is_winning_restore(stored, incoming, now)
        if is_restored
        else _is_winning_edit(stored, incoming)
    )
    if not is_winner:
        return None
    # Two clamped edits within one millisecond must keep their order.
    latest_time = max(now, stored.updated_at + MILLISECOND)
    return incoming._replace(
        updated_at=min(incoming.updated_at, latest_time),
        undone_deletion_at=stored.undone_deletion_at,
    )


def _is_winning_edit(stored: Version, incoming: Version) -> bool:
    if _is_undone_deletion(stored, incoming):
        return False
    # The user's edit or deletion outranks the club's data, in whichever order they arrive.
    if stored.is_from_club != incoming.is_from_club:
        return stored.is_from_club
    return incoming.updated_at > stored.updated_at


def _is_winning_restore(stored: Version, incoming: Version, now: datetime) -> bool:
    if incoming.is_from_club and not stored.is_from_club:
        return False
    # A future time says nothing about the age of a backup's record.
    return stored.updated_at < incoming.updated_at <= now


def _is_undone_deletion(stored: Version, incoming: Version) -> bool:
    """Recognize the old tombstone that a device sends again when it signs back in."""
    return (
        incoming.is_deleted
        and incoming.updated_at == stored.undone_deletion_at
        # A device whose clock is behind gives every new deletion this same time.
        and incoming.updated_at != stored.updated_at + MILLISECOND
    )
