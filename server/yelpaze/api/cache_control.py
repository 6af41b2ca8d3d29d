"""Keeps tokens and reading history out of the phone's HTTP cache, which a reset cannot clear."""

from flask import Response


def disable_caching(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    return response
