import gzip
import socket
import ssl
import threading
from datetime import timedelta
from ipaddress import ip_address

import pytest
import trustme

from tests.local_http_server import LocalHttpServer, is_loopback_address
from yelpaze.ingestion import http_connections
from yelpaze.ingestion.rss_errors import RssFeedError
from yelpaze.ingestion.rss_fetcher import FetchedDocument, RssFetcher, Validators

TEN_MEGABYTES = 10 * 1024 * 1024
LAST_MODIFIED = "Wed, 04 Nov 2026 07:00:00 GMT"
GZIP_HEADERS = {"Content-Encoding": "gzip"}


@pytest.fixture
def https_server(monkeypatch):
    """A server whose trusted certificate names localhost and no IP address."""
    certificate_authority = trustme.CA()
    ssl_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate_authority.issue_cert("localhost").configure_cert(ssl_context)
    with (
        certificate_authority.cert_pem.tempfile() as certificate_path,
        LocalHttpServer(ssl_context=ssl_context) as server,
    ):
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield server


def fetch_document(url, validators=None, **options):
    options.setdefault("is_address_allowed", is_loopback_address)
    return RssFetcher(**options).fetch_document(url, validators or Validators())


def fetch_error(url, **options):
    with pytest.raises(RssFeedError) as error_info:
        fetch_document(url, **options)
    return error_info.value


def test_document_is_returned_with_its_validators(http_server):
    headers = {"Content-Type": "text/xml", "ETag": '"v1"', "Last-Modified": LAST_MODIFIED}
    url = http_server.add_response("/rss?cat=spor", b"<rss/>", headers=headers)

    assert fetch_document(url) == FetchedDocument(
        b"<rss/>", "text/xml", url, Validators('"v1"', LAST_MODIFIED)
    )


def test_request_names_the_user_agent(http_server):
    fetch_document(http_server.add_response("/rss"))

    assert http_server.requests[0].headers["User-Agent"] == "Yelpaze/1.0 (RSS reader)"


def test_request_carries_the_validators(http_server):
    fetch_document(http_server.add_response("/rss"), Validators('"v1"', LAST_MODIFIED))

    headers = http_server.requests[0].headers
    assert (headers["If-None-Match"], headers["If-Modified-Since"]) == ('"v1"', LAST_MODIFIED)


def test_unmodified_document_gives_none(http_server):
    assert fetch_document(http_server.add_response("/rss", status=304), Validators('"v1"')) is None


def test_compressed_document_of_10_megabytes_is_accepted(http_server):
    content = b"a" * TEN_MEGABYTES
    url = http_server.add_response("/rss", gzip.compress(content), headers=GZIP_HEADERS)

    assert fetch_document(url).content == content


def test_size_limit_applies_after_decompression(http_server):
    body = gzip.compress(b"a" * (TEN_MEGABYTES + 1))
    url = http_server.add_response("/rss", body, headers=GZIP_HEADERS)

    assert fetch_error(url).cause == "too_large"


def test_corrupt_compression_is_an_invalid_document(http_server):
    url = http_server.add_response("/rss", b"<rss/>", headers=GZIP_HEADERS)

    assert fetch_error(url).cause == "invalid_document"


def test_error_status_is_named(http_server):
    error = fetch_error(http_server.add_response("/rss", status=404))

    assert (error.cause, str(error)) == ("http_error", "HTTP status 404")


@pytest.mark.parametrize(
    ("header", "expected_delay"),
    [
        ("1800", timedelta(minutes=30)),
        ("99999999999999999999", timedelta(hours=6)),
        ("Fri, 01 Jan 2100 00:00:00 GMT", timedelta(hours=6)),
        ("Sat, 01 Jan 2000 00:00:00 GMT", timedelta(0)),
        ("later", timedelta(0)),
    ],
)
def test_retry_after_is_read_up_to_six_hours(http_server, header, expected_delay):
    url = http_server.add_response("/rss", status=429, headers={"Retry-After": header})

    assert fetch_error(url).retry_after == expected_delay


def test_relative_redirect_is_followed(http_server):
    final_url = http_server.add_response("/new")

    assert fetch_document(http_server.add_redirect("/old", "/new")).final_url == final_url


def test_redirect_with_raw_turkish_letters_is_followed(http_server):
    final_url = http_server.add_response("/g%C3%BCndem")
    raw_response = "HTTP/1.1 301 Moved\r\nLocation: /gündem\r\n\r\n".encode()

    assert fetch_document(http_server.add_raw_response("/old", raw_response)).final_url == final_url


def test_redirect_loop_ends_after_five_redirects(http_server):
    error = fetch_error(http_server.add_redirect("/rss", "/rss"))

    assert (error.cause, len(http_server.requests)) == ("too_many_redirects", 6)


