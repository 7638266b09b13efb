"""Made-up records and sync requests in the API's format, for tests and benchmarks."""

import hashlib
from collections.abc import Iterable
from typing import Any
from uuid import uuid4

from coldre.sync.models import Collection

Json = dict[str, Any]

DEFAULT_TIME = "2026-01-01T12:00:00.000Z"
SAMPLE_PDF = b"%PDF-1.7\nsample\n"


def hash_file(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()


def build_firearm(**fields: object) -> Json:
    return {
        **_build_identity(),
        "type": "pistol",
        "make": "Taurus",
        "model": "G3",
        "calibre": "9x19mm",
        "serial": "AB123",
        "registrationNo": "1482076",
        "source": "manual",
        "entityId": None,
        "createdAt": DEFAULT_TIME,
        **fields,
    }


def build_document(**fields: object) -> Json:
    return {
        **_build_identity(),
        "firearmId": None,
        "kind": "craf",
        "number": "2024/000123",
        "issueDate": "2024-03-10",
        "expiryDate": "2027-03-10",
        "notes": "Renovação agendada",
        "source": "manual",
        "entityId": None,
        "archived": False,
        **fields,
    }


def build_attachment(content: bytes = SAMPLE_PDF, **fields: object) -> Json:
    return {
        **_build_identity(),
        "documentId": str(uuid4()),
        "name": "craf.pdf",
        "mime": "pdf",
        "sizeBytes": len(content),
        "sha256": hash_file(content),
        "remoteKey": None,
        **fields,
    }


def build_sync_request(
    cursor: str | None = None, *, restored: bool = False, **records: Iterable[Json]
) -> Json:
    """Build a request with one new change for each record, given by collection name."""
    request: Json = {"cursor": cursor}
    for collection in Collection:
        request[collection.value] = [
            {"changeId": str(uuid4()), "restored": restored, "record": record}
            for record in records.get(collection, ())
        ]
    return request


def _build_identity() -> Json:
    return {"id": str(uuid4()), "updatedAt": DEFAULT_TIME, "deleted": False}
