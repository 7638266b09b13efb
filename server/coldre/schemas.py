"""Base schema and field types that the API's schemas share."""

import re
from datetime import datetime
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields

from coldre.clock import format_instant

INSTANT_PATTERN = re.compile(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z", re.ASCII)
# PostgreSQL stores neither NUL nor an unpaired surrogate, although JSON can carry both.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


class ApiSchema(Schema):
    """Exposes snake_case fields in camelCase, and ignores fields of other app versions."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = (field_obj.data_key or field_name).split("_")
        field_obj.data_key = first_word + "".join(word.title() for word in other_words)


class Instant(fields.DateTime):
    """An instant in the format of JavaScript's `toISOString`."""

    def _serialize(self, value: datetime | None, *_args: object, **_kwargs: object) -> str | None:
        return None if value is None else format_instant(value)

    def _deserialize(self, value: object, *_args: object, **_kwargs: object) -> datetime:
        if not isinstance(value, str) or not INSTANT_PATTERN.fullmatch(value):
            raise ValidationError("Must have the format YYYY-MM-DDTHH:mm:ss.sssZ.")
        try:
            return datetime.fromisoformat(value)
        except ValueError as error:
            raise ValidationError("Not a valid instant.") from error


class Text(fields.String):
    """A string that PostgreSQL can store."""

    def _deserialize(self, value: object, *_args: object, **_kwargs: object) -> str:
        if not isinstance(value, str):
            raise self.make_error("invalid")
        if UNSTORABLE_CHARACTER_PATTERN.search(value):
            raise ValidationError("Must not contain NUL or an unpaired surrogate.")
        return value
