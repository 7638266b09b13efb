"""The API's single error shape: `{code, message, errors?}`."""

from enum import StrEnum, auto
from http import HTTPStatus

import structlog
from botocore.exceptions import BotoCoreError, ClientError
from flask import Flask, Response, jsonify
from kombu.exceptions import OperationalError as BrokerError
from marshmallow import fields
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, ServiceUnavailable

from coldre.schemas import ApiSchema

logger = structlog.get_logger()

RETRY_AFTER_SECONDS = 5
DEPENDENCY_ERRORS = (
    BotoCoreError,
    BrokerError,
    ClientError,
    OperationalError,
    PoolTimeoutError,
    RedisError,
)


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    INVALID_CODE = auto()
    UNAUTHORIZED = auto()
    PLAN_REQUIRED = auto()
    NOT_FOUND = auto()
    TOO_LARGE = auto()
    TOO_MANY_REQUESTS = auto()
    CURSOR_EXPIRED = auto()
    HASH_MISMATCH = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    QUOTA_EXCEEDED = auto()
    INVALID_PURCHASE = auto()
    PURCHASE_IN_USE = auto()
    UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


DEFAULT_CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.TOO_LARGE,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.TOO_MANY_REQUESTS,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
    HTTPStatus.SERVICE_UNAVAILABLE: ErrorCode.UNAVAILABLE,
}


class ErrorSchema(ApiSchema):
    code = fields.Enum(ErrorCode, by_value=fields.String, required=True)
    message = fields.String(required=True, metadata={"description": "For developers, in English."})
    errors = fields.Dict(metadata={"description": "Validation messages by location and field."})


class ApiError(HTTPException):
    """An HTTP error with a specific machine-readable code."""

    def __init__(self, status: HTTPStatus, error_code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = status
        self.error_code = error_code


def render_http_error(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    default_code = DEFAULT_CODE_BY_STATUS.get(status, ErrorCode.INVALID_REQUEST)
    body: dict[str, object] = {
        "code": error.error_code if isinstance(error, ApiError) else default_code,
        "message": error.description,
    }
    # webargs attaches its validation messages to the exception.
    if messages := getattr(error, "data", {}).get("messages"):
        body |= {"message": "The request failed validation.", "errors": messages}
    response = jsonify(body)
    response.status_code = status
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def render_dependency_error(error: Exception) -> Response:
    logger.error("dependency_failed", exc_info=error)
    return render_http_error(ServiceUnavailable(retry_after=RETRY_AFTER_SECONDS))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(HTTPException, render_http_error)
    for error_class in DEPENDENCY_ERRORS:
        app.register_error_handler(error_class, render_dependency_error)
