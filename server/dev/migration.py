"""Generate a migration from the models: `python -m dev.migration REVISION_ID "Message"`."""

import sys

from flask_migrate import migrate, upgrade

from coldre.app import create_app
from coldre.config import load_config
from dev.environment import create_temporary_environment
from dev.purchases import FAKE_VERIFIERS

if __name__ == "__main__":
    revision_id, message = sys.argv[1:]
    with (
        create_temporary_environment() as environment,
        create_app(load_config(environment), FAKE_VERIFIERS).app_context(),
    ):
        upgrade()
        migrate(rev_id=revision_id, message=message)
