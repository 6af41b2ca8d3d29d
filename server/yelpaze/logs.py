"""JSON log lines that hold no personal data."""

import logging
import traceback
from types import TracebackType

from pythonjsonlogger.json import JsonFormatter

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(JsonFormatter):
    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802 (overrides logging.Formatter)
        """Give the types and the stack only: a database error's message can quote row values."""
        exception_type, exception, exception_traceback = ei
        parts = [*traceback.format_tb(exception_traceback), repr(exception_type)]
        if exception is not None and exception.__cause__ is not None:
            parts.append(f" caused by {type(exception.__cause__)!r}")
        return "".join(parts)


def create_log_formatter() -> logging.Formatter:
    return RedactingFormatter("%(levelname)s %(name)s %(message)s", timestamp=True)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("yelpaze").setLevel(logging.INFO)
