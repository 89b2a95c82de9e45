"""JSON logs on standard error. They hold no token, password, query string or health data."""

import logging
import re
import secrets
import sys
import time
import traceback

import structlog
from celery.signals import setup_logging
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, Processor, WrappedLogger

from alecrim.errors import ApiError, create_error_response

QUERY_STRING_PATTERN = re.compile(r"\?[^\s\"]+")
# Celery quotes a failed task's exception as repr text, such as SMTPRecipientsRefused({...}).
EXCEPTION_ARGUMENTS_PATTERN = re.compile(r"(?<=\w)\(.*", re.DOTALL)

logger = structlog.get_logger()


def describe_exception(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Keep an exception's type and stack, and drop its message, which can quote a record."""
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        frames = traceback.extract_tb(error.__traceback__)
        event["error_type"] = type(error).__name__
        event["stack"] = [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames]
    return event


def redact_library_message(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    message = QUERY_STRING_PATTERN.sub("", event["event"])
    if event["_record"].name.startswith("celery"):
        message = EXCEPTION_ARGUMENTS_PATTERN.sub("", message)
    return {**event, "event": message}


def keep_logging_configuration(**_arguments: object) -> None:
    """Celery replaces the root handlers unless its setup_logging signal has a receiver."""


def configure_logging() -> None:
    """Give structlog, uvicorn and Celery one format. Call it once, at process start."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        describe_exception,
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(processors, logger_factory=structlog.WriteLoggerFactory(sys.stderr))
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[redact_library_message],
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # RequestLogMiddleware replaces the access log, which prints the URL.
    logging.getLogger("uvicorn.access").disabled = True
    setup_logging.connect(keep_logging_configuration)


class RequestLogMiddleware:
    """Gives each request an id, logs its outcome, and answers an uncaught exception with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = secrets.token_hex(16)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception as error:
                logger.error("request_failed", exc_info=error)
                if status_code is None:
                    response = create_error_response(500, ApiError("Internal server error").body)
                    await response(scope, receive, send_with_request_id)
            logger.info(
                "request",
                method=scope["method"],
                # The template, such as /patients/{id}; the path itself is the client's text.
                route=getattr(scope.get("route"), "path", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000),
            )
