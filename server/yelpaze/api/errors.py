"""Turns every failure into an ErrorResponse."""

import logging

import sqlalchemy.exc
from apiflask import APIFlask, HTTPError
from flask import Response, jsonify, request
from procrastinate.exceptions import ConnectorException
from pydantic import Field

from yelpaze.api.schemas import ResponseSchema
from yelpaze.errors import ErrorCode, RateLimitError, YelpazeError

MAX_BODY_BYTES = 64 * 1024

STATUS_BY_ERROR_CODE = {
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.DUPLICATE_DOMAIN: 409,
    ErrorCode.ALREADY_MERGED: 409,
    ErrorCode.STORY_ARCHIVED: 409,
    ErrorCode.SAVED_LIMIT_REACHED: 409,
    ErrorCode.TAG_LIMIT_REACHED: 409,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.INVALID_INPUT: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
}

# What Flask and its extensions raise. Any other status of theirs means invalid input.
FRAMEWORK_ERRORS = {
    400: (ErrorCode.INVALID_INPUT, "The request body is not valid JSON"),
    401: (ErrorCode.UNAUTHORIZED, "The bearer token is missing, invalid or expired"),
    403: (ErrorCode.FORBIDDEN, "The endpoint requires the editor role"),
    404: (ErrorCode.NOT_FOUND, "The path does not exist"),
    405: (ErrorCode.METHOD_NOT_ALLOWED, "The path does not support this method"),
    413: (ErrorCode.BODY_TOO_LARGE, f"The request body exceeds {MAX_BODY_BYTES // 1024} KB"),
}
INVALID_REQUEST_ERROR = (ErrorCode.INVALID_INPUT, "The request is invalid")

# A lost connection or a statement timeout; an exhausted pool; a failure to queue a job.
DATABASE_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError, ConnectorException)

logger = logging.getLogger(__name__)


class ErrorResponse(ResponseSchema):
    code: ErrorCode
    message: str = Field(description="For developers; the app picks its own text by code.")
    details: dict[str, list[str]] = Field(description="Messages by the path of the invalid field.")


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(handle_framework_error)
    app.register_error_handler(YelpazeError, handle_refusal)
    app.register_error_handler(RateLimitError, handle_rate_limit)
    for error_class in DATABASE_ERRORS:
        app.register_error_handler(error_class, handle_database_failure)
    app.register_error_handler(Exception, handle_unexpected_error)


def check_query_encoding() -> None:
    """Refuse a query string on which `request.args` would raise UnicodeDecodeError."""
    try:
        request.query_string.decode()
    except UnicodeDecodeError as error:
        raise YelpazeError(ErrorCode.INVALID_INPUT, "The query string is not UTF-8") from error


def handle_framework_error(error: HTTPError) -> Response:
    code, message = FRAMEWORK_ERRORS.get(error.status_code, INVALID_REQUEST_ERROR)
    # APIFlask nests the field errors under their location, such as "json" or "query".
    details = {
        field: messages
        for field_errors in error.detail.values()
        for field, messages in field_errors.items()
    }
    response = _build_response(code, message, details)
    response.headers.extend(error.headers)
    return response


def handle_refusal(error: YelpazeError) -> Response:
    response = _build_response(error.code, error.message, error.details)
    if error.code is ErrorCode.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def handle_rate_limit(error: RateLimitError) -> Response:
    response = handle_refusal(error)
    response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def handle_database_failure(error: Exception) -> Response:
    logger.error("Database request failed", exc_info=error)
    return _build_response(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable", {})


def handle_unexpected_error(error: Exception) -> Response:
    """Flask's own handler would log the path, which names a story or a tag."""
    logger.error("Request failed", exc_info=error)
    return _build_response(ErrorCode.INTERNAL_ERROR, "The server failed to handle the request", {})


def _build_response(code: ErrorCode, message: str, details: dict[str, list[str]]) -> Response:
    response = jsonify(ErrorResponse(code=code, message=message, details=details))
    response.status_code = STATUS_BY_ERROR_CODE[code]
    return response
