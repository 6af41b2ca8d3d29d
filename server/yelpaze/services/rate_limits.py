"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from yelpaze.errors import RateLimitError
from yelpaze.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


ANONYMOUS_SESSION_LIMIT = RateLimit("new sessions", 600, timedelta(hours=1))
ANALYTICS_LIMIT = RateLimit("analytics calls", 600, timedelta(minutes=1))
FAILED_SIGN_IN_LIMIT = RateLimit("failed sign-ins", 10, timedelta(minutes=15))

IS_EXPIRED = RateLimitCounter.expires_at <= bindparam("now")
WINDOW_END = bindparam("window_end", type_=RateLimitCounter.expires_at.type)
INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(key=bindparam("counter_key"), request_count=1, expires_at=WINDOW_END)
    .on_conflict_do_update(
        index_elements=["key"],
        set_={
            "request_count": case((IS_EXPIRED, 1), else_=RateLimitCounter.request_count + 1),
            "expires_at": case((IS_EXPIRED, WINDOW_END), else_=RateLimitCounter.expires_at),
        },
    )
    .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
)


def count_request(db_session: Session, limit: RateLimit, key: bytes, now: datetime) -> None:
    """Count one request for `key`, and raise RateLimitError if it exceeds `limit`."""
    parameters = {"counter_key": key, "now": now, "window_end": now + limit.window}
    request_count, expires_at = db_session.connection().execute(INCREMENT_COUNTER, parameters).one()
    if request_count > limit.max_count:
        raise RateLimitError(
            f"At most {limit.max_count} {limit.name} in {limit.window.total_seconds():.0f} seconds",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


def decrement_request_count(db_session: Session, key: bytes) -> None:
    db_session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == key)
        .values(request_count=RateLimitCounter.request_count - 1)
    )
