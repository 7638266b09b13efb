"""JSON logs that carry a request id, and no record content, email address or token."""

import logging
import re
import time
import traceback
import warnings
from uuid import uuid4

import structlog
from celery import Task, signals
from flask import Flask, Response, g, request
from structlog.typing import EventDict

logger = structlog.get_logger()

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)


def configure_logging(level: int = logging.INFO) -> None:
    """Send this process's logs to standard error, those of libraries from WARNING up."""
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=lambda: logging.getLogger("coldre.log"),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(create_formatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("coldre").setLevel(level)
    warnings.showwarning = _log_warning  # type: ignore[assignment]  # Called with positional arguments only.


def create_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        # A library's arguments can be user data, so only its message template is kept.
        use_get_message=False,
        foreign_pre_chain=[structlog.stdlib.add_logger_name],
        processors=[
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            _describe_exception,
            structlog.processors.JSONRenderer(),
        ],
    )


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_request)
    app.teardown_request(lambda _error: structlog.contextvars.clear_contextvars())


def _start_request() -> None:
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_id if REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid4().hex
    g.request_start_time = time.perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def _log_request(response: Response) -> Response:
    logger.info(
        "request",
        method=request.method,
        # The rule, because a path or a query can hold a file's hash or a searched name.
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_start_time) * 1000, 1),
    )
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response


def _log_warning(
    _message: object, category: type[Warning], filename: str, line_number: int, *_details: object
) -> None:
    """Log a warning's category and origin. Its message can quote a spreadsheet's cell."""
    logger.warning("python_warning", category=category.__name__, origin=f"{filename}:{line_number}")


def _describe_exception(_logger: object, _method: str, event: EventDict) -> EventDict:
    """Log an exception's types and frames. Its message can quote a row or an address."""
    exc_info = event.pop("exc_info", None)
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        event["exception"] = type(error).__name__
        event["cause"] = type(error.__cause__).__name__ if error.__cause__ else None
        event["traceback"] = [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ]
    return event


@signals.setup_logging.connect
def _keep_logging_configuration(**_arguments: object) -> None:
    """Celery replaces the root handlers unless this signal has a receiver."""


@signals.task_postrun.connect
def _log_task(task: "Task[..., object]", task_id: str, state: str, **_arguments: object) -> None:
    logger.info("task", task=task.name, task_id=task_id, state=state)
