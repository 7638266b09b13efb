"""Production entry point for gunicorn, Celery and the Flask CLI."""

import os

from coldre.app import create_app
from coldre.billing.stores import create_store_verifiers
from coldre.config import load_config
from coldre.logs import configure_logging

configure_logging()
app = create_app(load_config(os.environ), create_store_verifiers(os.environ))
celery = app.extensions["celery"]
