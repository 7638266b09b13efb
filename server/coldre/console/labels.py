"""Names of fields and values, shared by the forms, the pages and the import template."""

from flask_babel import lazy_gettext as _l

from coldre.clubs.models import Action, EntityKind, FeedItemKind, FirearmType, RecordType

FIELD_LABELS = {
    "name": _l("Name"),
    "email": _l("Email"),
    "active": _l("Status"),
    "since": _l("Member since"),
    "number": _l("CR number"),
    "issue_date": _l("CR issue date"),
    "expiry_date": _l("CR expiry date"),
    "type": _l("Type"),
    "make": _l("Make"),
    "model": _l("Model"),
    "calibre": _l("Calibre"),
    "serial": _l("Serial number"),
    "registration_no": _l("CRAF number"),
    "date": _l("Date"),
}

STATUS_LABELS = {True: _l("Active"), False: _l("Inactive")}

FIREARM_TYPE_LABELS = {
    FirearmType.PISTOL: _l("Pistol"),
    FirearmType.REVOLVER: _l("Revolver"),
    FirearmType.LONG: _l("Long gun"),
}

ENTITY_KIND_LABELS = {
    EntityKind.CLUB: _l("Club"),
    EntityKind.LEAGUE: _l("League"),
    EntityKind.FEDERATION: _l("Federation"),
}

FEED_ITEM_KIND_LABELS = {FeedItemKind.NEWS: _l("News"), FeedItemKind.NOTICE: _l("Notice")}

CHANGE_LABELS = {
    (RecordType.MEMBER, Action.CREATED): _l("Member added"),
    (RecordType.MEMBER, Action.UPDATED): _l("Member changed"),
    (RecordType.MEMBER, Action.DELETED): _l("Member removed"),
    (RecordType.LICENCE, Action.CREATED): _l("CR added"),
    (RecordType.LICENCE, Action.UPDATED): _l("CR changed"),
    (RecordType.LICENCE, Action.DELETED): _l("CR removed"),
    (RecordType.FIREARM, Action.CREATED): _l("Firearm added"),
    (RecordType.FIREARM, Action.UPDATED): _l("Firearm changed"),
    (RecordType.FIREARM, Action.DELETED): _l("Firearm removed"),
    (RecordType.PRACTICE, Action.CREATED): _l("Session recorded"),
    (RecordType.PRACTICE, Action.DELETED): _l("Session removed"),
}
