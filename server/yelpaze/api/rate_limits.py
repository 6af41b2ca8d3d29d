"""Applies rate limits to the client of the current request."""

import hmac
from datetime import UTC, datetime

from flask import request

from yelpaze.api.context import get_api_context, get_db_session
from yelpaze.services.rate_limits import RateLimit, count_request


def enforce_rate_limit(limit: RateLimit, username: str = "") -> bytes:
    """Count the request per client IP and `username`, and return the counter's key.

    The key is an HMAC, so that the database holds no IP address.
    """
    signing_key = get_api_context().settings.signing_key.get_secret_value()
    subject = f"{limit.name}\n{request.remote_addr}\n{username}"
    key = hmac.digest(signing_key.encode(), subject.encode(), "sha256")
    count_request(get_db_session(), limit, key, datetime.now(UTC))
    return key
