"""The log format of the production server."""

import logging
import traceback
from contextvars import ContextVar
from typing import Any

request_id: ContextVar[str] = ContextVar("request_id", default="-")


def format_stack_traces(error: BaseException) -> str:
    """Return the frames and types of `error` and its causes, without their messages.

    A message can quote a value: PostgreSQL names a duplicate key, and pydantic its input.
    """
    cause = error.__cause__ or (None if error.__suppress_context__ else error.__context__)
    frames = "".join(traceback.format_tb(error.__traceback__))
    trace = f"{frames}{type(error).__module__}.{type(error).__qualname__}"
    return f"{format_stack_traces(cause)}\nwhich caused:\n{trace}" if cause else trace


class LogFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        line = (
            f"{self.formatTime(record)} {record.levelname} {record.name} pid={record.process} "
            f"request={request_id.get()} {record.getMessage().strip()}"
        )
        error = record.exc_info[1] if record.exc_info else None
        return f"{line}\n{format_stack_traces(error)}" if error else line


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"()": "vanward.logs.LogFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    # At INFO, uvicorn and the HTTP client write whole URLs, which can contain tokens.
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {"vanward": {"level": "INFO"}},
}
