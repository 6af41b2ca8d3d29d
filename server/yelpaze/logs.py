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
        """Give the type and the stack only: a database error's message can quote row values."""
        exception_type, _, exception_traceback = ei
        return "".join([*traceback.format_tb(exception_traceback), repr(exception_type)])


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(levelname)s %(name)s %(message)s", timestamp=True))
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("yelpaze").setLevel(logging.INFO)
