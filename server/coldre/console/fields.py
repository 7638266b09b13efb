"""The console's base form and field types."""

from collections.abc import Mapping
from datetime import date
from typing import Any

from flask_babel import gettext as _
from flask_babel import lazy_gettext as _l
from flask_babel.speaklater import LazyString
from flask_wtf import FlaskForm
from wtforms import (
    DateField,
    EmailField,
    Field,
    Form,
    RadioField,
    SelectChoice,
    StringField,
    ValidationError,
)
from wtforms.validators import DataRequired, InputRequired, Length, Optional

from coldre.accounts.codes import normalize_email
from coldre.clubs import limits
from coldre.clubs.text import normalize_single_line
from coldre.clubs.validators import is_email

REQUIRED_MESSAGE = _l("Fill in this field.")


class ConsoleForm(FlaskForm):  # type: ignore[misc]  # Flask-WTF has no type information.
    class Meta:
        # The blueprint checks the token of every POST request.
        csrf = False


def create_length_validator(max_length: int) -> Length:
    return Length(max=max_length, message=_l("Use at most %(count)d characters.", count=max_length))


def create_text_field(
    label: LazyString, max_length: int = limits.MAX_FIELD_LENGTH, *, required: bool = False
) -> StringField:
    presence = [DataRequired(REQUIRED_MESSAGE)] if required else []
    return StringField(
        label, [*presence, create_length_validator(max_length)], filters=[normalize_single_line]
    )


def create_email_field(label: LazyString, description: LazyString | str = "") -> EmailField:
    return EmailField(
        label,
        [DataRequired(REQUIRED_MESSAGE), _validate_email],
        filters=[normalize_single_line, normalize_email],
        description=description,
    )


def create_date_field(label: LazyString, *, required: bool = False) -> DateField:
    presence = InputRequired(REQUIRED_MESSAGE) if required else Optional()
    return DateField(label, [presence, _validate_year])


def create_radio_field(
    label: LazyString, labels_by_value: Mapping[Any, Any], default: str | None = None
) -> RadioField:
    choices = [SelectChoice(value, label) for value, label in labels_by_value.items()]
    return RadioField(label, [InputRequired(_l("Choose one."))], choices=choices, default=default)


def _validate_email(_form: Form, field: Field) -> None:
    if not is_email(field.data):
        raise ValidationError(_("Enter a valid email address."))


def _validate_year(_form: Form, field: Field) -> None:
    if isinstance(field.data, date) and not limits.MIN_DATE <= field.data <= limits.MAX_DATE:
        raise ValidationError(_("Check the year."))
