"""The console's error pages."""

from http import HTTPStatus

import structlog
from flask import Response, render_template
from flask_babel import gettext as _
from flask_wtf.csrf import CSRFError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, ServiceUnavailable

from coldre.console.spreadsheet.reader import describe_size_limit
from coldre.errors import RETRY_AFTER_SECONDS

logger = structlog.get_logger()


def render_http_error(error: HTTPException) -> Response:
    heading, advice = _describe_error(error)
    page = render_template("console/error.html", heading=heading, advice=advice)
    return Response(page, error.code, error.get_headers())


def render_dependency_error(error: Exception) -> Response:
    logger.error("dependency_failed", exc_info=error)
    return render_http_error(ServiceUnavailable(retry_after=RETRY_AFTER_SECONDS))


def _describe_error(error: HTTPException) -> tuple[str, str]:
    if isinstance(error, CSRFError):
        return _("This page has expired"), _("Nothing was saved. Reload the page and try again.")
    if isinstance(error, RequestEntityTooLarge):
        return _("That is too large to send"), describe_size_limit()
    if error.code == HTTPStatus.NOT_FOUND:
        return _("Page not found"), _("It may have been removed, or you may not have access to it.")
    if error.code == HTTPStatus.TOO_MANY_REQUESTS:
        return _("Too many attempts"), _("Wait 15 minutes and try again.")
    return _("Something went wrong"), _("Go back and try again in a moment.")
