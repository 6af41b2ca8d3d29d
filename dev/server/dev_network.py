"""The development server's listening socket, and the URLs that reach it."""

import errno
import os
import re
import socket
import sys
from collections.abc import Iterable
from dataclasses import dataclass
from ipaddress import IPv4Address

import ifaddr

ALL_INTERFACES_HOST = "0.0.0.0"
LOOPBACK_HOST = "127.0.0.1"
DEFAULT_PORT = "8000"
MAX_PORT = 65535
# Containers, virtual machines and VPNs add interfaces that a phone cannot reach.
VIRTUAL_INTERFACE_PATTERN = re.compile(
    r"br-|bridge|docker|hyper-v|tailscale|tap|u?tun|vbox|veth|virbr|virtualbox|vm|wg", re.I
)


@dataclass(frozen=True, slots=True)
class ListenAddress:
    host: str
    port: int

    @property
    def local_url(self) -> str:
        """The base URL for clients on this machine."""
        return self._build_url(LOOPBACK_HOST)

    def find_public_url(self) -> str:
        """Return the base URL for a phone on the same network."""
        return self._build_url(choose_lan_host(ifaddr.get_adapters()))

    def _build_url(self, default_host: str) -> str:
        host = default_host if self.host == ALL_INTERFACES_HOST else self.host
        return f"http://{host}:{self.port}"


def open_listener() -> socket.socket:
    """Listen on HOST and PORT, or exit with one line that says what to change."""
    host = os.environ.get("HOST") or ALL_INTERFACES_HOST
    port = os.environ.get("PORT") or DEFAULT_PORT
    if not port.isdecimal() or int(port) > MAX_PORT:
        sys.exit(f"PORT is {port!r}. Set it to a number up to {MAX_PORT}.")
    try:
        return socket.create_server((host, int(port)))
    except OSError as error:
        if error.errno == errno.EADDRINUSE:
            sys.exit(f"Port {port} is in use. Stop the process that uses it, or set PORT.")
        sys.exit(f"Cannot listen on {host}:{port}: {error.strerror}. Change HOST or PORT.")


def choose_lan_host(adapters: Iterable[ifaddr.Adapter]) -> str:
    """Return the IPv4 address of the first physical interface, or loopback if there is none."""
    addresses = (
        IPv4Address(entry.ip)
        for adapter in adapters
        if not VIRTUAL_INTERFACE_PATTERN.match(adapter.nice_name)
        for entry in adapter.ips
        if entry.is_IPv4
    )
    for address in addresses:
        if not address.is_loopback and not address.is_link_local:
            return str(address)
    return LOOPBACK_HOST
