"""Limits shared by the tables, the console's forms, the spreadsheet import and the feed."""

from datetime import date

MAX_FIELD_LENGTH = 80
MAX_SERIAL_LENGTH = 40
MAX_NAME_LENGTH = 120
MAX_BODY_LENGTH = 5000
MAX_REQUIRED_SESSION_COUNT = 365
MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(2099, 12, 31)

# The feed never truncates firearms: the app treats an absent one as removed by the club.
MAX_FIREARMS_PER_MEMBER = 200
