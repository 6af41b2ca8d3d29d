"""Refusals, each with the stable code by which the app picks its message."""

from enum import StrEnum


class ErrorCode(StrEnum):
    INVALID_INPUT = "invalid_input"
    UNAUTHORIZED = "unauthorized"
    INVALID_CREDENTIALS = "invalid_credentials"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    DUPLICATE_DOMAIN = "duplicate_domain"
    ALREADY_MERGED = "already_merged"
    STORY_ARCHIVED = "story_archived"
    SAVED_LIMIT_REACHED = "saved_limit_reached"
    TAG_LIMIT_REACHED = "tag_limit_reached"
    BODY_TOO_LARGE = "body_too_large"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    DATABASE_UNAVAILABLE = "database_unavailable"


class YelpazeError(Exception):
    """A refusal. `field` names the input that caused it, in the API's spelling."""

    def __init__(self, code: ErrorCode, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = {field: [message]} if field else {}


class RateLimitError(YelpazeError):
    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, message)
        self.retry_after_seconds = retry_after_seconds