@pytest.mark.parametrize(
    "raw_prefix",
    [
        pytest.param(b"HTTP/1.1 200 ", id="status"),
        pytest.param(b"HTTP/1.1 200 OK\r\nServer: ", id="headers"),
        pytest.param(b"HTTP/1.1 200 OK\r\n\r\n", id="body"),
        pytest.param(b"HTTP/1.1 200 OK\r\nContent-Length: 99999\r\n\r\n", id="sized-body"),
    ],
)
def test_timeout_ends_a_response_that_keeps_sending_bytes(http_server, raw_prefix):
    url = http_server.add_endless_response("/rss", raw_prefix)

    assert fetch_error(url, timeout_seconds=0.2).cause == "timeout"


def test_timeout_spans_redirects(http_server):
    url = http_server.add_redirect("/rss", "/rss", delay_seconds=0.1)

    assert fetch_error(url, timeout_seconds=0.3).cause == "timeout"


def test_timeout_covers_name_resolution(monkeypatch):
    release_event = threading.Event()
    monkeypatch.setattr(socket, "getaddrinfo", lambda *_, **__: release_event.wait())

    try:
        assert fetch_error("http://outlet.test/rss", timeout_seconds=0.1).cause == "timeout"
    finally:
        release_event.set()


def test_closed_port_is_a_connection_failure(closed_port):
    assert fetch_error(f"http://127.0.0.1:{closed_port}/rss").cause == "connection_failed"


@pytest.mark.parametrize(
    "raw_response", [b"", b"not HTTP\r\n", b"HTTP/1.1 200 OK\r\nContent-Length: 99\r\n\r\n<rss>"]
)
def test_broken_response_is_a_connection_failure(http_server, raw_response):
    url = http_server.add_raw_response("/rss", raw_response)

    assert fetch_error(url).cause == "connection_failed"


@pytest.mark.parametrize("host", ["127.0.0.1", "localhost", "[::ffff:127.0.0.1]"])
def test_default_fetcher_sends_no_request_to_loopback(http_server, host):
    url = http_server.add_response("/rss").replace("127.0.0.1", host)

    with pytest.raises(RssFeedError) as error_info:
        RssFetcher().fetch_document(url, Validators())

    assert (error_info.value.cause, http_server.requests) == ("address_refused", [])


def test_address_is_checked_again_after_a_redirect(http_server):
    url = http_server.add_redirect("/old", http_server.add_response("/new"))

    error = fetch_error(url, is_address_allowed=lambda address: not http_server.requests)

    assert error.cause == "address_refused"
    assert [request.path for request in http_server.requests] == ["/old"]


def test_redirect_to_another_scheme_is_refused(http_server):
    url = http_server.add_redirect("/rss", f"ftp://127.0.0.1:{http_server.server_port}/rss")

    assert fetch_error(url).cause == "address_refused"


def test_request_goes_to_the_checked_address_without_a_second_lookup(http_server, monkeypatch):
    resolved_hosts = []
    get_address_info = socket.getaddrinfo

    def resolve_to_loopback(host, *arguments, **options):
        resolved_hosts.append(host)
        return get_address_info("127.0.0.1", *arguments, **options)

    monkeypatch.setattr(socket, "getaddrinfo", resolve_to_loopback)

    fetch_document(http_server.add_response("/rss").replace("127.0.0.1", "outlet.test"))

    assert resolved_hosts == ["outlet.test", "127.0.0.1"]
    assert http_server.requests[0].headers["Host"] == f"outlet.test:{http_server.server_port}"


def test_next_address_is_tried_when_the_first_is_unreachable(http_server, monkeypatch):
    addresses = [ip_address("::1"), ip_address("127.0.0.1")]
    monkeypatch.setattr(http_connections, "resolve_host", lambda *_, **__: addresses)

    assert fetch_document(http_server.add_response("/rss", b"<rss/>")).content == b"<rss/>"


def test_certificate_is_verified_against_the_host_name(https_server):
    url = https_server.add_response("/rss", b"<rss/>").replace("127.0.0.1", "localhost")

    assert fetch_document(url).content == b"<rss/>"


def test_certificate_of_another_host_is_a_connection_failure(https_server):
    error = fetch_error(https_server.add_response("/rss"))

    assert (error.cause, https_server.requests) == ("connection_failed", [])


def test_timeout_ends_a_tls_response_that_keeps_sending_bytes(https_server):
    url = https_server.add_endless_response("/rss", b"HTTP/1.1 200 OK\r\n\r\n")

    error = fetch_error(url.replace("127.0.0.1", "localhost"), timeout_seconds=0.3)

    assert error.cause == "timeout"
