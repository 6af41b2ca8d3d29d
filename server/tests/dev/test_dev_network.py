from ifaddr import IP, Adapter

from dev_network import ListenAddress, choose_lan_host


def build_adapter(name, *addresses):
    return Adapter(name, name, [IP(address, 24, name) for address in addresses])


def test_lan_host_is_the_ipv4_address_after_loopback():
    adapters = [
        build_adapter("lo0", "127.0.0.1"),
        build_adapter("en0", ("fe80::1", 0, 0), "192.168.1.20"),
    ]

    assert choose_lan_host(adapters) == "192.168.1.20"


def test_lan_host_skips_container_and_vpn_interfaces():
    adapters = [
        build_adapter("docker0", "172.17.0.1"),
        build_adapter("utun3", "10.8.0.2"),
        build_adapter("wlan0", "10.0.0.7"),
    ]

    assert choose_lan_host(adapters) == "10.0.0.7"


def test_lan_host_is_loopback_without_a_network():
    adapters = [build_adapter("lo", "127.0.0.1"), build_adapter("eth0", "169.254.10.3")]

    assert choose_lan_host(adapters) == "127.0.0.1"


def test_local_url_is_loopback_when_listening_on_all_interfaces():
    assert ListenAddress("0.0.0.0", 8000).local_url == "http://127.0.0.1:8000"


def test_specific_host_is_used_in_both_urls():
    address = ListenAddress("192.168.1.20", 9000)

    assert address.local_url == "http://192.168.1.20:9000"
    assert address.find_public_url() == "http://192.168.1.20:9000"
