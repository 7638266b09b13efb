"""Saving member data from a console request."""

from flask import g

from coldre.clubs.changes import RosterChange, commit_roster_changes
from coldre.console.access import get_entity


def save_changes(*changes: RosterChange, imported: bool = False) -> None:
    """Apply `changes` to the current entity, in the name of the signed-in staff member."""
    commit_roster_changes(get_entity().id, g.staff_email, changes, imported=imported)
