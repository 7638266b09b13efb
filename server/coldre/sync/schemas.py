"""The request and response of POST /sync."""

from typing import Any

from marshmallow import ValidationError, fields, pre_load, validate

from coldre.billing.schemas import EntitlementSchema
from coldre.schemas import ApiSchema, Instant
from coldre.sync.models import Collection
from coldre.sync.record_schemas import (
    AttachmentSchema,
    DocumentSchema,
    FirearmSchema,
    RecordSchema,
    TombstoneSchema,
    define_id,
)

MAX_BATCH_SIZE = 500
MAX_PAGE_SIZE = 2000
RECORD_SCHEMAS = (FirearmSchema, DocumentSchema, AttachmentSchema, TombstoneSchema)


class RecordOrTombstone(fields.Field[Any]):
    """Loads an invalid record as its ValidationError, so that it fails alone, not its batch."""

    def __init__(self, live_schema: type[RecordSchema]) -> None:
        names = (live_schema.__name__.removesuffix("Schema"), "Tombstone")
        references = [{"$ref": f"#/components/schemas/{name}"} for name in names]
        super().__init__(required=True, metadata={"oneOf": references})
        self._live_schema = live_schema()
        self._tombstone_schema = TombstoneSchema()

    def _deserialize(self, value: Any, *_args: object, **_kwargs: object) -> object:  # noqa: ANN401 - any JSON value
        is_tombstone = isinstance(value, dict) and value.get("deleted") is True
        try:
            return (self._tombstone_schema if is_tombstone else self._live_schema).load(value)
        except ValidationError as error:
            return error


class ChangeSchema(ApiSchema):
    change_id = define_id()
    restored = fields.Boolean(required=True)


class FirearmChangeSchema(ChangeSchema):
    record = RecordOrTombstone(FirearmSchema)


class DocumentChangeSchema(ChangeSchema):
    record = RecordOrTombstone(DocumentSchema)


class AttachmentChangeSchema(ChangeSchema):
    record = RecordOrTombstone(AttachmentSchema)


class SyncRequestSchema(ApiSchema):
    cursor = fields.String(required=True, allow_none=True)
    # A page has room for the stored record of every change.
    page_size = fields.Integer(
        strict=True,
        load_default=MAX_BATCH_SIZE,
        validate=validate.Range(MAX_BATCH_SIZE, MAX_PAGE_SIZE),
        metadata={"description": "The most records that the response may hold."},
    )
    firearms = fields.Nested(FirearmChangeSchema, many=True, required=True)
    documents = fields.Nested(DocumentChangeSchema, many=True, required=True)
    attachments = fields.Nested(AttachmentChangeSchema, many=True, required=True)

    @pre_load
    def check_batch_size(self, body: object, **_options: object) -> object:
        values = [body.get(name) for name in Collection] if isinstance(body, dict) else []
        change_count = sum(len(value) for value in values if isinstance(value, list))
        if change_count > MAX_BATCH_SIZE:
            raise ValidationError(f"Got {change_count} changes; the limit is {MAX_BATCH_SIZE}.")
        return body


class RejectedChangeSchema(ApiSchema):
    change_id = fields.String(required=True)
    errors = fields.Dict(fields.String(), fields.List(fields.String()), required=True)


class SyncResponseSchema(ApiSchema):
    firearms = fields.List(RecordOrTombstone(FirearmSchema), required=True)
    documents = fields.List(RecordOrTombstone(DocumentSchema), required=True)
    attachments = fields.List(RecordOrTombstone(AttachmentSchema), required=True)
    rejected = fields.Nested(RejectedChangeSchema, many=True, required=True)
    cursor = fields.String(required=True)
    has_more = fields.Boolean(required=True)
    last_sync_at = Instant(required=True)
    entitlement = fields.Nested(EntitlementSchema, required=True)
