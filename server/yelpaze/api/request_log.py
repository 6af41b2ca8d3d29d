"""One log line per request, with the route template in place of the path, which holds ids."""

import logging
import time

from flask import Response, g, request

logger = logging.getLogger(__name__)


def start_request_timer() -> None:
    g.start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    logger.info(
        "Request handled",
        extra={
            "method": request.method,
            "route": request.url_rule.rule if request.url_rule else None,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.start_time) * 1000, 1),
        },
    )
    return response
