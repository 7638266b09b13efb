from marshmallow import fields, validate

from coldre.clubs import limits
from coldre.clubs.models import EntityKind, FeedItemKind, FirearmType
from coldre.schemas import ApiSchema, Instant

_FIELD_LENGTH = validate.Length(max=limits.MAX_FIELD_LENGTH)


class EntitySchema(ApiSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    kind = fields.Enum(EntityKind, by_value=fields.String, required=True)
    partner = fields.Boolean(required=True)
    required_session_count = fields.Integer(
        required=True, metadata={"description": "Practice sessions per 12 months; 0 means none."}
    )


class MembershipSchema(ApiSchema):
    entity_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    active = fields.Boolean(required=True)
    since = fields.Date(required=True)


class EntityRecordSchema(ApiSchema):
    id = fields.UUID(required=True)
    entity_id = fields.UUID(required=True)


class FeedItemSchema(EntityRecordSchema):
    kind = fields.Enum(FeedItemKind, by_value=fields.String, required=True)
    members_only = fields.Boolean(required=True)
    title = fields.String(required=True)
    body = fields.String(required=True, metadata={"description": "Plain text."})
    published_at = Instant(required=True)


class CompetitionSchema(EntityRecordSchema):
    name = fields.String(required=True)
    date = fields.Date(required=True)
    place = fields.String(required=True)


class PracticeSessionSchema(EntityRecordSchema):
    date = fields.Date(required=True)
    firearm_id = fields.UUID(required=True, allow_none=True)
    recorded_at = Instant(required=True)


class ClubFirearmSchema(EntityRecordSchema):
    type = fields.Enum(FirearmType, by_value=fields.String, required=True)
    make = fields.String(required=True, validate=_FIELD_LENGTH)
    model = fields.String(required=True, validate=_FIELD_LENGTH)
    calibre = fields.String(required=True, validate=_FIELD_LENGTH)
    serial = fields.String(required=True, validate=validate.Length(1, limits.MAX_SERIAL_LENGTH))
    registration_no = fields.String(required=True, validate=_FIELD_LENGTH)
    created_at = Instant(required=True)
    updated_at = Instant(required=True)


class ClubLicenceSchema(EntityRecordSchema):
    number = fields.String(required=True, validate=_FIELD_LENGTH)
    issue_date = fields.Date(required=True, allow_none=True)
    expiry_date = fields.Date(required=True, allow_none=True)
    updated_at = Instant(required=True)


class FeedSchema(ApiSchema):
    entities = fields.List(fields.Nested(EntitySchema), required=True)
    memberships = fields.List(fields.Nested(MembershipSchema), required=True)
    feed_items = fields.List(fields.Nested(FeedItemSchema), required=True)
    competitions = fields.List(fields.Nested(CompetitionSchema), required=True)
    practice_sessions = fields.List(fields.Nested(PracticeSessionSchema), required=True)
    firearms = fields.List(fields.Nested(ClubFirearmSchema), required=True)
    licences = fields.List(fields.Nested(ClubLicenceSchema), required=True)
