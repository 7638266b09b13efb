"""The two ways in which `python -m dev` runs the server. Closing `stack` stops everything."""

import os
from contextlib import ExitStack

from flask import Flask
from flask_cors import CORS
from flask_migrate import upgrade
from sqlalchemy import delete, select

from coldre.app import create_app
from coldre.config import Config, load_config
from coldre.extensions import db
from coldre.media.models import Media
from coldre.sync.remote_keys import update_remote_keys
from coldre.sync.state import lock_state
from dev import club_routes
from dev.control_routes import create_control_blueprint
from dev.environment import (
    DATABASE_URL,
    DEV_ENVIRONMENT,
    LOOPBACK_HOST,
    RELAXED_RATE_LIMITS,
    create_database,
    create_temporary_environment,
)
from dev.mail import run_smtp_server
from dev.processes import WORKER_COMMAND, run_process
from dev.purchases import FAKE_VERIFIERS
from dev.sample_clubs import create_sample_clubs
from dev.serving import find_free_port, serve_app
from dev.storage import run_s3_server

DEFAULT_PORT = 5080
LOCAL_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"


def start_development_server(stack: ExitStack) -> str:
    host = os.environ.get("HOST") or LOOPBACK_HOST
    port = int(os.environ.get("PORT") or DEFAULT_PORT)
    create_database(DATABASE_URL)
    environment = {
        **DEV_ENVIRONMENT,
        **RELAXED_RATE_LIMITS,
        **stack.enter_context(run_smtp_server(_print_mail)),
        **stack.enter_context(run_s3_server()),
        "PUBLIC_URL": f"http://localhost:{port}",
    }
    app = _create_migrated_app(load_config(environment))
    with app.app_context():
        _forget_media()
        create_sample_clubs()
    stack.enter_context(run_process(WORKER_COMMAND, environment))
    return stack.enter_context(serve_app(app, host, port))


def start_temporary_server(stack: ExitStack, *, has_sample_data: bool) -> str:
    port = find_free_port()
    last_mail_by_recipient: dict[str, str] = {}
    config = load_config(
        {
            **stack.enter_context(create_temporary_environment()),
            **RELAXED_RATE_LIMITS,
            **stack.enter_context(run_smtp_server(last_mail_by_recipient.__setitem__)),
            **stack.enter_context(run_s3_server()),
            "PUBLIC_URL": f"http://{LOOPBACK_HOST}:{port}",
        }
    )
    # Tasks run inside their request, so a test finds their effect as soon as it has a response.
    config["CELERY"]["task_always_eager"] = True
    app = _create_migrated_app(config)
    app.register_blueprint(create_control_blueprint(last_mail_by_recipient))
    app.register_blueprint(club_routes.blueprint)
    if has_sample_data:
        with app.app_context():
            create_sample_clubs()
    return stack.enter_context(serve_app(app, port=port))


def _create_migrated_app(config: Config) -> Flask:
    # The preview and a phone on the LAN each send an origin other than PUBLIC_URL.
    app = create_app({**config, "SOCKETIO_ALLOWED_ORIGINS": "*"}, FAKE_VERIFIERS)
    CORS(app, origins=[LOCAL_ORIGIN_PATTERN], expose_headers=["ETag"])
    with app.app_context():
        upgrade()
    return app


def _forget_media() -> None:
    """Make devices upload their files again, since the S3 stand-in starts empty."""
    for media in db.session.scalars(select(Media)).all():
        if media.user_id:
            update_remote_keys(lock_state(media.user_id), media.sha256, remote_key=None)
    db.session.execute(delete(Media))
    db.session.commit()


def _print_mail(recipient: str, text: str) -> None:
    print(f"Mail to {recipient}: {text.splitlines()[0]}", flush=True)
