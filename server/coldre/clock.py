"""Instants, with the precision and format of JavaScript's `Date`."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)


def format_instant(instant: datetime) -> str:
    """Format `instant` as `Date.prototype.toISOString` does."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
