"""The operator's commands: `flask entities ...`."""

from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from coldre.accounts.codes import normalize_email
from coldre.clubs.limits import MAX_NAME_LENGTH
from coldre.clubs.models import Entity, EntityKind, StaffMember
from coldre.clubs.tasks import notify_entity_members
from coldre.clubs.validators import is_email
from coldre.extensions import db

entities_cli = AppGroup("entities", help="Manage clubs, leagues and federations.")


@entities_cli.command("create")
@click.argument("name")
@click.option("--kind", type=click.Choice([kind.value for kind in EntityKind]), default="club")
@click.option("--staff-email", required=True, help="The first staff member's address.")
def create_entity(name: str, kind: str, staff_email: str) -> None:
    """Create a partner entity and its first staff member, and print the entity's id."""
    name, staff_email = name.strip(), normalize_email(staff_email)
    if not 1 <= len(name) <= MAX_NAME_LENGTH:
        raise click.BadParameter(f"must have 1 to {MAX_NAME_LENGTH} characters", param_hint="NAME")
    if not is_email(staff_email):
        raise click.BadParameter(f"{staff_email!r} is not an email", param_hint="--staff-email")
    entity = Entity(name=name, kind=EntityKind(kind))
    db.session.add(entity)
    db.session.flush()
    db.session.add(StaffMember(entity_id=entity.id, email=staff_email))
    db.session.commit()
    click.echo(entity.id)


@entities_cli.command("list")
def list_entities() -> None:
    """Print each entity's id, kind, partner status and name."""
    for entity in db.session.scalars(select(Entity).order_by(Entity.name)):
        status = "partner" if entity.partner else "former partner"
        click.echo(f"{entity.id}\t{entity.kind}\t{status}\t{entity.name}")


@entities_cli.command("set-partner")
@click.argument("entity_id", type=click.UUID)
@click.argument("partner", type=click.BOOL)
def set_partner(entity_id: UUID, partner: bool) -> None:
    """Start or end a partnership. Only a partner's members are linked to it."""
    entity = db.session.get(Entity, entity_id)
    if entity is None:
        raise click.BadParameter(f"no entity has the id {entity_id}", param_hint="ENTITY_ID")
    entity.partner = partner
    db.session.commit()
    notify_entity_members(entity_id)
