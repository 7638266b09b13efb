"""The S3-compatible bucket."""

from collections.abc import Iterator
from contextlib import closing
from typing import IO

import boto3
from botocore.config import Config as BotoConfig
from botocore.response import StreamingBody
from flask import current_app

from coldre.config import NETWORK_TIMEOUT_SECONDS, Config

CHUNK_BYTES = 64 * 1024
READ_TIMEOUT_SECONDS = 30


class ObjectStorage:
    def __init__(self, config: Config) -> None:
        self.bucket: str = config["S3_BUCKET"]
        self.client = boto3.Session().client(
            "s3",
            endpoint_url=config["S3_ENDPOINT_URL"],
            region_name=config["S3_REGION"],
            aws_access_key_id=config["S3_ACCESS_KEY_ID"],
            aws_secret_access_key=config["S3_SECRET_ACCESS_KEY"],
            config=BotoConfig(
                connect_timeout=NETWORK_TIMEOUT_SECONDS,
                read_timeout=READ_TIMEOUT_SECONDS,
                # Devices retry with backoff, so a request need not hold a thread to do so.
                retries={"mode": "standard", "total_max_attempts": 2},
                # Several S3-compatible servers reject boto3's default checksums.
                request_checksum_calculation="when_required",
                response_checksum_validation="when_required",
            ),
        )

    def write_object(self, key: str, file: IO[bytes]) -> None:
        self.client.put_object(Bucket=self.bucket, Key=key, Body=file)

    def read_object(self, key: str) -> Iterator[bytes] | None:
        """Return the chunks of the object, or None when it does not exist."""
        try:
            return _read_chunks(self.client.get_object(Bucket=self.bucket, Key=key)["Body"])
        except self.client.exceptions.NoSuchKey:
            return None

    def delete_object(self, key: str) -> None:
        self.client.delete_object(Bucket=self.bucket, Key=key)


def get_storage() -> ObjectStorage:
    storage: ObjectStorage = current_app.extensions["object_storage"]
    return storage


def _read_chunks(body: StreamingBody) -> Iterator[bytes]:
    with closing(body):
        yield from body.iter_chunks(CHUNK_BYTES)
