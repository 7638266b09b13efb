"""Calendar rules of the clubs, which keep Brasília time."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

CLUB_TIME_ZONE = ZoneInfo("America/Sao_Paulo")

# A renewal must be filed 30 days before expiry, so staff are warned earlier than that.
LICENCE_WARNING_PERIOD = timedelta(days=90)


def get_today() -> date:
    return datetime.now(CLUB_TIME_ZONE).date()


def get_habituality_start(today: date) -> date:
    """Return the first day of the 12 months that end on `today`."""
    return today - relativedelta(months=12) + timedelta(days=1)
