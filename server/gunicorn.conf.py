"""gunicorn's settings. It reads this file from the working directory."""

import gc
import logging
import os

from gunicorn.arbiter import Arbiter
from gunicorn.config import Config
from gunicorn.glogging import Logger

from yelpaze.logs import create_log_formatter

# gunicorn continues these messages with the client's IP address, its path or one of its headers.
REQUEST_ERROR_PREFIXES = ("Invalid request", "Error handling request")


def redact_request_details(record: logging.LogRecord) -> bool:
    for prefix in REQUEST_ERROR_PREFIXES:
        if str(record.msg).startswith(prefix):
            record.msg, record.args = prefix, ()
    return True


class RedactingLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        self.error_log.addFilter(redact_request_details)
        for handler in self.error_log.handlers:
            handler.setFormatter(create_log_formatter())


def when_ready(_server: Arbiter) -> None:
    """Exempt the loaded application from garbage collection, which would stall requests."""
    gc.freeze()


wsgi_app = "yelpaze.app:create_production_app()"
logger_class = RedactingLogger
# An invalid setting then stops the start. No connection is open yet when the processes fork.
preload_app = True
workers = int(os.environ.get("WEB_CONCURRENCY", 2))
# Threads keep a process answering while one of its requests waits for a lock or a commit.
worker_class = "gthread"
threads = 4
# Above the statement timeout, and below stop_grace_period in compose.yaml.
graceful_timeout = 15
control_socket_disable = True
