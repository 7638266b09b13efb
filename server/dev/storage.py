"""An in-memory S3 stand-in."""

from collections.abc import Iterator
from contextlib import contextmanager

from moto.moto_server.werkzeug_app import create_backend_app

from coldre.config import load_config
from coldre.media.storage import ObjectStorage
from dev.environment import DEV_ENVIRONMENT
from dev.serving import serve_app


@contextmanager
def run_s3_server() -> Iterator[dict[str, str]]:
    """Yield the environment variables that point the server at an empty bucket."""
    with serve_app(create_backend_app("s3")) as url:
        variables = {"S3_ENDPOINT_URL": url}
        storage = ObjectStorage(load_config(DEV_ENVIRONMENT | variables))
        storage.client.create_bucket(Bucket=storage.bucket)
        yield variables
