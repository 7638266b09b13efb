"""The API's blueprints and its OpenAPI document."""

from flask import Flask, Response
from flask_smorest import Api

from coldre import health
from coldre.accounts import routes as accounts
from coldre.billing import routes as billing
from coldre.clubs import routes as clubs
from coldre.errors import ErrorSchema
from coldre.media import routes as media
from coldre.sync import routes as sync
from coldre.sync.schemas import RECORD_SCHEMAS

BLUEPRINTS = (
    health.blueprint,
    accounts.blueprint,
    billing.blueprint,
    sync.blueprint,
    media.blueprint,
    clubs.blueprint,
)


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
    for schema in RECORD_SCHEMAS:
        api.spec.components.schema(schema.__name__.removesuffix("Schema"), schema=schema)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    app.after_request(_set_default_headers)


def _set_default_headers(response: Response) -> Response:
    # A phone's HTTP cache is not encrypted.
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault("X-Content-Type-Options", "nosniff")
    return response
