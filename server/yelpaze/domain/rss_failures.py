"""Why a poll of an RSS feed can fail."""

from enum import StrEnum


class RssFailureCause(StrEnum):
    TIMEOUT = "timeout"
    CONNECTION_FAILED = "connection_failed"
    ADDRESS_REFUSED = "address_refused"
    TOO_MANY_REDIRECTS = "too_many_redirects"
    HTTP_ERROR = "http_error"
    TOO_LARGE = "too_large"
    INVALID_DOCUMENT = "invalid_document"
    INTERNAL_ERROR = "internal_error"
