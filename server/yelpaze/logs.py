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


def is_record_logged(record: logging.LogRecord) -> bool:
    """Procrastinate logs at INFO both its routine steps and a job failure that it will retry."""
    is_queue_info = record.name.startswith("procrastinate") and record.levelno == logging.INFO
    return not is_queue_info or bool(record.exc_info)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(is_record_logged)
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    for logger_name in ("yelpaze", "procrastinate"):
        logging.getLogger(logger_name).setLevel(logging.INFO)
