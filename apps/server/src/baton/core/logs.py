"""One JSON object per line on standard error, for Baton's own logs and those of libraries."""

import logging
import sys
import traceback
from typing import Any

import psycopg
import structlog
from structlog.typing import EventDict, Processor


def describe_exception(error: BaseException) -> dict[str, Any]:
    """Omit a library's message, which can quote its input: a message's text or a token."""
    error_class = type(error)
    is_message_safe = error_class.__module__.startswith("baton.") or isinstance(
        error, OSError | psycopg.OperationalError
    )
    return {
        "type": f"{error_class.__module__}.{error_class.__qualname__}",
        "message": str(error) if is_message_safe else None,
        "stack": [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
        "cause": describe_exception(error.__cause__) if error.__cause__ else None,
    }


def replace_exception_info(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    info = event.pop("exc_info", None)
    if info is True:
        info = sys.exc_info()
    if error := info[1] if isinstance(info, tuple) else info:
        event["exception"] = describe_exception(error)
    return event


def configure_logging(level: str) -> None:
    """`level` applies to Baton's logs. Libraries log warnings and errors only."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        replace_exception_info,
        structlog.processors.JSONRenderer(default=str),
    ]
    structlog.configure(
        processors=processors,
        wrapper_class=structlog.make_filtering_bound_logger(level),
        # `sys.stderr` is read on each use, because a command runner can replace and close it.
        logger_factory=lambda *_: structlog.WriteLogger(sys.stderr),
    )
    handler = logging.StreamHandler(sys.stderr)
    formatter_class = structlog.stdlib.ProcessorFormatter
    handler.setFormatter(
        formatter_class(processors=[formatter_class.remove_processors_meta, *processors])
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
