"""A real HTTP server on a loopback port, whose responses each test defines."""

import threading
from contextlib import suppress
from dataclasses import dataclass
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

SHUTDOWN_POLL_SECONDS = 0.01
SLOW_WRITE_INTERVAL_SECONDS = 0.02


def is_loopback_address(address):
    return address.is_loopback


@dataclass(frozen=True)
class RecordedRequest:
    path: str
    headers: Message


class LocalHttpServer(ThreadingHTTPServer):
    """Serves inside a `with` block. Each add_* method defines a path and returns its URL."""

    request_queue_size = 128

    def __init__(self, *, ssl_context=None):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        if ssl_context:
            self.socket = ssl_context.wrap_socket(self.socket, server_side=True)
        self._scheme = "https" if ssl_context else "http"
        self.requests = []
        self.responders_by_path = {}
        self._stop_event = threading.Event()

    def __enter__(self):
        threading.Thread(target=self.serve_forever, args=[SHUTDOWN_POLL_SECONDS]).start()
        return self

    def __exit__(self, *exception_info):
        self._stop_event.set()
        self.shutdown()
        self.server_close()

    def add_response(
        self, path, body=b"", *, status=200, headers=None, delay_seconds=0, on_request=None
    ):
        def send_response(handler):
            if on_request:
                on_request()
            self._stop_event.wait(delay_seconds)
            handler.send_response(status)
            for name, value in {"Content-Length": len(body), **(headers or {})}.items():
                handler.send_header(name, value)
            handler.end_headers()
            handler.wfile.write(body)

        return self._add_responder(path, send_response)

    def add_redirect(self, path, location, *, delay_seconds=0):
        return self.add_response(
            path, status=302, headers={"Location": location}, delay_seconds=delay_seconds
        )

    def add_raw_response(self, path, raw_response):
        return self._add_responder(path, lambda handler: handler.wfile.write(raw_response))

    def add_unresponsive_path(self, path):
        return self._add_responder(path, lambda handler: self._stop_event.wait())

    def add_endless_response(self, path, raw_prefix):
        """Send `raw_prefix`, then one byte at a time, too often for a socket timeout to fire."""

        def send_response(handler):
            handler.wfile.write(raw_prefix)
            while not self._stop_event.wait(SLOW_WRITE_INTERVAL_SECONDS):
                handler.wfile.write(b"a")

        return self._add_responder(path, send_response)

    def _add_responder(self, path, responder):
        self.responders_by_path[path] = responder
        return f"{self._scheme}://127.0.0.1:{self.server_port}{path}"


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requests.append(RecordedRequest(self.path, self.headers))
        # A client that reaches one of its limits disconnects in the middle of the response.
        with suppress(ConnectionError):
            self.server.responders_by_path[self.path](self)

    def log_message(self, *arguments):
        """Keep the access log out of the test output."""
