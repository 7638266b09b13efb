"""The API's blueprints and its OpenAPI document."""

from flask import Flask
from flask_smorest import Api

from coldre import health
from coldre.errors import ErrorSchema

BLUEPRINTS = (health.blueprint,)


class ColdreApi(Api):
    ERROR_SCHEMA = ErrorSchema


def register_api(app: Flask) -> None:
    bearer_scheme = {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    api = ColdreApi(
        app,
        spec_kwargs={
            "security": [{"bearer": []}],
            "components": {"securitySchemes": {"bearer": bearer_scheme}},
        },
    )
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
