from datetime import UTC, datetime, timedelta

import pytest

from yelpaze.errors import RateLimitError
from yelpaze.services.rate_limits import RateLimit, count_request

LIMIT = RateLimit("calls", 2, timedelta(seconds=60))
START_TIME = datetime(2026, 3, 1, tzinfo=UTC)


def count_requests(db_session, *offsets_seconds):
    for offset_seconds in offsets_seconds:
        count_request(db_session, LIMIT, b"key", START_TIME + timedelta(seconds=offset_seconds))


def test_refusal_gives_rest_of_window_rounded_up(db_session):
    count_requests(db_session, 0, 30)

    with pytest.raises(RateLimitError) as error_info:
        count_requests(db_session, 59.5)

    assert error_info.value.retry_after_seconds == 1


def test_first_request_after_window_starts_new_window(db_session):
    count_requests(db_session, 0, 30, 60, 61)

    with pytest.raises(RateLimitError) as error_info:
        count_requests(db_session, 70)

    assert error_info.value.retry_after_seconds == 50
