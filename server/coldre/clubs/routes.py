from http import HTTPStatus

from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint

from coldre.accounts.sessions import get_current_user
from coldre.clubs.feed import build_feed
from coldre.clubs.schemas import FeedSchema

blueprint = Blueprint("clubs", __name__)


@blueprint.get("/me/feed")
@jwt_required()
@blueprint.etag
@blueprint.response(HTTPStatus.OK, FeedSchema)
@blueprint.doc(operationId="getFeed")
def get_feed() -> dict[str, object]:
    """Get everything that the user's partner entities share with them, on any plan.

    An inactive membership brings only its entity and the items that are not members-only. For an
    active one, `firearms` and `licences` are complete; the other lists hold the 50 newest items,
    the next 50 competitions and 13 months of practice sessions.
    """
    return build_feed(get_current_user())
