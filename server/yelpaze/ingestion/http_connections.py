"""One HTTP GET, sent to a checked IP address and ended at a deadline."""

import socket
import ssl
import threading
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import closing, contextmanager, suppress

from urllib3 import HTTPResponse
from urllib3.connection import HTTPConnection, HTTPSConnection
from urllib3.exceptions import ConnectTimeoutError, NewConnectionError
from urllib3.util import Url, parse_url

from yelpaze.domain.rss_failures import RssFailureCause
from yelpaze.ingestion.ip_addresses import IpAddress, resolve_host
from yelpaze.ingestion.rss_errors import RssFeedError
from yelpaze.ingestion.rss_urls import DEFAULT_PORTS


class HttpConnector:
    """Connects to the very address that it checked, so a second DNS answer cannot change it."""

    def __init__(self, is_address_allowed: Callable[[IpAddress], bool]) -> None:
        self._is_address_allowed = is_address_allowed
        self._ssl_context = ssl.create_default_context()

    @contextmanager
    def open_response(
        self, url: str, *, headers: Mapping[str, str], deadline: float
    ) -> Iterator[HTTPResponse]:
        """Yield the unread response. Raises TimeoutError once time.monotonic() is at `deadline`."""
        target = parse_url(url)
        with (
            closing(self._connect_to_host(target, deadline)) as connection,
            _enforce_deadline(connection.sock, deadline),
        ):
            connection.timeout = _get_remaining_seconds(deadline)
            connection.request(
                "GET",
                target.request_uri,
                headers={"Host": str(target.netloc), **headers},
                preload_content=False,
            )
            with closing(connection.getresponse()) as response:
                yield response

    def _connect_to_host(self, target: Url, deadline: float) -> HTTPConnection:
        if target.scheme not in DEFAULT_PORTS or not target.host:
            raise RssFeedError(RssFailureCause.ADDRESS_REFUSED, f"URL {target} is not http(s)")
        host = target.host.strip("[]")
        port = target.port or DEFAULT_PORTS[target.scheme]
        *preferred_connections, last_connection = (
            HTTPSConnection(str(address), port, server_hostname=host, ssl_context=self._ssl_context)
            if target.scheme == "https"
            else HTTPConnection(str(address), port)
            for address in self._resolve_allowed_addresses(host, deadline)
        )
        for connection in preferred_connections:
            with suppress(ConnectTimeoutError, NewConnectionError):
                return _open_connection(connection, deadline)
        return _open_connection(last_connection, deadline)

    def _resolve_allowed_addresses(self, host: str, deadline: float) -> list[IpAddress]:
        addresses = resolve_host(host, timeout_seconds=_get_remaining_seconds(deadline))
        allowed_addresses = list(filter(self._is_address_allowed, addresses))
        if not allowed_addresses:
            raise RssFeedError(
                RssFailureCause.ADDRESS_REFUSED, f"Host {host} has no allowed IP address"
            )
        return allowed_addresses


def _open_connection(connection: HTTPConnection, deadline: float) -> HTTPConnection:
    # The timeout applies once to the TCP handshake and once to the TLS handshake.
    connection.timeout = _get_remaining_seconds(deadline) / 2
    connection.connect()
    return connection


@contextmanager
def _enforce_deadline(connected_socket: socket.socket, deadline: float) -> Iterator[None]:
    """Shut the socket down at `deadline`; its own timeout restarts with every byte received."""
    timer = threading.Timer(_get_remaining_seconds(deadline), _shut_down_socket, [connected_socket])
    timer.start()
    try:
        yield
    finally:
        timer.cancel()
        # The shutdown surfaces as a protocol error or as a short body. Both are a timeout.
        _get_remaining_seconds(deadline)


def _shut_down_socket(connected_socket: socket.socket) -> None:
    with suppress(OSError):
        connected_socket.shutdown(socket.SHUT_RDWR)


def _get_remaining_seconds(deadline: float) -> float:
    """Return a positive number of seconds, or raise TimeoutError."""
    remaining_seconds = deadline - time.monotonic()
    if remaining_seconds <= 0:
        raise TimeoutError
    return remaining_seconds
