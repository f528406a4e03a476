import pytest

from baton.core.client_address import get_client_network


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_host_maps_to_client_network(host, expected_network):
    assert get_client_network(host) == expected_network
