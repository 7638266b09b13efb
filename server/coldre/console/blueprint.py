"""The console's URL tree, and the hooks that guard each level of it."""

from http import HTTPStatus
from typing import NoReturn

from flask import Blueprint, abort
from werkzeug.exceptions import HTTPException

from coldre.console import access, errors, i18n, security
from coldre.console.views import (
    audit,
    competitions,
    firearms,
    imports,
    licences,
    members,
    news,
    overview,
    practice,
    session,
    settings,
    staff,
)
from coldre.errors import DEPENDENCY_ERRORS

# The entity is in the URL, not the cookie, so that a form in an old tab cannot post to another.
entity_blueprint = Blueprint("entity", __name__, url_prefix="/<uuid:entity_id>")
entity_blueprint.url_value_preprocessor(access.extract_entity_id)
entity_blueprint.url_defaults(access.add_entity_id)
entity_blueprint.before_request(access.authorize_entity)
for section in (
    audit,
    competitions,
    firearms,
    imports,
    licences,
    members,
    news,
    overview,
    practice,
    settings,
    staff,
):
    entity_blueprint.register_blueprint(section.blueprint)

console_blueprint = Blueprint(
    "console", __name__, url_prefix="/console", static_folder="static", template_folder="templates"
)
console_blueprint.before_request(i18n.activate_catalog)
console_blueprint.before_request(security.check_csrf_token)
console_blueprint.after_request(security.add_security_headers)
console_blueprint.register_error_handler(HTTPException, errors.render_http_error)
for error_class in DEPENDENCY_ERRORS:
    console_blueprint.register_error_handler(error_class, errors.render_dependency_error)
console_blueprint.register_blueprint(session.blueprint)
console_blueprint.register_blueprint(entity_blueprint)


@console_blueprint.route("/<path:_path>", methods=["GET", "POST"])
def reject_unknown_path(_path: str) -> NoReturn:
    """Flask gives routing errors to the application's handler, which answers in JSON."""
    abort(HTTPStatus.NOT_FOUND)
