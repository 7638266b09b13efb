import click
from flask.cli import AppGroup
from sqlalchemy import func, update

from coldre.extensions import db
from coldre.sync.models import SyncState

sync_cli = AppGroup("sync", help="Maintain sync.")


@sync_cli.command("expire-cursors")
def expire_cursors() -> None:
    """Make every device send all of its records again. Run it after restoring the database."""
    db.session.execute(update(SyncState).values(epoch=func.gen_random_uuid()))
    db.session.commit()
    click.echo("Expired all sync cursors.")
