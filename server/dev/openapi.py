"""Write openapi.json: `poetry -C server run python -m dev.openapi`."""

import json
from pathlib import Path

from flask import Flask

from coldre.app import create_app
from coldre.config import load_config
from dev.environment import DEV_ENVIRONMENT
from dev.purchases import FAKE_VERIFIERS

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi(app: Flask) -> str:
    api = app.extensions["flask-smorest"]["apis"][""]["ext_obj"]
    return json.dumps(api.spec.to_dict(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(
        render_openapi(create_app(load_config(DEV_ENVIRONMENT), FAKE_VERIFIERS))
    )
