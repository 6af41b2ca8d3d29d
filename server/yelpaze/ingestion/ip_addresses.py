"""Name resolution, and the rule that keeps RSS requests out of private networks."""

import socket
from concurrent.futures import ThreadPoolExecutor
from ipaddress import IPv4Address, IPv6Address, IPv6Network, ip_address

IpAddress = IPv4Address | IPv6Address

NAT64_NETWORK = IPv6Network("64:ff9b::/96")


def is_public_address(address: IpAddress) -> bool:
    """Tell whether `address`, or the IPv4 address that it embeds, is public unicast."""
    if isinstance(address, IPv6Address):
        if embedded_address := _get_embedded_address(address):
            return is_public_address(embedded_address)
        if address.is_site_local:
            return False
    return address.is_global and not address.is_multicast and not address.is_reserved


def resolve_host(host: str, *, timeout_seconds: float) -> list[IpAddress]:
    """Return the addresses of `host` in the system's order of preference, or raise OSError."""
    # getaddrinfo takes no timeout, so it runs in a thread that can be left to finish alone.
    executor = ThreadPoolExecutor(max_workers=1)
    lookup = executor.submit(socket.getaddrinfo, host, None, type=socket.SOCK_STREAM)
    executor.shutdown(wait=False)
    return [ip_address(socket_address[0]) for *_, socket_address in lookup.result(timeout_seconds)]


def _get_embedded_address(address: IPv6Address) -> IPv4Address | None:
    if address in NAT64_NETWORK:
        return IPv4Address(address.packed[-4:])
    return address.ipv4_mapped or address.sixtofour
