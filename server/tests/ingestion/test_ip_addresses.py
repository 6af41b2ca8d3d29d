from ipaddress import ip_address

import pytest

from yelpaze.ingestion.ip_addresses import is_public_address


@pytest.mark.parametrize(
    "address",
    [
        "0.0.0.0",
        "10.1.2.3",
        "100.64.0.1",
        "127.0.0.1",
        "169.254.1.1",
        "172.16.0.1",
        "192.168.1.1",
        "224.0.0.1",
        "255.255.255.255",
        "::",
        "::1",
        "fc00::1",
        "fe80::1",
        "fec0::1",
        "ff0e::1",
    ],
)
def test_special_purpose_address_is_not_public(address):
    assert not is_public_address(ip_address(address))


@pytest.mark.parametrize(
    "address", ["::ffff:127.0.0.1", "::10.0.0.1", "64:ff9b::10.0.0.1", "2002:a00:1::"]
)
def test_ipv6_address_that_embeds_a_private_address_is_not_public(address):
    assert not is_public_address(ip_address(address))


@pytest.mark.parametrize("address", ["93.184.1.1", "2a02:e0::1", "64:ff9b::93.184.1.1"])
def test_global_unicast_address_is_public(address):
    assert is_public_address(ip_address(address))
