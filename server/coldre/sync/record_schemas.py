"""The synced records. The app's forms enforce the same lengths."""

from typing import Any

from marshmallow import fields, validate

from coldre.clubs.limits import MAX_FIELD_LENGTH, MAX_SERIAL_LENGTH
from coldre.clubs.models import FirearmType
from coldre.media.files import MAX_MEDIA_BYTES, SHA256_PATTERN, FileType
from coldre.schemas import ApiSchema, Instant

UUID_PATTERN = r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"
MAX_NOTES_LENGTH = 2000
MAX_ATTACHMENT_NAME_LENGTH = 200
DOCUMENT_KINDS = ("craf", "transit", "report", "cr", "carry", "authorization", "other")
SOURCES = ("manual", "club")


def define_id(*, allow_none: bool = False) -> fields.String:
    """Define a lower-case UUID, the only spelling that a device gets back unchanged."""
    return fields.String(
        required=True,
        allow_none=allow_none,
        # The length keeps `$` from matching before a trailing newline.
        validate=[validate.Regexp(UUID_PATTERN), validate.Length(equal=36)],
    )


def _define_text(max_length: int, min_length: int | None = None) -> fields.String:
    return fields.String(required=True, validate=validate.Length(min_length, max_length))


def _define_choice(choices: tuple[str, ...]) -> fields.String:
    return fields.String(required=True, validate=validate.OneOf(choices))


class RecordSchema(ApiSchema):
    """Loads a record under its camelCase keys, as it is stored and served."""

    id = define_id()
    updated_at = Instant(required=True)
    deleted = fields.Boolean(required=True, validate=validate.Equal(False))

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.attribute = field_obj.data_key


class TombstoneSchema(RecordSchema):
    deleted = fields.Boolean(required=True, validate=validate.Equal(True))


class FirearmSchema(RecordSchema):
    type = _define_choice(tuple(map(str, FirearmType)))
    make = _define_text(MAX_FIELD_LENGTH)
    model = _define_text(MAX_FIELD_LENGTH)
    calibre = _define_text(MAX_FIELD_LENGTH)
    serial = _define_text(MAX_SERIAL_LENGTH, min_length=1)
    registration_no = _define_text(MAX_FIELD_LENGTH)
    source = _define_choice(SOURCES)
    entity_id = define_id(allow_none=True)
    created_at = Instant(required=True)


class DocumentSchema(RecordSchema):
    firearm_id = define_id(allow_none=True)
    kind = _define_choice(DOCUMENT_KINDS)
    number = _define_text(MAX_FIELD_LENGTH)
    issue_date = fields.Date(required=True, allow_none=True)
    expiry_date = fields.Date(required=True, allow_none=True)
    notes = _define_text(MAX_NOTES_LENGTH)
    source = _define_choice(SOURCES)
    entity_id = define_id(allow_none=True)
    archived = fields.Boolean(required=True)


class AttachmentSchema(RecordSchema):
    document_id = define_id()
    name = _define_text(MAX_ATTACHMENT_NAME_LENGTH)
    mime = fields.Enum(FileType, by_value=fields.String, required=True)
    size_bytes = fields.Integer(
        required=True, strict=True, validate=validate.Range(0, MAX_MEDIA_BYTES)
    )
    sha256 = fields.String(
        required=True, validate=[validate.Regexp(SHA256_PATTERN), validate.Length(equal=64)]
    )
    remote_key = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "Set by the server while it holds the file. Ignored in a change."},
    )
