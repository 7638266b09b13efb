"""Accepted file types, and the verification of an upload."""

import hashlib
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from enum import StrEnum, auto
from http import HTTPStatus
from tempfile import TemporaryFile
from typing import IO

from werkzeug.exceptions import RequestEntityTooLarge

from coldre.errors import ApiError, ErrorCode

MAX_MEDIA_BYTES = 20 * 1024 * 1024
SHA256_PATTERN = r"^[0-9a-f]{64}$"
# PDF readers accept the signature anywhere in this many leading bytes.
HEADER_BYTES = 1024


class FileType(StrEnum):
    PDF = auto()
    JPEG = auto()
    PNG = auto()


@dataclass(frozen=True)
class Upload:
    file: IO[bytes]
    sha256: str
    size_bytes: int
    content_type: str


@contextmanager
def receive_upload(stream: IO[bytes], sha256: str) -> Iterator[Upload]:
    """Copy `stream` to an unnamed temporary file, and verify its hash and type."""
    with TemporaryFile() as file:
        shutil.copyfileobj(stream, file)
        size_bytes = file.tell()
        if size_bytes > MAX_MEDIA_BYTES:
            raise RequestEntityTooLarge
        file.seek(0)
        if hashlib.file_digest(file, "sha256").hexdigest() != sha256:
            raise ApiError(
                HTTPStatus.BAD_REQUEST,
                ErrorCode.HASH_MISMATCH,
                "The SHA-256 of the body differs from the one in the path.",
            )
        file.seek(0)
        content_type = _detect_content_type(file.read(HEADER_BYTES))
        file.seek(0)
        yield Upload(file, sha256, size_bytes, content_type)


def _detect_content_type(header: bytes) -> str:
    if header.startswith(b"\xff\xd8\xff"):
        return "image/jpeg"
    if header.startswith(b"\x89PNG\r\n\x1a\n"):
        return "image/png"
    if b"%PDF-" in header:
        return "application/pdf"
    raise ApiError(
        HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
        ErrorCode.UNSUPPORTED_MEDIA_TYPE,
        "The body is not a PDF, JPEG or PNG file.",
    )
