"""Checks that the console's forms, the spreadsheet import and the commands share."""

from marshmallow import ValidationError

from coldre.accounts.schemas import EmailRequestSchema

_SIGN_IN_EMAIL_FIELD = EmailRequestSchema().fields["email"]


def is_email(text: str) -> bool:
    """Tell whether `text` is an address with which a member can sign in to the app."""
    try:
        _SIGN_IN_EMAIL_FIELD.deserialize(text)
    except ValidationError:
        return False
    return True
