"""The application factory."""

from pathlib import Path

import structlog
from flask import Flask
from flask_migrate import Migrate
from redis import Redis
from werkzeug.middleware.proxy_fix import ProxyFix

from coldre.api import register_api
from coldre.billing.verifier import PurchaseVerifiers
from coldre.clubs.commands import entities_cli
from coldre.config import REDIS_OPTIONS, Config
from coldre.console import register_console
from coldre.errors import register_error_handlers
from coldre.events.server import init_events
from coldre.extensions import db, jwt, limiter, mail
from coldre.jobs import init_celery
from coldre.logs import register_request_logging
from coldre.media.storage import ObjectStorage
from coldre.sync.commands import sync_cli

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


class ColdreFlask(Flask):
    def log_exception(self, exc_info: tuple[object, object, object]) -> None:
        """Log without the request's path, which Flask includes and which can hold a file's hash."""
        structlog.get_logger().error("unhandled_exception", exc_info=exc_info)


def create_app(config: Config, purchase_verifiers: PurchaseVerifiers) -> Flask:
    app = ColdreFlask("coldre", static_folder=None)
    app.config.update(config)

    register_request_logging(app)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    app.extensions["redis"] = Redis.from_url(config["REDIS_URL"], **REDIS_OPTIONS)
    app.extensions["object_storage"] = ObjectStorage(config)
    app.extensions["purchase_verifiers"] = purchase_verifiers
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    init_celery(app)
    init_events(app)

    register_api(app)
    register_error_handlers(app)
    register_console(app)
    app.cli.add_command(entities_cli)
    app.cli.add_command(sync_cli)

    proxy_count = config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=min(proxy_count, 1))  # type: ignore[method-assign]  # Flask's documented way to add middleware.
    return app
