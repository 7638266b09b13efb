"""The counterpart of wsgi.py, with the fake purchase verifier, for Celery and gunicorn."""

import logging
import os

from coldre.app import create_app
from coldre.config import load_config
from coldre.logs import configure_logging
from dev.purchases import FAKE_VERIFIERS

configure_logging(logging.WARNING)
app = create_app(load_config(os.environ), FAKE_VERIFIERS)
celery = app.extensions["celery"]
