"""Conditional download of an RSS document, bounded in size, time and redirects."""

import http.client
import io
import string
import time
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from urllib.parse import quote, urljoin

from urllib3 import HTTPResponse, Retry, exceptions, make_headers

from yelpaze.domain.rss_failures import RssFailureCause
from yelpaze.ingestion.http_connections import HttpConnector
from yelpaze.ingestion.ip_addresses import IpAddress, is_public_address
from yelpaze.ingestion.rss_errors import RssFeedError

TIMEOUT_SECONDS = 20.0
MAX_DOCUMENT_BYTES = 10 * 1024 * 1024
MAX_REDIRECT_COUNT = 5
MAX_RETRY_AFTER_SECONDS = 6 * 60 * 60

REQUEST_HEADERS = {
    **make_headers(user_agent="Yelpaze/1.0 (RSS reader)", accept_encoding="gzip, deflate"),
    "Accept": "application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8",
}


@dataclass(frozen=True, slots=True)
class Validators:
    """The ETag and Last-Modified values of a response, sent back to ask only for changes."""

    etag: str | None = None
    last_modified: str | None = None


@dataclass(frozen=True, slots=True)
class FetchedDocument:
    content: bytes
    content_type: str | None
    final_url: str
    validators: Validators


class RssFetcher:
    """Keeps no state between requests, so threads can share one instance."""

    def __init__(
        self,
        *,
        is_address_allowed: Callable[[IpAddress], bool] = is_public_address,
        timeout_seconds: float = TIMEOUT_SECONDS,
    ) -> None:
        self._connector = HttpConnector(is_address_allowed)
        self._timeout_seconds = timeout_seconds

    def fetch_document(self, rss_url: str, validators: Validators) -> FetchedDocument | None:
        """Return the document, or None if `validators` still match. Raises RssFeedError."""
        try:
            return self._follow_redirects(rss_url, _build_headers(validators))
        except exceptions.NewConnectionError as error:
            # urllib3 derives this error from its TimeoutError, although no timeout causes it.
            raise RssFeedError(RssFailureCause.CONNECTION_FAILED, str(error)) from error
        except (TimeoutError, exceptions.TimeoutError) as error:
            message = f"No complete response within the timeout of {self._timeout_seconds:g} s"
            raise RssFeedError(RssFailureCause.TIMEOUT, message) from error
        except exceptions.DecodeError as error:
            raise RssFeedError(RssFailureCause.INVALID_DOCUMENT, str(error)) from error
        except (OSError, ValueError, http.client.HTTPException, exceptions.HTTPError) as error:
            raise RssFeedError(RssFailureCause.CONNECTION_FAILED, str(error)) from error

    def _follow_redirects(self, url: str, headers: Mapping[str, str]) -> FetchedDocument | None:
        deadline = time.monotonic() + self._timeout_seconds
        for _ in range(MAX_REDIRECT_COUNT + 1):
            with self._connector.open_response(url, headers=headers, deadline=deadline) as response:
                location = response.get_redirect_location()
                if not location:
                    return _read_document(response, url)
            # Header values arrive as Latin-1, so this restores the bytes of raw Turkish letters.
            url = urljoin(url, quote(location, safe=string.punctuation, encoding="latin-1"))
        raise RssFeedError(
            RssFailureCause.TOO_MANY_REDIRECTS, f"More than {MAX_REDIRECT_COUNT} redirects"
        )


def _build_headers(validators: Validators) -> dict[str, str]:
    headers = dict(REQUEST_HEADERS)
    if validators.etag:
        headers["If-None-Match"] = validators.etag
    if validators.last_modified:
        headers["If-Modified-Since"] = validators.last_modified
    return headers


def _read_document(response: HTTPResponse, url: str) -> FetchedDocument | None:
    if response.status == HTTPStatus.NOT_MODIFIED:
        return None
    if response.status != HTTPStatus.OK:
        raise RssFeedError(
            RssFailureCause.HTTP_ERROR,
            f"HTTP status {response.status}",
            retry_after=_read_retry_after(response),
        )
    return FetchedDocument(
        content=_read_content(response),
        content_type=response.headers.get("Content-Type"),
        final_url=url,
        validators=Validators(response.headers.get("ETag"), response.headers.get("Last-Modified")),
    )


def _read_content(response: HTTPResponse) -> bytes:
    content = io.BytesIO()
    for chunk in response.stream(decode_content=True):
        content.write(chunk)
        if content.tell() > MAX_DOCUMENT_BYTES:
            raise RssFeedError(
                RssFailureCause.TOO_LARGE,
                f"Document exceeds {MAX_DOCUMENT_BYTES} bytes after decompression",
            )
    return content.getvalue()


def _read_retry_after(response: HTTPResponse) -> timedelta:
    try:
        seconds = Retry(retry_after_max=MAX_RETRY_AFTER_SECONDS).get_retry_after(response)
    except (exceptions.InvalidHeader, ValueError):
        return timedelta(0)
    return timedelta(seconds=seconds or 0)
