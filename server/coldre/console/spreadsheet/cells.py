"""Parsers of one non-blank cell. Each returns the stored value or raises CellError."""

import re
from datetime import date

from babel.dates import get_month_names
from flask_babel import gettext as _

from coldre.clubs import limits
from coldre.clubs.models import FirearmType
from coldre.clubs.text import fold_text, normalize_serial
from coldre.clubs.validators import is_email
from coldre.console.spreadsheet.errors import CellError

_SEPARATOR = r"(?:\.? de |\.?[ /.-])"
_TIME_SUFFIX = r"(?:[ t]\d{1,2}:\d{2}(?::\d{2})?)?"
_DATE_PATTERNS = (
    re.compile(
        rf"(?P<day>\d\d?){_SEPARATOR}(?P<month>\d\d?|[a-z]+){_SEPARATOR}(?P<year>\d{{4}}){_TIME_SUFFIX}"
    ),
    re.compile(r"(?P<year>\d{4})[/.-](?P<month>\d{1,2})[/.-](?P<day>\d{1,2})" + _TIME_SUFFIX),
)
_MONTH_NUMBERS = {
    fold_text(name).rstrip("."): number
    for locale in ("en", "pt_BR")
    for names in (get_month_names("abbreviated", locale=locale), get_month_names(locale=locale))
    for number, name in names.items()
}
_DAY = r"(?:0?[1-9]|[12]\d|3[01])"
_MONTH = r"(?:0[1-9]|1[0-2])"
_MONTH_NAME = rf"(?:{'|'.join(_MONTH_NUMBERS)})\.?"
# Excel converts 30-06 and 12/70 to dates, and saves them in one of these formats.
_CONVERTED_DATE = re.compile(
    rf"\d{{4}}-{_MONTH}-{_DAY}"
    rf"|{_DAY}/{_DAY}/\d{{4}}"
    rf"|{_DAY}[/-]{_MONTH_NAME}(?:[/-]\d{{2,4}})?"
    rf"|{_MONTH_NAME}[/-]\d\d",
    re.IGNORECASE,
)
_SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+)?E\+\d+", re.IGNORECASE)
_DECIMAL_FRACTION = re.compile(r"0[.,]\d+")
_FORMULA_ERROR = re.compile(r"#(?:N/[AD]|[A-ZÚ/0]+[!?]|#+)")

_STATUSES = {
    **dict.fromkeys(("ativo", "ativa", "sim", "s", "verdadeiro"), True),
    **dict.fromkeys(("active", "yes", "y", "true", "1"), True),
    **dict.fromkeys(("inativo", "inativa", "nao", "falso"), False),
    **dict.fromkeys(("inactive", "no", "n", "false", "0"), False),
}
_FIREARM_TYPES = {
    **dict.fromkeys(("pistola", "pistol"), FirearmType.PISTOL),
    "revolver": FirearmType.REVOLVER,
    **dict.fromkeys(
        ("longa", "arma longa", "espingarda", "carabina", "fuzil", "carabina fuzil", "mosquetao"),
        FirearmType.LONG,
    ),
    **dict.fromkeys(("long", "long gun", "rifle", "shotgun", "carbine"), FirearmType.LONG),
}


def parse_text(text: str, max_length: int = limits.MAX_FIELD_LENGTH) -> str:
    if len(text) > max_length:
        raise CellError(_("Use at most %(count)d characters.", count=max_length))
    if _FORMULA_ERROR.fullmatch(text):
        raise CellError(_("The cell holds a formula error. Type the value instead."))
    return text


def parse_name(text: str) -> str:
    return parse_text(text, limits.MAX_NAME_LENGTH)


def parse_email(text: str) -> str:
    if not is_email(text):
        raise CellError(_("Enter a valid email address."))
    return text.lower()


def parse_identifier(text: str, max_length: int = limits.MAX_FIELD_LENGTH) -> str:
    if _SCIENTIFIC_NOTATION.fullmatch(text):
        raise CellError(
            _("The spreadsheet shortened this number. Format the column as Text and retype it.")
        )
    if _CONVERTED_DATE.fullmatch(text):
        raise CellError(
            _("The spreadsheet turned this into a date. Format the column as Text and retype it.")
        )
    return parse_text(text, max_length)


def parse_serial(text: str) -> str:
    if not normalize_serial(text):
        raise CellError(_("A serial needs at least one letter or digit."))
    return parse_identifier(text, limits.MAX_SERIAL_LENGTH)


def parse_calibre(text: str) -> str:
    # Excel stores both .38 and .380, which are different calibres, as 0.38.
    if _DECIMAL_FRACTION.fullmatch(text):
        raise CellError(_("The spreadsheet read this calibre as a number. Write it like .380 ACP."))
    return parse_identifier(text)


def parse_date(text: str) -> date:
    text = fold_text(text)
    match = _DATE_PATTERNS[0].fullmatch(text) or _DATE_PATTERNS[1].fullmatch(text)
    if match is None:
        raise CellError(_("Write the date as dd/mm/yyyy, with a four-digit year."))
    try:
        month = _MONTH_NUMBERS.get(match["month"]) or int(match["month"])
        value = date(int(match["year"]), month, int(match["day"]))
    except ValueError as error:
        raise CellError(_("This date does not exist. The order is day, month, year.")) from error
    if not limits.MIN_DATE <= value <= limits.MAX_DATE:
        raise CellError(_("Check the year."))
    return value


def parse_status(text: str) -> bool:
    is_active = _STATUSES.get(_normalize_choice(text))
    if is_active is None:
        raise CellError(_("Write Active or Inactive."))
    return is_active


def parse_firearm_type(text: str) -> FirearmType:
    firearm_type = _FIREARM_TYPES.get(_normalize_choice(text))
    if firearm_type is None:
        raise CellError(_("Write Pistol, Revolver or Long gun."))
    return firearm_type


def _normalize_choice(text: str) -> str:
    return " ".join(re.findall(r"\w+", fold_text(text)))
