"""Filters and globals of the console's templates."""

import re
from datetime import date

from flask import request, url_for
from flask_babel import format_date
from heroicons.jinja import heroicon_micro, heroicon_outline
from jinja2 import Environment

from coldre.clubs.dates import LICENCE_WARNING_PERIOD, get_today
from coldre.clubs.models import FirearmType
from coldre.console import labels
from coldre.console.i18n import get_language_tag

_DATE_FIELDS = ("since", "issue_date", "expiry_date", "date")
# Day first and with the month's name, so that neither language's readers can misread it.
_DATE_PATTERN = "d MMM y"


def register_template_helpers(environment: Environment) -> None:
    environment.trim_blocks = environment.lstrip_blocks = True
    environment.filters.update(
        capitalize_first=capitalize_first,
        day=format_day,
        field_value=format_field_value,
        initials=get_initials,
    )
    environment.globals.update(
        change_labels=labels.CHANGE_LABELS,
        entity_kind_labels=labels.ENTITY_KIND_LABELS,
        feed_item_kind_labels=labels.FEED_ITEM_KIND_LABELS,
        field_labels=labels.FIELD_LABELS,
        firearm_type_labels=labels.FIREARM_TYPE_LABELS,
        get_language_tag=get_language_tag,
        get_page_url=get_page_url,
        get_today=get_today,
        heroicon_micro=heroicon_micro,
        heroicon_outline=heroicon_outline,
        licence_warning_day_count=LICENCE_WARNING_PERIOD.days,
    )


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def format_day(day: date | None, pattern: str = _DATE_PATTERN) -> str:
    return format_date(day, pattern).replace(".", "") if day else "—"


def format_field_value(value: object, field: str) -> str:
    """Format a parsed cell or a JSON value of the audit log."""
    if isinstance(value, bool):
        return str(labels.STATUS_LABELS[value])
    if field in _DATE_FIELDS:
        return format_day(date.fromisoformat(str(value)))
    if field == "type":
        return str(labels.FIREARM_TYPE_LABELS[FirearmType(str(value))])
    return str(value)


def get_initials(name: str) -> str:
    initials = re.findall(r"\b\w", name)
    return "".join(initials[:1] + initials[1:][-1:])


def get_page_url(page_number: int) -> str:
    filters = {name: request.args.get(name) for name in ("q", "view", "member")}
    return url_for(
        str(request.endpoint), **{**(request.view_args or {}), **filters}, page=page_number
    )
