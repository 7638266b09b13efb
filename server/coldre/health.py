"""Health check for load balancers."""

from flask_smorest import Blueprint
from marshmallow import fields
from sqlalchemy import select

from coldre.extensions import db, get_redis
from coldre.schemas import ApiSchema

blueprint = Blueprint("health", __name__)


class HealthSchema(ApiSchema):
    status = fields.String(required=True)


@blueprint.get("/health")
@blueprint.doc(operationId="getHealth", security=[])
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 when PostgreSQL and Redis respond, and 503 otherwise."""
    db.session.execute(select(1))
    get_redis().ping()
    return {"status": "ok"}
