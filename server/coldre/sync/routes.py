from typing import Any

import orjson
from flask import Response
from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint
from marshmallow import ValidationError

from coldre.accounts.sessions import get_current_session_id, get_current_user
from coldre.billing.service import require_paid_plan
from coldre.clock import get_current_time
from coldre.sync.models import Collection
from coldre.sync.push import Change
from coldre.sync.schemas import SyncRequestSchema, SyncResponseSchema
from coldre.sync.service import sync_records

blueprint = Blueprint("sync", __name__)
# Instances, since a schema class would be instantiated on each request.
request_schema = SyncRequestSchema()
response_schema = SyncResponseSchema()


@blueprint.post("/sync")
@jwt_required()
@blueprint.doc(operationId="sync")
@blueprint.arguments(request_schema)
@blueprint.response(200, response_schema)
def exchange_changes(body: dict[str, Any]) -> Response:
    """Push up to 500 changes and pull up to `pageSize` records.

    A 200 acknowledges every change. It holds the stored record of each valid change, whether
    the change won or lost, and lists the invalid ones in `rejected`.
    """
    user = get_current_user()
    entitlement = require_paid_plan(user)
    changes, rejected = _partition_changes(body)
    result = sync_records(
        user, get_current_session_id(), changes, body["cursor"], body["page_size"]
    )

    payload = response_schema.dump(
        {
            "rejected": rejected,
            "cursor": result.cursor,
            "has_more": result.has_more,
            "last_sync_at": get_current_time(),
            "entitlement": entitlement,
        }
    )
    payload |= {collection.value: [] for collection in Collection}
    for collection, records_json in result.bodies:
        payload[collection].append(orjson.Fragment(records_json))
    return Response(orjson.dumps(payload), mimetype="application/json")


def _partition_changes(body: dict[str, Any]) -> tuple[list[Change], list[dict[str, object]]]:
    changes = []
    rejected = []
    for collection in Collection:
        for change in body[collection]:
            record = change["record"]
            if isinstance(record, ValidationError):
                rejected.append({"change_id": change["change_id"], "errors": record.messages})
            else:
                key = (collection.value, record["id"])
                changes.append(Change(key, change["change_id"], change["restored"], record))
    return changes, rejected
